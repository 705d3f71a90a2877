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
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
        screenLayout={({ route, children }) => (
          <OnboardingGate routeName={route.name}>{children}</OnboardingGate>
        )}
      />
      <BackgroundTasks />
    </AppLockGate>
  );
}
