import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { Tone } from '../../theme/colors';
import { Icon, type IconName } from '../icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  size?: number;
  tone?: Tone;
  disabled?: boolean;
  /** A mark laid over the icon. */
  children?: ReactNode;
}

export function IconButton({
  icon,
  label,
  onPress,
  size,
  tone,
  disabled,
  children,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className="h-11 w-11 items-center justify-center rounded-full active:bg-field"
    >
      <Icon name={icon} size={size} tone={disabled ? 'groove' : tone} />
      {children}
    </Pressable>
  );
}
