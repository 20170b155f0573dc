import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, TextField } from '../../shared';

const MAX_CODE_LENGTH = 128;

interface ManualCodeSheetProps {
  onSubmit: (code: string) => void;
  onClose: () => void;
}

export function ManualCodeSheet({ onSubmit, onClose }: ManualCodeSheetProps): ReactElement {
  const { t } = useTranslation('driver');
  const [code, setCode] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const trimmedCode = code.trim();

  function submitCode(): void {
    setIsSubmitted(true);
    if (!trimmedCode) return;
    onClose();
    onSubmit(trimmedCode);
  }

  return (
    <Sheet visible title={t('scanner.typeCode')} isDirty={trimmedCode !== ''} onClose={onClose}>
      <TextField
        label={t('scanner.codeLabel')}
        hint={t('scanner.codeHint')}
        error={isSubmitted && !trimmedCode ? t('scanner.codeRequired') : undefined}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={submitCode}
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
