import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MAX_DISPLAY_NAME_LENGTH } from '../../domain/accountRules';
import { useUpdateProfileMutation } from '../../store/api';
import { Button, ErrorNotice, FormTextField, Sheet } from '../shared';

export function ProfileSheet({ displayName, onClose }: { displayName: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const [updateProfile, { isLoading, error }] = useUpdateProfileMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ display_name: z.string().trim().min(1, t('common:form.required')) })),
    defaultValues: { display_name: displayName },
  });

  const saveProfile = handleSubmit(async (profileUpdate) => {
    const result = await updateProfile({ profileUpdate });
    if (!result.error) onClose();
  });

  return (
    <Sheet visible title={t('profile.title')} isDirty={formState.isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="display_name"
        label={t('profile.name')}
        hint={t('profile.nameHint')}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={() => saveProfile()}
      />
      <ErrorNotice error={error} />
      <Button label={t('common:actions.save')} loading={isLoading} onPress={saveProfile} />
    </Sheet>
  );
}
