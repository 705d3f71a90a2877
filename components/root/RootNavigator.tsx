import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { AppLockGate } from '~/components/lock/AppLockGate';

import { BackgroundTasks } from './BackgroundTasks';
import { OnboardingGate } from './OnboardingGate';

export function RootNavigator() {
  const isMotionReduced = useReducedMotion();

  return (
    <AppLockGate>
      <Stack
        screenOptions={{
          headerShown: false,
          // From iOS 26 the default takes horizontal gestures from sliders and the photo viewer.
          fullScreenGestureEnabled: false,
          animation: isMotionReduced ? 'fade' : 'default',
        }}
        screenLayout={({ route, children }) => (
          <OnboardingGate route={route}>{children}</OnboardingGate>
        )}
      />
      <BackgroundTasks />
    </AppLockGate>
  );
}
