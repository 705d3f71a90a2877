import type { LucideIcon } from 'lucide-react-native';

import type { ColorName } from '~/constants/theme';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

interface TextLinkProps {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  color?: ColorName;
  accessibilityLabel?: string;
}

/** An unboxed action, for section headers and the foot of a card. */
export function TextLink({
  label,
  onPress,
  icon,
  color = 'accent',
  accessibilityLabel = label,
}: TextLinkProps) {
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      onPress={onPress}
      className="min-h-11 min-w-11 max-w-full flex-row items-center gap-1.5 self-start"
    >
      {icon && <AppIcon icon={icon} color={color} size={16} />}
      <AppText font="medium" color={color} className="shrink">
        {label}
      </AppText>
    </PressableScale>
  );
}
