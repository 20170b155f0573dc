import { hasSameContent, isStopLocked, type StopContent, type StopDraft, type TaskDraft } from './taskDraft';

/** These fields are only valid together, so they come from one side or the other. */
const LINKED_FIELDS: (keyof StopContent)[][] = [
  ['address', 'lat', 'lng', 'pin_is_approximate'],
  ['window_start', 'window_end'],
];

function isEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

function pickChanged<Value>(base: Value, local: Value, remote: Value): Value {
  return isEqual(base, local) ? remote : local;
}

function mergeContent(base: StopContent, local: StopContent, remote: StopContent): StopContent {
  const changedFields = (Object.keys(base) as (keyof StopContent)[])
    .filter((field) => !isEqual(base[field], local[field]))
    .flatMap((field) => LINKED_FIELDS.find((fields) => fields.includes(field)) ?? [field]);
  return { ...remote, ...Object.fromEntries(changedFields.map((field) => [field, local[field]])) };
}

function indexByKey(stops: StopDraft[]): Map<string, StopDraft> {
  return new Map(stops.map((stop) => [stop.key, stop]));
}

function mergeStops(base: StopDraft[], local: StopDraft[], remote: StopDraft[]): StopDraft[] {
  const [baseStops, localStops] = [indexByKey(base), indexByKey(local)];
  const remoteAdditions = remote.filter(({ key }) => !baseStops.has(key));

  const keptStops = remote.flatMap((stop) => {
    const [baseStop, localStop] = [baseStops.get(stop.key), localStops.get(stop.key)];
    if (!baseStop || isStopLocked(stop)) return [stop];
    return localStop ? [{ ...stop, content: mergeContent(baseStop.content, localStop.content, stop.content) }] : [];
  });
  // After a save whose response was lost, the server already has the stops that were added here.
  const localAdditions = local.filter(
    ({ key, content }) => !baseStops.has(key) && !remoteAdditions.some((stop) => hasSameContent(stop.content, content)),
  );
  const stops = [...keptStops, ...localAdditions];

  const getKeys = (drafts: StopDraft[]) => drafts.map(({ key }) => key);
  const baseOrder = getKeys(base).filter((key) => localStops.has(key));
  if (isEqual(baseOrder, getKeys(local).slice(0, baseOrder.length))) return stops;
  const localIndexes = new Map(local.map(({ key }, index) => [key, index]));
  const getIndex = ({ key }: StopDraft) => localIndexes.get(key) ?? local.length;
  return stops.sort((first, second) => getIndex(first) - getIndex(second));
}

/**
 * Applies what the dispatcher changed (`base` to `local`) on top of the server's newer version (`remote`).
 * The local value wins where both changed a field, except in a stop that has started or was removed remotely.
 */
export function mergeTaskDrafts(base: TaskDraft, local: TaskDraft, remote: TaskDraft): TaskDraft {
  return {
    ref: pickChanged(base.ref, local.ref, remote.ref),
    delivery_date: pickChanged(base.delivery_date, local.delivery_date, remote.delivery_date),
    driver: pickChanged(base.driver, local.driver, remote.driver),
    stops: mergeStops(base.stops, local.stops, remote.stops),
  };
}

/**
 * Like `mergeTaskDrafts`, for a task that the server created from `sent` although the form never got the response.
 * The form's stops have no ids yet, so each is paired with the created stop of the same address and customer.
 */
export function mergeCreatedTask(sent: TaskDraft, local: TaskDraft, remote: TaskDraft): TaskDraft {
  const unpairedStops = [...remote.stops];
  const remoteKeys = new Map<string, string>();
  for (const { key, content } of sent.stops) {
    const index = unpairedStops.findIndex(
      (stop) => stop.content.address === content.address && stop.content.customer?.id === content.customer?.id,
    );
    const [remoteStop] = index < 0 ? [] : unpairedStops.splice(index, 1);
    if (remoteStop) remoteKeys.set(key, remoteStop.key);
  }

  function applyRemoteKeys(draft: TaskDraft): TaskDraft {
    return { ...draft, stops: draft.stops.map((stop) => ({ ...stop, key: remoteKeys.get(stop.key) ?? stop.key })) };
  }

  return mergeTaskDrafts(applyRemoteKeys(sent), applyRemoteKeys(local), remote);
}
