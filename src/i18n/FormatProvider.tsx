import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createDateFormatters, type DateFormatters } from './dateFormatters';
import { isRtlLanguage } from './languages';
import { createNumberFormatters, type DistanceUnit, type NumberFormatters } from './numberFormatters';
import { RtlContext } from './useIsRtl';
import { useRegionFormat } from './useRegionFormat';

type Formatters = DateFormatters & NumberFormatters;

const FormatContext = createContext<Formatters | null>(null);

interface FormatProviderProps {
  /** The company's IANA time zone; absent before sign-in. */
  timeZone?: string;
  distanceUnit?: DistanceUnit;
  children: ReactNode;
}

export function FormatProvider({ timeZone = 'UTC', distanceUnit = 'km', children }: FormatProviderProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const regionFormat = useRegionFormat();
  const formatters = useMemo(
    () => ({
      ...createDateFormatters(t, language, timeZone, regionFormat),
      ...createNumberFormatters(t, language, distanceUnit),
    }),
    [t, language, timeZone, regionFormat, distanceUnit],
  );
  return (
    <FormatContext value={formatters}>
      <RtlContext value={isRtlLanguage(language)}>{children}</RtlContext>
    </FormatContext>
  );
}

export function useFormatters(): Formatters {
  const formatters = useContext(FormatContext);
  if (!formatters) throw new Error('useFormatters requires a FormatProvider ancestor');
  return formatters;
}
