import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';

/** Sets the number of open modals. */
export const ModalCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

interface ModalPortalProps {
  /** Android's back button. */
  onBackPress: () => void;
  children: ReactNode;
}

/**
 * Draws `children` over every screen, for as long as it is mounted.
 * They get new props one render late, which makes a phone rewrite a text input's content and move its cursor. So an
 * input's text must be state inside `children`, as it is in `FormTextField` and `SearchableSheetList`.
 */
export function ModalPortal({ onBackPress, children }: ModalPortalProps): ReactElement {
  const setModalCount = useContext(ModalCountContext);
  if (!setModalCount) throw new Error('ModalPortal requires an OverlayProvider ancestor');

  const handleBackPress = useEffectEvent(() => {
    onBackPress();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    setModalCount((count) => count + 1);
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => {
      setModalCount((count) => count - 1);
      subscription.remove();
    };
  }, [setModalCount]);

  return <Portal>{children}</Portal>;
}
