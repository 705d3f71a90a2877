import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { JournalDraft } from '~/domain/journal';
import { journalEntryStore, saveJournalDraft } from '~/stores/journalEntries';

import { useAutosave } from './useAutosave';
import { useLeaveGuard, type LeaveGuard } from './useLeaveGuard';

/** Autosaves a journal entry from its first change. Leaving waits for the pending write. */
export function useJournalDraft(initialDraft: JournalDraft) {
  const [draft, setDraft] = useState(initialDraft);
  // The title field and the web view can both report a change before the next render.
  const draftRef = useRef(initialDraft);
  // Stops the save on unmount from restoring an entry that was deleted or discarded.
  const isDiscardedRef = useRef(false);
  const { status, scheduleSave, flush } = useAutosave(async (value: JournalDraft) => {
    if (!isDiscardedRef.current) await saveJournalDraft(value);
  });
  const guard = useLeaveGuard(status !== 'saved');

  const saveAndLeave = useEffectEvent(async () => {
    if (await flush()) guard.confirmLeaving();
  });
  useEffect(() => {
    if (guard.isConfirming) void saveAndLeave();
  }, [guard.isConfirming]);

  /** Changes the draft without saving it. */
  function prefillDraft(changes: Partial<JournalDraft>) {
    draftRef.current = { ...draftRef.current, ...changes };
    setDraft(draftRef.current);
  }

  function updateDraft(changes: Partial<JournalDraft>) {
    prefillDraft(changes);
    scheduleSave(draftRef.current);
  }

  /** Saves the draft now, even if it is unchanged. Resolves to false if the write failed. */
  function saveDraft(): Promise<boolean> {
    scheduleSave(draftRef.current);
    return flush();
  }

  async function deleteEntry() {
    await flush();
    await journalEntryStore.remove([draft.id]);
    isDiscardedRef.current = true;
    guard.allowLeaving();
  }

  const discardGuard: LeaveGuard = {
    ...guard,
    isConfirming: guard.isConfirming && status === 'failed',
    confirmLeaving() {
      isDiscardedRef.current = true;
      guard.confirmLeaving();
    },
  };

  return { draft, status, guard: discardGuard, prefillDraft, updateDraft, saveDraft, deleteEntry };
}
