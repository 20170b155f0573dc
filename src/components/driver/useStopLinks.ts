import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { buildMapsLink } from '../../domain/mapsLink';
import { useDevice } from '../../services/device';
import type { DriverStop } from '../../store/api';
import { useToast } from '../shared';

interface StopLinks {
  openMaps: () => void;
  /** Undefined when the stop has no phone number. */
  callContact?: () => void;
}

export function useStopLinks(stop: DriverStop): StopLinks {
  const { t } = useTranslation('driver');
  const { openUrl } = useDevice();
  const { showToast } = useToast();
  const phone = stop.contact_phone;

  function openLink(url: string, failureMessage: string): void {
    openUrl(url).catch(() => showToast(failureMessage));
  }

  return {
    openMaps: () => openLink(buildMapsLink(stop, Platform.OS), t('stop.noMapsApp')),
    callContact: phone ? () => openLink(`tel:${phone}`, t('stop.noPhoneApp', { phone })) : undefined,
  };
}
