import { useNow } from './useNow';
import { useFormatters } from '../i18n';

/** Returns the company's date, which advances at midnight while the screen stays open. */
export function useToday(): string {
  return useFormatters().getDate(useNow(60_000));
}
