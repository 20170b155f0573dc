import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeactivateMemberMutation, type Member } from '../../store/api';
import { Button, ButtonRow, ErrorNotice, Notice, Sheet, Text, useToast } from '../shared';
import { OpenTaskList } from './OpenTaskList';

export function DeactivateSheet({ member, onClose }: { member: Member; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const { showToast } = useToast();
  const [deactivateMember, { isLoading, error }] = useDeactivateMemberMutation();
  const name = member.display_name;

  async function confirmDeactivation(): Promise<void> {
    const result = await deactivateMember({ memberId: member.id });
    if (result.error) return;
    showToast(t('deactivate.done', { name }));
    onClose();
  }

  return (
    <Sheet visible title={t('deactivate.title', { name })} onClose={onClose}>
      <Text color="textSecondary">{t('deactivate.message')}</Text>
      {member.role === 'driver' && (
        <>
          <Notice message={t('deactivate.driverWarning')} />
          <OpenTaskList driverId={member.id} onCloseSheet={onClose} />
        </>
      )}
      <ErrorNotice error={error} />
      <ButtonRow>
        <Button variant="outlined" label={t('common:actions.cancel')} onPress={onClose} />
        <Button variant="danger" label={t('deactivate.action')} loading={isLoading} onPress={confirmDeactivation} />
      </ButtonRow>
    </Sheet>
  );
}
