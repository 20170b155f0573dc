import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { Icon, Text, useIsLargeText } from '../shared';

export function ReceiptCodeBanner({ code }: { code: string }): ReactElement {
  const { t } = useTranslation('customer');
  const { tones } = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  // A no-break space keeps the two groups in order in right-to-left text.
  const groupedCode = `${code.slice(0, 3)}\u00A0${code.slice(3)}`;
  return (
    // Spaced digits make a screen reader say each one.
    <View
      accessible
      role="img"
      aria-label={`${t('giveCode')}, ${[...code].join(' ')}`}
      style={[styles.banner, isLargeText && styles.stacked]}
    >
      <Icon name="shield-key-outline" color={tones.primary.foreground} />
      <Text variant="label" tone="primary" centered={isLargeText} style={!isLargeText && styles.label}>
        {t('giveCode')}
      </Text>
      <Text variant="headline" tone="primary" maxFontSizeMultiplier={1.3} style={styles.code}>
        {groupedCode}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: tones.primary.background,
  },
  stacked: { flexDirection: 'column', gap: spacing.xs },
  label: { flex: 1 },
  code: { flexShrink: 0, letterSpacing: 2 },
}));
