import type { DriverTask } from '../../../store/api';

const SECTIONS = ['overdue', 'today', 'upcoming'] as const;

/** Within one date, the tasks that need the driver soonest come first. Other statuses are not listed. */
const LISTED_STATUSES: DriverTask['status'][] = ['in_progress', 'accepted', 'assigned', 'completed'];

type TaskSection = (typeof SECTIONS)[number];

interface TaskListEntry {
  task: DriverTask;
  /** Set on the first task of each section. */
  section?: TaskSection;
}

function getSection({ status, delivery_date: date }: DriverTask, today: string): TaskSection | undefined {
  if (!LISTED_STATUSES.includes(status)) return undefined;
  if (date === today) return 'today';
  if (status === 'completed') return undefined;
  return date < today ? 'overdue' : 'upcoming';
}

function compareTasks(first: DriverTask, second: DriverTask): number {
  return (
    first.delivery_date.localeCompare(second.delivery_date) ||
    LISTED_STATUSES.indexOf(first.status) - LISTED_STATUSES.indexOf(second.status) ||
    first.ref.localeCompare(second.ref)
  );
}

export function buildTaskListEntries(tasks: readonly DriverTask[], today: string): TaskListEntry[] {
  return SECTIONS.flatMap((section) =>
    tasks
      .filter((task) => getSection(task, today) === section)
      .sort(compareTasks)
      .map((task, index) => ({ task, section: index === 0 ? section : undefined })),
  );
}
