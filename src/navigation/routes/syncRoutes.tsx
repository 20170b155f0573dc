export type SyncParamList = {
  Sync: undefined;
};

export const syncRoutes = <></>;
