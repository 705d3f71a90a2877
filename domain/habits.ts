import { z } from 'zod';

import { compareStrings } from '~/utils/arrays';
import { toLocalDate, type LocalDate } from '~/utils/dates';

import { DAY_PERIODS } from './dayPeriod';
import {
  instantSchema,
  localDateSchema,
  localTimeSchema,
  recordSchema,
  type Unsaved,
} from './records';

export const HABIT_DIRECTIONS = ['build', 'reduce'] as const;
export const ROUTINE_SLOTS = [...DAY_PERIODS, 'any'] as const;
export const HABIT_ICONS = [
  'sprout',
  'footprints',
  'book',
  'water',
  'dumbbell',
  'pill',
  'moon',
  'heart',
  'pencil',
  'phone',
] as const;
export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** Weekday 0 is Sunday. */
const weekdaysSchema = z.array(z.int().min(0).max(6)).min(1);

export const habitSchema = recordSchema.extend({
  createdAt: instantSchema,
  /** The date of creation. The habit starts on this date or on its first log, if that is earlier. */
  localDate: localDateSchema,
  title: z.string().min(1),
  icon: z.enum(HABIT_ICONS),
  direction: z.enum(HABIT_DIRECTIONS),
  days: weekdaysSchema,
  /** Earlier values of `days` in ascending order, each in force up to `endDate` inclusive. */
  pastSchedules: z.array(z.object({ days: weekdaysSchema, endDate: localDateSchema })),
  /** Inclusive date ranges in any order. A pause without `endDate` lasts until it is resumed. */
  pauses: z.array(z.object({ startDate: localDateSchema, endDate: localDateSchema.optional() })),
  isArchived: z.boolean(),
  routineSlot: z.enum(ROUTINE_SLOTS),
  reward: z.string().optional(),
  /** The streak that earns `reward`. */
  rewardStreak: z.int().positive(),
  reminderAt: localTimeSchema.optional(),
  shared: z.boolean(),
  sourceId: z.string().optional(),
});

/** A completion has `done: true` and a lapse has `done: false`. */
export const habitLogSchema = recordSchema.extend({
  habitId: z.string(),
  date: localDateSchema,
  done: z.boolean(),
});

export type Habit = z.infer<typeof habitSchema>;
export type HabitLog = z.infer<typeof habitLogSchema>;
export type RoutineSlot = Habit['routineSlot'];

/** Returns a daily build habit with an empty title. */
export function createDefaultHabit(id: string, now: Date): Unsaved<Habit> {
  return {
    id,
    createdAt: now.toISOString(),
    localDate: toLocalDate(now),
    title: '',
    icon: 'sprout',
    direction: 'build',
    days: ALL_WEEKDAYS,
    pastSchedules: [],
    pauses: [],
    isArchived: false,
    routineSlot: 'any',
    rewardStreak: 7,
    shared: false,
  };
}

export function getHabitLogId(habitId: string, date: LocalDate): string {
  return `${habitId}:${date}`;
}

export function buildHabitLog(habitId: string, date: LocalDate, done: boolean): Unsaved<HabitLog> {
  return { id: getHabitLogId(habitId, date), habitId, date, done };
}

/** Returns a copy of `habits`, oldest first. */
export function sortHabits(habits: readonly Habit[]): Habit[] {
  return [...habits].sort((first, second) => compareStrings(first.createdAt, second.createdAt));
}
