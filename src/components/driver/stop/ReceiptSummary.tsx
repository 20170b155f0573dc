import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../../i18n';
import type { DriverReceipt } from '../../../store/api';
import { createThemedStyles, fixedColors, radii, spacing } from '../../../theme';
import { IconDisc, joinParts, ListRow, Notice } from '../../shared';
import { OutboxImage } from '../../sync';

interface ReceiptSummaryProps {
  receipt: DriverReceipt;
  action?: ReactNode;
}

export function ReceiptSummary({ receipt, action }: ReceiptSummaryProps): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const { formatTime } = useFormatters();
  const styles = useStyles();
  const isMismatch = receipt.code_verified === false;
  const modeLabel = t(`common:receiptMode.${receipt.mode}`);

  function getTitle(): string {
    if (receipt.mode !== 'code') return modeLabel;
    if (isMismatch) return t('receipt.codeMismatch');
    return t(receipt.code_verified ? 'receipt.codeVerified' : 'receipt.codeUnchecked');
  }

  return (
    <View>
      <ListRow
        title={getTitle()}
        subtitle={joinParts(receipt.receiver_name, formatTime(receipt.captured_at))}
        leading={<IconDisc icon={isMismatch ? 'alert-outline' : 'check'} tone={isMismatch ? 'warning' : 'success'} />}
        trailing={action}
      />
      {receipt.image_key && (
        <OutboxImage
          mediaKey={receipt.image_key}
          accessibilityLabel={modeLabel}
          style={[styles.image, receipt.mode === 'signature' && styles.paper]}
        />
      )}
      {receipt.remark ? <Notice icon="comment-text-outline" message={receipt.remark} style={styles.remark} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  image: {
    height: 112,
    marginBottom: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.sm,
    borderColor: colors.border,
    backgroundColor: colors.surfaceVariant,
  },
  paper: { backgroundColor: fixedColors.white },
  remark: { marginBottom: spacing.lg },
}));
