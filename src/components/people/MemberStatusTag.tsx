import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '../../store/api';
import { Tag } from '../shared';

/** Renders nothing for an active member who has signed in. */
export function MemberStatusTag({ member }: { member: Member }): ReactElement | null {
  const { t } = useTranslation('people');
  if (!member.active) return <Tag label={t('status.deactivated')} />;
  return member.has_signed_in ? null : <Tag label={t('status.invited')} tone="warning" />;
}
