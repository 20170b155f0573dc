import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberActions } from '../../components/people/MemberActions';
import { MemberSummary } from '../../components/people/MemberSummary';
import { OpenTaskList } from '../../components/people/OpenTaskList';
import {
  Card,
  IconDisc,
  ListCard,
  ListRow,
  ListSkeleton,
  QueryView,
  Screen,
  ScreenHeader,
  Text,
} from '../../components/shared';
import { useMember } from '../../hooks/useSession';
import type { AppScreenProps } from '../../navigation/types';
import { useGetMemberQuery, type Member } from '../../store/api';

export function MemberDetailScreen({ navigation, route }: AppScreenProps<'MemberDetail'>): ReactElement {
  const { t } = useTranslation('people');
  const viewer = useMember();
  const query = useGetMemberQuery({ memberId: route.params.memberId });

  function renderMember(member: Member): ReactElement {
    const { customer_id: customerId, customer_name: customerName } = member;
    return (
      <>
        <Card>
          <MemberSummary member={member} />
          <Text variant="bodySmall" color="textSecondary">
            {t(`roleDescription.${member.role}`)}
          </Text>
        </Card>
        {customerId && customerName && (
          <ListCard>
            <ListRow
              title={customerName}
              subtitle={t('linkedCustomer')}
              leading={<IconDisc icon="storefront-outline" tone="primary" />}
              onPress={() => navigation.navigate('CustomerDetail', { customerId })}
            />
          </ListCard>
        )}
        {member.role === 'driver' && <OpenTaskList driverId={member.id} />}
        {viewer.role === 'admin' && <MemberActions member={member} />}
      </>
    );
  }

  return (
    <Screen header={<ScreenHeader title={query.data?.display_name ?? t('title')} />}>
      <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {renderMember}
      </QueryView>
    </Screen>
  );
}
