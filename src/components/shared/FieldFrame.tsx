import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../theme';
import { Text } from './Text';

interface FieldFrameProps {
  label: string;
  error?: string;
  /** Shown below the field while there is no `error`. */
  hint?: string;
  isFocused?: boolean;
  isDisabled?: boolean;
  trailing?: ReactNode;
  children: ReactNode;
}

/** The outline, inner label and message that text fields and select fields share. */
export function FieldFrame({
  label,
  error,
  hint,
  isFocused,
  isDisabled,
  trailing,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useStyles();
  const restingLabelColor = isFocused ? 'primary' : 'textSecondary';
  const message = error || hint;

  return (
    <View style={styles.field}>
      <View
        style={[
          styles.frame,
          isDisabled && styles.disabled,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        <View style={styles.content}>
          {/* The control carries the label for screen readers. */}
          <Text aria-hidden variant="caption" color={error ? 'danger' : restingLabelColor}>
            {label}
          </Text>
          {children}
        </View>
        {trailing}
      </View>
      {message ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'textSecondary'}
          style={styles.message}
        >
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  frame: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.md,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  disabled: { borderColor: colors.border, backgroundColor: 'transparent' },
  // A shadow thickens the outline without moving the content.
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  content: { flex: 1, gap: 2, paddingVertical: spacing.sm, paddingStart: spacing.md, paddingEnd: spacing.sm },
  message: { paddingHorizontal: spacing.md },
}));
