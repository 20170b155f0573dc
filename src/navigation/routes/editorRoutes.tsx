export type EditorParamList = {
  TaskEditor: { taskId?: string; date?: string; duplicateTaskId?: string } | undefined;
  Customers: undefined;
  CustomerDetail: { customerId: string };
};

export const editorRoutes = <></>;
