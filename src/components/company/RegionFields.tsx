import { getCountries, getCountryCallingCode } from 'libphonenumber-js';
import { useMemo, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../i18n';
import { getCountryName } from '../../i18n/getCountryName';
import type { CompanyOptions } from '../../store/api';
import { SelectField } from '../shared';
import type { CompanyFormValues } from './companyForm';

interface RegionFieldsProps {
  control: Control<CompanyFormValues>;
  options: CompanyOptions;
}

export function RegionFields({ control, options }: RegionFieldsProps): ReactElement {
  const { t } = useTranslation('settings');
  const language = useLanguage();
  const { field: timeZone } = useController({ control, name: 'time_zone' });
  const { field: phoneRegion } = useController({ control, name: 'phone_region' });

  const phoneRegionOptions = useMemo(() => {
    const collator = new Intl.Collator(language);
    return getCountries()
      .filter((region) => options.phone_regions.includes(region))
      .map((region) => ({
        value: region,
        label: `${getCountryName(region, language)} (+${getCountryCallingCode(region)})`,
      }))
      .sort((first, second) => collator.compare(first.label, second.label));
  }, [options.phone_regions, language]);

  return (
    <>
      <SelectField
        label={t('company.timeZone')}
        hint={t('company.timeZoneHint')}
        options={options.time_zones.map((value) => ({ value, label: value.replace(/_/g, ' ') }))}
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
