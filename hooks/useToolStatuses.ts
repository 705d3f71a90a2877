import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { sumWeekFocusMinutes } from '~/domain/focusSessions';
import { isDueToday } from '~/domain/habitSchedule';
import { isStopwatchRunning } from '~/domain/stopwatch';
import type { TimerKind } from '~/domain/timers';
import { activeTimerStore } from '~/stores/activeTimers';
import { focusSessionStore } from '~/stores/focusSessions';
import { goalStore } from '~/stores/goals';
import { habitStore } from '~/stores/habits';
import { countJournalEntries, journalEntryStore } from '~/stores/journalEntries';
import { getFirstWeekday } from '~/utils/deviceLocale';

import { useRecord, useRecords } from './useCollection';
import { useToday } from './useToday';

function useTimerStatus(kind: TimerKind): string | undefined {
  const { t } = useTranslation();
  const timer = useRecord(activeTimerStore, kind);
  if (!timer) return undefined;
  return t(
    isStopwatchRunning(timer.stopwatch) ? 'tools.status.timerRunning' : 'tools.status.timerPaused',
  );
}

/** Returns the live subtitles of the Tools tab. One with nothing to report is undefined. */
export function useToolStatuses() {
  const { t } = useTranslation();
  const today = useToday();
  const focusTimerStatus = useTimerStatus('focus');
  const meditationTimerStatus = useTimerStatus('meditation');
  const minutes = sumWeekFocusMinutes(useRecords(focusSessionStore), today, getFirstWeekday());
  const entryCount = useStore(journalEntryStore.store, ({ isLoaded }) =>
    isLoaded ? countJournalEntries() : 0,
  );
  const dueHabits = useRecords(habitStore).filter((habit) => isDueToday(habit, today));
  const activeGoals = useRecords(goalStore).filter(({ status }) => status === 'active');

  function formatCount(key: 'journalEntries' | 'dueHabits' | 'activeGoals', count: number) {
    return count > 0 ? t(`tools.status.${key}`, { count }) : undefined;
  }

  return {
    meditation: meditationTimerStatus,
    focus:
      focusTimerStatus ?? (minutes > 0 ? t('tools.status.focusMinutes', { minutes }) : undefined),
    journal: formatCount('journalEntries', entryCount),
    habits: formatCount('dueHabits', dueHabits.length),
    goals: formatCount('activeGoals', activeGoals.length),
  };
}
