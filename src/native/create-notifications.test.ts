import * as ExpoNotifications from 'expo-notifications';

import { createNotifications } from './create-notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expo = jest.mocked(ExpoNotifications);
const REMINDER = { time: new Date(2027, 0, 14, 8), title: 'Title', body: 'Body' };
const getCallOrder = (mock: { mock: { invocationCallOrder: number[] } }) => mock.mock.invocationCallOrder[0]!;

function setPendingIdentifiers(identifiers: string[]) {
  expo.getAllScheduledNotificationsAsync.mockResolvedValue(identifiers.map((identifier) => ({ identifier })) as never);
}

beforeEach(() => {
  Object.values(expo).forEach((value) => jest.isMockFunction(value) && value.mockReset());
  setPendingIdentifiers([]);
});

it('creates the Android channel before it requests permission', async () => {
  expo.requestPermissionsAsync.mockResolvedValue({ status: 'granted' } as never);

  await createNotifications().requestPermission();

  expect(getCallOrder(expo.setNotificationChannelAsync)).toBeLessThan(getCallOrder(expo.requestPermissionsAsync));
});

it.each([
  { status: 'granted', granted: true, expected: true },
  { status: 'denied', granted: true, expected: false },
  { status: 'undetermined', granted: false, expected: false },
])('reads the status $status as $expected', async ({ expected, ...response }) => {
  expo.getPermissionsAsync.mockResolvedValue(response as never);

  expect(await createNotifications().hasPermission()).toBe(expected);
});

it('schedules a reminder with a one-off date trigger on its channel', async () => {
  await createNotifications().replaceReminders([REMINDER]);

  const [channelId] = expo.setNotificationChannelAsync.mock.calls[0]!;
  expect(expo.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: '2027-01-14',
    content: { title: 'Title', body: 'Body', sound: true },
    trigger: { type: 'date', date: REMINDER.time, channelId },
  });
});

it('cancels only the reminders of days that are no longer planned', async () => {
  setPendingIdentifiers(['2027-01-13', '2027-01-14']);

  await createNotifications().replaceReminders([REMINDER]);

  expect(expo.cancelScheduledNotificationAsync.mock.calls).toEqual([['2027-01-13']]);
});

it('schedules the new reminders before it cancels any', async () => {
  setPendingIdentifiers(['2027-01-13']);

  await createNotifications().replaceReminders([REMINDER]);

  expect(getCallOrder(expo.scheduleNotificationAsync)).toBeLessThan(
    getCallOrder(expo.cancelScheduledNotificationAsync),
  );
});

it('reports the tap that launched the app, and clears it', () => {
  expo.getLastNotificationResponse.mockReturnValue({} as never);
  const listener = jest.fn();

  createNotifications().subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(expo.clearLastNotificationResponse).toHaveBeenCalled();
});

it('reports a tap while the app is running', () => {
  const listener = jest.fn();
  createNotifications().subscribeToTaps(listener);

  expo.addNotificationResponseReceivedListener.mock.calls[0]![0]({} as never);

  expect(listener).toHaveBeenCalledTimes(1);
});
