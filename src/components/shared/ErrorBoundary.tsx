import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { createThemedStyles, spacing } from '../../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

function CrashScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState icon="package-variant-remove" tone="warning" title={t('crash.title')} message={t('crash.message')}>
        <Button label={t('crash.restart')} onPress={onRestart} />
      </EmptyState>
    </ScrollView>
  );
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Catches a render error and remounts its children on request. The store must be above it, so that no work is lost. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, padding: spacing.lg },
}));
