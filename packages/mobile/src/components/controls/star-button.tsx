import type { ReactElement } from 'react';
import { useStar } from '../../hooks/use-star';
import { IconButton } from './icon-button';

interface StarButtonProps {
  track: { trackId: string; starred: boolean };
  size?: number;
}

export function StarButton({ track, size }: StarButtonProps): ReactElement {
  const { label, toggle } = useStar(track);
  return (
    <IconButton
      icon={track.starred ? 'star-filled' : 'star'}
      tone={track.starred ? 'heading' : 'secondary'}
      size={size}
      label={label}
      onPress={toggle}
    />
  );
}
