import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { TitleRow } from './TitleRow';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleTone?: Tone;
  subtitle?: string;
  /** An `IconDisc` or an `Avatar`. */
  leading?: ReactNode;
  /** A chip, a time or a text button, which moves under the texts when the font scale is large. */
  trailing?: ReactNode;
  /** A switch or an icon, which stays at the end. */
  accessory?: ReactNode;
  /** The row shows a chevron, unless it has an `accessory` or a `trailing`; pass `trailing={null}` for nothing. */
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
  accessory,
  onPress,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <TitleRow trailing={trailing} style={styles.texts}>
        <Text variant="subtitle" tone={titleTone}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="bodySmall" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </TitleRow>
      {accessory ?? (onPress && trailing === undefined && <Icon name="chevron-right" />)}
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
