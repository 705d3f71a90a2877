import { readFileSync } from 'node:fs';

import { createDaylioCsv, createLoopZip } from '../../support/importFiles';
import { signInAsNewUser } from '../support/account';
import { enterText, getControl, getText, pressControl } from '../support/app';
import { chooseFile } from '../support/files';
import type { Scene } from '../support/scenes';

const DAYLIO_PATH = '/settings/import-file?source=daylio';
const DAYLIO_CSV = createDaylioCsv([
  { date: '2026-03-14', note: 'A long day. '.repeat(60) },
  { date: '2026-02-30' },
  { date: '2025-11-02', mood: 'worn out' },
  { date: '2025-11-01', mood: '' },
]);

const waitForText = (text) => (page) => getText(page, text).waitFor();
const pressButton = (name) => (page) => pressControl(page, name);
const chooseDaylioFile = (page) => chooseFile(page, 'daylio_export.csv', DAYLIO_CSV);
const chooseExportFile = (page) =>
  chooseFile(
    page,
    'cirro-export-2026-06-04.json',
    readFileSync('tests/fixtures/format1/export.json'),
  );
const MOOD_LABEL_STEPS = [
  chooseDaylioFile,
  pressButton('Next'),
  (page) => pressControl(page, 'Low', 'radio'),
];

function createScene(name, path, steps = [], data = undefined): Scene {
  async function prepare(page) {
    for (const runStep of steps) await runStep(page);
  }
  return { name: `data-${name}`, path, data, prepare };
}

function suspendMoodWrites(page) {
  return page.evaluate(() => {
    window.cirroServices.storage.setItem = (key) =>
      key.includes('moodEntries') ? new Promise(() => {}) : Promise.resolve();
  });
}

async function restartLocked(page) {
  await pressControl(page, 'App lock', 'switch');
  await getText(page, 'Locks after a minute away').waitFor();
  await page.reload();
  await getControl(page, 'Unlock').waitFor();
}

async function enableLockWithoutPasscode(page) {
  await page.evaluate(() => (window.cirroServices.deviceLock.result = 'noPasscode'));
  await pressControl(page, 'App lock', 'switch');
  await getText(page, 'Set a passcode first').waitFor();
}

export const scenes: Scene[] = [
  createScene('export', '/settings/export'),
  createScene(
    'export-reminder',
    '/',
    [(page) => getControl(page, 'Not now').scrollIntoViewIfNeeded()],
    'months',
  ),
  createScene('restore-error', '/settings/restore', [
    chooseDaylioFile,
    waitForText(/^That isn’t a Cirro export/),
  ]),
  createScene('restore-preview', '/settings/restore', [chooseExportFile, waitForText('Photos')]),
  createScene('import-sources', '/settings/import'),
  createScene('import-file', DAYLIO_PATH),
  createScene('import-date-order', DAYLIO_PATH, [
    (page) => chooseFile(page, 'daylio_export.csv', createDaylioCsv([{ date: '01/02/2026' }])),
    (page) => pressControl(page, /Day first/, 'radio'),
  ]),
  createScene('import-preview', DAYLIO_PATH, [chooseDaylioFile, waitForText('Line 3')]),
  createScene('import-mood-label', DAYLIO_PATH, MOOD_LABEL_STEPS),
  createScene('import-progress', DAYLIO_PATH, [
    ...MOOD_LABEL_STEPS,
    suspendMoodWrites,
    pressButton('Import'),
    waitForText('Importing'),
  ]),
  createScene('import-result', DAYLIO_PATH, [
    ...MOOD_LABEL_STEPS,
    pressButton('Import'),
    waitForText('Your history is here'),
  ]),
  createScene('import-weekdays', '/settings/import-file?source=loop', [
    (page) =>
      chooseFile(page, 'loop.zip', createLoopZip({ '2026-06-03': 2 }, { frequency: '3,7' })),
    pressButton('Next'),
  ]),
  createScene('delete', '/settings/delete-data'),
  createScene('delete-signed-in', '/settings/delete-data', [
    signInAsNewUser,
    waitForText('Your account will remain'),
    (page) => enterText(page, 'Type DELETE to confirm', 'DELETE'),
  ]),
  createScene('lock', '/you', [restartLocked]),
  createScene('lock-no-passcode', '/you', [enableLockWithoutPasscode]),
  createScene('patterns', '/mood/patterns', [waitForText('Day of the week')], 'months'),
  createScene('patterns-empty', '/mood/patterns', [waitForText('A few more days to go')]),
  createScene('summary', '/settings/summary'),
  createScene(
    'summary-preview',
    '/settings/summary',
    [
      (page) => enterText(page, 'What do you want to bring up?', 'I keep waking at 4 am.'),
      pressButton('Preview'),
      waitForText('Appointment summary'),
    ],
    'months',
  ),
  createScene('summary-empty', '/settings/summary-preview', [waitForText('Appointment summary')]),
];
