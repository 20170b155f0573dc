import type { ReactElement } from 'react';

import { MembershipScreen } from '../screens/auth/MembershipScreen';
import { RestoreFailedScreen } from '../screens/auth/RestoreFailedScreen';
import { useAppSelector } from '../store/hooks';
import { selectMember, selectSessionStatus } from '../store/slices/sessionSlice';
import { AuthNavigator } from './AuthNavigator';
import { MemberNavigator } from './MemberNavigator';

export function RootNavigator(): ReactElement {
  const status = useAppSelector(selectSessionStatus);
  const member = useAppSelector(selectMember);

  if (status === 'restoreFailed') return <RestoreFailedScreen />;
  if (status !== 'signedIn') return <AuthNavigator />;
  if (!member) return <MembershipScreen />;
  return <MemberNavigator role={member.role} />;
}
