import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from 'react-i18next';

import { fixedColors, spacing } from '../../theme';
import { IconButton, ModalPortal, Text } from '../shared';
import { MediaImage } from './MediaImage';
import { useZoom } from './useZoom';

interface ImageViewerProps {
  mediaKey: string;
  title: string;
  onClose: () => void;
}

/** Shows one image over the whole screen, for as long as it is mounted. */
export function ImageViewer({ mediaKey, title, onClose }: ImageViewerProps): ReactElement {
  const { t } = useTranslation(['dispatcher', 'common']);
  const insets = useSafeAreaInsets();
  const { gesture, animatedStyle, toggleZoom } = useZoom();

  return (
    <ModalPortal onBackPress={onClose}>
      <View role="dialog" aria-modal aria-label={title} style={[styles.viewer, { paddingBottom: insets.bottom }]}>
        <StatusBar style="light" />
        <View style={[styles.bar, { marginTop: insets.top }]}>
          <IconButton icon="close" label={t('common:actions.close')} color={fixedColors.white} onPress={onClose} />
          <Text role="heading" variant="subtitle" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon="magnify-plus-outline"
            label={t('viewer.zoom')}
            color={fixedColors.white}
            onPress={toggleZoom}
          />
        </View>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.viewport}>
            <Animated.View style={[styles.fill, animatedStyle]}>
              <MediaImage mediaKey={mediaKey} accessibilityLabel={title} style={styles.fill} />
            </Animated.View>
          </View>
        </GestureDetector>
      </View>
    </ModalPortal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: fixedColors.black },
  bar: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  title: { flex: 1, color: fixedColors.white },
  viewport: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
});
