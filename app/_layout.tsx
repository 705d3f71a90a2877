import { Lora_400Regular } from '@expo-google-fonts/lora/400Regular';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { useFonts } from 'expo-font';
import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { AppProviders } from '~/components/root/AppProviders';
import { FailureScreen } from '~/components/root/FailureScreen';
import { RootNavigator } from '~/components/root/RootNavigator';
import { useStorageStatus } from '~/hooks/useStorageStatus';

const FONT_ASSETS = { Lora_400Regular, Poppins_400Regular, Poppins_500Medium, Poppins_600SemiBold };

void SplashScreen.preventAutoHideAsync();

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <AppProviders>
      <FailureScreen cause="renderFailed" onRetry={retry} />
    </AppProviders>
  );
}

export default function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { status, openStorage } = useStorageStatus();
  // After a font error the app runs with the system font.
  const isLoading = status === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <AppProviders>
      {status === 'ready' ? (
        <RootNavigator />
      ) : (
        <FailureScreen cause={status} onRetry={openStorage} />
      )}
    </AppProviders>
  );
}
