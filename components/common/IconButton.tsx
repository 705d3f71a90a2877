import type { LucideIcon } from 'lucide-react-native';

import type { ColorName } from '~/constants/theme';

import { AppIcon } from './AppIcon';
import { PressableScale } from './PressableScale';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress(): void;
  color?: ColorName;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled,
  className = '',
}: IconButtonProps) {
  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full ${className}`}
    >
      <AppIcon icon={icon} color={color} size={22} />
    </PressableScale>
  );
}
