import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleTone?: Tone;
  subtitle?: string;
  /** An `IconDisc` or an `Avatar`. */
  leading?: ReactNode;
  /** A pressable row without `trailing` shows a chevron; pass null for nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
}

/** A row with no horizontal padding of its own: `ListCard`, `Card` and `Sheet` supply it. */
export function ListRow({
  title,
  titleTone,
  subtitle,
  leading,
  trailing,
  onPress,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="subtitle" tone={titleTone}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="bodySmall" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {onPress && trailing === undefined ? <Icon name="chevron-right" /> : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1 },
});
