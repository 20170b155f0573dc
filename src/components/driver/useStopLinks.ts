import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { buildMapsLink } from '../../domain/mapsLink';
import type { DriverStop } from '../../store/api';
import { useOpenUrl } from '../shared';

interface StopLinks {
  openMaps: () => void;
  /** Undefined when the stop has no phone number. */
  callContact?: () => void;
}

export function useStopLinks(stop: DriverStop): StopLinks {
  const { t } = useTranslation('driver');
  const openUrl = useOpenUrl();
  const phone = stop.contact_phone;

  return {
    openMaps: () => openUrl(buildMapsLink(stop, Platform.OS), t('stop.noMapsApp')),
    callContact: phone ? () => openUrl(`tel:${phone}`, t('stop.noPhoneApp', { phone })) : undefined,
  };
}
