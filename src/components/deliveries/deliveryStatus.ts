import type { DeliveryStatus } from '../../store/api';
import { statusTones, type Tone } from '../../theme';
import { statusIcons, type IconName } from '../shared';

export function getDeliveryTone(status: DeliveryStatus): Tone {
  return status === 'scheduled' ? 'neutral' : statusTones[status];
}

export function getDeliveryIcon(status: DeliveryStatus): IconName {
  return status === 'scheduled' ? 'calendar' : statusIcons[status];
}
