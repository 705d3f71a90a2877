import { useMemo } from 'react';

import type { ReminderState } from '~/domain/reminders';
import { goalStore } from '~/stores/goals';
import { habitStore } from '~/stores/habits';
import { reminderSettingsStore } from '~/stores/reminders';

import { useRecords, useSingleton } from './useCollection';

export function useReminderState(): ReminderState {
  const settings = useSingleton(reminderSettingsStore);
  const habits = useRecords(habitStore);
  const goals = useRecords(goalStore);
  return useMemo(() => ({ settings, habits, goals }), [settings, habits, goals]);
}
