import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMember } from '../../hooks/useSession';
import type { Member } from '../../store/api';
import { Avatar, joinParts, ListRow, useIsLargeText } from '../shared';
import { MemberStatusTag } from './MemberStatusTag';
import { ROLE_APPEARANCES } from './roles';

export function MemberRow({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const navigation = useNavigation();
  const isViewer = useMember().id === member.id;
  // Large text between the avatar and the chevron has no room for a long name.
  const isLargeText = useIsLargeText();
  const hasStatusTag = !member.active || !member.has_signed_in;
  return (
    <ListRow
      title={member.display_name}
      subtitle={joinParts(t(`common:role.${member.role}`), member.customer_name, isViewer && t('you'))}
      leading={
        !isLargeText && (
          <Avatar name={member.display_name} tone={member.active ? ROLE_APPEARANCES[member.role].tone : 'neutral'} />
        )
      }
      trailing={hasStatusTag ? <MemberStatusTag member={member} /> : undefined}
      onPress={() => navigation.navigate('MemberDetail', { memberId: member.id })}
    />
  );
}
