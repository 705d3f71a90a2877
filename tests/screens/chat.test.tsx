import { fireEvent, screen } from 'expo-router/testing-library';

import { chatMessageStore, chatThreadStore } from '~/stores/chat';
import {
  createChatMessage,
  createChatMessages,
  createChatThread,
} from '~/tests/support/chatFactories';
import { completeReply, failReply, renderSignedIn, sendMessage } from '~/tests/support/chatScreen';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  runAction,
  setAppState,
} from '~/tests/support/renderApp';
import { rejectWrite } from '~/tests/support/storageFailures';

const CRISIS_BANNER = 'You don’t have to face this alone';

const listStoredMessages = () =>
  chatMessageStore.getRecords().map(({ text, status }) => [text, status]);

function renderThread(messages, path = '/talk/thread-1') {
  return renderSignedIn({
    path,
    seed: () =>
      Promise.all([chatThreadStore.save(createChatThread()), chatMessageStore.save(...messages)]),
  });
}

describe('sending', () => {
  it('makes one request when Send is pressed twice', async () => {
    const { services } = await renderSignedIn();
    enterText('Message', 'Hello');
    const sendButton = screen.getByRole('button', { name: 'Send' });

    await runAction(() => {
      fireEvent.press(sendButton);
      fireEvent.press(sendButton);
    });

    expect(services.chatClient.streams).toHaveLength(1);
  });

  it('shows a delta without writing to storage', async () => {
    const { services } = await renderSignedIn();
    await sendMessage('Hello');
    const setItem = jest.spyOn(services.storage, 'setItem');

    await runAction(() => services.chatClient.streams[0].emitDelta('That sounds'));

    expect(screen.getByText('That sounds')).toBeOnTheScreen();
    expect(setItem).not.toHaveBeenCalled();
  });

  it('keeps the partial reply after Stop', async () => {
    const { services } = await renderSignedIn();
    await sendMessage('Hello');
    await runAction(() => services.chatClient.streams[0].emitDelta('That sounds'));

    await pressControl('Stop');

    expect(chatMessageStore.getRecords()[1]).toMatchObject({
      text: 'That sounds',
      isStopped: true,
    });
  });

  it('keeps the text in the composer and sends nothing when the write rejects', async () => {
    const { services } = await renderSignedIn();
    rejectWrite(services.storage);

    await sendMessage('Hello');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
    expect(services.chatClient.streams).toEqual([]);
  });

  it('disables Send for 4,001 characters', async () => {
    await renderSignedIn();

    enterText('Message', 'a'.repeat(4001));

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('retries a message that was sending when the process ended', async () => {
    const { services } = await renderThread([createChatMessage({ status: 'sending' })]);

    await pressControl('Try again');
    await completeReply(services, 'Reply');

    expect(listStoredMessages()).toEqual([
      ['Message 0', 'sent'],
      ['Reply', 'sent'],
    ]);
  });

  it('prompts to sign in again until the user has done so', async () => {
    const { services } = await renderSignedIn();
    await sendMessage('Hello');

    await failReply(services, 'unauthenticated');
    await pressControl('Sign in again');
    await pressControl('Continue with Google');

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.queryByText('Sign in again')).toBeNull();
  });
});

describe('crisis banner', () => {
  it('shows for a draft before consent, and nothing is sent', async () => {
    const { services } = await renderSignedIn({ granted: false });

    enterText('Message', 'I want to kill myself');

    expect(screen.getByText(CRISIS_BANNER)).toBeOnTheScreen();
    expect([services.chatClient.streams, services.functionClient.calls]).toEqual([[], []]);
  });

  it('shows for a draft while offline', async () => {
    await renderSignedIn({ seed: ({ networkMonitor }) => networkMonitor.setIsOnline(false) });

    enterText('Message', 'I want to kill myself');

    expect(screen.getByText(CRISIS_BANNER)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('stays after the message is sent', async () => {
    const { services } = await renderSignedIn();

    await sendMessage('I want to kill myself');

    expect(screen.getByText(CRISIS_BANNER)).toBeOnTheScreen();
    expect(services.chatClient.streams).toHaveLength(1);
  });

  it('opens Crisis from a reply with a risk phrase', async () => {
    const { services, getPathname } = await renderSignedIn();
    await sendMessage('Hello');
    await completeReply(services, 'Are you thinking about suicide?');

    await pressControl(new RegExp(CRISIS_BANNER));

    expect(getPathname()).toBe('/crisis');
  });
});

describe('drafts', () => {
  it('restores a draft after a restart', async () => {
    const { services, unmount } = await renderSignedIn();
    enterText('Message', 'Half a thought');
    await setAppState('background');
    unmount();

    await renderApp({ services, path: '/talk' });
    await pressControl(/Half a thought/);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
  });

  it('appends dictation until the app leaves the foreground', async () => {
    await renderSignedIn();
    enterText('Message', 'Hello.');

    await pressControl('Dictate');
    await advanceTime(500);
    await setAppState('background');
    await advanceTime(2000);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello. This sentence');
  });
});

describe('threads', () => {
  it('shows earlier messages on request', async () => {
    await renderThread(createChatMessages(32));
    expect(screen.queryByText('Message 1')).toBeNull();

    await pressControl('Show earlier messages');

    expect(screen.getByText('Message 1')).toBeOnTheScreen();
  });

  it('reports a reply with only the reason', async () => {
    const { services } = await renderThread(createChatMessages(2));

    await pressControl('Report this reply');
    await pressControl('Offensive', 'radio');
    await pressControl('Send report');

    expect(services.functionClient.calls).toEqual([
      { name: 'reportReply', request: { reason: 'offensive' } },
    ]);
  });

  it('renames a thread', async () => {
    await renderThread(createChatMessages(2), '/talk');

    await pressControl('Options for Before the review');
    enterText('Name', 'Work');
    await pressControl('Save name');

    expect(screen.getByText('Work')).toBeOnTheScreen();
  });

  it('leaves no record when a thread is deleted during a reply', async () => {
    const { services } = await renderThread(createChatMessages(2), '/talk');
    await pressControl(/Message 1/);
    await sendMessage('Hello');
    await runAction(() => services.chatClient.streams[0].emitDelta('That sounds'));
    await pressControl('Back');

    await pressControl('Options for Before the review');
    await pressControl('Delete conversation');
    await pressControl('Delete');

    expect([chatThreadStore.getRecords(), listStoredMessages()]).toEqual([[], []]);
  });
});
