import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getExactAlarmPermissionsAsync,
  getLastNotificationResponse,
  getNotificationChannelAsync,
  getPermissionsAsync,
  type NotificationResponse as ExpoResponse,
  requestExactAlarmPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationCategoryAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { PermissionStatus } from '../permission';
import {
  MAX_PENDING_COUNTS,
  type NotificationAction,
  type NotificationPermission,
  type NotificationResponse,
  type Scheduler,
} from '../scheduler';

const CHANNEL_ID = 'reminders';
const CATEGORY_ID = 'taskReminder';
const ACTION_TITLES = { markDone: 'Mark done', snooze: 'Snooze 15 min' };
/** iOS truncates a date trigger to whole seconds, then rejects it unless it is in the future. */
const MIN_DELAY_MS = 2_000;

async function registerChannelAndActions(): Promise<void> {
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Task reminders',
      importance: AndroidImportance.HIGH,
    });
  }
  await setNotificationCategoryAsync(
    CATEGORY_ID,
    Object.entries(ACTION_TITLES).map(([identifier, buttonTitle]) => ({
      identifier,
      buttonTitle,
      options: { opensAppToForeground: true },
    })),
  );
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  const { status, canAskAgain } = await getPermissionsAsync();
  if (Platform.OS !== 'android') return status;

  const channel = await getNotificationChannelAsync(CHANNEL_ID);
  // The user can turn off the channel while the app's permission stays granted.
  if (channel?.importance === AndroidImportance.NONE) return 'denied';
  // Android 13 reports `denied` with `canAskAgain` both before the first prompt and after one
  // refusal. The channel is created just before that prompt, so it tells the two apart.
  return status === 'denied' && canAskAgain && !channel ? 'undetermined' : status;
}

async function getPermission(): Promise<NotificationPermission> {
  const [status, exactAlarms] = await Promise.all([
    getPermissionStatus(),
    getExactAlarmPermissionsAsync(),
  ]);
  return { status, canScheduleExact: exactAlarms.granted };
}

function parseAction(actionIdentifier: string): NotificationAction {
  return actionIdentifier === 'markDone' || actionIdentifier === 'snooze'
    ? actionIdentifier
    : 'open';
}

export function createExpoScheduler(): Scheduler {
  let isRegistered = false;
  let lastResponseKey: string | null = null;

  async function ensureRegistered(): Promise<void> {
    if (!isRegistered) await registerChannelAndActions();
    isRegistered = true;
  }

  function reportResponse(
    { actionIdentifier, notification }: ExpoResponse,
    listener: (response: NotificationResponse) => void,
  ): void {
    clearLastNotificationResponse();
    const { identifier, content } = notification.request;
    // A tap that coincides with the subscription arrives as both the last response and an event.
    const responseKey = `${identifier} ${notification.date} ${actionIdentifier}`;
    if (responseKey === lastResponseKey) return;
    lastResponseKey = responseKey;

    // Android leaves the notification in the shade after a tap on an action.
    dismissNotificationAsync(identifier).catch(console.warn);
    const taskId = content.data?.taskId;
    listener({
      taskId: typeof taskId === 'string' ? taskId : null,
      action: parseAction(actionIdentifier),
    });
  }

  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    maxPendingCount: MAX_PENDING_COUNTS[Platform.OS === 'ios' ? 'ios' : 'android'],
    getPermission,

    async schedule(taskId, fireAt, { id, title, body }) {
      if ((await getPermissionStatus()) !== 'granted') return 'denied';
      await ensureRegistered();
      const taskContent = taskId !== null && { data: { taskId }, categoryIdentifier: CATEGORY_ID };
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, ...taskContent },
        trigger: {
          type: SchedulableTriggerInputTypes.DATE,
          date: Math.max(Date.parse(fireAt), Date.now() + MIN_DELAY_MS),
          channelId: CHANNEL_ID,
        },
      });
      return 'scheduled';
    },

    cancel: (id) => cancelScheduledNotificationAsync(id),

    async cancelAll() {
      await cancelAllScheduledNotificationsAsync();
      await dismissAllNotificationsAsync();
    },

    async getPendingIds() {
      const requests = await getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },

    async requestPermission() {
      await ensureRegistered();
      await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return getPermission();
    },

    async requestExactAlarms() {
      await requestExactAlarmPermissionsAsync();
    },

    subscribeToResponses(listener) {
      const subscription = addNotificationResponseReceivedListener((response) =>
        reportResponse(response, listener),
      );
      const launchResponse = getLastNotificationResponse();
      if (launchResponse) reportResponse(launchResponse, listener);
      return () => subscription.remove();
    },
  };
}
