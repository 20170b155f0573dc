export type DriverParamList = {
  TaskRun: { taskId: string };
};

export const driverRoutes = <></>;
