import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import type { Receipt } from '../../store/api';
import { fixedColors, radii, spacing } from '../../theme';
import { joinParts, Notice, Tag, Text } from '../shared';
import { ProofFrame } from './ProofFrame';
import { ProofImage } from './ProofImage';

interface ReceiptCardProps {
  receipt: Receipt;
  /** False for a receipt that the driver retook. */
  isCurrent: boolean;
  formatTime: (instant: string) => string;
}

export function ReceiptCard({ receipt, isCurrent, formatTime }: ReceiptCardProps): ReactElement {
  const { t } = useTranslation(['dispatcher', 'common']);
  const { mode, image_key, receiver_name, code_verified } = receipt;
  const isSignature = mode === 'signature';
  // The office can record a receiver's name with no slip photo.
  const hasProof = mode === 'code' || image_key !== null;
  const modeName = t(`common:receiptMode.${mode}`);

  return (
    <ProofFrame>
      {image_key && (
        <ProofImage
          mediaKey={image_key}
          title={joinParts(modeName, receiver_name)}
          contentFit={isSignature ? 'contain' : 'cover'}
          style={isSignature ? styles.signature : styles.slip}
        />
      )}
      {mode === 'code' && (
        <View style={styles.row}>
          <Text variant="headline">{receipt.code}</Text>
          <Tag
            tone={code_verified ? 'success' : 'warning'}
            icon={code_verified ? 'shield-check-outline' : 'shield-alert-outline'}
            label={t(code_verified ? 'receipt.codeVerified' : 'flag.code_mismatch')}
          />
        </View>
      )}
      {hasProof && <Divider />}
      <View style={styles.row}>
        <Text variant="label">{receiver_name}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {joinParts(!isCurrent && t('attempt.replaced'), hasProof && modeName, formatTime(receipt.captured_at))}
        </Text>
      </View>
      {receipt.remark ? (
        <Notice icon="comment-alert-outline" message={t('receipt.remark', { text: receipt.remark })} />
      ) : null}
    </ProofFrame>
  );
}

const styles = StyleSheet.create({
  signature: { height: 112, borderRadius: radii.sm, backgroundColor: fixedColors.white },
  slip: { height: 176, borderRadius: radii.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
