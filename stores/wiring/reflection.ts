import { activeTimerStore } from '../activeTimers';
import { customAffirmationStore, favoriteAffirmationStore } from '../affirmations';
import { assessmentResultStore } from '../assessmentResults';
import { focusSessionStore } from '../focusSessions';
import { journalEntryStore } from '../journalEntries';
import { personalBestStore } from '../personalBests';
import { safetyPlanItemStore } from '../safetyPlan';

export const reflectionCollections = [
  safetyPlanItemStore,
  activeTimerStore,
  focusSessionStore,
  assessmentResultStore,
  customAffirmationStore,
  favoriteAffirmationStore,
  personalBestStore,
  journalEntryStore,
];
