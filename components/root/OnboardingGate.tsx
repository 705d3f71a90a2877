import { Redirect } from 'expo-router';
import type { PropsWithChildren } from 'react';

import { useIsOnboarded } from '~/hooks/useIsOnboarded';

const PUBLIC_ROUTE_NAMES = ['(auth)/welcome', 'crisis', 'tools/grounding'];

/** Wraps every route, so a new route requires the disclaimer unless it is listed as public. */
export function OnboardingGate({ routeName, children }: PropsWithChildren<{ routeName: string }>) {
  const isOnboarded = useIsOnboarded();

  if (isOnboarded || PUBLIC_ROUTE_NAMES.includes(routeName)) return children;
  return <Redirect href="/welcome" />;
}
