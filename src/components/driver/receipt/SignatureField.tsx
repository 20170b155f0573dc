import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useDevice, type SignaturePadHandle } from '../../../services/device';
import { createThemedStyles, fixedColors, radii, spacing } from '../../../theme';
import { Button, FieldError, SectionTitle } from '../../shared';

const MIN_PAD_HEIGHT = 190;
const PAD_SHARE_OF_WINDOW = 0.36;

export type SignatureReader = Pick<SignaturePadHandle, 'readSignature'>;

interface SignatureFieldProps {
  ref: Ref<SignatureReader>;
  error?: string;
  onChange: (hasInk: boolean) => void;
  /** The parent must not scroll while this is true. */
  onDrawingChange: (isDrawing: boolean) => void;
}

export function SignatureField({ ref, error, onChange, onDrawingChange }: SignatureFieldProps): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const styles = useStyles();
  const { SignaturePad } = useDevice();
  const padRef = useRef<SignaturePadHandle>(null);
  // The height must not follow the keyboard: resizing a canvas erases it.
  const height = Math.max(MIN_PAD_HEIGHT, useWindowDimensions().height * PAD_SHARE_OF_WINDOW);

  useImperativeHandle(ref, () => ({ readSignature: async () => (await padRef.current?.readSignature()) ?? null }), []);

  function clearPad(): void {
    padRef.current?.clear();
    onChange(false);
  }

  function handleStrokeEnd(): void {
    onDrawingChange(false);
    onChange(true);
    Keyboard.dismiss();
  }

  return (
    <View style={styles.field}>
      <SectionTitle
        title={t('receipt.signHere')}
        action={<Button label={t('common:actions.clear')} icon="eraser" variant="text" onPress={clearPad} />}
      />
      <View style={[styles.paper, error !== undefined && styles.invalid, { height }]}>
        <SignaturePad
          ref={padRef}
          accessibilityLabel={t('receipt.signaturePad')}
          onStrokeStart={() => onDrawingChange(true)}
          onStrokeEnd={handleStrokeEnd}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.baseline} />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  paper: {
    overflow: 'hidden',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radii.md,
    borderColor: colors.inputBorder,
    backgroundColor: fixedColors.white,
  },
  invalid: { borderColor: colors.danger },
  baseline: {
    position: 'absolute',
    start: spacing.xl,
    end: spacing.xl,
    bottom: '22%',
    height: 1,
    opacity: 0.25,
    pointerEvents: 'none',
    backgroundColor: fixedColors.ink,
  },
}));
