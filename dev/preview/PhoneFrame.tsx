import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const PAGE_CSS = `
  html, body, #root { height: 100%; margin: 0; overflow: hidden; }
  #root { display: flex; justify-content: center; background: #dde1e4; }
  input, textarea { outline: none; }
  * { scrollbar-width: none; }
`;

/** Holds the app at a phone's width, and tells the browser the language and direction that the app uses. */
export function PhoneFrame({ children }: { children: ReactNode }): ReactElement {
  const { i18n } = useTranslation();
  const { language } = i18n;
  // react-native-web resolves start and end styles from `dir`, which React Native's prop types lack.
  const directionProps = { dir: i18n.dir() };

  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  return (
    <View {...directionProps} style={styles.phone}>
      <style>{PAGE_CSS}</style>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ phone: { flex: 1, maxWidth: 430, overflow: 'hidden' } });
