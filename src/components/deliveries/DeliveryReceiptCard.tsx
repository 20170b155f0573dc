import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DeliveryReceipt } from '../../store/api';
import { createThemedStyles, fixedColors, radii, spacing } from '../../theme';
import { ImageViewer } from '../media/ImageViewer';
import { MediaImage } from '../media/MediaImage';
import { Tag, Text, Touchable } from '../shared';
import { describeReceiver } from './wording';

export function DeliveryReceiptCard({ receipt }: { receipt: DeliveryReceipt }): ReactElement {
  const { t } = useTranslation(['customer', 'common']);
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { image_key: imageKey, code_verified: isCodeVerified } = receipt;
  const modeName = t(`common:receiptMode.${receipt.mode}`);
  return (
    <View style={styles.card}>
      {imageKey ? (
        <Touchable aria-label={t('receipt.enlarge')} onPress={() => setIsViewerOpen(true)}>
          <MediaImage mediaKey={imageKey} accessibilityLabel={modeName} style={styles.image} />
        </Touchable>
      ) : null}
      <View style={styles.caption}>
        <Text variant="label">{describeReceiver(t, receipt) ?? modeName}</Text>
        {isCodeVerified === true && <Tag tone="success" icon="shield-check-outline" label={t('receipt.verified')} />}
        {isCodeVerified === false && <Tag tone="warning" icon="shield-alert-outline" label={t('receipt.unverified')} />}
      </View>
      {receipt.remark ? (
        <Text variant="bodySmall" color="textSecondary">
          {t('receipt.remark', { remark: receipt.remark })}
        </Text>
      ) : null}
      {isViewerOpen && imageKey ? (
        <ImageViewer mediaKey={imageKey} title={modeName} onClose={() => setIsViewerOpen(false)} />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.sm, padding: spacing.md, borderWidth: 1, borderRadius: radii.md, borderColor: colors.border },
  image: { height: 132, borderRadius: radii.sm, backgroundColor: fixedColors.white },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
}));
