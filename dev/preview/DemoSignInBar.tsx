import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import type { AppStore } from '../../src/store';
import { toApiError } from '../../src/store/api/apiError';
import { selectSessionStatus } from '../../src/store/slices/sessionSlice';
import { fixedColors, fontFamilies, radii, spacing } from '../../src/theme';
import accounts from '../demo/accounts.json';
import { signInAsDemoAccount } from './signInAsDemoAccount';

const DEMO_LOGINS = [
  { label: 'Admin', email: accounts.admin.email },
  { label: 'Dispatcher', email: accounts.dispatcher.email },
  { label: 'Driver', email: accounts.driver.email },
  { label: 'Customer', email: accounts.customer.email },
  { label: 'Empty company', email: accounts.emptyCompanyAdmin.email },
];

export function DemoSignInBar({ store }: { store: AppStore }): ReactElement | null {
  const status = useSyncExternalStore(store.subscribe, () => selectSessionStatus(store.getState()));
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function signIn(email: string): Promise<void> {
    setIsSigningIn(true);
    setErrorMessage(null);
    try {
      await store.dispatch(signInAsDemoAccount(email));
    } catch (error) {
      setErrorMessage(toApiError(error).message);
    }
    setIsSigningIn(false);
  }

  if (status !== 'signedOut') return null;
  return (
    <View testID="demo-sign-in-bar" style={styles.bar}>
      <Text style={styles.text}>
        {errorMessage ?? (isSigningIn ? 'Signing in…' : 'Preview only: open a demo account')}
      </Text>
      <View style={styles.logins}>
        {DEMO_LOGINS.map(({ label, email }) => (
          <Pressable
            key={email}
            role="button"
            disabled={isSigningIn}
            onPress={() => signIn(email)}
            style={styles.login}
          >
            <Text style={styles.text}>{label}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm, padding: spacing.md, backgroundColor: fixedColors.ink },
  logins: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  login: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.brand,
  },
  text: { textAlign: 'center', color: fixedColors.white, fontFamily: fontFamilies.semibold, fontSize: 13 },
});
