import { CompanySettingsScreen } from '../../screens/admin/CompanySettingsScreen';
import { InviteMemberScreen } from '../../screens/admin/InviteMemberScreen';
import { MemberDetailScreen } from '../../screens/admin/MemberDetailScreen';
import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import { DataDeletionScreen } from '../../screens/settings/DataDeletionScreen';
import { Stack } from '../Stack';

export type AccountParamList = {
  Notifications: undefined;
  DataDeletion: undefined;
  CompanySettings: undefined;
  InviteMember: undefined;
  MemberDetail: { memberId: string };
};

export const accountRoutes = (
  <>
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen name="DataDeletion" component={DataDeletionScreen} />
    <Stack.Screen name="CompanySettings" component={CompanySettingsScreen} />
    <Stack.Screen name="InviteMember" component={InviteMemberScreen} />
    <Stack.Screen name="MemberDetail" component={MemberDetailScreen} />
  </>
);
