import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardImportMutation, type ImportDetail } from '../../store/api';
import { HeaderButton, ScreenHeader, useConfirm, useToast } from '../shared';

/** Going back keeps the import for later. Only the button discards it. */
export function ImportHeader({ detail }: { detail: ImportDetail | undefined }): ReactElement {
  const { t } = useTranslation(['imports', 'common']);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { showError } = useToast();
  const [discardImport] = useDiscardImportMutation();
  const isDiscardable = detail && detail.status !== 'published' && detail.status !== 'saved';

  async function confirmDiscard(importId: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('common:form.discard'),
      destructive: true,
    });
    if (isConfirmed) await discardImport({ importId }).unwrap().then(navigation.goBack, showError);
  }

  return (
    <ScreenHeader
      title={t('title')}
      subtitle={detail?.file_name}
      actions={
        isDiscardable && (
          <HeaderButton
            icon="trash-can-outline"
            label={t('discard.action')}
            onPress={() => confirmDiscard(detail.id)}
          />
        )
      }
    />
  );
}
