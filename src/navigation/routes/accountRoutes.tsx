export type AccountParamList = {
  Notifications: undefined;
};

export const accountRoutes = <></>;
