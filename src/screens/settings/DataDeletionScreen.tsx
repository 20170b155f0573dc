import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ActionBar,
  Button,
  IconDisc,
  ListCard,
  ListRow,
  Notice,
  Screen,
  ScreenHeader,
  Text,
  useConfirm,
} from '../../components/shared';
import { useCompany } from '../../hooks/useSession';
import { useUnsentCount } from '../../hooks/useUnsentCount';
import type { AppScreenProps } from '../../navigation/types';
import { useDeleteMyDataMutation } from '../../store/api';
import { useAppDispatch } from '../../store/hooks';
import { endSession } from '../../store/session';
import { spacing } from '../../theme';

export function DataDeletionScreen({ navigation }: AppScreenProps<'DataDeletion'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const company = useCompany();
  const unsentCount = useUnsentCount();
  const [deleteMyData, { isLoading, error }] = useDeleteMyDataMutation();
  const hasUnsent = unsentCount > 0;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const result = await deleteMyData();
    if (!result.error) await dispatch(endSession());
  }

  return (
    <Screen
      header={<ScreenHeader title={t('deletion.title')} />}
      footer={
        <ActionBar hint={hasUnsent ? t('deletion.blockedByUnsent') : undefined} error={error}>
          <Button
            variant="danger"
            label={t('deletion.title')}
            disabled={hasUnsent}
            loading={isLoading}
            onPress={confirmDeletion}
          />
        </ActionBar>
      }
    >
      {hasUnsent && (
        <Notice
          icon="cloud-sync-outline"
          message={t('sync.unsent', { count: unsentCount })}
          onPress={() => navigation.navigate('Sync')}
        />
      )}
      <View style={styles.introduction}>
        <IconDisc icon="account-remove-outline" tone="danger" size={72} />
        <Text role="heading" variant="title" weight="bold" centered>
          {t('deletion.heading', { company: company.name })}
        </Text>
      </View>
      <ListCard>
        <ListRow
          title={t('deletion.erased')}
          subtitle={t('deletion.erasedDetail')}
          leading={<IconDisc icon="eraser" tone="danger" />}
        />
        <ListRow
          title={t('deletion.kept')}
          subtitle={t('deletion.keptDetail')}
          leading={<IconDisc icon="archive-outline" />}
        />
        <ListRow
          title={t('deletion.access')}
          subtitle={t('deletion.accessDetail')}
          leading={<IconDisc icon="lock-outline" tone="warning" />}
        />
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.md, padding: spacing.md },
});
