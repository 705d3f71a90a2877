import { FAKE_UID } from '~/dev/fakes/fakeAuthClient';
import { updateAiConsent } from '~/stores/aiConsent';

import { enterText, pressControl, renderApp, runAction } from './renderApp';

/** Starts the app signed in. `categories` are the context categories that are on. */
export function renderSignedIn({
  path = '/talk/new',
  granted = true,
  categories = [],
  seed = undefined,
} = {}) {
  return renderApp({
    path,
    seed: async (services) => {
      services.authClient.setUser({ uid: FAKE_UID });
      await updateAiConsent(FAKE_UID, ({ contextFlags }) => ({
        granted,
        providerName: 'Fake AI',
        contextFlags: {
          ...contextFlags,
          ...Object.fromEntries(categories.map((category) => [category, true])),
        },
      }));
      await seed?.(services);
    },
  });
}

export async function sendMessage(text) {
  enterText('Message', text);
  await pressControl('Send');
}

export function completeReply({ chatClient }, text) {
  return runAction(() => {
    chatClient.streams.at(-1).emitDelta(text);
    chatClient.streams.at(-1).emitDone();
  });
}

export function failReply({ chatClient }, errorCode) {
  return runAction(() => chatClient.streams.at(-1).emitError(errorCode));
}
