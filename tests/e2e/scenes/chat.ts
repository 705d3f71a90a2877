import { signInAsNewUser } from '../support/account';
import { enterText, getControl, getText, pressControl } from '../support/app';
import { sendMessage, sendWithConsent, toggleAiSettings } from '../support/chat';
import type { Scene } from '../support/scenes';

/** Signs in on `path`, with sample data, and then runs `steps` in order. */
function createScene(name, path, ...steps): Scene {
  return {
    name,
    path,
    data: 'months',
    prepare: async (page) => {
      await signInAsNewUser(page);
      for (const runStep of steps) await runStep(page);
    },
  };
}

const openSampleThread = (page) => getText(page, 'Before the review').click();
const enableContext = (page) => toggleAiSettings(page, 'Mood', 'Habits');

export const scenes: Scene[] = [
  { name: 'chat-signed-out', path: '/talk' },
  { name: 'chat-list-empty', path: '/talk', prepare: (page) => signInAsNewUser(page) },
  createScene('chat-list', '/talk'),
  createScene('chat-options', '/talk', (page) =>
    pressControl(page, 'Options for Before the review'),
  ),
  createScene('chat-thread', '/talk', openSampleThread, enableContext),
  createScene('chat-payload', '/talk', openSampleThread, enableContext, async (page) => {
    await pressControl(page, 'See what’s sent');
    await getText(page, 'From your records').waitFor();
  }),
  createScene('chat-report', '/talk', openSampleThread, (page) =>
    getControl(page, 'Report this reply').last().click(),
  ),
  createScene('chat-new', '/talk/new?starter=worry'),
  createScene('chat-consent', '/talk/new', async (page) => {
    await sendMessage(page, 'I can’t settle tonight.');
    await getText(page, 'Who receives it').waitFor();
  }),
  createScene('chat-failed', '/talk/new', async (page) => {
    await page.route(/aiChat/, (route) => route.fulfill({ status: 401, body: '' }));
    await sendWithConsent(page, 'I can’t settle tonight.');
    await getControl(page, 'Try again').waitFor();
  }),
  createScene('chat-offline-risk', '/talk/new', async (page) => {
    await enterText(page, 'Message', 'I don’t want to be here anymore');
    await page.context().setOffline(true);
    await getText(page, 'No connection').waitFor();
  }),
  createScene('chat-dictation', '/talk/new', async (page) => {
    await pressControl(page, 'Dictate');
    await getText(page, 'Listening…').waitFor();
  }),
  createScene('chat-dictation-denied', '/talk/new', async (page) => {
    await page.evaluate(() => (window.cirroServices.speechRecognizer.isPermitted = false));
    await pressControl(page, 'Dictate');
    await getControl(page, 'Open settings').waitFor();
  }),
  createScene('chat-settings', '/settings/ai', (page) => pressControl(page, /^Mood/, 'switch')),
];
