import type { PickerOption } from '../shared';

/** Leaves out legacy aliases, and `Etc/GMT±n`, whose sign is the opposite of the UTC offset. */
const LISTED_TIME_ZONE = /^(UTC$|(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/)/;

function buildOption(timeZone: string): PickerOption<string> {
  if (!LISTED_TIME_ZONE.test(timeZone)) return { value: timeZone, label: timeZone };
  const [city = timeZone, ...regions] = timeZone.replace(/_/g, ' ').split('/').reverse();
  return { value: timeZone, label: city, description: regions.join(', ') || undefined };
}

/** Names each zone by its city. `currentTimeZone` is always among them. */
export function buildTimeZoneOptions(timeZones: readonly string[], currentTimeZone: string): PickerOption<string>[] {
  return timeZones
    .filter((timeZone) => LISTED_TIME_ZONE.test(timeZone) || timeZone === currentTimeZone)
    .map(buildOption);
}
