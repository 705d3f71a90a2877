import { appointmentNoteSchema } from '~/domain/appointmentSummary';

import { SingletonCollection } from './persistence/SingletonCollection';

/** What the user wants to bring up at the next appointment. */
export const appointmentNoteStore = new SingletonCollection({
  name: 'appointmentNote',
  schema: appointmentNoteSchema,
  portability: 'restorable',
  defaults: { text: '' },
});
