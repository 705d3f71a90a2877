import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { TONES, type Tone } from '~/constants/theme';
import { useColors } from '~/context/ThemeContext';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

interface TagProps {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
}

/** A small label that cannot be pressed. Chip is the interactive counterpart. */
export function Tag({ label, icon, tone = 'primary' }: TagProps) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];

  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-xl px-2.5 py-[3px]"
      style={{ backgroundColor: colors[background] }}
    >
      {icon && <AppIcon icon={icon} color={foreground} size={12} />}
      <AppText variant="label" font="medium" color={foreground} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
