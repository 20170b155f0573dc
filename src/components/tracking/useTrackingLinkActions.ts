import { useTranslation } from 'react-i18next';

import { useCompany } from '../../hooks/useSession';
import { useDevice } from '../../services/device';
import {
  useIssueTrackingLinkMutation,
  useReissueTrackingLinkMutation,
  useRevokeTrackingLinkMutation,
} from '../../store/api';
import { useConfirm } from '../shared';

type TrackingLinkAction = 'share' | 'reissue' | 'revoke';

/** Each action rejects with an ApiError. */
export function useTrackingLinkActions(stopId: string): Record<TrackingLinkAction, () => Promise<void>> {
  const { t } = useTranslation('customer');
  const { files } = useDevice();
  const company = useCompany();
  const confirm = useConfirm();
  const [issueLink] = useIssueTrackingLinkMutation();
  const [reissueLink] = useReissueTrackingLinkMutation();
  const [revokeLink] = useRevokeTrackingLinkMutation();

  function confirmAction(action: 'reissue' | 'revoke'): Promise<boolean> {
    return confirm({
      title: t(`link.${action}.title`),
      message: t(`link.${action}.message`),
      confirmLabel: t(`link.${action}.confirm`),
      destructive: true,
    });
  }

  return {
    share: async () => {
      const { url } = await issueLink({ stopId }).unwrap();
      // Escaping adds direction marks in Arabic, and a messaging app would take the closing one for part of the URL.
      await files.shareText(
        t('link.shareMessage', { company: company.name, url, interpolation: { escapeValue: false } }),
      );
    },
    reissue: async () => {
      if (await confirmAction('reissue')) await reissueLink({ stopId }).unwrap();
    },
    revoke: async () => {
      if (await confirmAction('revoke')) await revokeLink({ stopId }).unwrap();
    },
  };
}
