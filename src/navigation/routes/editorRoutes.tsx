import { CustomerDetailScreen } from '../../screens/dispatcher/customers/CustomerDetailScreen';
import { CustomersScreen } from '../../screens/dispatcher/customers/CustomersScreen';
import { TaskEditorScreen } from '../../screens/dispatcher/editor/TaskEditorScreen';
import { Stack } from '../Stack';

export type EditorParamList = {
  TaskEditor: { taskId?: string; date?: string; duplicateTaskId?: string } | undefined;
  Customers: undefined;
  CustomerDetail: { customerId: string };
};

export const editorRoutes = (
  <>
    <Stack.Screen name="TaskEditor" component={TaskEditorScreen} />
    <Stack.Screen name="Customers" component={CustomersScreen} />
    <Stack.Screen name="CustomerDetail" component={CustomerDetailScreen} />
  </>
);
