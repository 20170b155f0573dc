import type { ReactElement, ReactNode } from 'react';
import { Switch } from 'react-native-paper';

import { spacing } from '../../theme';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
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
