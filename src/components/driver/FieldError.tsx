import type { ReactElement } from 'react';

import { Text } from '../shared';

/** The error under a control that is not a text field. */
export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (message === undefined) return null;
  return (
    <Text role="alert" variant="bodySmall" color="danger">
      {message}
    </Text>
  );
}
