import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DeliveryMap } from '../../components/deliveries/DeliveryMap';
import { DeliverySheetContent } from '../../components/deliveries/DeliverySheetContent';
import { DeliverySkeleton } from '../../components/deliveries/DeliverySkeleton';
import { FocusedStatusBar, MapButton, MapSheet, QueryView, Screen, ScreenHeader } from '../../components/shared';
import { TrackingLinkButton } from '../../components/tracking/TrackingLinkButton';
import type { AppScreenProps } from '../../navigation/types';
import { useGetDeliveryQuery } from '../../store/api';
import { sizes, spacing } from '../../theme';

// Shares of the window's height. The map matters most while the driver moves on it.
const UNDERWAY_SHEET_SHARE = 0.5;
const DEFAULT_SHEET_SHARE = 0.7;
const COLLAPSED_SHEET_HEIGHT = 150;

export function DeliveryDetailScreen({ navigation, route }: AppScreenProps<'DeliveryDetail'>): ReactElement {
  const { t } = useTranslation(['customer', 'common']);
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const query = useGetDeliveryQuery({ stopId: route.params.stopId });
  const delivery = query.currentData;

  if (!delivery && query.error) {
    return (
      <Screen header={<ScreenHeader title={t('detail.title')} />}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }

  const sheetHeight = windowHeight * (delivery?.status === 'underway' ? UNDERWAY_SHEET_SHARE : DEFAULT_SHEET_SHARE);
  return (
    <View style={styles.screen}>
      <FocusedStatusBar onDarkBackground={false} />
      {delivery ? (
        <DeliveryMap delivery={delivery} padding={{ top: insets.top + sizes.touchTarget, bottom: sheetHeight }} />
      ) : (
        <DeliverySkeleton sheetHeight={sheetHeight} />
      )}
      <View style={[styles.buttons, { top: insets.top + spacing.sm }]}>
        <MapButton icon="arrow-left" label={t('common:actions.back')} onPress={navigation.goBack} />
        {delivery && <TrackingLinkButton stopId={delivery.id} variant="map" />}
      </View>
      {delivery && (
        <MapSheet snapPoints={[COLLAPSED_SHEET_HEIGHT + insets.bottom, sheetHeight, '100%']}>
          <DeliverySheetContent delivery={delivery} isStale={query.isError} onRetry={query.refetch} />
        </MapSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  buttons: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
