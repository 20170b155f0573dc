import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, shadows, spacing } from '../../theme';

interface ListCardItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a `ListCard`, for virtualised lists, whose rows share no parent. */
export function ListCardItem({ isFirst, isLast, children }: ListCardItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      <View style={[styles.divider, isFirst && styles.hiddenDivider]}>{children}</View>
    </View>
  );
}

/** A card of rows with a divider between them. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListCardItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListCardItem>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.md, borderTopRightRadius: radii.md },
  last: { borderBottomLeftRadius: radii.md, borderBottomRightRadius: radii.md, boxShadow: shadows.card },
  divider: { borderTopWidth: 1, borderColor: colors.border },
  // The first row keeps the border's height, because FlashList ignores a change of 1 px when rows reorder.
  hiddenDivider: { borderColor: 'transparent' },
}));
