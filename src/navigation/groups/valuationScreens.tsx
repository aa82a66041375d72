export const valuationScreens = <></>;
