import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoScheduler } from './expoScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const native = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const CONTENT = { id: 'task-1:hour', title: 'Call the dentist', body: 'Due at 5:00 PM' };
const FIRE_AT = '2100-01-01T10:00:00.000Z';

function createResponse(actionIdentifier: string, data: object = { taskId: 'task-1' }) {
  const request = { identifier: CONTENT.id, content: { data } };
  return { actionIdentifier, notification: { date: 1, request } };
}

function subscribe() {
  const listener = jest.fn();
  createExpoScheduler().subscribeToResponses(listener);
  const [emitResponse] = native.addNotificationResponseReceivedListener.mock.lastCall;
  return { listener, emitResponse };
}

beforeEach(() => {
  jest.resetAllMocks();
  native.getPermissionsAsync.mockResolvedValue({ status: 'granted', canAskAgain: true });
  native.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: true });
  native.dismissNotificationAsync.mockResolvedValue(undefined);
  native.addNotificationResponseReceivedListener.mockReturnValue({ remove: jest.fn() });
});

describe('schedule', () => {
  it('schedules a reminder under its identifier, with actions that open the app', async () => {
    expect(await createExpoScheduler().schedule('task-1', FIRE_AT, CONTENT)).toBe('scheduled');

    const [request] = native.scheduleNotificationAsync.mock.lastCall;
    expect(request).toMatchObject({
      identifier: CONTENT.id,
      content: { title: CONTENT.title, body: CONTENT.body, data: { taskId: 'task-1' } },
      trigger: { type: 'date', date: Date.parse(FIRE_AT), channelId: 'reminders' },
    });
    const options = { opensAppToForeground: true };
    expect(native.setNotificationCategoryAsync).toHaveBeenCalledWith(
      request.content.categoryIdentifier,
      [
        { identifier: 'markDone', buttonTitle: 'Mark done', options },
        { identifier: 'snooze', buttonTitle: 'Snooze 15 min', options },
      ],
    );
  });

  it('gives the notice without a task no actions', async () => {
    await createExpoScheduler().schedule(null, FIRE_AT, CONTENT);
    const [{ content }] = native.scheduleNotificationAsync.mock.lastCall;
    expect(content).not.toHaveProperty('categoryIdentifier');
  });

  it('moves a fireAt that has just passed into the future', async () => {
    const startMs = Date.now();
    await createExpoScheduler().schedule('task-1', new Date(startMs).toISOString(), CONTENT);
    const [{ trigger }] = native.scheduleNotificationAsync.mock.lastCall;
    expect(trigger.date).toBeGreaterThan(startMs + 1000);
  });

  it('returns denied without scheduling or prompting', async () => {
    native.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });
    expect(await createExpoScheduler().schedule('task-1', FIRE_AT, CONTENT)).toBe('denied');
    expect(native.scheduleNotificationAsync).not.toHaveBeenCalled();
    expect(native.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

it('has the pending limit of the platform', () => {
  expect(createExpoScheduler().maxPendingCount).toBe(Platform.OS === 'ios' ? 64 : 200);
});

it('lists the pending identifiers', async () => {
  native.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'a' }]);
  expect(await createExpoScheduler().getPendingIds()).toEqual(['a']);
});

it('clears pending and delivered notifications in cancelAll', async () => {
  await createExpoScheduler().cancelAll();
  expect(native.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(native.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it('shows reminders while the app is in the foreground', async () => {
  createExpoScheduler();
  const [{ handleNotification }] = native.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

describe('subscribeToResponses', () => {
  it('reports the launch response once, although it also arrives as an event', () => {
    const response = createResponse('expo.modules.notifications.actions.DEFAULT');
    native.getLastNotificationResponse.mockReturnValue(response);
    const { listener, emitResponse } = subscribe();
    emitResponse(response);

    expect(listener.mock.calls).toEqual([[{ taskId: 'task-1', action: 'open' }]]);
    expect(native.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it.each(['markDone', 'snooze'])('reports %s and dismisses the notification', (action) => {
    const { listener, emitResponse } = subscribe();
    emitResponse(createResponse(action));

    expect(listener).toHaveBeenCalledWith({ taskId: 'task-1', action });
    expect(native.dismissNotificationAsync).toHaveBeenCalledWith(CONTENT.id);
  });

  it('reports a null taskId for the notice', () => {
    const { listener, emitResponse } = subscribe();
    emitResponse(createResponse('expo.modules.notifications.actions.DEFAULT', {}));
    expect(listener).toHaveBeenCalledWith({ taskId: null, action: 'open' });
  });
});

if (Platform.OS === 'android') {
  describe('Android permission', () => {
    it('creates the channel before the prompt', async () => {
      await createExpoScheduler().requestPermission();
      expect(native.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
        native.requestPermissionsAsync.mock.invocationCallOrder[0]!,
      );
    });

    it.each([
      ['undetermined', 'before the first prompt', 'denied', null],
      ['denied', 'after one refusal', 'denied', { importance: 6 }],
      ['denied', 'when the channel is turned off', 'granted', { importance: 2 }],
    ])('is %s %s', async (expectedStatus, _situation, status, channel) => {
      native.getPermissionsAsync.mockResolvedValue({ status, canAskAgain: true });
      native.getNotificationChannelAsync.mockResolvedValue(channel);
      expect((await createExpoScheduler().getPermission()).status).toBe(expectedStatus);
    });

    it('reports that exact alarms are off', async () => {
      native.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: false });
      expect((await createExpoScheduler().getPermission()).canScheduleExact).toBe(false);
    });
  });
}
