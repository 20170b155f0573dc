import type { ComponentProps, ReactElement } from 'react';

import { QueryView } from './QueryView';
import { Screen } from './Screen';

interface QueryScreenProps<Data> {
  query: ComponentProps<typeof QueryView<Data>>['query'];
  /** Shown over the skeleton and over the error. */
  header: ReactElement;
  children: (data: Data) => ReactElement;
}

/** `QueryView` for content that lays out the whole screen itself. */
export function QueryScreen<Data>({ query, header, children }: QueryScreenProps<Data>): ReactElement {
  if (query.currentData !== undefined) return children(query.currentData);
  return (
    <Screen header={header}>
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}
