import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { BareInput, type BareInputProps } from './BareInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

/** The longest text that every search route accepts. */
const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps extends BareInputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
  trailing?: ReactNode;
}

export function SearchField({ trailing, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="magnify" />
      <BareInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.5}
        maxLength={MAX_SEARCH_LENGTH}
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton icon="close" label={t('actions.clear')} onPress={() => inputProps.onChangeText('')} />
      )}
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.md,
    borderWidth: 1,
    borderRadius: radii.md,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minHeight: sizes.touchTarget, marginHorizontal: spacing.sm },
}));
