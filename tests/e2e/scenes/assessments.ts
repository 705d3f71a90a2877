import { getText, pressControl } from '../support/app';
import { answerQuestions, rejectWrites } from '../support/reflection';
import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [
  { name: 'assessments-list-empty', path: '/assessments' },
  { name: 'assessments-list', path: '/assessments', data: 'months' },
  { name: 'assessments-about', path: '/assessments/about?instrument=CBI' },
  {
    name: 'assessments-question',
    path: '/assessments/questions?instrument=GAD7',
    prepare: (page) => answerQuestions(page, [1, 2, 1, 2]),
  },
  {
    name: 'assessments-result',
    path: '/assessments',
    data: 'months',
    prepare: (page) => pressControl(page, /anxiety symptoms/),
  },
  {
    name: 'assessments-result-safety-unsaved',
    path: '/assessments/questions?instrument=PHQ9',
    prepare: async (page) => {
      await rejectWrites(page);
      await answerQuestions(page, [0, 0, 0, 0, 0, 0, 0, 0, 1]);
      await getText(page, 'Why this opened').waitFor();
      await pressControl(page, 'Close');
      await getText(page, 'Your safety comes first').waitFor();
    },
  },
  { name: 'assessments-history', path: '/assessments/history?instrument=CBI', data: 'months' },
  { name: 'assessments-history-empty', path: '/assessments/history' },
];
