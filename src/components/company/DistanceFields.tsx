import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DistanceUnit } from '../../store/api';
import { FormTextField, SectionTitle, SegmentedControl } from '../shared';
import { formatSpeed, parseSpeed, type CompanyFormValues } from './companyForm';

const DISTANCE_UNITS: DistanceUnit[] = ['km', 'mi'];

export function DistanceFields({ control }: { control: Control<CompanyFormValues> }): ReactElement {
  const { t } = useTranslation('settings');
  const { field: unit } = useController({ control, name: 'distance_unit' });
  const { field: speed } = useController({ control, name: 'speed' });

  function changeUnit(newUnit: DistanceUnit): void {
    const speedKmh = parseSpeed(speed.value, unit.value);
    unit.onChange(newUnit);
    if (speedKmh > 0) speed.onChange(formatSpeed(speedKmh, newUnit));
  }

  return (
    <>
      <SectionTitle title={t('company.distances')} />
      <SegmentedControl
        accessibilityLabel={t('company.distances')}
        options={DISTANCE_UNITS.map((value) => ({ value, label: t(`company.unit.${value}`) }))}
        value={unit.value}
        onChange={changeUnit}
      />
      <FormTextField
        control={control}
        name="speed"
        label={t(`company.speed.${unit.value}`)}
        hint={t('company.speedHint')}
        inputMode="decimal"
        maxLength={5}
      />
    </>
  );
}
