import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDeviceLanguage, LANGUAGE_NAMES, LANGUAGES } from '../../i18n';
import { useUpdateProfileMutation } from '../../store/api';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectLanguage, setLanguage, type Preferences } from '../../store/slices/preferencesSlice';
import { selectMember } from '../../store/slices/sessionSlice';
import { PickerSheet } from '../shared';

export function LanguageSheet({ visible, onClose }: { visible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const preference = useAppSelector(selectLanguage);
  const member = useAppSelector(selectMember);
  const [updateProfile] = useUpdateProfileMutation();

  function chooseLanguage(choice: Preferences['language']): void {
    dispatch(setLanguage(choice));
    // The server uses it only for this member's e-mails, and every sign-in sends it again, so a failure is not shown.
    if (member) void updateProfile({ profileUpdate: { language: choice === 'system' ? getDeviceLanguage() : choice } });
  }

  return (
    <PickerSheet<Preferences['language']>
      visible={visible}
      title={t('language')}
      options={[
        { value: 'system', label: t('system') },
        ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
      ]}
      value={preference}
      onSelect={chooseLanguage}
      onClose={onClose}
    />
  );
}
