import * as Notifications from 'expo-notifications';

import { createPushGateway } from './pushGateway';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const CONTENT = { id: 'id-1', title: 'Title', body: 'Body', route: '/habits' };

let gateway;

const listRequests = () => Notifications.scheduleNotificationAsync.mock.calls.flat();
const createResponse = (route) => ({ notification: { request: { content: { data: { route } } } } });

beforeEach(() => {
  jest.resetAllMocks();
  gateway = createPushGateway('android');
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'requestable'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (status, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await gateway.getPermission()).toBe(expectedPermission);
});

it('creates the Android channel before it asks for permission', async () => {
  Notifications.requestPermissionsAsync.mockImplementation(async () => ({
    granted: Notifications.setNotificationChannelAsync.mock.calls.length === 1,
  }));

  expect(await gateway.register()).toBe('granted');
});

it('reports a refusal as denied although Android would prompt again', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await gateway.register()).toBe('denied');
});

it('schedules a daily trigger by wall-clock time', async () => {
  await gateway.scheduleRepeating({ ...CONTENT, time: '15:05' });

  expect(listRequests()).toMatchObject([
    { identifier: 'id-1', trigger: { type: 'daily', hour: 15, minute: 5, channelId: 'reminders' } },
  ]);
});

it('converts Sunday to weekday 1', async () => {
  await gateway.scheduleRepeating({ ...CONTENT, time: '08:00', weekday: 0 });

  expect(listRequests()[0].trigger).toMatchObject({ type: 'weekly', weekday: 1 });
});

it('schedules a one-off notification at its instant', async () => {
  const instant = new Date('2026-06-04T10:00:00Z');

  await gateway.scheduleOnce({ ...CONTENT, instant });

  expect(listRequests()[0].trigger).toMatchObject({ type: 'date', date: instant });
});

it('omits one-off notifications from the repeating ids', async () => {
  await gateway.scheduleRepeating({ ...CONTENT, time: '08:00' });
  await gateway.scheduleOnce({ ...CONTENT, id: 'timer', instant: new Date() });
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue(listRequests());

  expect(await gateway.listRepeatingIds()).toEqual(['id-1']);
});

it('removes pending and delivered notifications in cancelAll', async () => {
  await gateway.cancelAll();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it('reports and clears the tap that started the app', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(createResponse('/goals/1'));

  gateway.onMessage(listener);

  expect(listener.mock.calls).toEqual([[{ route: '/goals/1' }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it.each([
  ['/habits/1', 1],
  ['https://example.com', 0],
  ['//example.com', 0],
  [undefined, 0],
])('reports a tap with the route %s %d times', (route, expectedCount) => {
  const listener = jest.fn();
  gateway.onMessage(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(createResponse(route));

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
