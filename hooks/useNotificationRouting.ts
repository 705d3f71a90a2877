import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '~/context/ServicesContext';

/** Opens the route of each tapped notification. */
export function useNotificationRouting(): void {
  const { pushGateway } = useServices();
  useEffect(() => pushGateway.onMessage(({ route }) => router.navigate(route)), [pushGateway]);
}
