import { enterText, expect, getText, openApp, pressControl, test } from './support/app';
import { downloadText } from './support/files';
import { getJournalBody } from './support/reflection';

const AREA_NAMES = [
  'Affirmations',
  'Assessments',
  'Breathe',
  'Focus',
  'Games',
  'Goals',
  'Grounding',
  'Life map',
  'Meditation',
  'Routines',
  'Safety plan',
  'Support resources',
  'Together',
];
const BUNDLED_FILE_PATH = /^\/($|_expo\/|assets\/|favicon\.ico$|.*\.bundle$)/;

test('an anonymous user’s whole journey makes no network request', async ({ page, baseURL }) => {
  const requestedUrls = [];
  page.on('request', (request) => {
    const { origin, pathname, href } = new URL(request.url());
    if (origin !== baseURL || !BUNDLED_FILE_PATH.test(pathname)) requestedUrls.push(href);
  });
  const leaveScreen = () => pressControl(page, /^(Back|Close)$/);

  await openApp(page, '/', 'fresh');
  await pressControl(page, 'Get help now');
  await leaveScreen();
  await pressControl(page, 'I understand', 'checkbox');
  await pressControl(page, 'Continue without account');

  await pressControl(page, 'Add your first check-in');
  await pressControl(page, 'Save check-in');
  await pressControl(page, 'Done');
  await pressControl(page, /^Pick one small habit/);
  await enterText(page, 'Title', 'Walk');
  await pressControl(page, 'Save habit');
  await pressControl(page, 'Walk', 'checkbox');

  for (const tabName of ['Mood', 'Talk', 'Tools']) await pressControl(page, tabName, 'tab');
  for (const areaName of AREA_NAMES) {
    await pressControl(page, new RegExp(`^${areaName}`));
    await leaveScreen();
  }
  await pressControl(page, /^Journal/);
  await pressControl(page, 'Write your first entry');
  await getJournalBody(page).fill('A private thought');
  await leaveScreen();
  await page.getByRole('searchbox').waitFor();
  await leaveScreen();
  await pressControl(page, /^Library/);
  await getText(page, 'Why slow breathing helps').first().click();
  await leaveScreen();
  await leaveScreen();

  await pressControl(page, 'You', 'tab');
  await pressControl(page, /^Health summaries/, 'switch');
  await pressControl(page, /^Export/);
  const exportText = await downloadText(page, 'Create an export');

  expect(exportText).toContain('A private thought');
  expect(requestedUrls).toEqual([]);
});
