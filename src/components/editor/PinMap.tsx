import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDevice, type MapPoint, type MapViewHandle } from '../../services/device';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Tag } from '../shared';
import { useCompanyCenter } from './useCompanyCenter';

type PinMapProps = {
  ref: Ref<MapViewHandle>;
  point: MapPoint | null;
  fallbackCenter?: MapPoint;
  /** A `Tag` that says how far the pin can be trusted. */
  statusTag: ReactElement | null;
  onPlace(point: MapPoint): void;
};

export function PinMap({ ref, point, fallbackCenter, statusTag, onPlace }: PinMapProps): ReactElement {
  const { t } = useTranslation('editor');
  const { MapView } = useDevice();
  const styles = useStyles();
  const companyCenter = useCompanyCenter({ skip: Boolean(point ?? fallbackCenter) });

  return (
    <View style={styles.frame}>
      <MapView
        ref={ref}
        accessibilityLabel={t('pin.mapLabel')}
        pin={point ? { ...point, accessibilityLabel: t('pin.label'), onMove: onPlace } : undefined}
        fallbackCenter={fallbackCenter ?? companyCenter}
        onPress={point ? undefined : onPlace}
        style={styles.map}
      />
      <View style={styles.tags}>
        {statusTag}
        <Tag label={t(point ? 'pin.dragToAdjust' : 'pin.tapToPlace')} style={styles.instruction} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: radii.md },
  map: { height: 168 },
  // The bottom corners stay free for the map provider's logo and legal link.
  tags: { position: 'absolute', inset: spacing.sm, alignItems: 'flex-start', pointerEvents: 'none' },
  instruction: { alignSelf: 'center', marginTop: 'auto', backgroundColor: colors.surface },
}));
