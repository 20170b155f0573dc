import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../../theme';
import { PhotoModal } from '../../camera/PhotoModal';
import { Button, FieldError, SectionTitle } from '../../shared';
import { AddPhotoButton } from '../AddPhotoButton';

const PHOTO_HEIGHT = 260;

interface SlipPhotoFieldProps {
  /** Empty until a photo is taken. */
  uri: string;
  error?: string;
  onChange: (uri: string) => void;
}

/** Opens with the camera up, since the driver has just chosen to take a photo. */
export function SlipPhotoField({ uri, error, onChange }: SlipPhotoFieldProps): ReactElement {
  const { t } = useTranslation('driver');
  const styles = useStyles();
  const [isCameraOpen, setIsCameraOpen] = useState(true);

  return (
    <View style={styles.field}>
      <SectionTitle
        title={t('receipt.slip')}
        action={
          uri !== '' && (
            <Button
              label={t('receipt.retake')}
              icon="camera-retake-outline"
              variant="text"
              onPress={() => setIsCameraOpen(true)}
            />
          )
        }
      />
      {uri ? (
        <Image
          source={{ uri }}
          accessible
          accessibilityLabel={t('receipt.slip')}
          contentFit="contain"
          style={styles.photo}
        />
      ) : (
        <AddPhotoButton label={t('receipt.photographSlip')} showLabel onCapture={onChange} style={styles.addButton} />
      )}
      <FieldError message={error} />
      {isCameraOpen && (
        <PhotoModal title={t('receipt.photographSlip')} onCapture={onChange} onClose={() => setIsCameraOpen(false)} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  photo: { height: PHOTO_HEIGHT, borderRadius: radii.md, backgroundColor: colors.surfaceVariant },
  addButton: { height: PHOTO_HEIGHT },
}));
