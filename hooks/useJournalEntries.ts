import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { sortJournalEntries, type JournalEntry } from '~/domain/journal';
import { INDEX_BATCH_SIZE, indexJournalEntries } from '~/domain/journalSearch';
import { journalEntryStore } from '~/stores/journalEntries';

import { useIsLoaded } from './useCollection';
import { useLastDefined } from './useLastDefined';

/** Indexes `entries` in batches that leave the thread free for input. Returns a cancel function. */
function startIndexing(entries: readonly JournalEntry[]): () => void {
  let timeout: ReturnType<typeof setTimeout>;

  function scheduleBatch(startIndex: number) {
    if (startIndex >= entries.length) return;
    timeout = setTimeout(() => {
      indexJournalEntries(entries.slice(startIndex, startIndex + INDEX_BATCH_SIZE));
      scheduleBatch(startIndex + INDEX_BATCH_SIZE);
    });
  }

  scheduleBatch(0);
  return () => clearTimeout(timeout);
}

/**
 * Returns every entry, newest first, or undefined while they load, and prepares them for searching.
 * The result does not change while the screen is covered, so an autosave causes no sort.
 */
export function useJournalEntries(): JournalEntry[] | undefined {
  const isFocused = useIsFocused();
  const isLoaded = useIsLoaded(journalEntryStore);
  const records = useLastDefined(
    useStore(journalEntryStore.store, () =>
      isFocused && isLoaded ? journalEntryStore.getRecords() : undefined,
    ),
  );
  const entries = useMemo(() => records && sortJournalEntries(records), [records]);

  useEffect(() => startIndexing(entries ?? []), [entries]);

  return entries;
}
