import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { FAKE_UID } from '~/dev/fakes/fakeAuthClient';
import { RequestError } from '~/domain/requestErrors';
import { aiConsentStore, revokedAccountStore } from '~/stores/aiConsent';
import { moodEntryStore } from '~/stores/moodEntries';
import { completeReply, renderSignedIn, sendMessage } from '~/tests/support/chatScreen';
import { createMoodEntry } from '~/tests/support/moodFactories';
import { pressControl, renderApp, runAction } from '~/tests/support/renderApp';
import { rejectAllWrites } from '~/tests/support/storageFailures';

const CONSENT_SWITCH = /^Let Talk use AI/;

function renderWithMoodContext() {
  const seed = () => moodEntryStore.save(createMoodEntry({ id: 'mood-1', note: 'Slept badly' }));
  return renderSignedIn({ categories: ['mood'], seed });
}

async function toggleSetting(name) {
  await runAction(() => router.navigate('/settings/ai'));
  await pressControl(name, 'switch');
  await pressControl('Back');
}

beforeEach(() => revokedAccountStore.setState({ uid: undefined }));

describe('consent', () => {
  it('sends nothing when the server does not store the consent', async () => {
    const { services } = await renderSignedIn({ granted: false });
    jest
      .spyOn(services.consentClient, 'saveConsent')
      .mockRejectedValue(new RequestError('timeout'));

    await sendMessage('Hello');
    await pressControl('Agree and send');

    expect(screen.getByText(/That took too long/)).toBeOnTheScreen();
    expect(services.chatClient.streams).toEqual([]);
  });

  it('cannot be given when the server has no provider', async () => {
    const { services } = await renderSignedIn({ granted: false });
    services.functionClient.handlers.getConfiguration = () => ({
      signInMethods: [],
      aiProviderName: null,
    });

    await sendMessage('Hello');

    expect(screen.getByRole('button', { name: 'Agree and send' })).toBeDisabled();
  });

  it('blocks sends after a revocation that cannot be stored', async () => {
    const { services } = await renderSignedIn();
    const setItem = rejectAllWrites(services.storage);
    await toggleSetting(CONSENT_SWITCH);
    setItem.mockRestore();

    await sendMessage('Hello');

    expect(services.chatClient.streams).toEqual([]);
  });

  it('aborts a running stream when revoked', async () => {
    const { services } = await renderSignedIn();
    await sendMessage('Hello');

    await toggleSetting(CONSENT_SWITCH);

    expect(services.chatClient.streams[0].signal.aborted).toBe(true);
  });

  it('blocks sends after a revocation that has not reached the server', async () => {
    const { services } = await renderSignedIn();
    jest
      .spyOn(services.consentClient, 'saveConsent')
      .mockRejectedValue(new RequestError('timeout'));
    await toggleSetting(CONSENT_SWITCH);

    await sendMessage('Hello');

    expect(screen.getByText('Before you send this')).toBeOnTheScreen();
    expect(services.chatClient.streams).toEqual([]);
  });

  it('sends an offline revocation after a restart', async () => {
    const { services, unmount } = await renderSignedIn();
    await runAction(() => services.networkMonitor.setIsOnline(false));
    await toggleSetting(CONSENT_SWITCH);
    unmount();
    expect(services.consentClient.consentsByUid.size).toBe(0);

    services.networkMonitor.setIsOnline(true);
    await renderApp({ services });

    expect(services.consentClient.consentsByUid.get(FAKE_UID)).toMatchObject({ granted: false });
  });

  it('is not inherited by another account', async () => {
    const seed = ({ authClient }) => authClient.setUser({ uid: 'otherUid' });

    await renderSignedIn({ path: '/settings/ai', categories: ['mood'], seed });

    expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(9);
  });

  it('ends, with its running stream, when Firebase ends the session', async () => {
    const { services } = await renderSignedIn();
    await sendMessage('Hello');

    await runAction(() => services.authClient.setUser(null));

    expect(aiConsentStore.getRecords()).toEqual([]);
    expect(services.chatClient.streams[0].signal.aborted).toBe(true);
  });
});

describe('context', () => {
  it('sends the text that "See what’s sent" shows', async () => {
    const { services } = await renderWithMoodContext();
    await pressControl('See what’s sent');
    const shownText = screen.getByText(/Slept badly/).props.children;
    await pressControl('Done');

    await sendMessage('Hello');

    expect(services.chatClient.streams[0].request.context).toBe(shownText);
  });

  it('omits replies that can quote a disabled category, also through an earlier reply', async () => {
    const { services } = await renderWithMoodContext();
    await sendMessage('First');
    await completeReply(services, 'You slept badly.');
    await runAction(() => moodEntryStore.remove(['mood-1']));
    await sendMessage('Second');
    await completeReply(services, 'As I said, you slept badly.');

    await toggleSetting(/^Mood/);
    await sendMessage('Third');

    expect(services.chatClient.streams[2].request.history).toEqual([
      { role: 'user', text: 'First' },
      { role: 'user', text: 'Second' },
    ]);
  });
});
