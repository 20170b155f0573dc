import { useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { PhotoModal } from '../camera/PhotoModal';
import { Icon, Text, Touchable } from '../shared';

interface AddPhotoButtonProps {
  label: string;
  showLabel?: boolean;
  onCapture: (uri: string) => void;
  /** Must give the button its size. */
  style: StyleProp<ViewStyle>;
}

/** A dashed tile that opens the camera. */
export function AddPhotoButton({ label, showLabel = false, onCapture, style }: AddPhotoButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  return (
    <>
      <Touchable aria-label={label} onPress={() => setIsCameraOpen(true)} style={[styles.tile, style]}>
        <Icon name="camera-plus-outline" size={28} color={colors.primary} />
        {showLabel && (
          <Text variant="subtitle" color="primary" centered>
            {label}
          </Text>
        )}
      </Touchable>
      {isCameraOpen && <PhotoModal title={label} onCapture={onCapture} onClose={() => setIsCameraOpen(false)} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radii.md,
    borderColor: colors.inputBorder,
  },
}));
