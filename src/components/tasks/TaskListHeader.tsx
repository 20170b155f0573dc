import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n';
import { NotificationBell } from '../notifications/NotificationBell';
import { HeaderButton, ScreenHeader } from '../shared';
import { DayNavigator } from './DayNavigator';

interface TaskListHeaderProps {
  date: string;
  /** Undefined means today, whichever date that is. */
  onDateChange: (date: string | undefined) => void;
  children: ReactNode;
}

export function TaskListHeader({ date, onDateChange, children }: TaskListHeaderProps): ReactElement {
  const { t } = useTranslation(['dispatcher', 'common']);
  const navigation = useNavigation();
  const { getToday } = useFormatters();
  return (
    <ScreenHeader
      title={t('list.title')}
      actions={
        <>
          {date !== getToday() && (
            <HeaderButton icon="calendar-today" label={t('list.showToday')} onPress={() => onDateChange(undefined)} />
          )}
          <HeaderButton
            icon="magnify"
            label={t('common:actions.search')}
            onPress={() => navigation.navigate('Search')}
          />
          <HeaderButton
            icon="file-upload-outline"
            label={t('list.import')}
            onPress={() => navigation.navigate('Import')}
          />
          <NotificationBell />
        </>
      }
    >
      <DayNavigator date={date} onChange={onDateChange} />
      {children}
    </ScreenHeader>
  );
}
