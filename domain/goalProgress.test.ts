import { createGoal, createMilestone } from '~/tests/support/planningFactories';

import {
  calculateGoalProgress,
  calculateKeyResultProgress,
  parseKeyResult,
  parseKeyResultValue,
} from './goalProgress';

it.each([
  ['12', 12],
  ['2.5', 2.5],
  [' 2,5 ', 2.5],
  ['1,000', undefined],
  ['-1', undefined],
  ['', undefined],
])('parses the key result value %j as %s', (text, expectedValue) => {
  expect(parseKeyResultValue(text)).toBe(expectedValue);
});

it('uses the current value as the baseline of a new key result', () => {
  expect(parseKeyResult('id', { title: 'Hours', current: '4', target: '1' }).baseline).toBe(4);
});

it.each([
  [{ baseline: 0, current: 5, target: 20 }, 0.25],
  [{ baseline: 0, current: 30, target: 20 }, 1],
  [{ baseline: 4, current: 3, target: 0 }, 0.25],
  [{ baseline: 4, current: 6, target: 2 }, 0],
  [{ baseline: 0, current: 0, target: 0 }, 1],
])('calculates the progress of %j as %d', (keyResult, expectedProgress) => {
  expect(calculateKeyResultProgress(keyResult)).toBe(expectedProgress);
});

it('ignores the key results of a goal whose framework is not OKR', () => {
  const goal = createGoal({
    milestones: [createMilestone({ done: true })],
    keyResults: [{ baseline: 0, current: 0, target: 5 }],
  });

  expect(calculateGoalProgress(goal)).toBe(1);
});
