import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { allowBreakBeforeDomain, Logo, Screen, Text, useIsNarrow } from '../shared';

interface AuthLayoutProps {
  title: string;
  message: string;
  /** Shown in bold under `message`. */
  email?: string;
  children: ReactNode;
}

export function AuthLayout({ title, message, email, children }: AuthLayoutProps): ReactElement {
  // A smaller logo keeps the field above the keyboard.
  const isNarrow = useIsNarrow();
  return (
    <Screen background="surface" contentStyle={[styles.content, isNarrow && styles.narrowContent]}>
      <View style={styles.introduction}>
        <Logo size={isNarrow ? 64 : 88} />
        <Text role="heading" variant="headline" centered style={styles.title}>
          {title}
        </Text>
        <Text color="textSecondary" centered style={styles.message}>
          {message}
        </Text>
        {email ? (
          <Text variant="subtitle" weight="bold" centered style={styles.message}>
            {allowBreakBeforeDomain(email)}
          </Text>
        ) : null}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl, paddingTop: 56 },
  narrowContent: { paddingTop: spacing.xl },
  introduction: { alignItems: 'center', marginBottom: spacing.lg },
  title: { marginTop: spacing.xl, marginBottom: spacing.md },
  message: { alignSelf: 'stretch' },
});
