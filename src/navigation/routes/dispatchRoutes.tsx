import { AttentionScreen } from '../../screens/dispatcher/AttentionScreen';
import { MoveStopsScreen } from '../../screens/dispatcher/MoveStopsScreen';
import { RecordOutcomeScreen } from '../../screens/dispatcher/RecordOutcomeScreen';
import { RescheduleStopScreen } from '../../screens/dispatcher/RescheduleStopScreen';
import { SearchScreen } from '../../screens/dispatcher/SearchScreen';
import { TaskMonitorScreen } from '../../screens/dispatcher/TaskMonitorScreen';
import { Stack } from '../Stack';

export type DispatchParamList = {
  TaskMonitor: { taskId: string; stopId?: string };
  Attention: undefined;
  Search: undefined;
  MoveStops: { taskId: string; stopId?: string };
  RescheduleStop: { stopId: string };
  RecordOutcome: { stopId: string };
};

export const dispatchRoutes = (
  <>
    <Stack.Screen name="TaskMonitor" component={TaskMonitorScreen} />
    <Stack.Screen name="Attention" component={AttentionScreen} />
    <Stack.Screen name="Search" component={SearchScreen} />
    <Stack.Screen name="MoveStops" component={MoveStopsScreen} />
    <Stack.Screen name="RescheduleStop" component={RescheduleStopScreen} />
    <Stack.Screen name="RecordOutcome" component={RecordOutcomeScreen} />
  </>
);
