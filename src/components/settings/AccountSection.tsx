import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCompany, useMember } from '../../hooks/useSession';
import { useUnsentCount } from '../../hooks/useUnsentCount';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { signOut } from '../../store/session';
import { selectMe } from '../../store/slices/sessionSlice';
import { IconDisc, ListCard, ListRow, SectionTitle, useConfirm } from '../shared';
import { SwitchCompanySheet } from './SwitchCompanySheet';

export function AccountSection(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const member = useMember();
  const company = useCompany();
  const unsentCount = useUnsentCount();
  const otherMemberships = useAppSelector(selectMe)?.memberships.filter(({ id }) => id !== member.id) ?? [];
  const [isSwitching, setIsSwitching] = useState(false);
  const hasUnsent = unsentCount > 0;

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm(
      hasUnsent
        ? {
            title: t('sync.unsent', { count: unsentCount }),
            message: t('signOut.unsentMessage'),
            confirmLabel: t('signOut.anyway'),
            destructive: true,
          }
        : { title: t('signOut.title'), message: t('signOut.message'), confirmLabel: t('signOut.action') },
    );
    if (isConfirmed) await dispatch(signOut());
  }

  return (
    <>
      <SectionTitle title={t('account')} />
      <ListCard>
        {member.role === 'admin' && (
          <ListRow
            title={t('company.title')}
            subtitle={t('company.subtitle')}
            leading={<IconDisc icon="domain" tone="primary" />}
            onPress={() => navigation.navigate('CompanySettings')}
          />
        )}
        {(member.role === 'driver' || hasUnsent) && (
          <ListRow
            title={t('sync.title')}
            subtitle={hasUnsent ? t('sync.unsent', { count: unsentCount }) : t('sync.upToDate')}
            leading={<IconDisc icon="cloud-sync-outline" tone={hasUnsent ? 'warning' : 'primary'} />}
            onPress={() => navigation.navigate('Sync')}
          />
        )}
        {otherMemberships.length > 0 && (
          <ListRow
            title={t('switchCompany.title')}
            subtitle={company.name}
            leading={<IconDisc icon="swap-horizontal" tone="primary" />}
            onPress={() => setIsSwitching(true)}
          />
        )}
        <ListRow
          title={t('signOut.action')}
          leading={<IconDisc icon="logout" />}
          trailing={null}
          onPress={confirmSignOut}
        />
        <ListRow
          title={t('deletion.title')}
          titleTone="danger"
          leading={<IconDisc icon="delete-outline" tone="danger" />}
          onPress={() => navigation.navigate('DataDeletion')}
        />
      </ListCard>
      {isSwitching && <SwitchCompanySheet otherMemberships={otherMemberships} onClose={() => setIsSwitching(false)} />}
    </>
  );
}
