import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DriverStop, ReceiptMode } from '../../../store/api';
import { spacing } from '../../../theme';
import { ActionSheet, Button, IconDisc, ListRow, type IconName } from '../../shared';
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

  const isArrived = stop.status === 'arrived';
  return (
    <>
      <ListRow
        title={t('receipt.title')}
        subtitle={isArrived ? t('receipt.instruction') : choices.map(({ label }) => label).join(', ')}
        leading={<IconDisc icon="signature-freehand" tone={isArrived ? 'primary' : 'neutral'} />}
      />
      {isArrived && (
        <View style={styles.modes}>
          {choices.map((choice) => (
            <Button key={choice.label} {...choice} variant="tonal" style={styles.mode} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  modes: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingBottom: spacing.lg },
  mode: { flexGrow: 1, minWidth: '45%' },
});
