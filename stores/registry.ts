import type { StoredRecord } from '~/domain/records';

import { activeTimerStore } from './activeTimers';
import { customAffirmationStore, favoriteAffirmationStore } from './affirmations';
import { aiConsentStore, pendingRevocationStore } from './aiConsent';
import { appLockStore } from './appLock';
import { appointmentNoteStore } from './appointmentNote';
import { assessmentResultStore } from './assessmentResults';
import { chatMessageStore, chatThreadStore } from './chat';
import { habitImportStore } from './dataImport';
import { exportStatusStore } from './exportStatus';
import { focusSessionStore } from './focusSessions';
import { goalStore } from './goals';
import { habitLogStore, habitStore } from './habits';
import { healthSettingsStore, healthSummaryStore } from './health';
import { journalEntryStore } from './journalEntries';
import { libraryBookmarkStore, libraryNoteStore } from './library';
import { moodEntryStore } from './moodEntries';
import { partnershipStore } from './partnerships';
import type { Collection } from './persistence/Collection';
import { personalBestStore } from './personalBests';
import { lifeItemStore, routineBlockStore, routineCompletionStore } from './planner';
import { profileStore } from './profile';
import { reminderSettingsStore } from './reminders';
import { safetyPlanItemStore } from './safetyPlan';

/** Every collection, in loading order. Hydration, export and restore iterate over this list. */
export const collections: readonly Collection<StoredRecord>[] = [
  profileStore,
  appLockStore,
  safetyPlanItemStore,
  habitStore,
  habitLogStore,
  goalStore,
  routineBlockStore,
  routineCompletionStore,
  moodEntryStore,
  lifeItemStore,
  reminderSettingsStore,
  healthSettingsStore,
  healthSummaryStore,
  activeTimerStore,
  focusSessionStore,
  assessmentResultStore,
  customAffirmationStore,
  favoriteAffirmationStore,
  personalBestStore,
  journalEntryStore,
  libraryNoteStore,
  libraryBookmarkStore,
  aiConsentStore,
  pendingRevocationStore,
  chatThreadStore,
  chatMessageStore,
  partnershipStore,
  exportStatusStore,
  appointmentNoteStore,
  habitImportStore,
];

export const restorableCollections = collections.filter(
  ({ definition }) => definition.portability === 'restorable',
);
