import type { ReactElement, ReactNode } from 'react';

import { useTheme } from '../../theme';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface OptionRowProps {
  label: string;
  description?: string;
  leading?: ReactNode;
  role?: 'radio' | 'checkbox';
  selected: boolean;
  onPress: () => void;
}

const INDICATOR_ICONS = {
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
} as const;

export function OptionRow({
  label,
  description,
  leading,
  role = 'radio',
  selected,
  onPress,
}: OptionRowProps): ReactElement {
  const { colors } = useTheme();
  const icons = INDICATOR_ICONS[role];
  return (
    <Touchable role={role} aria-checked={selected} onPress={onPress}>
      <ListRow
        title={label}
        subtitle={description}
        leading={leading}
        accessory={
          <Icon name={selected ? icons.on : icons.off} size={24} color={selected ? colors.primary : undefined} />
        }
      />
    </Touchable>
  );
}
