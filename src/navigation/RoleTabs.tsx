import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentProps, ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMember } from '../hooks/useSession';
import { useIsRtl } from '../i18n';
import { PeopleScreen } from '../screens/admin/PeopleScreen';
import { DeliveriesScreen } from '../screens/customer/DeliveriesScreen';
import { LiveMapScreen } from '../screens/dispatcher/LiveMapScreen';
import { ReportsScreen } from '../screens/dispatcher/reports/ReportsScreen';
import { TaskListScreen } from '../screens/dispatcher/TaskListScreen';
import { DriverTasksScreen } from '../screens/driver/DriverTasksScreen';
import { HistoryScreen } from '../screens/driver/HistoryScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { Role } from '../store/api';
import { fontFamilies, systemFonts, useTheme } from '../theme';
import type { TabParamList } from './types';

type TabName = keyof TabParamList;
type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

const TABS: Record<TabName, { component: ComponentType; icon: IconName; activeIcon: IconName }> = {
  Tasks: { component: TaskListScreen, icon: 'clipboard-text-outline', activeIcon: 'clipboard-text' },
  Live: { component: LiveMapScreen, icon: 'map-outline', activeIcon: 'map' },
  Reports: { component: ReportsScreen, icon: 'chart-box-outline', activeIcon: 'chart-box' },
  People: { component: PeopleScreen, icon: 'account-multiple-outline', activeIcon: 'account-multiple' },
  DriverTasks: { component: DriverTasksScreen, icon: 'truck-outline', activeIcon: 'truck' },
  History: { component: HistoryScreen, icon: 'history', activeIcon: 'history' },
  Deliveries: { component: DeliveriesScreen, icon: 'package-variant-closed', activeIcon: 'package-variant' },
  Settings: { component: SettingsScreen, icon: 'cog-outline', activeIcon: 'cog' },
};

const OFFICE_TAB_NAMES: TabName[] = ['Tasks', 'Live', 'Reports', 'People', 'Settings'];

const TAB_NAMES_BY_ROLE: Record<Role, TabName[]> = {
  admin: OFFICE_TAB_NAMES,
  dispatcher: OFFICE_TAB_NAMES,
  driver: ['DriverTasks', 'History', 'Settings'],
  customer: ['Deliveries', 'Settings'],
};

/** The default height clips Inter's descenders. */
const TAB_BAR_HEIGHT = 60;

const Tab = createBottomTabNavigator<TabParamList>();

export function RoleTabs(): ReactElement {
  const { t } = useTranslation('device');
  const { colors } = useTheme();
  const { role } = useMember();
  const isRtl = useIsRtl();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: [styles.label, isRtl && systemFonts[fontFamilies.semibold]],
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TAB_NAMES_BY_ROLE[role].map((name) => (
        <Tab.Screen
          key={name}
          name={name}
          component={TABS[name].component}
          options={{
            title: t(`tabs.${name}`),
            tabBarAccessibilityLabel: t(`tabs.${name}`),
            tabBarIcon: ({ color, focused }) => (
              <MaterialCommunityIcons name={TABS[name][focused ? 'activeIcon' : 'icon']} size={24} color={color} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: fontFamilies.semibold, fontSize: 11, lineHeight: 16, marginHorizontal: -4 },
});
