import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { playSelectionHaptic } from '~/utils/haptics';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

interface ChipProps {
  label: string;
  onPress(): void;
  /** `checkbox` for one of many, `radio` for one of one, `button` for an action. */
  role: 'checkbox' | 'radio' | 'button';
  isSelected?: boolean;
  icon?: LucideIcon;
  accessibilityLabel?: string;
}

/** The touch target includes the row spacing: lay chips out with `flex-row flex-wrap gap-x-2`. */
export function Chip({
  label,
  onPress,
  role,
  isSelected = false,
  icon,
  accessibilityLabel = label,
}: ChipProps) {
  const color = isSelected ? 'onPrimary' : 'text';

  function handlePress() {
    playSelectionHaptic();
    onPress();
  }

  return (
    <PressableScale
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={handlePress}
      className="max-w-full py-1"
    >
      <View
        className={`min-h-[38px] min-w-11 flex-row items-center justify-center gap-1.5 rounded-[19px] border px-3.5 py-1 ${isSelected ? 'border-primary bg-primary' : 'border-border bg-surface'}`}
      >
        {icon && <AppIcon icon={icon} color={color} size={15} />}
        <AppText variant="compact" color={color} className="shrink">
          {label}
        </AppText>
      </View>
    </PressableScale>
  );
}
