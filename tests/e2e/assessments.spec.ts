import { expect, getText, openApp, pressControl, test } from './support/app';
import { answerQuestions, readStoredRecords } from './support/reflection';

async function startAssessment(page, name) {
  await openApp(page, '/tools');
  await pressControl(page, /^Assessments/);
  await pressControl(page, `Start ${name}`);
  await pressControl(page, 'Start the questions');
}

test('acceptance check 3: a positive PHQ-9 item 9 opens Crisis at once and saves the flag', async ({
  page,
}) => {
  await startAssessment(page, 'PHQ-9');

  await answerQuestions(page, [0, 0, 0, 0, 0, 0, 0, 0, 1]);

  await expect(getText(page, /Nobody has been notified/)).toBeVisible();
  await expect
    .poll(() => readStoredRecords(page, 'assessmentResults'))
    .toMatchObject([{ instrument: 'PHQ9', total: 1, selfHarmFlag: true }]);
});

test('acceptance check 4: a GAD-7 total of 11 is moderate, with the disclaimer and citation', async ({
  page,
}) => {
  await startAssessment(page, 'GAD-7');

  await answerQuestions(page, [2, 2, 2, 2, 1, 1, 1]);
  await pressControl(page, 'See result');

  await expect(getText(page, '11')).toBeVisible();
  await expect(getText(page, 'Moderate anxiety symptoms')).toBeVisible();
  await expect(getText(page, 'This is not a diagnosis.')).toBeVisible();
  await expect(getText(page, /^Spitzer RL, Kroenke K.*2006/)).toBeVisible();
});
