import type { Role } from '../../store/api';
import type { Tone } from '../../theme';
import type { IconName } from '../shared';

export const ROLES = ['driver', 'dispatcher', 'admin', 'customer'] as const satisfies Role[];

export const ROLE_APPEARANCES: Record<Role, { icon: IconName; tone: Tone }> = {
  driver: { icon: 'truck-outline', tone: 'primary' },
  dispatcher: { icon: 'clipboard-text-outline', tone: 'info' },
  admin: { icon: 'shield-account-outline', tone: 'violet' },
  customer: { icon: 'storefront-outline', tone: 'warning' },
};
