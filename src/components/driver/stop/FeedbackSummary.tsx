import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DriverFeedback } from '../../../store/api';
import { radii, spacing } from '../../../theme';
import { IconDisc, ListRow, Text } from '../../shared';
import { OutboxImage } from '../../sync';

interface FeedbackSummaryProps {
  feedback: DriverFeedback;
  /** Buttons under the report. */
  children?: ReactNode;
}

export function FeedbackSummary({ feedback, children }: FeedbackSummaryProps): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const { category, outcome, note, photo_keys: photoKeys, undelivered_codes: undeliveredCodes } = feedback;

  return (
    <View>
      <ListRow
        title={t(`common:feedbackCategory.${category}`)}
        subtitle={t('feedback.outcomeSummary', { outcome: t(`common:feedbackOutcome.${outcome}`) })}
        leading={<IconDisc icon="alert-circle-outline" tone={outcome === 'failed' ? 'danger' : 'warning'} />}
      />
      <View style={styles.details}>
        {note ? <Text variant="bodySmall">{note}</Text> : null}
        {undeliveredCodes.length > 0 && (
          <Text variant="bodySmall" color="textSecondary">
            {t('feedback.undeliveredSummary', { codes: undeliveredCodes.join(', ') })}
          </Text>
        )}
        {photoKeys.length > 0 && (
          <View style={styles.photos}>
            {photoKeys.map((mediaKey, index) => (
              <OutboxImage
                key={mediaKey}
                mediaKey={mediaKey}
                accessibilityLabel={t('feedback.photo', { number: index + 1 })}
                contentFit="cover"
                style={styles.photo}
              />
            ))}
          </View>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, paddingBottom: spacing.lg },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  photo: { width: 56, height: 56, borderRadius: radii.sm },
});
