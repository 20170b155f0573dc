import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  destructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** False entries are skipped, so an action can be conditional. */
  actions: readonly (SheetAction | false)[];
}

/** A menu of actions. It closes before it runs the chosen one. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions
          .filter((action) => action !== false)
          .map(({ label, description, icon, destructive, onPress }) => (
            <ListRow
              key={label}
              title={label}
              titleTone={destructive ? 'danger' : undefined}
              subtitle={description}
              leading={<IconDisc icon={icon} tone={destructive ? 'danger' : 'primary'} />}
              trailing={null}
              onPress={() => {
                sheetProps.onClose();
                onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}
