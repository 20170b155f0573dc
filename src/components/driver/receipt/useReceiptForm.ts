import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDriverActions } from '../../../hooks/useDriverActions';
import { useReceiptCodeResult, type ReceiptCodeResult } from '../../../hooks/useReceiptCodeResult';
import { useDevice } from '../../../services/device';
import type { DriverStop, ReceiptMode } from '../../../store/api';
import { useDiscardGuard } from '../../shared';
import { usePendingAction } from '../usePendingAction';
import { createReceiptSchema, type ReceiptValues } from './receiptForm';
import type { SignatureReader } from './SignatureField';

interface ReceiptFormOptions {
  stop: DriverStop;
  /** The server refuses the receipt of an interrupted stop, and so gives no answer to its code. */
  isInterrupted: boolean;
  mode: ReceiptMode;
  signatureRef: RefObject<SignatureReader | null>;
}

interface ReceiptForm {
  control: Control<ReceiptValues>;
  /** The server's answer to the code in the field, once it has been saved and until the form changes. */
  codeResult: ReceiptCodeResult | undefined;
  isSaving: boolean;
  save: () => Promise<void>;
  retypeCode: () => void;
}

/** Saving closes the screen. For a code it first waits for the server's answer, if the server can be asked. */
export function useReceiptForm({ stop, isInterrupted, mode, signatureRef }: ReceiptFormOptions): ReceiptForm {
  const { t } = useTranslation('driver');
  const navigation = useNavigation();
  const { saveReceipt } = useDriverActions();
  const { playHaptic } = useDevice();
  const savedReceipt = stop.attempt?.receipt;
  const { control, formState, handleSubmit, reset, setError, setFocus, setValue } = useForm<ReceiptValues>({
    resolver: zodResolver(createReceiptSchema(mode, t)),
    defaultValues: {
      receiverName: savedReceipt?.receiver_name ?? '',
      remark: savedReceipt?.remark ?? '',
      code: '',
      hasSignature: false,
      slipUri: '',
    },
  });
  const { allowLeave } = useDiscardGuard(formState.isDirty);
  const [isCodeSaved, setIsCodeSaved] = useState(false);
  const serverCodeResult = useReceiptCodeResult(stop.id);
  const latestCodeResult = isInterrupted ? 'unchecked' : serverCodeResult;
  const codeResult = isCodeSaved && !formState.isDirty ? latestCodeResult : undefined;

  function closeScreen(): void {
    allowLeave();
    navigation.goBack();
  }

  const handleCodeResult = useEffectEvent((result: ReceiptCodeResult | undefined) => {
    if (result === 'mismatch') playHaptic('error');
    if (result === 'verified' || result === 'unchecked') closeScreen();
  });
  useEffect(() => handleCodeResult(codeResult), [codeResult]);

  async function saveValues(values: ReceiptValues): Promise<void> {
    const { receiverName, code, remark, slipUri } = values;
    if (mode === 'code') {
      await saveReceipt(stop.id, { mode, receiverName, code, remark });
      reset(values);
      setIsCodeSaved(true);
      return;
    }
    const imageUri = mode === 'signature' ? await signatureRef.current?.readSignature() : slipUri;
    if (!imageUri) {
      setError('hasSignature', { message: t('receipt.signatureRequired') });
      return;
    }
    await saveReceipt(stop.id, { mode, receiverName, imageUri, remark });
    closeScreen();
  }

  function retypeCode(): void {
    setValue('code', '', { shouldDirty: true });
    setFocus('code');
  }

  const save = usePendingAction(() => handleSubmit(saveValues)());
  return {
    control,
    codeResult,
    isSaving: save.isPending,
    save: save.run,
    retypeCode,
  };
}
