import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { AppIcon } from '~/components/common/AppIcon';
import { AppText } from '~/components/common/AppText';

export function HabitNote({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <View className="flex-row gap-2">
      <View className="pt-0.5">
        <AppIcon icon={icon} color="textMuted" size={16} />
      </View>
      <AppText variant="secondary" color="textMuted" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}
