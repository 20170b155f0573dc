import type { TFunction } from 'i18next';
import { z } from 'zod';

import { AVERAGE_SPEED_RANGE_KMH } from '../../domain/accountRules';
import { toLatinDigits } from '../../domain/digits';
import type { Company, CompanyUpdate, DistanceUnit } from '../../store/api';

const KILOMETERS_PER_UNIT: Record<DistanceUnit, number> = { km: 1, mi: 1.609344 };

/** `speed` is the text in the field, per hour in `distance_unit`. */
export type CompanyFormValues = Omit<Company, 'id' | 'average_speed_kmh'> & { speed: string };

export function formatSpeed(speedKmh: number, unit: DistanceUnit): string {
  return String(Math.round((speedKmh / KILOMETERS_PER_UNIT[unit]) * 10) / 10);
}

/** Returns km/h, or NaN when `text` is not a number. */
export function parseSpeed(text: string, unit: DistanceUnit): number {
  return Number(toLatinDigits(text).replace(/[,٫]/, '.')) * KILOMETERS_PER_UNIT[unit];
}

export function toCompanyFormValues({ id: _id, average_speed_kmh, ...settings }: Company): CompanyFormValues {
  return { ...settings, speed: formatSpeed(average_speed_kmh, settings.distance_unit) };
}

export function toCompanyUpdate({ speed, ...settings }: CompanyFormValues): CompanyUpdate {
  return { ...settings, average_speed_kmh: parseSpeed(speed, settings.distance_unit) };
}

export function createCompanySchema(
  t: TFunction<['settings', 'common']>,
): z.ZodType<CompanyFormValues, CompanyFormValues> {
  const { min, max } = AVERAGE_SPEED_RANGE_KMH;
  return z.custom<CompanyFormValues>().superRefine(({ name, speed, distance_unit: unit }, context) => {
    if (name.trim() === '') context.addIssue({ code: 'custom', path: ['name'], message: t('common:form.required') });

    const speedKmh = parseSpeed(speed, unit);
    if (speedKmh >= min && speedKmh <= max) return;
    const range = { min: Math.ceil(min / KILOMETERS_PER_UNIT[unit]), max: Math.floor(max / KILOMETERS_PER_UNIT[unit]) };
    context.addIssue({ code: 'custom', path: ['speed'], message: t('company.invalidSpeed', range) });
  });
}
