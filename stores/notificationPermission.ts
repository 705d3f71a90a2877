import { createStore } from 'zustand/vanilla';

import type { NotificationPermission } from '~/domain/reminders';

/** The last permission that the system reported. It is not persisted, and starts unknown. */
export const notificationPermissionStore = createStore<{ permission?: NotificationPermission }>(
  () => ({}),
);
