import { sumBy } from 'es-toolkit/math/sumBy';

import { isBlankJournalDraft, journalEntrySchema, type JournalDraft } from '~/domain/journal';

import { Collection } from './persistence/Collection';

/** `getRecords` returns the entries in id order. Use `sortJournalEntries` for date order. */
export const journalEntryStore = new Collection({
  name: 'journalEntries',
  schema: journalEntrySchema,
  portability: 'restorable',
  getPartitionKey: (entry) => entry.id,
});

/** Saves `draft`, or removes its entry if `draft` is blank. */
export function saveJournalDraft(draft: JournalDraft): Promise<void> {
  if (isBlankJournalDraft(draft)) return journalEntryStore.remove([draft.id]);
  return journalEntryStore.save({ ...draft, title: draft.title?.trim() || undefined });
}

/** Counts the loaded entries without the sort that `getRecords` repeats after each autosave. */
export function countJournalEntries(): number {
  const { partitions } = journalEntryStore.store.getState();
  return sumBy([...partitions.values()], ({ length }) => length);
}
