import type { PermissionStatus } from './permission';

/** iOS keeps 64 pending notifications. Android throws past 500 alarms; 200 leaves a margin. */
export const MAX_PENDING_COUNTS = { ios: 64, android: 200 } as const;

export interface NotificationContent {
  /** The OS identifier. Scheduling an `id` again replaces its pending notification. */
  id: string;
  title: string;
  body: string;
}

export interface NotificationPermission {
  status: PermissionStatus;
  /** False when Android's exact-alarm permission is off, so reminders can arrive late. */
  canScheduleExact: boolean;
}

export type NotificationAction = 'open' | 'markDone' | 'snooze';

export interface NotificationResponse {
  taskId: string | null;
  action: NotificationAction;
}

/** Local notifications. */
export interface Scheduler {
  readonly maxPendingCount: number;
  /**
   * Schedules `content` for the ISO instant `fireAt`. A null `taskId` is the notice that asks the
   * user to open the app, which has no actions. Never prompts: returns `denied` unless the
   * permission is already granted.
   */
  schedule(
    taskId: string | null,
    fireAt: string,
    content: NotificationContent,
  ): Promise<'scheduled' | 'denied'>;
  /** Cancels a pending notification. An unknown `id` is ignored. */
  cancel(id: string): Promise<void>;
  /** Cancels every pending notification and dismisses every delivered one. */
  cancelAll(): Promise<void>;
  /** Android also lists notifications whose alarm it has dropped, as after a force-stop. */
  getPendingIds(): Promise<string[]>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Opens Android's exact-alarm setting. Read the result with `getPermission` on return. */
  requestExactAlarms(): Promise<void>;
  /**
   * Reports each tap on a notification or one of its actions once, including the tap that launched
   * the app. Returns the function that unsubscribes.
   */
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void;
}
