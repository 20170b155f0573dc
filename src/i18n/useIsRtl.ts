import { useTranslation } from 'react-i18next';

/** True while the app's language is written right to left. */
export function useIsRtl(): boolean {
  const { i18n } = useTranslation();
  return i18n.dir() === 'rtl';
}
