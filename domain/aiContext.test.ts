import fc from 'fast-check';

import { createMoodEntry } from '~/tests/support/moodFactories';
import {
  createGoal,
  createHabit,
  createHabitLogs,
  createLifeItem,
  createMilestone,
  createRoutineBlock,
} from '~/tests/support/planningFactories';
import { createAssessmentResult, createJournalEntry } from '~/tests/support/reflectionFactories';

import { CONTEXT_CATEGORIES } from './aiConsent';
import { buildAiContext } from './aiContext';

const TODAY = '2026-06-04';

/** Returns `copyCount` records of each kind, all from 1 June, with `text` as their typed text. */
function createRecords(text = 'Rest', copyCount = 1) {
  const habit = createHabit({ title: text });
  const repeatRecord = (record) => Array(copyCount).fill(record);
  return {
    moodEntries: repeatRecord(createMoodEntry({ score: 2, feelings: ['tired'], note: text })),
    assessmentResults: [
      createAssessmentResult({ instrument: 'PHQ9', answers: [0, 0, 0, 0, 0, 0, 0, 1, 2] }),
    ],
    goals: repeatRecord(createGoal({ title: text, milestones: [createMilestone({ done: true })] })),
    habits: repeatRecord(habit),
    habitLogs: createHabitLogs(habit, ['2026-05-05', '2026-06-01']),
    journalEntries: repeatRecord(createJournalEntry({ title: text })),
    libraryNotes: repeatRecord({ itemId: 'book-tiny-habits', text, updatedAt: habit.updatedAt }),
    routineBlocks: [createRoutineBlock()],
    lifeItems: repeatRecord(createLifeItem({ text })),
    focusSessions: [{ localDate: '2026-06-01', minutes: 25, completed: true }],
  };
}

const listSectionLengths = ({ text }) =>
  text
    .split('\n\n')
    .map(({ length }) => length)
    .slice(1);

it('is empty when no category is enabled', () => {
  expect(buildAiContext(createRecords(), [], TODAY)).toEqual({ text: '', categories: [] });
});

it.each([
  [
    'mood',
    'Mood\n- check-ins: 1; average 2.0 of 5; often tired\n- 2026-06-01: 2 of 5; tired; Rest',
  ],
  ['assessments', 'Assessments\n- 2026-06-01: PHQ9 total 3 (minimal)'],
  ['goals', 'Goals\n- Rest: active; 100%'],
  ['habits', 'Habits\n- Rest: building; days done: 1'],
  ['journal', 'Journal\n- 2026-06-01: Rest; A quiet day.'],
  ['libraryNotes', 'Library notes\n- Tiny Habits; Rest'],
  ['planner', 'Planner\n- dream: Rest\n- morning routine: Shower'],
  ['focus', 'Focus\n- sessions: 1; completed: 1; minutes: 25'],
])('summarises only %s when that is the enabled category', (category, expectedSection) => {
  expect(buildAiContext(createRecords(), [category], TODAY)).toEqual({
    text: `Last 30 days, to 2026-06-04\n\n${expectedSection}`,
    categories: [category],
  });
});

it('gives equal totals the same text, with or without a self-harm answer', () => {
  const answers = [3, 0, 0, 0, 0, 0, 0, 0, 0];
  const assessmentResults = [createAssessmentResult({ instrument: 'PHQ9', answers })];

  expect(buildAiContext({ assessmentResults }, ['assessments'], TODAY)).toEqual(
    buildAiContext(createRecords(), ['assessments'], TODAY),
  );
});

it.each([
  ['2026-06-30', CONTEXT_CATEGORIES],
  ['2026-07-01', ['habits']],
])('on %s, finds recent records or an active habit in %j', (today, expectedCategories) => {
  const { categories } = buildAiContext(createRecords(), CONTEXT_CATEGORIES, today);

  expect(categories).toEqual(expectedCategories);
});

it('divides what a short category leaves equally between the long ones', () => {
  const records = createRecords('word '.repeat(100), 10);

  const context = buildAiContext(records, ['mood', 'journal', 'focus'], TODAY);

  expect(listSectionLengths(context)).toEqual([960, 960, 46]);
});

it('fits every enabled category into 2,000 characters of well-formed text', () => {
  const property = fc.property(
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 300, size: 'max' }),
    fc.integer({ min: 1, max: 12 }),
    fc.subarray([...CONTEXT_CATEGORIES]),
    (text, copyCount, categories) => {
      const context = buildAiContext(createRecords(text, copyCount), categories, TODAY);

      expect(context.text.length).toBeLessThanOrEqual(2000);
      expect(context.text.isWellFormed()).toBe(true);
      expect(listSectionLengths(context)).toHaveLength(categories.length);
    },
  );

  fc.assert(property, { seed: 1, numRuns: 50 });
});
