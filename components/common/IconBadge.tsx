import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { TONES, type Tone } from '~/constants/theme';
import { useColors } from '~/context/ThemeContext';

import { AppIcon } from './AppIcon';

export interface Badge {
  icon: LucideIcon;
  tone: Tone;
}

interface IconBadgeProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconBadge({ icon, tone = 'primary', size = 40, isRound }: IconBadgeProps) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];

  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * (isRound ? 0.5 : 0.35),
        backgroundColor: colors[background],
      }}
    >
      <AppIcon icon={icon} color={foreground} size={size / 2} />
    </View>
  );
}
