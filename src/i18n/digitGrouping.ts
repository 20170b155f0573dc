import type { FormatterModule } from 'i18next';

import { createIntegerFormat } from './numberFormatters';

const MIN_GROUPED_VALUE = 1000;

/**
 * Groups the digits of every number that a message interpolates. It replaces i18next's named formats, whose `number`
 * would write Arabic-Indic digits.
 */
export const digitGrouping: FormatterModule = {
  type: 'formatter',
  init: () => undefined,
  add: () => undefined,
  addCached: () => undefined,
  format: (value, _format, language) =>
    Number.isInteger(value) && value >= MIN_GROUPED_VALUE && language
      ? createIntegerFormat(language).format(value)
      : value,
};
