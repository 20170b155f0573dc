import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { removeItems, resendItems } from '../../store/outbox/itemChanges';
import { canResend } from '../../store/outbox/outboxItem';
import type { SyncIssue } from '../../store/outbox/syncIssues';
import { spacing } from '../../theme';
import { Button, ButtonRow, Card, joinParts, Notice, Text, useConfirm, useToast } from '../shared';
import { useSubjectText } from './useSubjectText';

export function SyncIssueCard({ issue }: { issue: SyncIssue }): ReactElement {
  const { t } = useTranslation('sync');
  const { formatDateTime } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { showError } = useToast();
  const { items, error, isSentToOffice } = issue;
  const subjectText = useSubjectText(items[0]);
  const { subject, action } = items[0];
  const resendableItems = items.filter(canResend);
  const actionNames = new Set(items.map((item) => t(`action.${item.action.type}`)));
  // The usual text of `invalid_request` asks the user to check a form, but a saved item cannot be edited.
  const reason = error?.error_code === 'invalid_request' ? t('issue.invalidMessage') : getErrorMessage(error);

  function dismissIssue(): void {
    dispatch(removeItems(items)).catch(showError);
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('issue.discardTitle'),
      message: t('issue.discardMessage'),
      confirmLabel: t('issue.discard'),
      destructive: true,
    });
    if (isConfirmed) dismissIssue();
  }

  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <Text variant="subtitle">{subjectText}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {joinParts(subject.address && subject.taskRef, formatDateTime(action.at))}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {joinParts(...actionNames)}
        </Text>
      </View>
      {isSentToOffice ? (
        <Notice icon="office-building-outline" title={reason} message={t('issue.conflictMessage')} />
      ) : (
        <Notice tone="danger" message={reason} />
      )}
      {resendableItems.length > 0 ? (
        <ButtonRow>
          <Button label={t('issue.discard')} variant="dangerOutlined" onPress={confirmDiscard} />
          <Button label={t('issue.retry')} icon="refresh" onPress={() => dispatch(resendItems(resendableItems))} />
        </ButtonRow>
      ) : (
        <Button label={t('issue.dismiss')} variant="outlined" onPress={dismissIssue} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.md },
  texts: { gap: 2 },
});
