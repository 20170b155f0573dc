import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePermission } from '../../hooks/usePermission';
import { createThemedStyles, fixedColors, spacing } from '../../theme';
import { IconButton, Text } from '../shared';
import { CameraPermissionCard } from './CameraPermissionCard';

interface CameraFrameProps {
  title: string;
  /** What the camera is needed for, shown while the permission is missing. */
  permissionMessage: string;
  onClose: () => void;
  /** Renders the camera view. It is called only while the permission is granted. */
  children: (isTorchOn: boolean) => ReactNode;
}

/** The dark area of a camera screen: its title bar, its torch switch and its permission states. */
export function CameraFrame({ title, permissionMessage, onClose, children }: CameraFrameProps): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { status, requestPermission, openSettings } = usePermission('camera');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isGranted = status === 'granted';

  return (
    <View style={styles.frame}>
      {isGranted && <View style={StyleSheet.absoluteFill}>{children(isTorchOn)}</View>}
      <View style={[styles.bar, isGranted && styles.shadedBar, { paddingTop: insets.top + spacing.xs }]}>
        <IconButton icon="close" label={t('common:actions.close')} color={fixedColors.white} onPress={onClose} />
        <Text
          role="heading"
          variant="title"
          color="onHeader"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </Text>
        {isGranted && (
          <IconButton
            icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
            label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
            color={isTorchOn ? fixedColors.amber : fixedColors.white}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )}
      </View>
      {status !== null && !isGranted && (
        <CameraPermissionCard
          status={status}
          message={permissionMessage}
          onRequest={requestPermission}
          onOpenSettings={openSettings}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: fixedColors.black },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.xs },
  shadedBar: { backgroundColor: colors.scrim },
  title: { flex: 1 },
}));
