export const authScreens = <></>;
