import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AuthLayout } from '../../components/auth/AuthLayout';
import { CodeInput } from '../../components/auth/CodeInput';
import { ResendCodeButton } from '../../components/auth/ResendCodeButton';
import { Button, ErrorNotice, useToast } from '../../components/shared';
import { SIGN_IN_CODE_LENGTH } from '../../domain/accountRules';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLanguage } from '../../i18n';
import type { AuthScreenProps } from '../../navigation/routes/authRoutes';
import { toApiError, useRequestCodeMutation, useVerifyCodeMutation } from '../../store/api';
import { useAppDispatch } from '../../store/hooks';
import { startSession } from '../../store/session';
import { spacing } from '../../theme';

const REFUSED_CODE_ERRORS = ['invalid_sign_in_code', 'sign_in_code_expired'];

export function SignInCodeScreen({ navigation, route }: AuthScreenProps<'SignInCode'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const { showToast, showError } = useToast();
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(Date.now);
  const [requestCode, { isLoading: isResending }] = useRequestCodeMutation();
  const [verifyCode, { data: verification }] = useVerifyCodeMutation();

  const signIn = useAsyncAction(async (enteredCode: string) => {
    // A code works once, so a retry after a failed profile request reuses the token that it gave.
    const { token } =
      verification ?? (await verifyCode({ codeVerification: { email, code: enteredCode, language } }).unwrap());
    await dispatch(startSession(token));
  });
  const isComplete = code.length === SIGN_IN_CODE_LENGTH;
  const isRefused = Boolean(signIn.error) && REFUSED_CODE_ERRORS.includes(toApiError(signIn.error).error_code);

  function changeCode(newCode: string): void {
    if (signIn.isRunning || newCode === code) return;
    setCode(newCode);
    if (newCode.length === SIGN_IN_CODE_LENGTH) void signIn.run(newCode);
  }

  async function resendCode(): Promise<void> {
    const { error } = await requestCode({ codeRequest: { email, language } });
    if (error) return showError(error);
    setCode('');
    setSentAt(Date.now());
    showToast(t('code.resent'));
  }

  return (
    <AuthLayout title={t('code.title')} message={t('code.message')} email={email}>
      <CodeInput label={t('code.label')} code={code} onChange={changeCode} isInvalid={isRefused && isComplete} />
      <ErrorNotice error={isComplete && signIn.error} />
      <Button
        label={t('code.signIn')}
        disabled={!isComplete}
        loading={signIn.isRunning}
        onPress={() => signIn.run(code)}
        style={styles.signIn}
      />
      <View>
        <ResendCodeButton key={sentAt} sentAt={sentAt} loading={isResending} onPress={resendCode} />
        <Button variant="text" label={t('useAnotherEmail')} onPress={navigation.goBack} />
      </View>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({ signIn: { marginTop: spacing.lg } });
