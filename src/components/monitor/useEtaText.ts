import { useTranslation } from 'react-i18next';

import { getEtaReading } from '../../domain/eta';
import { isStopCounted } from '../../domain/officeRules';
import { useFormatters } from '../../i18n';
import type { Stop } from '../../store/api';

interface EtaText {
  text: string;
  isWarning: boolean;
}

/** Returns a function that words a stop's ETA as it reads at `now`. */
export function useEtaText(): (stop: Stop, now: number) => EtaText | undefined {
  const { t } = useTranslation('dispatcher');
  const { formatTime, formatAge } = useFormatters();

  return (stop, now) => {
    const reading = isStopCounted(stop) ? getEtaReading(stop, now) : undefined;
    switch (reading?.kind) {
      case 'arrival':
        return { text: t('eta.arrival', { time: formatTime(reading.at) }), isWarning: false };
      case 'not_before':
        return { text: t('eta.notBefore', { time: formatTime(reading.at) }), isWarning: false };
      case 'running_late':
        return { text: t('eta.runningLate'), isWarning: true };
      case 'stale':
        return {
          text: t('eta.stale', { age: formatAge(now - reading.ageMinutes * 60_000, now) }),
          isWarning: stop.status === 'underway',
        };
      case undefined:
        return undefined;
    }
  };
}
