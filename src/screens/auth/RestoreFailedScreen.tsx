import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button, EmptyState } from '../../components/shared';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { endSession, restoreSession } from '../../store/session';
import { createThemedStyles, spacing } from '../../theme';

export function RestoreFailedScreen(): ReactElement {
  const { t } = useTranslation(['device', 'common']);
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const retry = useAsyncAction(() => dispatch(restoreSession()));

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="cloud-off-outline"
          tone="neutral"
          title={t('restoreFailed.title')}
          message={t('restoreFailed.message')}
        >
          <Button label={t('common:actions.retry')} icon="refresh" loading={retry.isRunning} onPress={retry.run} />
          <Button label={t('restoreFailed.signOut')} variant="text" onPress={() => dispatch(endSession())} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: spacing.lg },
}));
