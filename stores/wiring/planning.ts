import { goalStore } from '../goals';
import { habitLogStore, habitStore } from '../habits';
import { healthSettingsStore, healthSummaryStore } from '../health';
import { lifeItemStore, routineBlockStore, routineCompletionStore } from '../planner';
import { reminderSettingsStore } from '../reminders';

export const planningCollections = [
  habitStore,
  goalStore,
  habitLogStore,
  routineBlockStore,
  routineCompletionStore,
  lifeItemStore,
  reminderSettingsStore,
  healthSettingsStore,
  healthSummaryStore,
];
