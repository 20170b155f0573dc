import type { ComponentProps, ReactElement } from 'react';

import { ScreenHeader } from '../shared';
import { OfflineBanner } from '../sync';

export function DriverScreenHeader(props: ComponentProps<typeof ScreenHeader>): ReactElement {
  return (
    <>
      <ScreenHeader {...props} />
      <OfflineBanner />
    </>
  );
}
