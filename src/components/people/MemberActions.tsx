import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMember } from '../../hooks/useSession';
import { useReactivateMemberMutation, useResendInvitationMutation, type Member } from '../../store/api';
import { Button, Notice, useToast } from '../shared';
import { ChangeRoleSheet } from './ChangeRoleSheet';
import { DeactivateSheet } from './DeactivateSheet';

/** What an admin can do to a member. */
export function MemberActions({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation('people');
  const { showToast, showError } = useToast();
  const isViewer = useMember().id === member.id;
  const [resendInvitation, { isLoading: isResending }] = useResendInvitationMutation();
  const [reactivateMember, { isLoading: isReactivating }] = useReactivateMemberMutation();
  const [openSheet, setOpenSheet] = useState<'role' | 'deactivate' | null>(null);

  function sendInvitation(): void {
    resendInvitation({ memberId: member.id })
      .unwrap()
      .then(() => showToast(t('invite.sent', { email: member.email })), showError);
  }

  function restoreAccess(): void {
    reactivateMember({ memberId: member.id })
      .unwrap()
      .then(() => showToast(t('reactivate.done', { name: member.display_name })), showError);
  }

  if (!member.active) {
    return (
      <>
        <Notice tone="neutral" icon="lock-outline" message={t('reactivate.message')} />
        <Button
          label={t('reactivate.action')}
          icon="account-check-outline"
          loading={isReactivating}
          onPress={restoreAccess}
        />
      </>
    );
  }

  return (
    <>
      {!member.has_signed_in && (
        <Button label={t('invite.resend')} icon="email-fast-outline" loading={isResending} onPress={sendInvitation} />
      )}
      <Button
        variant="tonal"
        label={t('changeRole.title')}
        icon="account-edit-outline"
        onPress={() => setOpenSheet('role')}
      />
      {!isViewer && (
        <Button
          variant="dangerOutlined"
          label={t('deactivate.action')}
          icon="account-off-outline"
          onPress={() => setOpenSheet('deactivate')}
        />
      )}
      {openSheet === 'role' && <ChangeRoleSheet member={member} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'deactivate' && <DeactivateSheet member={member} onClose={() => setOpenSheet(null)} />}
    </>
  );
}
