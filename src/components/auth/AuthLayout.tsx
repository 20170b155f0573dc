import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Logo, Screen, Text } from '../shared';

interface AuthLayoutProps {
  title: string;
  message: string;
  /** Shown in bold under `message`. */
  email?: string;
  children: ReactNode;
}

export function AuthLayout({ title, message, email, children }: AuthLayoutProps): ReactElement {
  return (
    <Screen background="surface" contentStyle={styles.content}>
      <View style={styles.introduction}>
        <Logo />
        <Text role="heading" variant="headline" centered style={styles.title}>
          {title}
        </Text>
        <Text color="textSecondary" centered style={styles.message}>
          {message}
        </Text>
        {email ? (
          <Text weight="bold" centered style={styles.message}>
            {email}
          </Text>
        ) : null}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl, paddingTop: 56 },
  introduction: { alignItems: 'center', marginBottom: spacing.lg },
  title: { marginTop: spacing.xl, marginBottom: spacing.md },
  message: { alignSelf: 'stretch' },
});
