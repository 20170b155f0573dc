import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../theme';
import { Button, ButtonRow, Text } from '../shared';

type PickerDialogProps = { title: string; onConfirm(): void; onDismiss(): void; children: ReactNode };

/** The frame for a date or time control that has no dialog of its own. */
export function PickerDialog({ title, onConfirm, onDismiss, children }: PickerDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={onDismiss}>
      <View style={styles.scrim}>
        <View style={styles.dialog}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          {children}
          <ButtonRow>
            <Button variant="outlined" label={t('actions.cancel')} onPress={onDismiss} />
            <Button label={t('actions.done')} onPress={onConfirm} />
          </ButtonRow>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
