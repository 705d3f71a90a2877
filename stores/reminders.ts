import { reminderSettingsSchema } from '~/domain/reminders';

import { SingletonCollection } from './persistence/SingletonCollection';

export const reminderSettingsStore = new SingletonCollection({
  name: 'reminderSettings',
  schema: reminderSettingsSchema,
  portability: 'restorable',
  defaults: { areTitlesShown: false },
});
