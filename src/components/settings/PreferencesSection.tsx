import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMember } from '../../hooks/useSession';
import { LANGUAGE_NAMES, useLanguage } from '../../i18n';
import { useUpdateProfileMutation } from '../../store/api';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectAppearance, setAppearance } from '../../store/slices/preferencesSlice';
import { APPEARANCES, type Appearance } from '../../theme';
import { IconDisc, ListCard, ListRow, PickerSheet, SectionTitle, SwitchRow, useToast, type IconName } from '../shared';
import { LanguageSheet } from './LanguageSheet';

const APPEARANCE_ICONS: Record<Appearance, IconName> = {
  system: 'circle-half-full',
  light: 'white-balance-sunny',
  dark: 'weather-night',
};

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const member = useMember();
  const language = useLanguage();
  const appearance = useAppSelector(selectAppearance);
  const { showError } = useToast();
  const [updateProfile, { originalArgs: pendingUpdate, isLoading }] = useUpdateProfileMutation();
  const [openSheet, setOpenSheet] = useState<'appearance' | 'language' | null>(null);

  function setBannersEnabled(isEnabled: boolean): void {
    updateProfile({ profileUpdate: { push_enabled: isEnabled } })
      .unwrap()
      .catch(showError);
  }

  return (
    <>
      <SectionTitle title={t('preferences')} />
      <ListCard>
        <SwitchRow
          title={t('banners.title')}
          subtitle={t('banners.subtitle')}
          leading={<IconDisc icon="bell-outline" tone="primary" />}
          value={isLoading ? Boolean(pendingUpdate?.profileUpdate.push_enabled) : member.push_enabled}
          onChange={setBannersEnabled}
        />
        <ListRow
          title={t('appearance.title')}
          subtitle={t(`appearance.${appearance}`)}
          leading={<IconDisc icon={APPEARANCE_ICONS[appearance]} tone="primary" />}
          onPress={() => setOpenSheet('appearance')}
        />
        <ListRow
          title={t('language')}
          subtitle={LANGUAGE_NAMES[language]}
          leading={<IconDisc icon="translate" tone="primary" />}
          onPress={() => setOpenSheet('language')}
        />
      </ListCard>
      <PickerSheet
        visible={openSheet === 'appearance'}
        title={t('appearance.title')}
        options={APPEARANCES.map((value) => ({
          value,
          label: t(`appearance.${value}`),
          leading: <IconDisc icon={APPEARANCE_ICONS[value]} tone="primary" />,
        }))}
        value={appearance}
        onSelect={(value) => dispatch(setAppearance(value))}
        onClose={() => setOpenSheet(null)}
      />
      <LanguageSheet visible={openSheet === 'language'} onClose={() => setOpenSheet(null)} />
    </>
  );
}
