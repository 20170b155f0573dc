import type { ReactElement, ReactNode } from 'react';
import { Switch } from 'react-native-paper';

import { spacing } from '../../theme';
import { ListRow } from './ListRow';
import { useIsLargeText } from './useIsLargeText';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, leading, ...rowProps }: SwitchRowProps): ReactElement {
  // Large text between an icon and a switch has no room for a whole word.
  const isLargeText = useIsLargeText();
  return (
    <ListRow
      {...rowProps}
      leading={!isLargeText && leading}
      accessory={
        <Switch
          hitSlop={spacing.md}
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
        />
      }
    />
  );
}
