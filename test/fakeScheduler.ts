import {
  MAX_PENDING_COUNTS,
  type NotificationContent,
  type NotificationPermission,
  type NotificationResponse,
  type Scheduler,
} from '@/services/scheduler';

const ANDROID_ALARM_LIMIT = 500;

interface FakeNotification extends NotificationContent {
  taskId: string | null;
  fireAt: string;
}

interface SchedulerCall {
  method: 'schedule' | 'cancel' | 'cancelAll' | 'requestPermission' | 'requestExactAlarms';
  /** The notification identifier, for `schedule` and `cancel`. */
  id?: string;
}

export interface FakeScheduler extends Scheduler {
  /** Every call that can change the state of the OS, oldest first. */
  readonly calls: SchedulerCall[];
  clearCalls(): void;
  /** The notifications that the OS lists as pending, soonest first. */
  getListed(): FakeNotification[];
  /** The listed notifications that will fire, soonest first. */
  getArmed(): FakeNotification[];
  getDelivered(): FakeNotification[];
  /** The options that create a scheduler in the same state. */
  getSnapshot(): Required<FakeSchedulerOptions>;
  setPermission(permission: Partial<NotificationPermission>): void;
  /** Sets the user's answer to the system prompt, which only an `undetermined` status shows. */
  setPromptAnswer(answer: 'granted' | 'denied'): void;
  setLatency(latencyMs: number): void;
  /** Disarms every alarm but keeps listing it, as a force-stop on Android does. */
  dropAlarms(): void;
  /** Fires the armed notification with `id`. */
  deliver(id: string): FakeNotification;
  /** Reports a tap. With no subscriber it waits for the first one, as on a cold start. */
  emitResponse(response: NotificationResponse): void;
}

export interface FakeSchedulerOptions {
  platform?: 'ios' | 'android';
  permission?: NotificationPermission;
  /** The notifications that are pending at the start. */
  notifications?: FakeNotification[];
}

/** An in-memory notification centre with the limits of `platform`. The permission starts granted. */
export function createFakeScheduler(options: FakeSchedulerOptions = {}): FakeScheduler {
  const { platform = 'ios', notifications = [] } = options;
  const calls: SchedulerCall[] = [];
  const listed = new Map(notifications.map((notification) => [notification.id, notification]));
  const delivered = new Map<string, FakeNotification>();
  const droppedIds = new Set<string>();
  const listeners = new Set<(response: NotificationResponse) => void>();
  let permission: NotificationPermission = options.permission ?? {
    status: 'granted',
    canScheduleExact: true,
  };
  let promptAnswer: 'granted' | 'denied' = 'granted';
  let latencyMs = 0;
  let launchResponse: NotificationResponse | null = null;

  async function simulateLatency(): Promise<void> {
    if (latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, latencyMs));
  }

  async function recordCall(call: SchedulerCall): Promise<void> {
    calls.push(call);
    await simulateLatency();
  }

  function getListed(): FakeNotification[] {
    return [...listed.values()].sort((a, b) => Date.parse(a.fireAt) - Date.parse(b.fireAt));
  }

  function enforceOsLimit(newId: string): void {
    if (listed.has(newId)) return;
    if (platform === 'android' && listed.size >= ANDROID_ALARM_LIMIT) {
      throw new Error(`Maximum limit of concurrent alarms ${ANDROID_ALARM_LIMIT} reached`);
    }
    // iOS discards silently, and its choice has varied. Discarding the soonest is the worst case.
    const soonest = listed.size >= MAX_PENDING_COUNTS.ios && platform === 'ios' && getListed()[0];
    if (soonest) listed.delete(soonest.id);
  }

  return {
    maxPendingCount: MAX_PENDING_COUNTS[platform],
    async schedule(taskId, fireAt, content) {
      await recordCall({ method: 'schedule', id: content.id });
      if (permission.status !== 'granted') return 'denied';
      enforceOsLimit(content.id);
      listed.set(content.id, { ...content, taskId, fireAt });
      droppedIds.delete(content.id);
      return 'scheduled';
    },
    async cancel(id) {
      await recordCall({ method: 'cancel', id });
      listed.delete(id);
    },
    async cancelAll() {
      await recordCall({ method: 'cancelAll' });
      listed.clear();
      delivered.clear();
    },
    async getPendingIds() {
      await simulateLatency();
      return [...listed.keys()];
    },
    async getPermission() {
      await simulateLatency();
      return permission;
    },
    async requestPermission() {
      await recordCall({ method: 'requestPermission' });
      if (permission.status === 'undetermined')
        permission = { ...permission, status: promptAnswer };
      return permission;
    },
    requestExactAlarms: () => recordCall({ method: 'requestExactAlarms' }),
    subscribeToResponses(listener) {
      listeners.add(listener);
      const response = launchResponse;
      launchResponse = null;
      if (response) listener(response);
      return () => void listeners.delete(listener);
    },

    calls,
    clearCalls: () => void calls.splice(0),
    getListed,
    getArmed: () => getListed().filter(({ id }) => !droppedIds.has(id)),
    getDelivered: () => [...delivered.values()],
    getSnapshot: () => ({ platform, permission, notifications: getListed() }),
    setPermission(changes) {
      permission = { ...permission, ...changes };
    },
    setPromptAnswer(answer) {
      promptAnswer = answer;
    },
    setLatency(value) {
      latencyMs = value;
    },
    dropAlarms: () => listed.forEach(({ id }) => droppedIds.add(id)),
    deliver(id) {
      const notification = listed.get(id);
      if (!notification || droppedIds.has(id)) throw new Error(`id=${id} is not armed`);
      listed.delete(id);
      delivered.set(id, notification);
      return notification;
    },
    emitResponse(response) {
      if (listeners.size === 0) launchResponse = response;
      listeners.forEach((listener) => listener(response));
    },
  };
}
