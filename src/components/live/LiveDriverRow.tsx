import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LiveTask } from '../../store/api';
import { spacing } from '../../theme';
import { Avatar, IconButton, joinParts, Text, Touchable } from '../shared';
import { TaskProgress } from '../tasks/TaskProgress';

interface LiveDriverRowProps {
  task: LiveTask;
  onOpen: () => void;
  onLocate: () => void;
}

export function LiveDriverRow({ task, onOpen, onLocate }: LiveDriverRowProps): ReactElement {
  const { t } = useTranslation('dispatcher');
  const name = task.driver?.display_name;
  return (
    <View>
      <Touchable onPress={onOpen} style={styles.summary}>
        <View style={styles.heading}>
          <Avatar name={name} />
          <View style={styles.titles}>
            <Text variant="subtitle" numberOfLines={1}>
              {name}
            </Text>
            <Text variant="bodySmall" color="textSecondary">
              {joinParts(task.ref, !task.position && t('driver.noPosition'))}
            </Text>
          </View>
        </View>
        <TaskProgress statuses={task.stop_statuses} lastSeenAt={task.position?.at ?? task.last_seen_at} />
      </Touchable>
      {task.position && (
        <IconButton icon="crosshairs-gps" label={t('live.locate', { name })} onPress={onLocate} style={styles.locate} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingVertical: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingEnd: spacing.xxl + spacing.sm },
  titles: { flex: 1 },
  locate: { position: 'absolute', top: spacing.sm + 1, end: -spacing.md },
});
