import { LoadCheckScreen } from '../../screens/driver/LoadCheckScreen';
import { PastTaskScreen } from '../../screens/driver/PastTaskScreen';
import { ReceiptScreen } from '../../screens/driver/ReceiptScreen';
import { ReportIssueScreen } from '../../screens/driver/ReportIssueScreen';
import { ScanPackagesScreen } from '../../screens/driver/ScanPackagesScreen';
import { StopExecutionScreen } from '../../screens/driver/StopExecutionScreen';
import { TaskMapScreen } from '../../screens/driver/TaskMapScreen';
import { TaskRunScreen } from '../../screens/driver/TaskRunScreen';
import type { ReceiptMode } from '../../store/api';
import { Stack } from '../Stack';

type TaskParams = { taskId: string };
type StopParams = TaskParams & { stopId: string };

export type DriverParamList = {
  TaskRun: TaskParams;
  TaskMap: TaskParams;
  LoadCheck: TaskParams;
  PastTask: TaskParams;
  StopExecution: StopParams;
  ScanPackages: StopParams;
  Receipt: StopParams & { mode: ReceiptMode };
  ReportIssue: StopParams;
};

export const driverRoutes = (
  <>
    <Stack.Screen name="TaskRun" component={TaskRunScreen} />
    <Stack.Screen name="TaskMap" component={TaskMapScreen} />
    <Stack.Screen name="LoadCheck" component={LoadCheckScreen} />
    <Stack.Screen name="PastTask" component={PastTaskScreen} />
    <Stack.Screen name="StopExecution" component={StopExecutionScreen} />
    <Stack.Screen name="ScanPackages" component={ScanPackagesScreen} />
    {/* A signature stroke from the edge of the screen must not start the back gesture. */}
    <Stack.Screen name="Receipt" component={ReceiptScreen} options={{ gestureEnabled: false }} />
    <Stack.Screen name="ReportIssue" component={ReportIssueScreen} />
  </>
);
