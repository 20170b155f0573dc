import { useNavigation } from '@react-navigation/native';

import { useMember } from '../../hooks/useSession';

/** Returns a function that opens the invitation form, or undefined for a member who may not invite. */
export function useInviteDriver(): (() => void) | undefined {
  const navigation = useNavigation();
  return useMember().role === 'admin' ? () => navigation.navigate('InviteMember') : undefined;
}
