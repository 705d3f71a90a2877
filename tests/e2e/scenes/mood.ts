import { enterText, getControl, getText, pressControl } from '../support/app';
import type { Scene } from '../support/scenes';

async function fillMoodEntry(page) {
  await pressControl(page, 'Low, 2 of 5');
  await pressControl(page, 'anxious', 'checkbox');
  await pressControl(page, 'tired', 'checkbox');
  await enterText(page, 'Note', 'Slept badly before the review.');
}

function createMoodEntryScene(name, controlName, expectedText): Scene {
  return {
    name,
    path: '/',
    data: 'months',
    prepare: async (page) => {
      await fillMoodEntry(page);
      await pressControl(page, controlName);
      await getText(page, expectedText).waitFor();
    },
  };
}

export const scenes: Scene[] = [
  { name: 'mood-check-in', path: '/', data: 'months', prepare: fillMoodEntry },
  createMoodEntryScene('mood-check-in-feelings', 'More…', 'How do you feel?'),
  createMoodEntryScene('mood-check-in-date', /change date/, 'Which day?'),
  createMoodEntryScene('mood-check-in-discard', 'Close', 'Leave without saving?'),
  createMoodEntryScene('mood-saved', 'Save check-in', 'Thanks for checking in'),
  { name: 'mood-tab-empty', path: '/mood' },
  { name: 'mood-tab', path: '/mood', data: 'months' },
  {
    name: 'mood-tab-month',
    path: '/mood',
    data: 'months',
    prepare: (page) => pressControl(page, '30 days', 'radio'),
  },
  {
    name: 'mood-tab-year',
    path: '/mood',
    data: 'months',
    prepare: (page) => pressControl(page, 'Year', 'radio'),
  },
  { name: 'mood-history', path: '/mood/history', data: 'months' },
  {
    name: 'mood-edit',
    path: '/mood/history',
    data: 'months',
    prepare: (page) =>
      getControl(page, /\d:\d\d/)
        .first()
        .click(),
  },
  {
    name: 'mood-day',
    path: '/',
    data: 'months',
    prepare: (page) => pressControl(page, /^Last check-in/),
  },
  { name: 'mood-day-empty', path: '/mood/day/2026-06-01' },
];
