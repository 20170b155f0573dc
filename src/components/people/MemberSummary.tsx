import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Member } from '../../store/api';
import { spacing } from '../../theme';
import { allowBreakBeforeDomain, Avatar, Tag, Text, useIsLargeText, useIsNarrow } from '../shared';
import { MemberStatusTag } from './MemberStatusTag';
import { ROLE_APPEARANCES } from './roles';

export function MemberSummary({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = ROLE_APPEARANCES[member.role];
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.summary, !isLargeText && styles.row]}>
      <Avatar name={member.display_name} tone={member.active ? tone : 'neutral'} size={isNarrow ? 40 : 56} />
      <View style={!isLargeText && styles.texts}>
        <Text variant={isNarrow ? 'subtitle' : 'title'}>{member.display_name}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {allowBreakBeforeDomain(member.email)}
        </Text>
        <View style={styles.tags}>
          <Tag label={t(`role.${member.role}`)} icon={icon} tone={tone} />
          <MemberStatusTag member={member} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
});
