import type { ReactElement } from 'react';

import { useNow } from '../../hooks/useNow';
import type { Task } from '../../store/api';
import { MonitorStopRow } from './MonitorStopRow';
import { SheetList } from './SheetList';

interface MonitorStopListProps {
  task: Task;
  header: ReactElement;
  onOpenStop: (stopId: string) => void;
}

export function MonitorStopList({ task, header, onOpenStop }: MonitorStopListProps): ReactElement {
  const now = useNow();
  return (
    <SheetList
      divided
      data={task.stops}
      keyExtractor={(stop) => stop.id}
      renderItem={({ item }) => <MonitorStopRow stop={item} task={task} now={now} onOpen={onOpenStop} />}
      ListHeaderComponent={header}
    />
  );
}
