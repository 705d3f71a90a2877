import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { colorScheme as nativeColorScheme } from 'nativewind';
import { useEffect, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';

import { OverlayHost } from '~/components/common/OverlayHost';
import { ThemeScope } from '~/components/common/ThemeScope';
import { ToastHost } from '~/components/common/ToastHost';
import { COLORS, type ColorScheme } from '~/constants/theme';
import { useSingleton } from '~/hooks/useCollection';
import { profileStore } from '~/stores/profile';

function createLibraryThemes(scheme: ColorScheme) {
  const { accent: primary, background, surface, border, text } = COLORS[scheme];
  const paper = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const navigation = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return {
    paper: {
      ...paper,
      colors: { ...paper.colors, primary, background, surface, outlineVariant: border },
    },
    navigation: {
      ...navigation,
      colors: { ...navigation.colors, primary, background, border, text, card: surface },
    },
  };
}

const LIBRARY_THEMES = { light: createLibraryThemes('light'), dark: createLibraryThemes('dark') };

export function AppProviders({ children }: PropsWithChildren) {
  const { appearance } = useSingleton(profileStore);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  // Applies the override to native views: the keyboard and the date picker.
  useEffect(() => nativeColorScheme.set(appearance), [appearance]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeScope scheme={scheme}>
          <PaperProvider theme={LIBRARY_THEMES[scheme].paper}>
            <ThemeProvider value={LIBRARY_THEMES[scheme].navigation}>
              <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
              <OverlayHost>{children}</OverlayHost>
              <ToastHost />
            </ThemeProvider>
          </PaperProvider>
        </ThemeScope>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
