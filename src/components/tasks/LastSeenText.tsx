import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isSilent } from '../../domain/officeRules';
import { useNow } from '../../hooks/useNow';
import { useFormatters } from '../../i18n';
import { Text } from '../shared';

/** The age of a driver's last contact, which reads as a warning once the driver is silent. */
export function LastSeenText({ lastSeenAt }: { lastSeenAt: string }): ReactElement {
  const { t } = useTranslation('dispatcher');
  const { formatAge } = useFormatters();
  const now = useNow();
  const age = formatAge(lastSeenAt, now);
  return isSilent(lastSeenAt, now) ? (
    <Text variant="label" tone="warning">
      {t('driver.lastSeen', { age })}
    </Text>
  ) : (
    <Text variant="bodySmall" color="textSecondary">
      {t('driver.seen', { age })}
    </Text>
  );
}
