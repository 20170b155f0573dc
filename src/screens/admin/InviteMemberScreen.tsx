import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { RoleFields } from '../../components/people/RoleFields';
import { createRoleAssignmentSchema, toRoleChange } from '../../components/people/roleForm';
import {
  ActionBar,
  Button,
  FormTextField,
  Screen,
  ScreenHeader,
  SectionTitle,
  useDiscardGuard,
  useToast,
} from '../../components/shared';
import { createEmailSchema, MAX_DISPLAY_NAME_LENGTH } from '../../domain/accountRules';
import { useCompany } from '../../hooks/useSession';
import type { AppScreenProps } from '../../navigation/types';
import { toApiError, useInviteMemberMutation } from '../../store/api';

function isDuplicateEmailError(error: unknown): boolean {
  return toApiError(error).error_code === 'member_exists';
}

export function InviteMemberScreen({ navigation }: AppScreenProps<'InviteMember'>): ReactElement {
  const { t } = useTranslation(['people', 'common', 'errors']);
  const company = useCompany();
  const { showToast } = useToast();
  const [inviteMember, { isLoading, error }] = useInviteMemberMutation();
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(
      z.object({
        name: z.string().trim(),
        email: createEmailSchema(t('common:form.invalidEmail')),
        assignment: createRoleAssignmentSchema(t('errors:customer_required')),
      }),
    ),
    defaultValues: { name: '', email: '', assignment: { role: 'driver', customer: null } },
  });
  const { field, fieldState } = useController({ control, name: 'assignment' });
  const { allowLeave } = useDiscardGuard(formState.isDirty);

  const sendInvitation = handleSubmit(async ({ name, email, assignment }) => {
    const result = await inviteMember({
      invitation: { display_name: name || undefined, email, ...toRoleChange(assignment) },
    });
    if (!result.error) {
      showToast(t('invite.sent', { email }));
      allowLeave();
      navigation.goBack();
    } else if (isDuplicateEmailError(result.error)) {
      setError('email', { message: t('errors:member_exists') }, { shouldFocus: true });
    }
  });

  return (
    <Screen
      header={<ScreenHeader title={t('invite.title')} subtitle={company.name} />}
      footer={
        <ActionBar error={isDuplicateEmailError(error) ? undefined : error}>
          <Button label={t('invite.send')} icon="email-fast-outline" loading={isLoading} onPress={sendInvitation} />
        </ActionBar>
      }
    >
      <FormTextField
        control={control}
        name="email"
        label={t('common:form.email')}
        hint={t('invite.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('name')}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('invite.name')}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoCapitalize="words"
      />
      <SectionTitle title={t('invite.role')} />
      <RoleFields value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
    </Screen>
  );
}
