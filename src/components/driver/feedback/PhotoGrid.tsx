import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../../theme';
import { Icon, SectionTitle, Touchable } from '../../shared';
import { OutboxImage } from '../../sync';
import { AddPhotoButton } from '../AddPhotoButton';
import { MAX_PHOTO_COUNT, type FeedbackPhoto } from './feedbackForm';

const TILE_SIZE = 80;

interface PhotoGridProps {
  photos: FeedbackPhoto[];
  onChange: (photos: FeedbackPhoto[]) => void;
}

export function PhotoGrid({ photos, onChange }: PhotoGridProps): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <>
      <SectionTitle title={t('feedback.photos', { done: photos.length, total: MAX_PHOTO_COUNT })} />
      <View style={styles.grid}>
        {photos.map((photo, index) => {
          const name = t('feedback.photo', { number: index + 1 });
          return (
            <View key={index}>
              {'uri' in photo ? (
                <Image source={photo} accessible accessibilityLabel={name} style={styles.tile} />
              ) : (
                <OutboxImage
                  mediaKey={photo.mediaKey}
                  accessibilityLabel={name}
                  contentFit="cover"
                  style={styles.tile}
                />
              )}
              <Touchable
                aria-label={t('common:actions.removeItem', { name })}
                onPress={() => onChange(photos.filter((_photo, photoIndex) => photoIndex !== index))}
                style={styles.removeTarget}
              >
                <View style={styles.removeBadge}>
                  <Icon name="close" size={16} color={colors.onInverseSurface} />
                </View>
              </Touchable>
            </View>
          );
        })}
        {photos.length < MAX_PHOTO_COUNT && (
          <AddPhotoButton
            label={t('feedback.addPhoto')}
            onCapture={(uri) => onChange([...photos, { uri }])}
            style={styles.tile}
          />
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radii.md },
  removeTarget: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeBadge: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.inverseSurface },
}));
