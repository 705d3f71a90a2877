import { isBlankDraft, journalEntrySchema, type JournalDraft } from '~/domain/journal';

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
  if (isBlankDraft(draft)) return journalEntryStore.remove([draft.id]);
  return journalEntryStore.save({ ...draft, title: draft.title?.trim() || undefined });
}

/** Counts the loaded entries without the sort that `getRecords` repeats after each autosave. */
export function countJournalEntries(): number {
  let entryCount = 0;
  journalEntryStore.store.getState().partitions.forEach(({ length }) => (entryCount += length));
  return entryCount;
}
