import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTabScreen } from '../../hooks/useBottomInset';
import { createThemedStyles, spacing } from '../../theme';
import { HeaderButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Replaces `navigation.goBack`. Every screen outside a tab bar has a back button. */
  onBack?: () => void;
  /** `HeaderButton`s. */
  actions?: ReactNode;
  /** Extra content on the header's colour, such as a day navigator or stat tiles. */
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, actions, children }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const hasBackButton = !useIsTabScreen() || onBack !== undefined;

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.bar}>
        {hasBackButton && (
          <HeaderButton icon="arrow-left" label={t('actions.back')} onPress={onBack ?? navigation.goBack} />
        )}
        <View style={[styles.titles, !hasBackButton && styles.startMargin, !actions && styles.endMargin]}>
          <Text role="heading" variant="title" color="onHeader" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="onHeaderSecondary" numberOfLines={1} maxFontSizeMultiplier={1.5}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      {children ? <View style={styles.extra}>{children}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { backgroundColor: colors.header },
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  titles: { flex: 1, paddingHorizontal: spacing.xs, paddingVertical: spacing.xs },
  startMargin: { marginStart: spacing.sm },
  endMargin: { marginEnd: spacing.sm },
  extra: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
