import { useFormatters } from '../i18n';

/** Returns a function that words an instant as a time, with its date when that is not `deliveryDate`. */
export function useTaskTime(deliveryDate: string): (instant: string) => string {
  const { getDate, formatTime, formatDateTime } = useFormatters();
  return (instant) => (getDate(instant) === deliveryDate ? formatTime(instant) : formatDateTime(instant));
}
