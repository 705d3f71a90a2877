import { z } from 'zod';

import { compareStrings } from '~/utils/arrays';
import { DAYS_PER_WEEK, getWeekday, type LocalDate, type LocalTime } from '~/utils/dates';

import type { Goal } from './goals';
import { ALL_WEEKDAYS, type Habit } from './habits';
import { isHabitActive } from './habitSchedule';
import { localTimeSchema, recordSchema } from './records';

/** iOS keeps 64 pending notifications. Two are reserved for the ends of timers. */
export const MAX_REMINDER_TRIGGER_COUNT = 62;

export const reminderSettingsSchema = recordSchema.extend({
  moodReminderAt: localTimeSchema.optional(),
  /** Whether notification text includes the title of a habit or a goal. */
  areTitlesShown: z.boolean(),
});

/** `requestable` is not granted, but the system would still show its prompt. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export interface ReminderState {
  settings: z.infer<typeof reminderSettingsSchema>;
  habits: readonly Habit[];
  goals: readonly Goal[];
}

export interface Reminder {
  kind: 'mood' | 'habit' | 'goal';
  /** The screen that the reminder opens. It is unique among reminders. */
  route: string;
  title?: string;
  time: LocalTime;
  days: readonly number[];
}

export interface ReminderTrigger extends Omit<Reminder, 'days'> {
  id: string;
  /** Absent for a daily trigger. */
  weekday?: number;
}

/** Returns the mood reminder and those of active habits and active goals, by time. */
export function listReminders({ settings, habits, goals }: ReminderState): Reminder[] {
  const candidates = [
    { kind: 'mood' as const, route: '/mood/check-in', time: settings.moodReminderAt },
    ...habits.filter(isHabitActive).map(({ id, title, reminderAt, days }) => ({
      kind: 'habit' as const,
      route: `/habits/${encodeURIComponent(id)}`,
      time: reminderAt,
      title,
      days,
    })),
    ...goals
      .filter(({ status }) => status === 'active')
      .map(({ id, title, reminderAt }) => ({
        kind: 'goal' as const,
        route: `/goals/${encodeURIComponent(id)}`,
        time: reminderAt,
        title,
      })),
  ];
  return candidates
    .flatMap(({ time, ...reminder }) => (time ? { days: ALL_WEEKDAYS, ...reminder, time } : []))
    .sort((first, second) => compareStrings(first.time, second.time));
}

/**
 * Derives every trigger from `state`, in order of priority: the mood reminder, other daily ones,
 * then weekly triggers from the weekday of `today`. A limit therefore drops the most distant ones.
 */
export function deriveReminderSchedule(state: ReminderState, today: LocalDate): ReminderTrigger[] {
  const todayWeekday = getWeekday(today);

  function getSortKey({ kind, weekday }: ReminderTrigger): number {
    if (weekday === undefined) return kind === 'mood' ? -2 : -1;
    return (weekday - todayWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  }

  return listReminders(state)
    .flatMap(({ days, title, ...reminder }): ReminderTrigger[] => {
      const trigger = { ...reminder, title: state.settings.areTitlesShown ? title : undefined };
      if (days.length === DAYS_PER_WEEK) return [{ ...trigger, id: reminder.route }];
      return days.map((weekday) => ({ ...trigger, id: `${reminder.route}:${weekday}`, weekday }));
    })
    .sort((first, second) => getSortKey(first) - getSortKey(second));
}
