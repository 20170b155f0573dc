import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Image, type ImageContentFit } from 'expo-image';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getAuthorizationHeaders } from '../../store/api/httpClient';
import { getMediaUrl } from '../../store/api/media';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectToken } from '../../store/slices/sessionSlice';
import { createThemedStyles, useTheme } from '../../theme';

type MediaImageProps = {
  mediaKey: string;
  accessibilityLabel: string;
  contentFit?: ImageContentFit;
  style?: StyleProp<ViewStyle>;
};

/** An image from the server's media store, fetched with the member's token. `style` must give it a size. */
export function MediaImage({
  mediaKey,
  accessibilityLabel,
  contentFit = 'contain',
  style,
}: MediaImageProps): ReactElement {
  const { t } = useTranslation('device');
  const { colors } = useTheme();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const token = useAppSelector(selectToken);
  const [failedKey, setFailedKey] = useState<string | null>(null);
  const source = useMemo(
    () => ({ uri: dispatch(getMediaUrl(mediaKey)), headers: getAuthorizationHeaders(token) }),
    [dispatch, mediaKey, token],
  );

  return (
    <View style={[styles.frame, style]}>
      {failedKey === mediaKey ? (
        <Pressable role="button" aria-label={t('media.retry')} onPress={() => setFailedKey(null)} style={styles.retry}>
          <MaterialCommunityIcons name="image-refresh-outline" size={28} color={colors.textSecondary} />
        </Pressable>
      ) : (
        <Image
          source={source}
          accessible
          accessibilityLabel={accessibilityLabel}
          contentFit={contentFit}
          // Proof must not stay on the disk of a shared phone after sign-out.
          cachePolicy="memory"
          onError={() => setFailedKey(mediaKey)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden' },
  retry: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceVariant },
}));
