import { useDevice } from '../../services/device';
import { useToast } from './ToastProvider';

/** Returns a function that hands `url` to another app, and shows `failureMessage` when none takes it. */
export function useOpenUrl(): (url: string, failureMessage: string) => void {
  const { openUrl } = useDevice();
  const { showToast } = useToast();
  return (url, failureMessage) => void openUrl(url).catch(() => showToast(failureMessage));
}
