import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { QueryView, Screen } from '../shared';

type PendingScreenProps = { header: ReactNode; query: ComponentProps<typeof QueryView>['query'] };

/** Stands in for a screen whose footer depends on its data, until that data has loaded. */
export function PendingScreen({ header, query }: PendingScreenProps): ReactElement {
  return (
    <Screen header={header}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
