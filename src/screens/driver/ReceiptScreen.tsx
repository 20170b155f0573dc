import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ActiveStopGuard, type ActiveStopProps } from '../../components/driver/ActiveStopGuard';
import { CodeField } from '../../components/driver/receipt/CodeField';
import { ReceiverNameField } from '../../components/driver/receipt/ReceiverNameField';
import { RemarkField } from '../../components/driver/receipt/RemarkField';
import { SignatureField, type SignatureReader } from '../../components/driver/receipt/SignatureField';
import { SlipPhotoField } from '../../components/driver/receipt/SlipPhotoField';
import { useReceiptForm } from '../../components/driver/receipt/useReceiptForm';
import { StopFormHeader } from '../../components/driver/StopFormHeader';
import { ActionBar, Button, Screen } from '../../components/shared';
import type { AppScreenProps } from '../../navigation/types';
import type { ReceiptMode } from '../../store/api';
import { spacing } from '../../theme';

function Receipt({ stop, isInterrupted, mode }: ActiveStopProps & { mode: ReceiptMode }): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const navigation = useNavigation();
  const signatureRef = useRef<SignatureReader>(null);
  const [isDrawing, setIsDrawing] = useState(false);
  const { control, codeResult, isSaving, save, retypeCode } = useReceiptForm({
    stop,
    isInterrupted,
    mode,
    signatureRef,
  });
  const isChecking = codeResult === 'checking';
  const isMismatch = codeResult === 'mismatch';
  const checkingHint = isChecking ? t('receipt.codeChecking') : undefined;

  const footer = (
    <ActionBar hint={isInterrupted ? t('interrupted.formHint') : checkingHint}>
      {isChecking && <Button label={t('receipt.skipCheck')} variant="outlined" onPress={navigation.goBack} />}
      {isMismatch && <Button label={t('receipt.keepCode')} variant="outlined" onPress={navigation.goBack} />}
      {isMismatch ? (
        <Button label={t('receipt.retypeCode')} onPress={retypeCode} />
      ) : (
        <Button label={t('common:actions.save')} icon="check" loading={isSaving || isChecking} onPress={save} />
      )}
    </ActionBar>
  );

  return (
    <Screen
      scroll={false}
      header={<StopFormHeader title={t(`common:receiptMode.${mode}`)} stop={stop} />}
      footer={footer}
    >
      <ScrollView scrollEnabled={!isDrawing} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {mode === 'code' && <CodeField control={control} isMismatch={isMismatch} />}
        <ReceiverNameField control={control} suggestedName={stop.name} isOptional={mode === 'code'} />
        {mode === 'signature' && (
          <Controller
            control={control}
            name="hasSignature"
            render={({ field, fieldState }) => (
              <SignatureField
                ref={signatureRef}
                error={fieldState.error?.message}
                onChange={field.onChange}
                onDrawingChange={setIsDrawing}
              />
            )}
          />
        )}
        {mode === 'photo_slip' && (
          <Controller
            control={control}
            name="slipUri"
            render={({ field, fieldState }) => (
              <SlipPhotoField uri={field.value} error={fieldState.error?.message} onChange={field.onChange} />
            )}
          />
        )}
        <RemarkField control={control} hasSavedRemark={Boolean(stop.attempt?.receipt?.remark)} />
      </ScrollView>
    </Screen>
  );
}

export function ReceiptScreen({ route }: AppScreenProps<'Receipt'>): ReactElement {
  const { mode, ...ids } = route.params;
  return <ActiveStopGuard {...ids}>{(props) => <Receipt {...props} mode={mode} />}</ActiveStopGuard>;
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});
