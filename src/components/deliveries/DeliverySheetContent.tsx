import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import type { Delivery } from '../../store/api';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/slices/networkSlice';
import { spacing } from '../../theme';
import { ProofPdfButton } from '../proof/ProofPdfButton';
import { Notice, OfflineNotice } from '../shared';
import { DeliveryFacts } from './DeliveryFacts';
import { DeliveryHeadline } from './DeliveryHeadline';
import { DeliveryNotice } from './DeliveryNotice';
import { DeliveryProgress } from './DeliveryProgress';
import { DeliveryReceiptCard } from './DeliveryReceiptCard';
import { DeliveryTimeline } from './DeliveryTimeline';
import { EarlierAttempts } from './EarlierAttempts';
import { ReceiptCodeBanner } from './ReceiptCodeBanner';

interface DeliverySheetContentProps {
  delivery: Delivery;
  /** True when the latest refetch failed. */
  isStale: boolean;
  onRetry: () => void;
}

export function DeliverySheetContent({ delivery, isStale, onRetry }: DeliverySheetContentProps): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const isOnline = useAppSelector(selectIsOnline);
  const receipt = delivery.final_attempt?.receipt;
  const hasAttempt = delivery.final_attempt !== null || delivery.earlier_attempts.length > 0;
  return (
    <BottomSheetScrollView>
      <View style={[styles.content, { paddingBottom: bottomInset + spacing.lg }]}>
        <OfflineNotice />
        {isOnline && isStale && (
          <Notice message={t('states.stale')} actionLabel={t('actions.retry')} onPress={onRetry} />
        )}
        <DeliveryHeadline delivery={delivery} />
        {delivery.status !== 'cancelled' && <DeliveryProgress status={delivery.status} />}
        <DeliveryNotice delivery={delivery} />
        {delivery.receipt_code ? <ReceiptCodeBanner code={delivery.receipt_code} /> : null}
        {receipt && <DeliveryReceiptCard receipt={receipt} />}
        {hasAttempt && <ProofPdfButton stopId={delivery.id} reference={delivery.reference} variant="tonal" />}
        <DeliveryTimeline delivery={delivery} />
        {delivery.earlier_attempts.length > 0 && <EarlierAttempts attempts={delivery.earlier_attempts} />}
        <DeliveryFacts delivery={delivery} />
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, paddingHorizontal: spacing.lg } });
