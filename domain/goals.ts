import { pickBy } from 'es-toolkit/object/pickBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { z } from 'zod';

import { compareStrings } from '~/utils/arrays';
import { toLocalDate, type LocalDate } from '~/utils/dates';

import { photoNameSchema } from './photoNames';
import {
  instantSchema,
  localDateSchema,
  localTimeSchema,
  recordSchema,
  type Unsaved,
} from './records';
import { isValidTitle } from './titles';

export const GOAL_FRAMEWORKS = ['SMART', 'WOOP', 'OKR'] as const;
export const GOAL_STATUSES = ['active', 'done', 'archived'] as const;
export const FRAMEWORK_FIELDS = {
  SMART: ['specific', 'measurable', 'achievable', 'relevant', 'timeBound'],
  WOOP: ['wish', 'outcome', 'obstacle', 'plan'],
  OKR: ['objective'],
} as const;
export const MAX_GOAL_PHOTO_COUNT = 10;
export const MAX_GOAL_FIELD_LENGTH = 500;
export const MAX_GOAL_NOTES_LENGTH = 5000;

const MAX_DATE = '9999-12-31';

const milestoneSchema = z.object({
  id: z.string().min(1),
  goalId: z.string(),
  title: z.string().min(1),
  done: z.boolean(),
  completionDate: localDateSchema.optional(),
  dueDate: localDateSchema.optional(),
});

const keyResultSchema = z.object({
  id: z.string().min(1),
  title: z.string().min(1),
  /** The starting value. If it is above `target`, the aim is to decrease. */
  baseline: z.number().nonnegative(),
  current: z.number().nonnegative(),
  target: z.number().nonnegative(),
});

export const goalSchema = recordSchema.extend({
  createdAt: instantSchema,
  localDate: localDateSchema,
  title: z.string().min(1),
  framework: z.enum(GOAL_FRAMEWORKS),
  /** Holds the fields of every framework, so that a change of `framework` loses no text. */
  frameworkFields: z.partialRecord(z.enum(Object.values(FRAMEWORK_FIELDS).flat()), z.string()),
  keyResults: z.array(keyResultSchema),
  /** Stored inside the goal, so that one write saves both. */
  milestones: z.array(milestoneSchema),
  why: z.string().optional(),
  status: z.enum(GOAL_STATUSES),
  dueDate: localDateSchema.optional(),
  notes: z.string().optional(),
  reminderAt: localTimeSchema.optional(),
  /** Names in the photo store. An absolute URI would break when iOS moves the app's container. */
  attachments: z.array(photoNameSchema).max(MAX_GOAL_PHOTO_COUNT),
  sourceId: z.string().optional(),
});

export type Goal = z.infer<typeof goalSchema>;
export type GoalDraft = Unsaved<Goal>;
export type GoalStatus = Goal['status'];
export type FrameworkField = keyof Goal['frameworkFields'];
export type Milestone = z.infer<typeof milestoneSchema>;
export type KeyResult = z.infer<typeof keyResultSchema>;

/** Applies changes, computed from the latest value, to a stored goal or to a draft. */
export type GoalUpdater = (getChanges: (goal: GoalDraft) => Partial<GoalDraft>) => Promise<void>;

/** Returns an active SMART goal with an empty title. */
export function createDefaultGoal(id: string, now: Date): GoalDraft {
  return {
    id,
    createdAt: now.toISOString(),
    localDate: toLocalDate(now),
    title: '',
    framework: 'SMART',
    frameworkFields: {},
    keyResults: [],
    milestones: [],
    status: 'active',
    attachments: [],
  };
}

/** Checks the visible fields only: an error in another framework's field could not be seen. */
export function isValidGoalDraft(draft: GoalDraft): boolean {
  const { title, why, notes = '', framework, frameworkFields } = draft;
  const fieldTexts = [why, ...FRAMEWORK_FIELDS[framework].map((field) => frameworkFields[field])];
  return (
    isValidTitle(title) &&
    notes.length <= MAX_GOAL_NOTES_LENGTH &&
    fieldTexts.every((text = '') => text.length <= MAX_GOAL_FIELD_LENGTH)
  );
}

export function buildGoal(draft: GoalDraft): Unsaved<Goal> {
  return {
    ...draft,
    title: draft.title.trim(),
    why: draft.why?.trim() || undefined,
    notes: draft.notes?.trim() || undefined,
  };
}

/** Returns only the edited fields, so that saving keeps changes made on another screen. */
export function getGoalChanges(draft: GoalDraft, originalDraft: GoalDraft): Partial<Goal> {
  return pickBy(buildGoal(draft), (value, key) => !isEqual(value, originalDraft[key]));
}

/** Active goals are ordered by due date, and the others by latest change. */
export function listGoalsByStatus(goals: readonly Goal[], status: GoalStatus): Goal[] {
  const compareByDueDate = (first: Goal, second: Goal) =>
    compareStrings(first.dueDate ?? MAX_DATE, second.dueDate ?? MAX_DATE) ||
    compareStrings(second.createdAt, first.createdAt);
  const compareByUpdate = (first: Goal, second: Goal) =>
    compareStrings(second.updatedAt, first.updatedAt);

  return goals
    .filter((goal) => goal.status === status)
    .sort(status === 'active' ? compareByDueDate : compareByUpdate);
}

export function toggleMilestone(
  goal: GoalDraft,
  milestoneId: string,
  today: LocalDate,
): Pick<Goal, 'milestones'> {
  const milestones = goal.milestones.map((milestone) => {
    if (milestone.id !== milestoneId) return milestone;
    const done = !milestone.done;
    return { ...milestone, done, completionDate: done ? today : undefined };
  });
  return { milestones };
}

/** Returns the due and overdue milestones. One completed on `today` stays, so it can be undone. */
export function listDueMilestones(goal: Goal, today: LocalDate): Milestone[] {
  return goal.milestones.filter(
    ({ dueDate = MAX_DATE, done, completionDate }) =>
      dueDate <= today && (!done || completionDate === today),
  );
}

/** Returns the active goals that have a reminder, are due, or have a due milestone. */
export function listTodayGoals(goals: readonly Goal[], today: LocalDate): Goal[] {
  return listGoalsByStatus(goals, 'active').filter(
    (goal) =>
      goal.reminderAt !== undefined ||
      (goal.dueDate ?? MAX_DATE) <= today ||
      listDueMilestones(goal, today).length > 0,
  );
}
