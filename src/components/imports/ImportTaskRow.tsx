import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n';
import { useChangeImportTaskMutation, type ImportTask, type MemberReference } from '../../store/api';
import { DriverPickerSheet } from '../pickers/DriverField';
import { Avatar, Button, IconDisc, joinParts, ListRow, useToast } from '../shared';
import { useInviteDriver } from '../tasks/useInviteDriver';

export function ImportTaskRow({ importId, task }: { importId: string; task: ImportTask }): ReactElement {
  const { t } = useTranslation(['imports', 'common']);
  const navigation = useNavigation();
  const { formatDay, getToday } = useFormatters();
  const { showError } = useToast();
  const [changeTask, { isLoading }] = useChangeImportTaskMutation();
  const inviteDriver = useInviteDriver();
  const [isPickingDriver, setIsPickingDriver] = useState(false);

  function assignDriver(driver: MemberReference): void {
    const importTaskInput = { ref: task.ref, delivery_date: task.delivery_date, driver_id: driver.id };
    changeTask({ importId, taskId: task.id, importTaskInput }).unwrap().catch(showError);
  }

  const driverName = task.needs_driver ? undefined : task.driver?.display_name;
  const facts = [driverName, t('common:counts.stops', { count: task.stop_count }), formatDay(task.delivery_date)];
  const warnings = [
    task.is_ref_taken && t('task.refTaken'),
    task.needs_driver &&
      task.unmatched_drivers.length > 0 &&
      t('task.unmatchedDrivers', { names: task.unmatched_drivers.join(', ') }),
    task.delivery_date < getToday() && t('task.pastDate'),
  ].filter(Boolean);

  function renderLeading(): ReactElement {
    if (task.is_ref_taken) return <IconDisc icon="content-duplicate" tone="danger" />;
    return driverName ? <Avatar name={driverName} size={36} /> : <IconDisc icon="account-question" tone="warning" />;
  }

  return (
    <View style={styles.row}>
      <View style={styles.main}>
        <ListRow
          title={task.ref}
          subtitle={[joinParts(...facts), ...warnings].join('\n')}
          leading={renderLeading()}
          trailing={task.needs_driver ? null : undefined}
          onPress={() => navigation.navigate('ImportTask', { importId, task })}
        />
      </View>
      {task.needs_driver && (
        <Button
          variant="text"
          label={t('task.assign')}
          accessibilityLabel={t('task.assignTo', { ref: task.ref })}
          loading={isLoading}
          onPress={() => setIsPickingDriver(true)}
        />
      )}
      {isPickingDriver && (
        <DriverPickerSheet
          value={null}
          onChange={assignDriver}
          onInvite={inviteDriver}
          onClose={() => setIsPickingDriver(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
});
