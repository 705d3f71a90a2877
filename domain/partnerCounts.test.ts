import { createStoredPartnership } from '~/tests/support/partnerFactories';
import { createHabit } from '~/tests/support/planningFactories';

import { applyCompletionChange, buildCountRequest } from './partnerCounts';
import { linkHabit, shareHabit, unlinkHabit, unshareHabit } from './partnerSharing';

const TODAY = '2026-06-04';
const WALK_LINK = { habitId: 'walk', commitmentId: 'commitment1' };
const HABITS = ['walk', 'read'].map((id) => createHabit({ id, shared: true }));

function createSharingPartnership(startDate = TODAY) {
  return HABITS.reduce(
    (partnership, { id }) => shareHabit(partnership, id, startDate),
    createStoredPartnership(),
  );
}

function setCompletion(partnership, habitId, overrides = {}, today = TODAY) {
  const change = { habitId, localDate: today, isCompleted: true, ...overrides };
  return applyCompletionChange(partnership, change, today);
}

const clearQueue = (partnership) => ({ ...partnership, queuedCounts: [] });

function listRequests(partnership, habits = HABITS) {
  return partnership.queuedCounts.flatMap(
    (count) => buildCountRequest(partnership, count, habits) ?? [],
  );
}

it('builds a request with the absolute count and no habit data', () => {
  const sent = clearQueue(setCompletion(createSharingPartnership(), 'walk'));

  expect(listRequests(setCompletion(sent, 'read'))).toStrictEqual([
    {
      partnershipId: 'partnershipB',
      localDate: TODAY,
      type: 'countUpdate',
      templateId: 'habitsCompleted',
      count: 2,
    },
  ]);
});

it('sends 0 when the only sent completion is removed', () => {
  const sent = clearQueue(setCompletion(createSharingPartnership(), 'walk'));

  const partnership = setCompletion(sent, 'walk', { isCompleted: false });

  expect(listRequests(partnership)).toMatchObject([{ count: 0 }]);
});

it('counts each date separately', () => {
  const partnership = setCompletion(createSharingPartnership('2026-06-01'), 'walk');

  expect(
    listRequests(setCompletion(partnership, 'read', { localDate: '2026-06-02' })),
  ).toMatchObject([
    { localDate: TODAY, count: 1 },
    { localDate: '2026-06-02', count: 1 },
  ]);
});

it('queues nothing for a date before the habit was shared', () => {
  const partnership = setCompletion(createSharingPartnership(), 'walk', {
    localDate: '2026-06-03',
  });

  expect(partnership.queuedCounts).toEqual([]);
});

it('prunes completions that are too old for the server', () => {
  const partnership = setCompletion(createSharingPartnership(), 'walk');

  expect(setCompletion(partnership, 'walk', {}, '2026-08-01').sharedCompletions).toEqual([
    { habitId: 'walk', localDate: '2026-08-01' },
  ]);
});

describe('toggles', () => {
  it("queues nothing while the partner's toggle is off", () => {
    expect(setCompletion(createStoredPartnership(), 'walk').queuedCounts).toEqual([]);
  });

  it("builds no request if the habit's toggle is off at send time", () => {
    const partnership = setCompletion(createSharingPartnership(), 'walk');

    expect(listRequests(partnership, [createHabit({ id: 'walk', shared: false })])).toEqual([]);
  });

  it('omits an unshared habit from a later total', () => {
    const sent = clearQueue(setCompletion(createSharingPartnership(), 'walk'));

    const partnership = setCompletion(unshareHabit(sent, 'walk'), 'read');

    expect(listRequests(partnership)).toMatchObject([{ count: 1 }]);
  });

  it('does not count a completion that was removed while the habit was unshared', () => {
    const sent = clearQueue(setCompletion(createSharingPartnership(), 'walk'));
    const removed = setCompletion(unshareHabit(sent, 'walk'), 'walk', { isCompleted: false });

    const partnership = setCompletion(shareHabit(removed, 'walk', TODAY), 'read');

    expect(listRequests(partnership)).toMatchObject([{ count: 1 }]);
  });

  it('does not restore a dropped count when the habit is shared again', () => {
    const queued = setCompletion(createSharingPartnership(), 'walk');
    const sharedAgain = shareHabit(unshareHabit(queued, 'walk'), 'walk', TODAY);

    expect(listRequests(setCompletion(sharedAgain, 'read'))).toMatchObject([{ count: 1 }]);
  });
});

describe('commitments', () => {
  const createLinkedPartnership = () => linkHabit(createSharingPartnership(), WALK_LINK);

  it('counts only linked habits towards a commitment', () => {
    const sent = clearQueue(setCompletion(createLinkedPartnership(), 'read'));

    expect(listRequests(setCompletion(sent, 'walk'))).toMatchObject([
      { count: 2 },
      { count: 1, commitmentId: 'commitment1' },
    ]);
  });

  it("drops a commitment's queued count when the habit is unlinked", () => {
    const { queuedCounts } = unlinkHabit(
      setCompletion(createLinkedPartnership(), 'walk'),
      WALK_LINK,
    );

    expect(queuedCounts).toMatchObject([{ commitmentId: undefined }]);
  });

  it('queues no count for an ended commitment', () => {
    const { queuedCounts } = setCompletion(
      { ...createLinkedPartnership(), commitments: [] },
      'walk',
    );

    expect(queuedCounts).toMatchObject([{ commitmentId: undefined }]);
  });
});
