import { useNavigation } from '@react-navigation/native';

import { useDiscardGuard } from './useDiscardGuard';

/** Asks before the screen is left while `isDirty`, and returns a function that goes back without asking. */
export function useCloseForm(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const { allowLeave } = useDiscardGuard(isDirty);
  return () => {
    allowLeave();
    navigation.goBack();
  };
}
