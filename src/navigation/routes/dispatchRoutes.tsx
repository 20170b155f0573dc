export type DispatchParamList = {
  TaskMonitor: { taskId: string; stopId?: string };
  Attention: undefined;
  Search: undefined;
};

export const dispatchRoutes = <></>;
