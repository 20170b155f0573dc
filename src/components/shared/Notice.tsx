import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = {
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
  success: 'check-circle-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Makes the whole notice a button, which ends in `actionLabel` or else a chevron. */
  onPress?: () => void;
  actionLabel?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  message,
  title,
  tone = 'warning',
  icon,
  onPress,
  actionLabel,
  trailing,
  style,
}: NoticeProps): ReactElement {
  const { foreground, background } = useTheme().tones[tone];
  const noticeStyle = [styles.notice, { backgroundColor: background }, style];
  const isLargeText = useIsLargeText();
  const action =
    onPress && actionLabel ? (
      <Text variant="label" weight="bold" tone={tone} style={isLargeText ? styles.stackedAction : styles.action}>
        {actionLabel}
      </Text>
    ) : null;
  const content = (
    <>
      <Icon name={icon ?? DEFAULT_ICONS[tone] ?? 'information-outline'} color={foreground} />
      <View style={styles.texts}>
        {title ? (
          <Text variant="label" weight="bold" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="label" weight="medium" tone={tone}>
          {message}
        </Text>
        {isLargeText && action}
      </View>
      {trailing}
      {!isLargeText && action}
    </>
  );

  if (!onPress) {
    return (
      <View accessible role={tone === 'danger' ? 'alert' : undefined} style={noticeStyle}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={[styles.pressable, noticeStyle]}>
      {content}
      {!action && <Icon name="chevron-right" color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.md,
  },
  pressable: { minHeight: sizes.touchTarget },
  texts: { flex: 1 },
  action: { maxWidth: '40%' },
  stackedAction: { marginTop: spacing.xs, textDecorationLine: 'underline' },
});
