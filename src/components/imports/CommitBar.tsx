import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canSaveDrafts, findPublishBlocker } from '../../domain/importReview';
import { useCommitImportMutation, type ImportDetail } from '../../store/api';
import { ActionBar, Button, useConfirm } from '../shared';

type CommitBarProps = { detail: ImportDetail; firstRowToFix: number | undefined };

export function CommitBar({ detail, firstRowToFix }: CommitBarProps): ReactElement {
  const { t } = useTranslation('imports');
  const confirm = useConfirm();
  const [commitImport, { isLoading, error, originalArgs }] = useCommitImportMutation();
  const { counts } = detail;
  const blocker = findPublishBlocker(counts);
  const isPublishing = isLoading && originalArgs?.importCommit.publish;

  function describeBlocker(): string | undefined {
    if (!blocker) return undefined;
    if (blocker.kind === 'noStops') return t('blocker.noStops');
    if (blocker.kind === 'rowsToFix' && blocker.count === 1 && firstRowToFix)
      return t('blocker.oneRow', { number: firstRowToFix });
    return t(`blocker.${blocker.kind}`, { count: blocker.count });
  }

  async function confirmCommit(): Promise<boolean> {
    const repeatsImport = Boolean(detail.earlier_upload?.created_task_count);
    const repeatQuestion = {
      title: t('commit.repeatTitle'),
      message: t('commit.repeatMessage'),
      confirmLabel: t('commit.repeatAction'),
    };
    const skipQuestion = {
      title: t('commit.skipTitle', { count: counts.invalid_count }),
      message: t('commit.skipMessage'),
      confirmLabel: t('commit.skipAction'),
    };
    if (repeatsImport && !(await confirm(repeatQuestion))) return false;
    return counts.invalid_count === 0 || confirm(skipQuestion);
  }

  async function commitTasks(publish: boolean): Promise<void> {
    if (!(await confirmCommit())) return;
    await commitImport({ importId: detail.id, importCommit: { publish, skip_invalid: counts.invalid_count > 0 } });
  }

  return (
    <ActionBar hint={describeBlocker()} error={error}>
      <Button
        variant="outlined"
        label={t('commit.saveDrafts')}
        disabled={!canSaveDrafts(counts) || isPublishing}
        loading={isLoading && !isPublishing}
        onPress={() => commitTasks(false)}
      />
      <Button
        label={t('commit.publish', { count: counts.task_count })}
        disabled={Boolean(blocker) || (isLoading && !isPublishing)}
        loading={isPublishing}
        onPress={() => commitTasks(true)}
      />
    </ActionBar>
  );
}
