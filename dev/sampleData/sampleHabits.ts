import { buildHabitLog, createDefaultHabit, type Habit, type HabitLog } from '~/domain/habits';
import { isScheduledOn } from '~/domain/habitSchedule';
import { habitLogStore, habitStore } from '~/stores/habits';
import { toInstant } from '~/utils/dates';

import type { SampleContext } from './sampleContext';

type HabitSample = Partial<Habit> & {
  id: string;
  /** The streak up to yesterday. Earlier dates are random. */
  streak: number;
};

const TYPICAL_HABITS: HabitSample[] = [
  {
    id: 'sample-walk',
    title: 'Ten-minute walk',
    icon: 'footprints',
    routineSlot: 'morning',
    reminderAt: '07:30',
    streak: 11,
  },
  {
    id: 'sample-medication',
    title: 'Take medication',
    icon: 'pill',
    routineSlot: 'morning',
    reminderAt: '08:00',
    streak: Infinity,
  },
  {
    id: 'sample-reading',
    title: 'Read in bed',
    icon: 'book',
    routineSlot: 'evening',
    reward: 'a new paperback',
    streak: 6,
  },
  {
    id: 'sample-stretching',
    title: 'Stretch',
    icon: 'dumbbell',
    routineSlot: 'afternoon',
    days: [1, 3, 5],
    streak: 0,
  },
  {
    id: 'sample-scrolling',
    title: 'Late scrolling',
    icon: 'phone',
    direction: 'reduce',
    streak: 6,
  },
];

const ADDITIONAL_HABITS: HabitSample[] = [
  { id: 'sample-water', title: 'Glass of water', icon: 'water', streak: Infinity },
  { id: 'sample-writing', title: 'Write three lines', icon: 'pencil', streak: 20 },
  { id: 'sample-plants', title: 'Check the plants', icon: 'sprout', streak: 2 },
  { id: 'sample-message', title: 'Message a friend', icon: 'heart', streak: 4 },
  { id: 'sample-bedtime', title: 'Lights out by eleven', icon: 'moon', streak: 9 },
];

function createPastLogs(habit: Habit, streak: number, context: SampleContext): HabitLog[] {
  const { dates, isDense, getRandom } = context;
  const isBuild = habit.direction === 'build';
  const successRate = isDense ? 0.97 : 0.8;

  return dates
    .slice(0, -1)
    .filter((date) => isScheduledOn(habit, date))
    .reverse()
    .flatMap((date, index) => {
      const isSuccess = index < streak || (index > streak && getRandom() < successRate);
      if (isSuccess !== isBuild) return [];
      return { ...buildHabitLog(habit.id, date, isBuild), updatedAt: `${date}T00:00:00.000Z` };
    });
}

export async function addSampleHabits(context: SampleContext): Promise<void> {
  const { dates, today, now, isDense } = context;
  const samples = isDense ? [...TYPICAL_HABITS, ...ADDITIONAL_HABITS] : TYPICAL_HABITS;
  const logs: HabitLog[] = [];

  const habits = samples.map(({ streak, ...fields }, index) => {
    const createdAt = toInstant(dates[0] ?? today, `07:0${index}`);
    const habit = {
      ...createDefaultHabit(fields.id, createdAt),
      ...fields,
      // Benchmarks measure stored bytes, so their ids have the real length.
      id: isDense ? context.createId() : fields.id,
      updatedAt: createdAt.toISOString(),
    };
    logs.push(...createPastLogs(habit, streak, context));
    if (index === 0)
      logs.push({ ...buildHabitLog(habit.id, today, true), updatedAt: now.toISOString() });
    return habit;
  });

  await habitStore.merge(habits);
  await habitLogStore.merge(logs);
}
