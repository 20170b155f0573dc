import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasTaskInProgress } from '../../hooks/useDriverTasks';
import { useCompany } from '../../hooks/useSession';
import { useUnsentCount } from '../../hooks/useUnsentCount';
import type { Membership } from '../../store/api';
import { MembershipList } from '../auth/MembershipList';
import { Notice, Sheet } from '../shared';

interface SwitchCompanySheetProps {
  otherMemberships: Membership[];
  onClose: () => void;
}

export function SwitchCompanySheet({ otherMemberships, onClose }: SwitchCompanySheetProps): ReactElement {
  const { t } = useTranslation('settings');
  const company = useCompany();
  const unsentCount = useUnsentCount();
  const hasTaskInProgress = useHasTaskInProgress();

  function renderContent(): ReactElement {
    if (unsentCount > 0)
      return <Notice title={t('sync.unsent', { count: unsentCount })} message={t('switchCompany.blockedByUnsent')} />;
    if (hasTaskInProgress) return <Notice message={t('switchCompany.blockedByTask')} />;
    return <MembershipList memberships={otherMemberships} />;
  }

  return (
    <Sheet
      visible
      title={t('switchCompany.title')}
      subtitle={t('switchCompany.current', { company: company.name })}
      onClose={onClose}
    >
      {renderContent()}
    </Sheet>
  );
}
