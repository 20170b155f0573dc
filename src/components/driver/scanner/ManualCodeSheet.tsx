import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MAX_CODE_LENGTH } from '../../../domain/codeList';
import { Button, FormTextField, Sheet } from '../../shared';

interface ManualCodeSheetProps {
  onSubmit: (code: string) => void;
  onClose: () => void;
}

export function ManualCodeSheet({ onSubmit, onClose }: ManualCodeSheetProps): ReactElement {
  const { t } = useTranslation('driver');
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ code: z.string().trim().min(1, t('scanner.codeRequired')) })),
    defaultValues: { code: '' },
  });

  const submitCode = handleSubmit(({ code }) => {
    onClose();
    onSubmit(code);
  });

  return (
    <Sheet visible title={t('scanner.typeCode')} isDirty={formState.isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="code"
        label={t('scanner.codeLabel')}
        hint={t('scanner.codeHint')}
        onSubmitEditing={() => submitCode()}
        maxLength={MAX_CODE_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        returnKeyType="done"
      />
      <Button label={t('scanner.addCode')} onPress={submitCode} />
    </Sheet>
  );
}
