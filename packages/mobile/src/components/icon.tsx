import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors, type Tone } from '../theme/colors';

export type IconName = ComponentProps<typeof Feather>['name'] | 'star-filled';

const STAR = 'M12 2.5l3 6.1 6.7 1-4.85 4.7L18 21l-6-3.15L6 21l1.15-6.7L2.3 9.6l6.7-1z';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function Icon({ name, size = 20, tone = 'body' }: IconProps): ReactElement {
  const color = colors[tone];
  if (name !== 'star-filled') return <Feather aria-hidden name={name} size={size} color={color} />;
  // Feather has outlines only.
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path d={STAR} fill={color} stroke={color} strokeWidth={2} strokeLinejoin="round" />
    </Svg>
  );
}
