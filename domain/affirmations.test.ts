import { lines } from '~/locales/en/affirmations.json';

import { AFFIRMATION_THEMES, interleaveGroupsForDate } from './affirmations';

const GROUPS = [['a1', 'a2'], ['b1']];

it('bundles 48 distinct lines', () => {
  expect(new Set(AFFIRMATION_THEMES.flatMap((theme) => Object.values(lines[theme]))).size).toBe(48);
});

it('alternates between groups', () => {
  expect(interleaveGroupsForDate(GROUPS, '2000-01-01')).toEqual(['a1', 'b1', 'a2']);
});

it('starts one item later on the next date', () => {
  expect(interleaveGroupsForDate(GROUPS, '2000-01-02')).toEqual(['b1', 'a2', 'a1']);
});
