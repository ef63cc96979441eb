import * as Notifications from 'expo-notifications';
import { AndroidImportance } from 'expo-notifications';

import { mockPlatform } from '../../__tests__/mockPlatform';
import { expoReminders } from '../expoReminders';

// jest-expo simulates Expo Go, where importing expo-notifications logs a warning.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const scheduledRequests = new Map<string, Notifications.NotificationRequestInput>();

function mockPermission(permission: { status: string; granted: boolean; canAskAgain: boolean }) {
  const response = {
    expires: 'never',
    ...permission,
  } as Notifications.NotificationPermissionsStatus;
  library.getPermissionsAsync.mockResolvedValue(response);
  return response;
}

function getScheduledTriggers() {
  return [...scheduledRequests.values()].map((request) => request.trigger);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockPlatform('android');
  mockPermission({ status: 'granted', granted: true, canAskAgain: true });
  scheduledRequests.clear();
  library.scheduleNotificationAsync.mockImplementation(async (request) => {
    const identifier = request.identifier ?? `generated-${scheduledRequests.size}`;
    scheduledRequests.set(identifier, request);
    return identifier;
  });
  library.cancelScheduledNotificationAsync.mockImplementation(async (identifier) => {
    scheduledRequests.delete(identifier);
  });
});

describe('scheduleReminder', () => {
  test('uses a daily trigger with an explicit type', async () => {
    await expoReminders.scheduleReminder('09:05');
    expect(getScheduledTriggers()).toEqual([
      { type: 'daily', hour: 9, minute: 5, channelId: 'daily-reminder' },
    ]);
  });

  test('replaces the previous reminder', async () => {
    await expoReminders.scheduleReminder('09:00');
    await expoReminders.scheduleReminder('22:00');
    expect(getScheduledTriggers()).toMatchObject([{ hour: 22, minute: 0 }]);
  });

  test('does not name the subject of the app', async () => {
    await expoReminders.scheduleReminder('09:00');
    expect(JSON.stringify([...scheduledRequests.values()])).not.toMatch(
      /talk|conversation|anxi|social|journal|streak/i,
    );
  });

  test('suppresses the notification in the foreground', async () => {
    await expoReminders.scheduleReminder('09:00');
    const handler = library.setNotificationHandler.mock.lastCall?.[0];
    expect(await handler?.handleNotification({} as Notifications.Notification)).toEqual({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    });
  });

  test('creates no channel on iOS', async () => {
    mockPlatform('ios');
    await expoReminders.scheduleReminder('09:00');
    expect(library.setNotificationChannelAsync).not.toHaveBeenCalled();
  });

  test('can be retried after a rejection', async () => {
    library.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed to schedule'));
    await expect(expoReminders.scheduleReminder('09:00')).rejects.toThrow('Failed to schedule');
    await expoReminders.scheduleReminder('09:00');
    expect(scheduledRequests.size).toBe(1);
  });
});

describe('cancelReminder', () => {
  test('removes a reminder whose scheduling is still in progress', async () => {
    await Promise.all([expoReminders.scheduleReminder('09:00'), expoReminders.cancelReminder()]);
    expect(scheduledRequests.size).toBe(0);
  });

  test('dismisses a delivered reminder', async () => {
    await expoReminders.cancelReminder();
    expect(library.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});

describe('requestPermission', () => {
  test("prompts when Android reports 'denied' before the first prompt", async () => {
    mockPermission({ status: 'denied', granted: false, canAskAgain: true });
    library.requestPermissionsAsync.mockImplementationOnce(async () =>
      mockPermission({ status: 'granted', granted: true, canAskAgain: true }),
    );
    expect(await expoReminders.requestPermission()).toBe(true);
  });

  test('creates the channel before prompting', async () => {
    mockPermission({ status: 'undetermined', granted: false, canAskAgain: true });
    await expoReminders.requestPermission();
    const [channelOrder] = library.setNotificationChannelAsync.mock.invocationCallOrder;
    const [promptOrder = 0] = library.requestPermissionsAsync.mock.invocationCallOrder;
    expect(channelOrder).toBeLessThan(promptOrder);
  });

  test('resolves to false without prompting after a permanent denial', async () => {
    mockPermission({ status: 'denied', granted: false, canAskAgain: false });
    expect(await expoReminders.requestPermission()).toBe(false);
    expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('hasPermission', () => {
  test('is true before the channel exists', async () => {
    library.getNotificationChannelAsync.mockResolvedValueOnce(null);
    expect(await expoReminders.hasPermission()).toBe(true);
  });

  test('is false when the channel is blocked', async () => {
    library.getNotificationChannelAsync.mockResolvedValueOnce({
      importance: AndroidImportance.NONE,
    } as Notifications.NotificationChannel);
    expect(await expoReminders.hasPermission()).toBe(false);
  });

  test('is false when the permission is granted but notifications are disabled', async () => {
    mockPermission({ status: 'denied', granted: true, canAskAgain: true });
    expect(await expoReminders.hasPermission()).toBe(false);
  });
});
