import { appLockSchema } from '~/domain/appLock';

import { SingletonCollection } from './persistence/SingletonCollection';

export const appLockStore = new SingletonCollection({
  name: 'appLock',
  schema: appLockSchema,
  portability: 'deviceOnly',
  defaults: { isEnabled: false },
});

/** An unreadable setting counts as enabled until it is read or saved again. */
export function isAppLockEnabled(): boolean {
  const [setting] = appLockStore.getRecords();
  return setting?.isEnabled ?? appLockStore.store.getState().unreadableCount > 0;
}
