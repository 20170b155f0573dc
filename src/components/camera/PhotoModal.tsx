import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDevice, type CameraViewHandle } from '../../services/device';
import { fixedColors, radii, spacing } from '../../theme';
import { Notice, Touchable } from '../shared';
import { CameraFrame } from './CameraFrame';
import { CameraModal } from './CameraModal';

const SHUTTER_SIZE = 76;

interface PhotoModalProps {
  title: string;
  /** Receives the URI of a temporary JPEG, shrunk for upload. The modal then closes. */
  onCapture: (uri: string) => void;
  onClose: () => void;
}

export function PhotoModal({ title, onCapture, onClose }: PhotoModalProps): ReactElement {
  const { t } = useTranslation('driver');
  const { CameraView } = useDevice().camera;
  const insets = useSafeAreaInsets();
  const cameraRef = useRef<CameraViewHandle>(null);
  const [state, setState] = useState<'starting' | 'ready' | 'capturing' | 'failed'>('starting');
  const handleReady = useCallback(() => setState('ready'), []);
  const isBusy = state === 'starting' || state === 'capturing';

  async function takePhoto(): Promise<void> {
    if (!cameraRef.current) return;
    setState('capturing');
    try {
      onCapture(await cameraRef.current.takePhoto());
      onClose();
    } catch {
      setState('failed');
    }
  }

  return (
    <CameraModal accessibilityLabel={title} onClose={onClose}>
      <CameraFrame title={title} permissionMessage={t('camera.photoMessage')} onClose={onClose}>
        {(isTorchOn) => (
          <>
            <CameraView ref={cameraRef} onReady={handleReady} isTorchOn={isTorchOn} style={StyleSheet.absoluteFill} />
            <View style={[styles.controls, { bottom: insets.bottom + spacing.xl }]}>
              {state === 'failed' && <Notice tone="danger" message={t('camera.photoFailed')} />}
              <Touchable aria-label={t('camera.shutter')} disabled={isBusy} onPress={takePhoto} style={styles.shutter}>
                <View style={styles.shutterCenter}>
                  {isBusy && <ActivityIndicator aria-hidden color={fixedColors.ink} />}
                </View>
              </Touchable>
            </View>
          </>
        )}
      </CameraFrame>
    </CameraModal>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', start: spacing.lg, end: spacing.lg, gap: spacing.lg },
  shutter: {
    alignSelf: 'center',
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 4,
    borderRadius: radii.pill,
    borderColor: fixedColors.white,
  },
  shutterCenter: { flex: 1, justifyContent: 'center', borderRadius: radii.pill, backgroundColor: fixedColors.white },
});
