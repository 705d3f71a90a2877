import { profileSchema } from '~/domain/profile';

import { SingletonCollection } from './persistence/SingletonCollection';

export const profileStore = new SingletonCollection({
  name: 'profile',
  schema: profileSchema,
  portability: 'exportOnly',
  defaults: { anonymous: true, appearance: 'system' },
});

export function acceptDisclaimer(): Promise<void> {
  return profileStore.updateValue({ disclaimerAcceptedAt: new Date().toISOString() });
}
