import { Image } from 'expo-image';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '../../services/device';
import { useAppSelector } from '../../store/hooks';
import { MediaImage } from '../media/MediaImage';

/** An image of the driver's receipt or feedback. `mediaKey` names a local file until the image has synced. */
export function OutboxImage({ mediaKey, ...imageProps }: ComponentProps<typeof MediaImage>): ReactElement {
  const { accessibilityLabel, contentFit = 'contain', style } = imageProps;
  const uploadedKey = useAppSelector((state) => state.outbox.mediaKeys[mediaKey]);
  const localUri = useDevice().files.getMediaUri(mediaKey);

  if (!localUri) return <MediaImage mediaKey={uploadedKey ?? mediaKey} {...imageProps} />;
  return (
    <View style={[styles.frame, style]}>
      <Image
        source={{ uri: localUri }}
        accessible
        accessibilityLabel={accessibilityLabel}
        contentFit={contentFit}
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
