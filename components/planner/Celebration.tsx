import PartyPopper from 'lucide-react-native/icons/party-popper';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { AppIcon } from '~/components/common/AppIcon';
import { AppText } from '~/components/common/AppText';
import { Mascot } from '~/components/common/Mascot';
import { ANIMATION_DURATION_MS } from '~/constants/theme';

const POP_IN = {
  animationName: {
    from: { transform: [{ scale: 0.4 }] },
    '60%': { transform: [{ scale: 1.25 }] },
    to: { transform: [{ scale: 1 }] },
  },
  animationDuration: 2 * ANIMATION_DURATION_MS,
};

/** The banner of an earned reward or a completed goal. */
export function Celebration({ title, message }: { title: string; message: string }) {
  const isMotionReduced = useReducedMotion();

  return (
    <View
      accessible
      aria-live="polite"
      className="flex-row items-center gap-3 rounded-2xl bg-warningTint px-3 py-2"
    >
      <Animated.View style={isMotionReduced ? undefined : POP_IN}>
        <Mascot expression={5} size={44} />
      </Animated.View>
      <View className="flex-1">
        <AppText variant="compact" font="semibold" color="warning">
          {title}
        </AppText>
        <AppText variant="secondary" color="warning">
          {message}
        </AppText>
      </View>
      <AppIcon icon={PartyPopper} color="warning" />
    </View>
  );
}
