import { createDefaultGoal } from '~/domain/goals';
import { buildHabitLog, createDefaultHabit } from '~/domain/habits';
import { toInstant } from '~/utils/dates';

const UPDATED_AT = '2026-06-01T12:00:00.000Z';

/** Returns a daily build habit that was created on Monday 1 June 2026. */
export function createHabit({ id = 'habit-1', localDate = '2026-06-01', ...overrides } = {}) {
  return {
    ...createDefaultHabit(id, toInstant(localDate)),
    title: 'Walk',
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

/** Returns completions for a build habit and lapses for a reduce habit. */
export function createHabitLogs(habit, dates) {
  return dates.map((date) => ({
    ...buildHabitLog(habit.id, date, habit.direction === 'build'),
    updatedAt: UPDATED_AT,
  }));
}

export function createGoal({ id = 'goal-1', ...overrides } = {}) {
  return {
    ...createDefaultGoal(id, new Date(UPDATED_AT)),
    title: 'Run a 5K',
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

export function createMilestone({ title = 'Buy shoes', ...overrides } = {}) {
  return { id: title, goalId: 'goal-1', title, done: false, ...overrides };
}

export function createRoutineBlock({ title = 'Shower', ...overrides } = {}) {
  return { id: title, title, slot: 'morning', order: 1, updatedAt: UPDATED_AT, ...overrides };
}

export function createLifeItem(overrides = {}) {
  return {
    id: 'life-1',
    kind: 'dream',
    area: 'health',
    text: 'Swim in the sea',
    rank: 1,
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}
