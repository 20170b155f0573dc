interface GroupableEvent {
  type: string;
  attempt_id: string | null;
  flags: readonly string[];
  refusal_code: string | null;
}

export interface EventGroup<Event> {
  /** The first event of the group, in the order given. */
  event: Event;
  eventCount: number;
}

function isRoutineScan({ type, flags, refusal_code }: GroupableEvent): boolean {
  return (type === 'loaded' || type === 'scanned') && flags.length === 0 && refusal_code === null;
}

/** Merges each run of unflagged scans of one attempt, or of the load check, so that they do not bury other events. */
export function groupScanEvents<Event extends GroupableEvent>(events: readonly Event[]): EventGroup<Event>[] {
  const groups: EventGroup<Event>[] = [];
  for (const event of events) {
    const group = groups.at(-1);
    if (group && isRoutineScan(group.event) && isRoutineScan(event) && group.event.attempt_id === event.attempt_id) {
      group.eventCount += 1;
    } else {
      groups.push({ event, eventCount: 1 });
    }
  }
  return groups;
}
