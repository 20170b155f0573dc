import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSwitchMembershipMutation, type Membership } from '../../store/api';
import { useAppDispatch } from '../../store/hooks';
import { startSession } from '../../store/session';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { Avatar, ErrorNotice, ListRow } from '../shared';

/** Lists companies, and continues as the member of the one that is pressed. */
export function MembershipList({ memberships }: { memberships: Membership[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [switchMembership, { originalArgs }] = useSwitchMembershipMutation();
  const choice = useAsyncAction(async (memberId: string) => {
    const { token } = await switchMembership({ membershipChoice: { member_id: memberId } }).unwrap();
    await dispatch(startSession(token));
  });
  const pendingMemberId = choice.isRunning ? originalArgs?.membershipChoice.member_id : undefined;

  return (
    <View style={styles.list}>
      <ErrorNotice error={choice.error} />
      {memberships.map(({ id, role, company_name }) => (
        <View key={id} style={styles.membership}>
          <ListRow
            title={company_name}
            subtitle={t(`role.${role}`)}
            leading={<Avatar name={company_name} size={44} />}
            accessory={
              id === pendingMemberId ? (
                <ActivityIndicator aria-label={t('states.loading')} color={colors.primary} />
              ) : undefined
            }
            onPress={choice.isRunning ? undefined : () => choice.run(id)}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: spacing.sm },
  membership: { paddingHorizontal: spacing.md, borderWidth: 1, borderRadius: radii.md, borderColor: colors.border },
}));
