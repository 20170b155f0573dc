import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../i18n';
import { useGetTrackingLinkQuery, type TrackingLink } from '../../store/api';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Button, ButtonRow, ErrorNotice, ListSkeleton, Notice, QueryView, Sheet, Text } from '../shared';
import { useTrackingLinkActions } from './useTrackingLinkActions';

function LinkStatus({ link }: { link: TrackingLink }): ReactElement | null {
  const { t } = useTranslation('customer');
  const { formatDate, getDate } = useFormatters();
  const styles = useStyles();
  if (link.status === 'none') return null;
  if (link.status !== 'active') return <Notice tone="warning" icon="link-off" message={t(`link.${link.status}`)} />;
  return (
    <View style={styles.link}>
      <Text selectable variant="label" weight="medium">
        {link.url}
      </Text>
      <Text variant="caption" color="textSecondary">
        {link.expires_at ? t('link.expiresOn', { date: formatDate(getDate(link.expires_at)) }) : t('link.expiresLater')}
      </Text>
    </View>
  );
}

export function TrackingLinkSheet({ stopId, onClose }: { stopId: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation('customer');
  const query = useGetTrackingLinkQuery({ stopId }, { refetchOnMountOrArgChange: true });
  const actions = useTrackingLinkActions(stopId);
  const share = useAsyncAction(actions.share);
  const change = useAsyncAction((action: 'reissue' | 'revoke') => actions[action]());

  return (
    <Sheet visible onClose={onClose} title={t('link.title')} subtitle={t('link.description')}>
      <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {(link) => (
          <>
            <LinkStatus link={link} />
            <ErrorNotice error={share.error ?? change.error} />
            <Button
              label={t(link.status === 'active' || link.status === 'none' ? 'link.share' : 'link.shareNew')}
              icon="share-variant-outline"
              loading={share.isRunning}
              onPress={share.run}
            />
            {link.status === 'active' && (
              <ButtonRow>
                <Button
                  variant="outlined"
                  label={t('link.reissue.confirm')}
                  disabled={change.isRunning}
                  onPress={() => change.run('reissue')}
                />
                <Button
                  variant="dangerOutlined"
                  label={t('link.revoke.confirm')}
                  disabled={change.isRunning}
                  onPress={() => change.run('revoke')}
                />
              </ButtonRow>
            )}
          </>
        )}
      </QueryView>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  link: { gap: spacing.xs, padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.surfaceVariant },
}));
