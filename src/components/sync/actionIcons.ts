import type { DriverActionType } from '../../domain/driverAction';
import type { IconName } from '../shared';

export const actionIcons: Record<DriverActionType, IconName> = {
  accepted: 'check',
  declined: 'close',
  route_ended: 'flag-checkered',
  loaded: 'package-variant-closed',
  stop_underway: 'navigation',
  stop_released: 'undo',
  arrived: 'map-marker-check',
  scanned: 'barcode-scan',
  receipt: 'draw',
  feedback: 'alert-circle-outline',
  feedback_withdrawn: 'undo',
  completed: 'check-all',
  stop_reopened: 'restore',
};
