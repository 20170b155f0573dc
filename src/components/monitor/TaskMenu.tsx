import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canCancelTask, canMoveStop, canReassignTask, isTaskOpen } from '../../domain/officeRules';
import type { Task } from '../../store/api';
import { ActionSheet } from '../shared';

interface TaskMenuProps {
  task: Task;
  visible: boolean;
  onClose: () => void;
  onReassign: () => void;
  onShareProof: () => void;
  onCancel: () => void;
}

export function TaskMenu({ task, visible, onClose, onReassign, onShareProof, onCancel }: TaskMenuProps): ReactElement {
  const { t } = useTranslation(['dispatcher', 'reports']);
  const navigation = useNavigation();
  return (
    <ActionSheet
      visible={visible}
      onClose={onClose}
      title={task.ref}
      actions={[
        isTaskOpen(task) && {
          icon: 'pencil-outline',
          label: t('menu.edit'),
          description: t('menu.editHint'),
          onPress: () => navigation.navigate('TaskEditor', { taskId: task.id }),
        },
        canReassignTask(task) && {
          icon: 'account-switch-outline',
          label: t('actions.reassign'),
          description: t('menu.reassignHint'),
          onPress: onReassign,
        },
        task.stops.some((stop) => canMoveStop(stop, task)) && {
          icon: 'swap-horizontal',
          label: t('actions.moveStops'),
          description: t('menu.moveHint'),
          onPress: () => navigation.navigate('MoveStops', { taskId: task.id }),
        },
        task.stops.some((stop) => stop.attempt_count > 0) && {
          icon: 'file-pdf-box',
          label: t('reports:proof.button'),
          description: t('menu.proofHint'),
          onPress: onShareProof,
        },
        {
          icon: 'content-copy',
          label: t('menu.duplicate'),
          description: t('menu.duplicateHint'),
          onPress: () => navigation.navigate('TaskEditor', { duplicateTaskId: task.id }),
        },
        canCancelTask(task) && { icon: 'cancel', label: t('cancel.action'), destructive: true, onPress: onCancel },
      ]}
    />
  );
}
