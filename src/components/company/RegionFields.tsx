import { getCountries, getCountryCallingCode } from 'libphonenumber-js';
import { useMemo, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/useNow';
import { toWallClock, useFormatters, useLanguage } from '../../i18n';
import { getCountryName } from '../../i18n/getCountryName';
import type { CompanyOptions } from '../../store/api';
import { joinParts, SelectField } from '../shared';
import type { CompanyFormValues } from './companyForm';
import { buildTimeZoneOptions } from './timeZoneOptions';

interface RegionFieldsProps {
  control: Control<CompanyFormValues>;
  options: CompanyOptions;
}

export function RegionFields({ control, options }: RegionFieldsProps): ReactElement {
  const { t } = useTranslation('settings');
  const language = useLanguage();
  const { formatClockTime } = useFormatters();
  const now = useNow(60_000);
  const { field: timeZone } = useController({ control, name: 'time_zone' });
  const { field: phoneRegion } = useController({ control, name: 'phone_region' });

  const phoneRegionOptions = useMemo(() => {
    const collator = new Intl.Collator(language);
    return getCountries()
      .filter((region) => options.phone_regions.includes(region))
      .map((region) => ({
        value: region,
        label: joinParts(getCountryName(region, language), `+${getCountryCallingCode(region)}`),
      }))
      .sort((first, second) => collator.compare(first.label, second.label));
  }, [options.phone_regions, language]);

  return (
    <>
      <SelectField
        label={t('company.timeZone')}
        hint={t('company.timeZoneHint', { time: formatClockTime(toWallClock(now, timeZone.value).format('HH:mm')) })}
        options={buildTimeZoneOptions(options.time_zones, timeZone.value)}
        value={timeZone.value}
        onChange={timeZone.onChange}
      />
      <SelectField
        label={t('company.phoneRegion')}
        hint={t('company.phoneRegionHint')}
        options={phoneRegionOptions}
        value={phoneRegion.value}
        onChange={phoneRegion.onChange}
      />
    </>
  );
}
