import * as Notifications from 'expo-notifications';
import { t } from 'i18next';

import type { NotificationPermission } from '~/domain/reminders';
import type { LocalTime } from '~/utils/dates';

const CHANNEL_ID = 'reminders';
const APP_ROUTE_PATTERN = /^\/(?!\/)/;

interface LocalNotification {
  /** Scheduling an `id` again replaces the pending notification. */
  id: string;
  title: string;
  body: string;
  /** The app route that a tap opens. */
  route: string;
}

export interface RepeatingNotification extends LocalNotification {
  time: LocalTime;
  /** 0 for Sunday to 6 for Saturday. Without it, the notification repeats daily. */
  weekday?: number;
}

export interface OneOffNotification extends LocalNotification {
  instant: Date;
}

export interface PushGateway {
  getPermission(): Promise<NotificationPermission>;
  /** Asks for permission if the system allows it. It makes no network request. */
  register(): Promise<NotificationPermission>;
  /** Reports each tap, including the one that started the app. Returns an unsubscribe function. */
  onMessage(listener: (message: { route: string }) => void): () => void;
  scheduleRepeating(notification: RepeatingNotification): Promise<void>;
  /** Does not ask for permission. It can reject without permission or for a past `instant`. */
  scheduleOnce(notification: OneOffNotification): Promise<void>;
  listRepeatingIds(): Promise<string[]>;
  cancel(id: string): Promise<void>;
  /** Cancels every pending notification and dismisses the delivered ones. */
  cancelAll(): Promise<void>;
}

function createRepeatingTrigger({ time, weekday }: RepeatingNotification) {
  const { DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  const clockTime = { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
  if (weekday === undefined) return { type: DAILY, ...clockTime } as const;
  // expo-notifications numbers weekdays from 1 (Sunday).
  return { type: WEEKLY, weekday: weekday + 1, ...clockTime } as const;
}

const subscribeToTaps: PushGateway['onMessage'] = (listener) => {
  function handleResponse(response: Notifications.NotificationResponse | null) {
    if (!response) return;
    // Otherwise the next subscriber would receive the same tap.
    Notifications.clearLastNotificationResponse();
    const route = response.notification.request.content.data?.route;
    if (typeof route === 'string' && APP_ROUTE_PATTERN.test(route)) listener({ route });
  }

  // Without a handler, a notification that is due while the app is open is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
};

export function createPushGateway(platform: string): PushGateway {
  // Android allows a second prompt after a refusal, but the app links to the settings instead.
  let hasRequested = false;

  function toPermission(
    status: Notifications.NotificationPermissionsStatus,
  ): NotificationPermission {
    if (status.granted) return 'granted';
    // Android reports `status: 'denied'` before the first prompt, so `canAskAgain` decides.
    return status.canAskAgain && !hasRequested ? 'requestable' : 'denied';
  }

  async function createChannel() {
    if (platform !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: t('reminders.channelName'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }

  async function scheduleNotification(
    { id, title, body, route }: LocalNotification,
    trigger: Notifications.SchedulableNotificationTriggerInput,
  ) {
    const isRepeating = trigger.type !== Notifications.SchedulableTriggerInputTypes.DATE;
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { route, isRepeating } },
      trigger: { ...trigger, channelId: CHANNEL_ID },
    });
  }

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async register() {
      // Android 13 shows its prompt only when a channel exists.
      await createChannel();
      const request = { ios: { allowAlert: true, allowSound: true } };
      const status = await Notifications.requestPermissionsAsync(request);
      hasRequested = true;
      return toPermission(status);
    },
    onMessage: subscribeToTaps,
    scheduleRepeating: (notification) =>
      scheduleNotification(notification, createRepeatingTrigger(notification)),
    scheduleOnce: (notification) =>
      scheduleNotification(notification, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: notification.instant,
      }),
    async listRepeatingIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests
        .filter(({ content }) => content.data?.isRepeating)
        .map(({ identifier }) => identifier);
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
  };
}
