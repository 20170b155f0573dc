import { useTranslation } from 'react-i18next';

import { isApproximateMatch } from '../../domain/addressMatch';
import type { CellErrorCode, ImportCellError, ImportStop } from '../../store/api';
import type { Tone } from '../../theme';
import type { IconName } from '../shared';

export type StopProblem = { message: string; icon: IconName; tone: Tone };

const MAX_QUOTED_LENGTH = 40;
const ERROR_ICONS: Partial<Record<CellErrorCode, IconName>> = {
  invalid_phone: 'phone-off',
  invalid_email: 'email-off-outline',
  invalid_date: 'calendar-alert',
  ambiguous_date: 'calendar-alert',
  invalid_time: 'clock-alert-outline',
  invalid_window: 'clock-alert-outline',
  missing_address: 'map-marker-off',
  invalid_coordinates: 'map-marker-off',
  missing_name: 'account-off-outline',
  rounded_number: 'barcode-off',
};

type StopProblems = {
  describeError(error: ImportCellError): string;
  describePin(stop: ImportStop): StopProblem | undefined;
  describeDuplicate(stop: ImportStop): StopProblem | undefined;
  /** The most serious comes first. */
  listProblems(stop: ImportStop): StopProblem[];
};

function shortenValue(value: string): string {
  return value.length > MAX_QUOTED_LENGTH ? `${value.slice(0, MAX_QUOTED_LENGTH)}…` : value;
}

/** Words what is wrong with a row of an import. */
export function useStopProblems(): StopProblems {
  const { t } = useTranslation('imports');

  function describeError(error: ImportCellError): string {
    return t(`cellErrors.${error.error_code}`, { value: shortenValue(error.cell_value) });
  }

  function locateError(error: ImportCellError, stop: ImportStop): string {
    const row = error.row_number === stop.row_number ? null : t('row.number', { number: error.row_number });
    const location = [row, error.column_name].filter(Boolean).join(', ');
    return location ? t('row.errorAt', { location, message: describeError(error) }) : describeError(error);
  }

  function describePin(stop: ImportStop): StopProblem | undefined {
    if (stop.pin_status === 'missing' && stop.values.address)
      return { message: t('pin.missing'), icon: 'map-marker-off', tone: 'danger' };
    if (stop.pin_status !== 'unconfirmed') return undefined;
    const match = { label: stop.match_label ?? '', precision: stop.precision ?? 'house' };
    const message = t(`pin.${isApproximateMatch(match) ? match.precision : 'similar'}`, { label: match.label });
    return { message, icon: 'map-marker-question', tone: 'warning' };
  }

  function describeDuplicate(stop: ImportStop): StopProblem | undefined {
    if (!stop.duplicate_code) return undefined;
    const message = t('row.duplicate', { code: shortenValue(stop.duplicate_code), number: stop.duplicate_row_number });
    return { message, icon: 'content-duplicate', tone: 'warning' };
  }

  function listProblems(stop: ImportStop): StopProblem[] {
    const errors = stop.errors.map((error): StopProblem => {
      return { message: locateError(error, stop), icon: ERROR_ICONS[error.error_code] ?? 'alert', tone: 'danger' };
    });
    return [...errors, describePin(stop), describeDuplicate(stop)].filter((problem) => problem !== undefined);
  }

  return { describeError, describePin, describeDuplicate, listProblems };
}
