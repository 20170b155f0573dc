import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/useNow';
import { dayjs } from '../../i18n';
import { Button } from '../shared';

const RESEND_DELAY_SECONDS = 45;

interface ResendCodeButtonProps {
  /** When the last code was sent, in milliseconds since the epoch. */
  sentAt: number;
  loading: boolean;
  onPress: () => void;
}

export function ResendCodeButton({ sentAt, loading, onPress }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation('auth');
  const now = useNow(1000);
  const remainingSeconds = RESEND_DELAY_SECONDS - dayjs(now).diff(sentAt, 'second');
  const isWaiting = remainingSeconds > 0;
  const countdown = dayjs.utc(remainingSeconds * 1000).format('m:ss');
  return (
    <Button
      variant="text"
      label={isWaiting ? t('code.resendIn', { countdown }) : t('code.resend')}
      disabled={isWaiting}
      loading={loading}
      onPress={onPress}
    />
  );
}
