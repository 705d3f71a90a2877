import { Redirect } from 'expo-router';
import type { PropsWithChildren } from 'react';

import { useIsOnboarded } from '~/hooks/useIsOnboarded';

const PUBLIC_ROUTE_NAMES = ['(auth)/welcome', 'crisis', 'tools/grounding'];

interface OnboardingGateProps extends PropsWithChildren {
  route: { name: string; params?: { code?: string } };
}

/** Wraps every route, so a new route requires the disclaimer unless it is listed as public. */
export function OnboardingGate({ route, children }: OnboardingGateProps) {
  const isOnboarded = useIsOnboarded();

  if (isOnboarded || PUBLIC_ROUTE_NAMES.includes(route.name)) return children;
  const inviteCode = route.name === 'together/join' ? route.params?.code : undefined;
  return <Redirect href={{ pathname: '/welcome', params: inviteCode ? { inviteCode } : {} }} />;
}
