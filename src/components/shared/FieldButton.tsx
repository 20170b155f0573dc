import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { FieldFrame } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface FieldButtonProps {
  label: string;
  valueText?: string;
  placeholder?: string;
  icon?: IconName;
  error?: string;
  hint?: string;
  disabled?: boolean;
  onPress: () => void;
}

/** A field that opens a picker instead of the keyboard. Its accessible name is "label, value". */
export function FieldButton({
  label,
  valueText,
  placeholder,
  icon = 'chevron-down',
  error,
  hint,
  disabled,
  onPress,
}: FieldButtonProps): ReactElement {
  const { t } = useTranslation();
  const text = valueText || (placeholder ?? t('form.choose'));
  return (
    <Touchable aria-label={`${label}, ${text}`} accessibilityHint={error ?? hint} disabled={disabled} onPress={onPress}>
      <FieldFrame
        label={label}
        error={error}
        hint={hint}
        isDisabled={disabled}
        trailing={
          <View style={styles.icon}>
            <Icon name={disabled ? 'lock-outline' : icon} />
          </View>
        }
      >
        <Text color={valueText && !disabled ? 'text' : 'textSecondary'}>{text}</Text>
      </FieldFrame>
    </Touchable>
  );
}

const styles = StyleSheet.create({ icon: { paddingEnd: spacing.sm } });
