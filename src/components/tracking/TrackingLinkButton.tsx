import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button, MapButton } from '../shared';
import { TrackingLinkSheet } from './TrackingLinkSheet';

interface TrackingLinkButtonProps {
  /** A stop of a published task. */
  stopId: string;
  /** `map` is a round icon button that floats over a map. */
  variant?: 'button' | 'map';
  style?: StyleProp<ViewStyle>;
}

/** Opens the sheet that shares, replaces and turns off the stop's tracking link. */
export function TrackingLinkButton({ stopId, variant = 'button', style }: TrackingLinkButtonProps): ReactElement {
  const { t } = useTranslation('customer');
  const [isOpen, setIsOpen] = useState(false);
  const buttonProps = {
    icon: 'share-variant-outline',
    label: t('link.title'),
    onPress: () => setIsOpen(true),
    style,
  } as const;
  return (
    <>
      {variant === 'map' ? <MapButton {...buttonProps} /> : <Button {...buttonProps} variant="outlined" />}
      {isOpen && <TrackingLinkSheet stopId={stopId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
