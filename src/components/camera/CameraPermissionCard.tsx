import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { PermissionStatus } from '../../services/device';
import { radii, spacing } from '../../theme';
import { Button, Card, IconDisc, Text } from '../shared';

interface CameraPermissionCardProps {
  status: Exclude<PermissionStatus, 'granted'>;
  /** What the camera is needed for. */
  message: string;
  onRequest: () => void;
  onOpenSettings: () => void;
}

/** Explains the permission before the system asks, and links to the settings once it has been denied. */
export function CameraPermissionCard({
  status,
  message,
  onRequest,
  onOpenSettings,
}: CameraPermissionCardProps): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const isDenied = status !== 'undetermined';
  const canRequest = status !== 'blocked';

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Card style={styles.card}>
        <View style={styles.heading}>
          <IconDisc icon={isDenied ? 'camera-off-outline' : 'camera-outline'} tone={isDenied ? 'warning' : 'primary'} />
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.2} style={styles.title}>
            {t(isDenied ? 'camera.deniedTitle' : 'camera.requestTitle')}
          </Text>
        </View>
        <Text variant="bodySmall" color="textSecondary" maxFontSizeMultiplier={1.5}>
          {canRequest ? message : t('camera.blockedMessage')}
        </Text>
        {canRequest && <Button label={t('camera.allow')} onPress={onRequest} />}
        {isDenied && (
          <Button
            label={t('common:actions.openSettings')}
            variant={canRequest ? 'text' : 'primary'}
            onPress={onOpenSettings}
          />
        )}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The scanner's list overlaps the bottom by its corner radius.
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg, paddingBottom: spacing.lg + radii.sheet },
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
