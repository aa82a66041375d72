export const documentScreens = <></>;
