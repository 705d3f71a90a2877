import { MOOD_SCORES } from './mood';
import { suggestNextSteps } from './nextSteps';

it('leads with breathing for score 2 with "anxious"', () => {
  expect(suggestNextSteps({ score: 2, feelings: ['anxious'] })[0]).toBe('breathing');
});

it('leads with support for score 1, whatever the feelings', () => {
  expect(suggestNextSteps({ score: 1, feelings: ['tired', 'distracted'] })[0]).toBe('support');
});

it('leads with support for "hopeless" at a higher score', () => {
  expect(suggestNextSteps({ score: 3, feelings: ['hopeless'] })[0]).toBe('support');
});

it.each(MOOD_SCORES)('returns three steps for score %d with only a custom feeling', (score) => {
  expect(suggestNextSteps({ score, feelings: ['homesick'] })).toHaveLength(3);
});
