import type { ReactElement } from 'react';

import type { Role } from '../store/api';
import { RoleTabs } from './RoleTabs';
import { accountRoutes } from './routes/accountRoutes';
import { customerRoutes } from './routes/customerRoutes';
import { dispatchRoutes } from './routes/dispatchRoutes';
import { driverRoutes } from './routes/driverRoutes';
import { editorRoutes } from './routes/editorRoutes';
import { importRoutes } from './routes/importRoutes';
import { syncRoutes } from './routes/syncRoutes';
import { Stack } from './Stack';

const officeRoutes = (
  <>
    {dispatchRoutes}
    {editorRoutes}
    {importRoutes}
  </>
);

const ROUTES_BY_ROLE: Record<Role, ReactElement> = {
  admin: officeRoutes,
  dispatcher: officeRoutes,
  driver: driverRoutes,
  customer: customerRoutes,
};

export function MemberNavigator({ role }: { role: Role }): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={RoleTabs} />
      {ROUTES_BY_ROLE[role]}
      {accountRoutes}
      {/* A former driver can have unsent items in any role. */}
      {syncRoutes}
    </Stack.Navigator>
  );
}
