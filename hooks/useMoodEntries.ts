import { useShallow } from 'zustand/react/shallow';
import { useStore } from 'zustand';

import type { MoodEntry } from '~/domain/mood';
import { sliceByDateRange } from '~/domain/records';
import { moodEntryStore } from '~/stores/moodEntries';
import { getRangeStartDate, type LocalDate } from '~/utils/dates';

import { useToday } from './useToday';

/** Returns the entries from `startDate` to `endDate` inclusive, in ascending order. */
export function useMoodEntries(startDate: LocalDate, endDate: LocalDate): MoodEntry[] {
  return useStore(
    moodEntryStore.store,
    useShallow(() => sliceByDateRange(moodEntryStore.getRecords(), startDate, endDate)),
  );
}

/** Returns the entries of the last `dayCount` dates, today included. */
export function useRecentMoodEntries(dayCount: number): MoodEntry[] {
  const today = useToday();
  return useMoodEntries(getRangeStartDate(today, dayCount), today);
}
