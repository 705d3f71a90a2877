import { vars } from 'nativewind';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { COLORS, type ColorScheme } from '~/constants/theme';
import { ThemeContext } from '~/context/ThemeContext';

const VARIABLES = { light: vars(COLORS.light), dark: vars(COLORS.dark) };

/** Applies `scheme` to the class names and `useColors` calls of its descendants. */
export function ThemeScope({ scheme, children }: PropsWithChildren<{ scheme: ColorScheme }>) {
  return (
    <ThemeContext value={scheme}>
      <View className="flex-1" style={VARIABLES[scheme]}>
        {children}
      </View>
    </ThemeContext>
  );
}
