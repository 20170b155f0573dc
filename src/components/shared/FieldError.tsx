import type { ReactElement } from 'react';

import { Text } from './Text';

/** The error under a control that is not a text field. */
export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (message === undefined) return null;
  return (
    <Text role="alert" variant="caption" color="danger">
      {message}
    </Text>
  );
}
