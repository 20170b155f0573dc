import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '../../components/auth/AuthLayout';
import { MembershipList } from '../../components/auth/MembershipList';
import { Button, ErrorNotice, Notice } from '../../components/shared';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { refreshSession, signOut } from '../../store/session';
import { selectMe } from '../../store/slices/sessionSlice';

/** Shown while the token is bound to no membership: the address has none, or several. */
export function MembershipScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const me = useAppSelector(selectMe);
  const [hasChecked, setHasChecked] = useState(false);
  const check = useAsyncAction(async () => {
    setHasChecked(false);
    await dispatch(refreshSession());
    setHasChecked(true);
  });
  const signOutButton = <Button variant="text" label={t('useAnotherEmail')} onPress={() => dispatch(signOut())} />;

  if (me && me.memberships.length > 0) {
    return (
      <AuthLayout title={t('companyChoice.title')} message={t('companyChoice.message')} email={me.email}>
        <MembershipList memberships={me.memberships} />
        {signOutButton}
      </AuthLayout>
    );
  }

  return (
    <AuthLayout title={t('noMembership.title')} message={t('noMembership.message')} email={me?.email}>
      <ErrorNotice error={check.error} />
      {hasChecked && <Notice tone="neutral" icon="email-outline" message={t('noMembership.stillNone')} />}
      <Button label={t('noMembership.checkAgain')} icon="refresh" loading={check.isRunning} onPress={check.run} />
      {signOutButton}
    </AuthLayout>
  );
}
