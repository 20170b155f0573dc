import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationBell } from '../../components/notifications/NotificationBell';
import { AccountSection } from '../../components/settings/AccountSection';
import { PreferencesSection } from '../../components/settings/PreferencesSection';
import { ProfileCard } from '../../components/settings/ProfileCard';
import { Screen, ScreenHeader, Text } from '../../components/shared';
import { useCompany } from '../../hooks/useSession';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const company = useCompany();
  return (
    <Screen header={<ScreenHeader title={t('title')} subtitle={company.name} actions={<NotificationBell />} />}>
      <ProfileCard />
      <PreferencesSection />
      <AccountSection />
      <Text variant="caption" color="textSecondary" centered>
        {t('version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
