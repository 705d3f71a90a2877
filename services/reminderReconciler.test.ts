import { createFakePushGateway } from '~/dev/fakes/fakePushGateway';

import { createReminderReconciler } from './reminderReconciler';

const createNotification = (id) => ({
  id,
  title: 'Title',
  body: 'Body',
  route: '/',
  time: '15:00',
});
const createIds = (count) => Array.from({ length: count }, (_, index) => `id-${index}`);

function createFixture(pendingIds = []) {
  const gateway = createFakePushGateway();
  gateway.permission = 'granted';
  pendingIds.forEach((id) => gateway.pendingNotifications.set(id, createNotification(id)));
  const reconcileReminders = createReminderReconciler(gateway);

  return {
    gateway,
    listPendingIds: () => [...gateway.pendingNotifications.keys()],
    reconcileIds: (ids, isComplete = true) =>
      reconcileReminders({ notifications: ids.map(createNotification), isComplete }),
  };
}

it('replaces the pending reminders with the schedule', async () => {
  const { reconcileIds, listPendingIds } = createFixture(['stale']);

  await reconcileIds(['current']);

  expect(listPendingIds()).toEqual(['current']);
});

it('schedules a pending reminder again, so that it follows the current time zone', async () => {
  const { gateway, reconcileIds } = createFixture(['pending']);

  await reconcileIds(['pending']);

  expect(gateway.calls).toEqual([{ method: 'scheduleRepeating', id: 'pending' }]);
});

it('leaves two of 64 slots to one-off notifications', async () => {
  const { gateway, reconcileIds, listPendingIds } = createFixture();
  await gateway.scheduleOnce({ id: 'timer', instant: new Date() });

  await reconcileIds(createIds(70));

  expect(listPendingIds()).toEqual(['timer', ...createIds(62)]);
});

it('keeps unknown reminders, within the limit, while the schedule is incomplete', async () => {
  const { reconcileIds, listPendingIds } = createFixture(['unknown']);

  await reconcileIds(createIds(70), false);

  expect(listPendingIds()).toEqual(['unknown', ...createIds(61)]);
});

it('cancels a removed reminder while the schedule is incomplete', async () => {
  const { reconcileIds, listPendingIds } = createFixture();
  await reconcileIds(['removed'], false);

  await reconcileIds([], false);

  expect(listPendingIds()).toEqual([]);
});

it('applies concurrent schedules in call order', async () => {
  const { reconcileIds, listPendingIds } = createFixture();

  await Promise.all([reconcileIds(['first']), reconcileIds(['second'])]);

  expect(listPendingIds()).toEqual(['second']);
});

it('cancels but does not schedule without permission', async () => {
  const { gateway, reconcileIds, listPendingIds } = createFixture(['stale']);
  gateway.permission = 'denied';

  await reconcileIds(['current']);

  expect(listPendingIds()).toEqual([]);
});
