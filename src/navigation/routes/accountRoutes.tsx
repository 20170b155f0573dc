import { CompanySettingsScreen } from '../../screens/admin/CompanySettingsScreen';
import { InviteMemberScreen } from '../../screens/admin/InviteMemberScreen';
import { MemberDetailScreen } from '../../screens/admin/MemberDetailScreen';
import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import { Stack } from '../Stack';

export type AccountParamList = {
  Notifications: undefined;
  CompanySettings: undefined;
  InviteMember: undefined;
  MemberDetail: { memberId: string };
};

export const accountRoutes = (
  <>
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen name="CompanySettings" component={CompanySettingsScreen} />
    <Stack.Screen name="InviteMember" component={InviteMemberScreen} />
    <Stack.Screen name="MemberDetail" component={MemberDetailScreen} />
  </>
);
