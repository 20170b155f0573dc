import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Feedback } from '../../store/api';
import { createThemedStyles, radii, spacing } from '../../theme';
import { IconDisc, joinParts, Text } from '../shared';
import { ProofFrame } from './ProofFrame';
import { ProofImage } from './ProofImage';

interface FeedbackCardProps {
  feedback: Feedback;
  /** False for a report that the driver withdrew or replaced. */
  isCurrent: boolean;
  formatTime: (instant: string) => string;
}

export function FeedbackCard({ feedback, isCurrent, formatTime }: FeedbackCardProps): ReactElement {
  const { t } = useTranslation(['dispatcher', 'common']);
  const styles = useStyles();
  const currentTone = feedback.outcome === 'failed' ? 'danger' : 'warning';

  return (
    <ProofFrame>
      <View style={styles.heading}>
        <IconDisc icon="message-alert-outline" tone={isCurrent ? currentTone : 'neutral'} />
        <View style={styles.titles}>
          <Text variant="subtitle">{t(`common:feedbackCategory.${feedback.category}`)}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {joinParts(
              !isCurrent && t(feedback.withdrawn_at ? 'attempt.withdrawn' : 'attempt.replaced'),
              t(`common:feedbackOutcome.${feedback.outcome}`),
              formatTime(feedback.created_at),
            )}
          </Text>
        </View>
      </View>
      {feedback.note ? <Text>{feedback.note}</Text> : null}
      {feedback.undelivered_codes.length > 0 && (
        <Text variant="label" tone="warning">
          {t('packages.undelivered', { codes: feedback.undelivered_codes.join(', ') })}
        </Text>
      )}
      {feedback.photo_keys.length > 0 && (
        <View style={styles.photos}>
          {feedback.photo_keys.map((mediaKey, index) => (
            <ProofImage
              key={mediaKey}
              mediaKey={mediaKey}
              title={t('viewer.photo', { number: index + 1 })}
              contentFit="cover"
              style={styles.photo}
            />
          ))}
        </View>
      )}
    </ProofFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  photo: { width: 76, height: 76, borderRadius: radii.sm, borderWidth: 1, borderColor: colors.border },
}));
