import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { AuthLayout } from '../../components/auth/AuthLayout';
import { LanguageSheet } from '../../components/settings/LanguageSheet';
import { Button, ErrorNotice, FormTextField, Notice, Text } from '../../components/shared';
import { createEmailSchema } from '../../domain/accountRules';
import { LANGUAGE_NAMES, useLanguage } from '../../i18n';
import type { AuthScreenProps } from '../../navigation/routes/authRoutes';
import { useRequestCodeMutation } from '../../store/api';
import { useAppSelector } from '../../store/hooks';
import { selectWasSessionRefused } from '../../store/slices/sessionSlice';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const language = useLanguage();
  const wasRefused = useAppSelector(selectWasSessionRefused);
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  const [requestCode, { isLoading, error }] = useRequestCodeMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ email: createEmailSchema(t('common:form.invalidEmail')) })),
    defaultValues: { email: '' },
  });

  const submitEmail = handleSubmit(async ({ email }) => {
    const result = await requestCode({ codeRequest: { email, language } });
    if (!result.error) navigation.navigate('SignInCode', { email });
  });

  return (
    <AuthLayout title={t('email.title')} message={t('email.message')}>
      {wasRefused && <Notice tone="info" title={t('signedOut.title')} message={t('signedOut.message')} />}
      <FormTextField
        control={control}
        name="email"
        label={t('common:form.email')}
        placeholder={t('email.placeholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitEmail()}
      />
      <ErrorNotice error={error} />
      <Button label={t('email.send')} loading={isLoading} onPress={submitEmail} />
      <Text variant="bodySmall" color="textSecondary" centered>
        {t('email.hint')}
      </Text>
      <Button
        variant="text"
        icon="translate"
        label={LANGUAGE_NAMES[language]}
        onPress={() => setIsLanguageSheetOpen(true)}
        style={styles.language}
      />
      <LanguageSheet visible={isLanguageSheetOpen} onClose={() => setIsLanguageSheetOpen(false)} />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({ language: { marginTop: 'auto' } });
