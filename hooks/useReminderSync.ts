import { noop } from 'es-toolkit/function/noop';
import { t } from 'i18next';
import { useEffect, useState } from 'react';

import { useServices } from '~/context/ServicesContext';
import { deriveReminderSchedule, type ReminderTrigger } from '~/domain/reminders';
import type { RepeatingNotification } from '~/services/pushGateway';
import { createReminderReconciler } from '~/services/reminderReconciler';
import { goalStore } from '~/stores/goals';
import { habitStore } from '~/stores/habits';
import { notificationPermissionStore } from '~/stores/notificationPermission';
import { reminderSettingsStore } from '~/stores/reminders';

import { useForegroundCount } from './useForegroundCount';
import { useIsFullyReadable } from './useIsFullyReadable';
import { useNotificationPermission } from './useNotificationPermission';
import { useReminderState } from './useReminderState';
import { useToday } from './useToday';

function toNotification({ kind, title, ...trigger }: ReminderTrigger): RepeatingNotification {
  return {
    ...trigger,
    title: title ?? t(`reminders.notifications.${kind}.title`),
    body: t(`reminders.notifications.${kind}.body`),
  };
}

/** Reconciles the system's schedule on start, on a change of state, and on each foreground. */
export function useReminderSync(): void {
  const { pushGateway } = useServices();
  const [reconcileReminders] = useState(() => createReminderReconciler(pushGateway));
  const { permission } = useNotificationPermission();
  const state = useReminderState();
  const today = useToday();
  const foregroundCount = useForegroundCount();
  const areSettingsComplete = useIsFullyReadable(reminderSettingsStore);
  const areHabitsComplete = useIsFullyReadable(habitStore);
  const areGoalsComplete = useIsFullyReadable(goalStore);
  const isComplete = areSettingsComplete && areHabitsComplete && areGoalsComplete;

  // A failure of either effect is retried on the next foreground.
  useEffect(() => {
    pushGateway
      .getPermission()
      .then((current) => notificationPermissionStore.setState({ permission: current }), noop);
  }, [pushGateway, foregroundCount]);

  useEffect(() => {
    const notifications = deriveReminderSchedule(state, today).map(toNotification);
    reconcileReminders({ notifications, isComplete }).catch(noop);
  }, [reconcileReminders, state, today, isComplete, permission, foregroundCount]);
}
