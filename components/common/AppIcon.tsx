import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ColorName } from '~/constants/theme';
import { useColors } from '~/context/ThemeContext';

interface AppIconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative icon. The control around it supplies the accessible name. */
export function AppIcon({ icon: Icon, color = 'text', size = 20 }: AppIconProps) {
  const colors = useColors();

  return (
    <View aria-hidden>
      <Icon color={colors[color]} size={size} />
    </View>
  );
}
