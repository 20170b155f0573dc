import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDevice } from '../../services/device';
import { fixedColors, radii, sizes, spacing } from '../../theme';
import { CameraFrame } from './CameraFrame';

interface CodeScannerProps {
  title: string;
  isActive?: boolean;
  onScan: (code: string) => void;
  onClose: () => void;
}

/** The live scanner with its viewfinder. It fills its parent. */
export function CodeScanner({ title, isActive, onScan, onClose }: CodeScannerProps): ReactElement {
  const { t } = useTranslation('driver');
  const { ScannerView } = useDevice().camera;
  const insets = useSafeAreaInsets();

  return (
    <CameraFrame title={title} permissionMessage={t('camera.scanMessage')} onClose={onClose}>
      {(isTorchOn) => (
        <>
          <ScannerView onScan={onScan} isTorchOn={isTorchOn} isActive={isActive} style={StyleSheet.absoluteFill} />
          <View style={[styles.overlay, { marginTop: insets.top + sizes.touchTarget }]}>
            <View style={styles.viewfinder} />
          </View>
        </>
      )}
    </CameraFrame>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'center', padding: spacing.xxl, pointerEvents: 'none' },
  viewfinder: { flex: 1, maxHeight: 180, borderWidth: 3, borderRadius: radii.sheet, borderColor: fixedColors.amber },
});
