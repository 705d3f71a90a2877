import type { DateTimePicker } from '~/services/dateTimePicker';

/** Each opening returns the next of `queuedValues`, or is dismissed if there is none. */
export function createFakeDateTimePicker(): DateTimePicker & { queuedValues: Date[] } {
  const queuedValues: Date[] = [];
  return { queuedValues, presentation: 'dialog', openDialog: async () => queuedValues.shift() };
}
