import { MAX_REMINDER_TRIGGER_COUNT } from '~/domain/reminders';
import { createTaskQueue } from '~/utils/taskQueue';

import type { PushGateway, RepeatingNotification } from './pushGateway';

interface ReminderSchedule {
  /** In order of priority. */
  notifications: readonly RepeatingNotification[];
  /** False if unreadable records may own pending notifications that `notifications` lacks. */
  isComplete: boolean;
}

/** Returns a function that makes the pending repeating notifications match a schedule. */
export function createReminderReconciler(gateway: PushGateway) {
  const enqueueTask = createTaskQueue();
  /** Ids that were derived from readable records, and so belong to no unreadable record. */
  const knownIds = new Set<string>();

  async function applySchedule({ notifications, isComplete }: ReminderSchedule): Promise<void> {
    notifications.forEach(({ id }) => knownIds.add(id));
    const pendingIds = await gateway.listRepeatingIds();
    const retainedIds = isComplete ? [] : pendingIds.filter((id) => !knownIds.has(id));
    const included = notifications.slice(0, MAX_REMINDER_TRIGGER_COUNT - retainedIds.length);
    const expectedIds = new Set([...retainedIds, ...included.map(({ id }) => id)]);

    for (const id of pendingIds) {
      if (!expectedIds.has(id)) await gateway.cancel(id);
    }
    if ((await gateway.getPermission()) !== 'granted') return;
    // Pending ids are scheduled again too: an Android alarm is an instant, which is wrong after a
    // change of time zone and is dropped by a force stop.
    for (const notification of included) await gateway.scheduleRepeating(notification);
  }

  return (schedule: ReminderSchedule) => enqueueTask(() => applySchedule(schedule));
}
