import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DriverStop, ReceiptMode } from '../../../store/api';
import { ActionSheet, Button, IconDisc, ListRow, type IconName } from '../../shared';
import { ReceiptModeButtons } from './ReceiptModeButtons';
import { ReceiptSummary } from './ReceiptSummary';

const MODE_ICONS: Record<ReceiptMode, IconName> = {
  signature: 'signature-freehand',
  photo_slip: 'camera-outline',
  code: 'dialpad',
};

interface ReceiptStepProps {
  stop: DriverStop;
  onCollect: (mode: ReceiptMode) => void;
}

export function ReceiptStep({ stop, onCollect }: ReceiptStepProps): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const [isChoosingMode, setIsChoosingMode] = useState(false);
  const receipt = stop.attempt?.receipt;
  const isFailed = stop.attempt?.feedback?.outcome === 'failed';
  const choices = stop.allowed_receipt_modes.map((mode) => ({
    label: t(`common:receiptMode.${mode}`),
    icon: MODE_ICONS[mode],
    onPress: () => onCollect(mode),
  }));

  if (receipt) {
    const retake = choices.length === 1 && choices[0] ? choices[0].onPress : () => setIsChoosingMode(true);
    return (
      <>
        <ReceiptSummary
          receipt={receipt}
          action={<Button label={t('receipt.retake')} variant="text" onPress={retake} />}
        />
        <ActionSheet
          visible={isChoosingMode}
          title={t('receipt.retakeTitle')}
          actions={choices}
          onClose={() => setIsChoosingMode(false)}
        />
      </>
    );
  }

  const canCollect = stop.status === 'arrived' && !isFailed;
  function getSubtitle(): string {
    if (isFailed) return t('receipt.notNeeded');
    if (!canCollect) return choices.map(({ label }) => label).join(', ');
    return t(choices.length > 1 ? 'receipt.instruction' : 'receipt.singleInstruction');
  }

  return (
    <>
      <ListRow
        title={t('receipt.title')}
        subtitle={getSubtitle()}
        leading={<IconDisc icon="signature-freehand" tone={canCollect ? 'primary' : 'neutral'} />}
      />
      {canCollect && <ReceiptModeButtons choices={choices} />}
    </>
  );
}
