export const profileSetupScreens = <></>;

export const profileScreens = <></>;
