import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { COLORS, MOOD_COLORS } from '~/constants/theme';
import type { Affirmation } from '~/domain/affirmations';

const GRADIENTS: Record<Affirmation['theme'], [string, string]> = {
  kindness: [COLORS.light.lavender, MOOD_COLORS[5]],
  worry: [MOOD_COLORS[2], MOOD_COLORS[4]],
  hardDays: [MOOD_COLORS[1], MOOD_COLORS[2]],
  rest: [MOOD_COLORS[3], MOOD_COLORS[1]],
  courage: [MOOD_COLORS[5], MOOD_COLORS[4]],
  connection: [MOOD_COLORS[4], COLORS.light.lavender],
  custom: [COLORS.light.lavender, MOOD_COLORS[2]],
};

/** Fills its parent, which must clip its overflow. Text over it uses `onMood`. */
export function AffirmationBackground({ theme }: Pick<Affirmation, 'theme'>) {
  return (
    <>
      <LinearGradient
        colors={GRADIENTS[theme]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="absolute -right-20 -top-24 h-64 w-64 rounded-full bg-onPrimary opacity-25" />
    </>
  );
}
