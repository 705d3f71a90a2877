import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';

import { NIGHT_GRADIENT } from '~/constants/theme';

import { Screen, type ScreenProps } from './Screen';
import { ThemeScope } from './ThemeScope';

const STAR_POSITIONS = [
  { left: '10%', top: '20%' },
  { left: '18%', top: '14%' },
  { left: '85%', top: '24%' },
  { left: '94%', top: '41%' },
  { left: '6%', top: '45%' },
  { left: '97%', top: '58%' },
  { left: '2%', top: '64%' },
] as const;

function NightSky() {
  return (
    <LinearGradient colors={NIGHT_GRADIENT} style={StyleSheet.absoluteFill}>
      {STAR_POSITIONS.map((position) => (
        <View
          key={position.left}
          className="absolute h-[3px] w-[3px] rounded-full bg-lavender opacity-70"
          style={position}
        />
      ))}
    </LinearGradient>
  );
}

/** A Screen on the night gradient. Its content uses the dark tokens in both colour schemes. */
export function NightScreen(props: Omit<ScreenProps, 'backdrop'>) {
  const isFocused = useIsFocused();

  return (
    <ThemeScope scheme="dark">
      {isFocused && <StatusBar style="light" />}
      <Screen exit="close" backdrop={<NightSky />} {...props} />
    </ThemeScope>
  );
}
