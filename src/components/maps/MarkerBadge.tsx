import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { isFinishedStatus } from '../../domain/stopOutcomes';
import type { DriverMarker, StopMarker } from '../../services/device';
import { fixedColors, fontFamilies, radii, statusTones, useTheme } from '../../theme';
import { ClusterBadge } from './ClusterBadge';
import type { VisibleMarker } from './useVisibleMarkers';

const MARKER_SIZES = { stop: 44, destination: 44, cluster: 52, driver: 92 };
const OUTCOME_ICONS = { delivered: 'check', partial: 'circle-half-full', failed: 'close' } as const;

/** Android clips a marker to its own bounds, so the box includes the halo and the caption. */
export function getMarkerSize(marker: VisibleMarker): number {
  return MARKER_SIZES[marker.kind];
}

/** From the bottom: clusters, stops, drivers and the selected marker. */
export function getMarkerZIndex(marker: VisibleMarker): number {
  if (marker.kind === 'cluster') return 0;
  if (marker.isSelected) return 3;
  return marker.kind === 'driver' ? 2 : 1;
}

function StopBadge({ marker }: { marker: StopMarker }): ReactElement {
  const { tones } = useTheme();
  const { status } = marker;
  const hasOutcome = isFinishedStatus(status);
  return (
    <View
      style={[
        styles.disc,
        marker.isSelected && styles.largeDisc,
        { backgroundColor: tones[statusTones[status]].solid },
      ]}
    >
      {hasOutcome ? (
        <MaterialCommunityIcons name={OUTCOME_ICONS[status]} size={18} color={fixedColors.white} />
      ) : (
        <Text allowFontScaling={false} style={styles.number}>
          {marker.number}
        </Text>
      )}
    </View>
  );
}

function DriverBadge({ marker }: { marker: DriverMarker }): ReactElement {
  const { colors, tones } = useTheme();
  const haloColor = marker.isSelected ? colors.accent : colors.accentHalo;
  return (
    <>
      <View style={[styles.halo, (!marker.isStale || marker.isSelected) && { backgroundColor: haloColor }]}>
        <View
          style={[
            styles.disc,
            styles.largeDisc,
            { backgroundColor: marker.isStale ? tones.neutral.solid : fixedColors.ink },
          ]}
        >
          <MaterialCommunityIcons name="truck" size={20} color={fixedColors.white} />
        </View>
      </View>
      {marker.label ? (
        <Text allowFontScaling={false} numberOfLines={1} style={styles.caption}>
          {marker.label}
        </Text>
      ) : null}
    </>
  );
}

/** A marker's picture, centred in a square of `getMarkerSize(marker)`. Memoised, because a pan renders the map. */
export const MarkerBadge = memo(function MarkerBadge({ marker }: { marker: VisibleMarker }): ReactElement {
  const size = getMarkerSize(marker);
  return (
    // Android sizes a marker's bitmap from its first native child, so the box must not be flattened.
    <View collapsable={false} style={[styles.box, { width: size, height: size }]}>
      {marker.kind === 'stop' && <StopBadge marker={marker} />}
      {marker.kind === 'cluster' && <ClusterBadge cluster={marker} />}
      {marker.kind === 'driver' && <DriverBadge marker={marker} />}
      {marker.kind === 'destination' && (
        <View style={[styles.disc, styles.largeDisc, { backgroundColor: fixedColors.brand }]}>
          <MaterialCommunityIcons name="home" size={20} color={fixedColors.white} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: fixedColors.white,
    boxShadow: '0 1px 3px rgba(16, 24, 40, 0.35)',
  },
  largeDisc: { width: 40, height: 40 },
  halo: { width: 60, height: 60, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  number: { fontFamily: fontFamilies.bold, fontSize: 12, color: fixedColors.white },
  caption: {
    position: 'absolute',
    bottom: 2,
    maxWidth: '100%',
    paddingHorizontal: 8,
    overflow: 'hidden',
    borderRadius: 9,
    backgroundColor: fixedColors.ink,
    color: fixedColors.white,
    fontFamily: fontFamilies.semibold,
    fontSize: 11,
    lineHeight: 18,
  },
});
