import { ImportColumnsScreen } from '../../screens/dispatcher/imports/ImportColumnsScreen';
import { ImportOptionsScreen } from '../../screens/dispatcher/imports/ImportOptionsScreen';
import { ImportReviewScreen } from '../../screens/dispatcher/imports/ImportReviewScreen';
import { ImportRowScreen } from '../../screens/dispatcher/imports/ImportRowScreen';
import { ImportScreen } from '../../screens/dispatcher/imports/ImportScreen';
import { ImportTaskScreen } from '../../screens/dispatcher/imports/ImportTaskScreen';
import { NewImportTaskScreen } from '../../screens/dispatcher/imports/NewImportTaskScreen';
import type { ImportTask } from '../../store/api';
import { Stack } from '../Stack';

export type ImportParamList = {
  Import: undefined;
  ImportReview: { importId: string };
  ImportColumns: { importId: string };
  ImportOptions: { importId: string };
  ImportRow: { importId: string; rowNumber: number };
  ImportTask: { importId: string; task: ImportTask };
  NewImportTask: { importId: string; rowNumber: number; date: string };
};

export const importRoutes = (
  <>
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen name="ImportReview" component={ImportReviewScreen} />
    <Stack.Screen name="ImportColumns" component={ImportColumnsScreen} />
    <Stack.Screen name="ImportOptions" component={ImportOptionsScreen} />
    <Stack.Screen name="ImportRow" component={ImportRowScreen} />
    <Stack.Screen name="ImportTask" component={ImportTaskScreen} />
    <Stack.Screen name="NewImportTask" component={NewImportTaskScreen} />
  </>
);
