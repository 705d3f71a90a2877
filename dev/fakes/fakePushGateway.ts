import type { NotificationPermission } from '~/domain/reminders';
import type {
  OneOffNotification,
  PushGateway,
  RepeatingNotification,
} from '~/services/pushGateway';

type MessageListener = Parameters<PushGateway['onMessage']>[0];

interface FakePushGateway extends PushGateway {
  permission: NotificationPermission;
  /** The user's answer to the permission prompt. */
  promptResult: NotificationPermission;
  /** The calls that change state, in order. */
  calls: { method: keyof PushGateway; id?: string }[];
  pendingNotifications: Map<string, RepeatingNotification | OneOffNotification>;
  /** Fires a tap. Without a listener, as in a cold start, the next listener receives it. */
  emitTap(route: string): void;
}

export function createFakePushGateway(): FakePushGateway {
  const listeners = new Set<MessageListener>();
  let launchRoute: string | undefined;

  const gateway: FakePushGateway = {
    permission: 'requestable',
    promptResult: 'granted',
    calls: [],
    pendingNotifications: new Map(),
    emitTap(route) {
      launchRoute = listeners.size === 0 ? route : undefined;
      listeners.forEach((listener) => listener({ route }));
    },
    getPermission: async () => gateway.permission,
    async register() {
      gateway.calls.push({ method: 'register' });
      if (gateway.permission === 'requestable') gateway.permission = gateway.promptResult;
      return gateway.permission;
    },
    onMessage(listener) {
      listeners.add(listener);
      if (launchRoute) gateway.emitTap(launchRoute);
      return () => void listeners.delete(listener);
    },
    async scheduleRepeating(notification) {
      gateway.calls.push({ method: 'scheduleRepeating', id: notification.id });
      gateway.pendingNotifications.set(notification.id, notification);
    },
    async scheduleOnce(notification) {
      gateway.calls.push({ method: 'scheduleOnce', id: notification.id });
      gateway.pendingNotifications.set(notification.id, notification);
    },
    listRepeatingIds: async () =>
      [...gateway.pendingNotifications.values()]
        .filter((notification) => 'time' in notification)
        .map(({ id }) => id),
    async cancel(id) {
      gateway.calls.push({ method: 'cancel', id });
      gateway.pendingNotifications.delete(id);
    },
    async cancelAll() {
      gateway.calls.push({ method: 'cancelAll' });
      gateway.pendingNotifications.clear();
    },
  };
  return gateway;
}
