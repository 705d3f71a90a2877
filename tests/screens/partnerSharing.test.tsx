import * as habitProgressHook from '~/hooks/useHabitProgress';
import { habitLogStore, habitStore } from '~/stores/habits';
import { setHabitShared } from '~/stores/habitSharing';
import { partnershipStore } from '~/stores/partnerships';
import { createPartnershipDocument, PARTNERSHIP_ID } from '~/tests/support/partnerFactories';
import {
  createFailingHandler,
  listRequests,
  renderWithPartners,
} from '~/tests/support/partnerScreen';
import { createHabit, createHabitLogs } from '~/tests/support/planningFactories';
import { advanceTime, pressControl, renderApp, runAction } from '~/tests/support/renderApp';

const listCounts = (services) =>
  listRequests(services, 'sendPartnerEvent').map(({ count }) => count);
const listSharedHabitIds = () =>
  partnershipStore.getRecords().map((record) => record.sharedHabitIds);
const toggleCompletion = () => pressControl('Walk', 'checkbox');

/** Starts on Today with two partners and the habit "Walk", which is shared with Partner B. */
function renderWithHabit({
  direction = 'build',
  isShared = true,
  isOnline = true,
  ...options
} = {}) {
  return renderWithPartners({
    path: '/',
    partnerships: [createPartnershipDocument('B'), createPartnershipDocument('C')],
    seed: async ({ networkMonitor }) => {
      const habit = createHabit({ direction });
      networkMonitor.setIsOnline(isOnline);
      await habitStore.save(habit, createHabit({ id: 'other', title: 'Read' }));
      await setHabitShared(habit, PARTNERSHIP_ID, isShared);
    },
    ...options,
  });
}

describe('a completion', () => {
  it('is not shared by default', async () => {
    const { services } = await renderWithHabit({ isShared: false });

    await toggleCompletion();

    expect(services.functionClient.calls).toEqual([]);
  });

  it('is sent only to the chosen partner, without a Firestore listener', async () => {
    const { services } = await renderWithHabit();

    await toggleCompletion();

    expect(services.functionClient.calls).toMatchObject([
      { request: { partnershipId: PARTNERSHIP_ID, count: 1 } },
    ]);
    expect(services.partnerClient.observers.size).toBe(0);
  });

  it('re-renders only its row', async () => {
    await renderWithHabit();
    const rowHook = jest.spyOn(habitProgressHook, 'useHabitProgress');

    await toggleCompletion();

    expect(new Set(rowHook.mock.calls.map(([habit]) => habit.title))).toEqual(new Set(['Walk']));
  });

  it('is not sent when it is restored or imported', async () => {
    const { services } = await renderWithHabit();

    await runAction(() => habitLogStore.merge(createHabitLogs(createHabit(), ['2026-06-04'])));

    expect(services.functionClient.calls).toEqual([]);
  });
});

describe('the queue', () => {
  it('sends one count after a completion, its removal and a second completion offline and a restart', async () => {
    const { services, unmount } = await renderWithHabit({ isOnline: false });
    await toggleCompletion();
    await toggleCompletion();
    await toggleCompletion();
    unmount();
    await renderApp({ services });

    await runAction(() => services.networkMonitor.setIsOnline(true));

    expect(listCounts(services)).toEqual([1]);
  });

  it('sends a change only after the pending request has completed', async () => {
    const sendPartnerEvent = () => new Promise((resolve) => setTimeout(resolve, 5000, {}));
    const { services } = await renderWithHabit({ handlers: { sendPartnerEvent } });
    await toggleCompletion();
    await toggleCompletion();
    expect(listCounts(services)).toEqual([1]);

    await advanceTime(5000);
    await advanceTime();

    expect(listCounts(services)).toEqual([1, 0]);
  });

  it.each([
    ['unreachable', [1, 1]],
    ['partnershipNotFound', [1]],
    ['commitmentNotFound', [1]],
    ['dateOutOfRange', [1]],
  ])(
    'after a failure with %s, sends the counts %j and empties the queue',
    async (errorCode, expectedCounts) => {
      const handlers = { sendPartnerEvent: createFailingHandler(errorCode, 1) };
      const { services } = await renderWithHabit({ handlers });

      await toggleCompletion();
      await advanceTime(10_000);

      expect(listCounts(services)).toEqual(expectedCounts);
      expect(partnershipStore.getRecords().flatMap(({ queuedCounts }) => queuedCounts)).toEqual([]);
    },
  );

  it('is removed with all partner data when the session ends', async () => {
    const { services } = await renderWithHabit({ isOnline: false });
    await toggleCompletion();

    await runAction(() => services.authClient.setUser(null));

    expect((await services.storage.getAllKeys()).join()).not.toContain('partnerships');
  });
});

describe('a reduce habit', () => {
  it('makes no request for a lapse or for its removal', async () => {
    const { services } = await renderWithHabit({ direction: 'reduce' });

    await pressControl('Log a slip, Walk');
    await pressControl('Undo slip, Walk');

    expect(services.functionClient.calls).toEqual([]);
  });

  it('keeps the count of a shared date after a lapse', async () => {
    const { services } = await renderWithHabit({ direction: 'reduce' });

    await pressControl('Share today, Walk', 'checkbox');
    await pressControl('Log a slip, Walk');

    expect(listCounts(services)).toEqual([1]);
  });
});

describe('the toggles', () => {
  const EDITOR_PATH = '/habits/edit?id=habit-1';

  it("asks which partners when the habit's toggle is turned on", async () => {
    await renderWithHabit({ path: EDITOR_PATH, isShared: false });

    await pressControl(/^Share with partners/, 'switch');
    await pressControl(/Partner C/, 'checkbox');
    await pressControl('Done');
    await pressControl('Save habit');

    expect(listSharedHabitIds()).toEqual([[], ['habit-1']]);
  });

  it("turns every partner's toggle off with the habit's toggle", async () => {
    await renderWithHabit({ path: EDITOR_PATH });

    await pressControl(/^Share with partners/, 'switch');
    await pressControl('Save habit');

    expect(listSharedHabitIds()).toEqual([[], []]);
  });

  it("changes one partner's toggle without changing another's", async () => {
    await renderWithHabit({ path: '/together/sharing?id=partnershipC' });

    await pressControl('Read', 'switch');

    expect(listSharedHabitIds()).toEqual([['habit-1'], ['other']]);
  });
});
