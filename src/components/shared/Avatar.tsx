import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../theme';
import { IconDisc } from './IconDisc';

interface AvatarProps {
  /** Without a name, the avatar shows a grey person icon. */
  name?: string | null;
  tone?: Tone;
  size?: number;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  // Spreading iterates code points, so an initial is never half of a surrogate pair.
  return words
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, tone = 'primary', size }: AvatarProps): ReactElement {
  return (
    <View aria-hidden>
      {name ? (
        <IconDisc text={getInitials(name)} tone={tone} size={size} />
      ) : (
        <IconDisc icon="account-outline" size={size} />
      )}
    </View>
  );
}
