import { randomUUID } from 'node:crypto';

import { signInAsNewUser } from './account';
import { enterText, expect, getControl, getText, openApp, pressControl } from './app';

/** The text is unique, so it also serves as a marker for the fake provider. */
export function createUniqueMessage(text = 'Hello') {
  return `${text} ${randomUUID()}`;
}

/** Opens a new thread as a new user, and returns that user. */
export async function openNewThread(page, data = 'empty') {
  await openApp(page, '/talk', data);
  const user = await signInAsNewUser(page);
  await pressControl(page, /^Start a conversation/);
  return user;
}

export async function sendMessage(page, text) {
  await enterText(page, 'Message', text);
  await pressControl(page, 'Send');
}

export async function sendWithConsent(page, text) {
  await sendMessage(page, text);
  await pressControl(page, 'Agree and send');
}

export function waitForReplies(page, replyCount) {
  return expect(getControl(page, 'Report this reply')).toHaveCount(replyCount);
}

/** From a thread, presses the switches of "AI and privacy" that start with `titles`, and returns. */
export async function toggleAiSettings(page, ...titles) {
  await pressControl(page, 'See what’s sent');
  await pressControl(page, 'Choose what’s shared');
  for (const title of titles) await pressControl(page, new RegExp(`^${title}`), 'switch');
  await pressControl(page, 'Back');
  await getText(page, 'AI and privacy').waitFor({ state: 'hidden' });
}
