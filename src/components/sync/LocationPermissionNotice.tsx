import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Permission } from '../../hooks/usePermission';
import { useAppDispatch } from '../../store/hooks';
import { locateDevice } from '../../store/tracking/locateDevice';
import { spacing } from '../../theme';
import { Button, Card, IconDisc, Text } from '../shared';

/** Explains the location permission before the system asks, and the way forward after a denial. It blocks nothing. */
export function LocationPermissionNotice({ permission }: { permission: Permission }): ReactElement | null {
  const { t } = useTranslation(['sync', 'common']);
  const dispatch = useAppDispatch();
  const { status, requestPermission, openSettings } = permission;
  if (status === null || status === 'granted') return null;

  async function allowLocation(): Promise<void> {
    if ((await requestPermission()) === 'granted') await dispatch(locateDevice());
  }

  const isDenied = status !== 'undetermined';
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconDisc
          icon={isDenied ? 'map-marker-off-outline' : 'map-marker-radius-outline'}
          tone={isDenied ? 'warning' : 'primary'}
        />
        <View style={styles.texts}>
          <Text role="heading" variant="subtitle">
            {t(isDenied ? 'location.deniedTitle' : 'location.requestTitle')}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {t(`location.${status}`)}
          </Text>
        </View>
      </View>
      {status === 'blocked' ? (
        <Button label={t('common:actions.openSettings')} variant="tonal" onPress={openSettings} />
      ) : (
        <Button label={t('location.allow')} variant="tonal" onPress={allowLocation} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
