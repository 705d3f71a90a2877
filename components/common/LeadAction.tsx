import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { SHADOWS } from '~/constants/theme';
import { useIsTextLarge } from '~/hooks/useIsTextLarge';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Mascot } from './Mascot';
import { PressableScale } from './PressableScale';
import { SlantedGradient } from './SlantedGradient';

interface LeadActionProps {
  title: string;
  subtitle: string;
  /** The mascot is shown when there is no icon. */
  icon?: LucideIcon;
  onPress(): void;
}

/** A half capsule attached to the left edge of the screen. It cancels the page gutter. */
export function LeadAction({ title, subtitle, icon, onPress }: LeadActionProps) {
  const isTextLarge = useIsTextLarge();

  return (
    <PressableScale
      onPress={onPress}
      className="-ml-5 flex-row items-center gap-3 overflow-hidden rounded-r-[48px] bg-primary p-3 pl-5"
      style={SHADOWS.primary}
    >
      <SlantedGradient variant="onPrimary" />
      <View className="flex-1">
        <AppText variant="section" color="onPrimary">
          {title}
        </AppText>
        <AppText variant="secondary" color="onPrimary">
          {subtitle}
        </AppText>
      </View>
      {!isTextLarge && (
        <View className="h-[70px] w-[70px] items-center justify-center rounded-full bg-highlight">
          {icon ? (
            <AppIcon icon={icon} color="onPrimary" size={30} />
          ) : (
            <Mascot expression="resting" size={56} />
          )}
        </View>
      )}
    </PressableScale>
  );
}
