import { DAY_MS } from '@/constants/time';

import type { DateFormatter } from './dateFormat';
import { getFireTimeMs, planReminders, type ReminderOffset } from './reminders';
import type { Task } from './task';

const REFILL_NOTICE_ID = 'refill-notice';

/** Android lists an alarm forever after a force-stop drops it. Past this delay it is dead. */
const MAX_DELIVERY_DELAY_MS = DAY_MS;

/** A notification handed to the OS. `taskId` and `offset` are null for the refill notice. */
export interface Reminder {
  /** Also the OS notification identifier. */
  id: string;
  taskId: string | null;
  offset: ReminderOffset | null;
  fireAt: string;
  /** Differs whenever the notification would differ in text or precision. */
  contentKey: string;
}

export type ReminderTask = Pick<Task, 'id' | 'title' | 'status' | 'dueAt' | 'snoozedUntil'>;

export interface ReminderDiffInput {
  /** Every open task that can have a reminder among the soonest, and those of `storedReminders`. */
  tasks: readonly ReminderTask[];
  storedReminders: readonly Reminder[];
  pendingIds: readonly string[];
  maxPendingCount: number;
  /** Identifies the time zone, clock format and alarm precision. */
  deviceKey: string;
  /** Schedules unchanged reminders again, since the OS can list alarms that it has dropped. */
  shouldRearm: boolean;
  now: Date;
}

export interface ReminderDiff {
  idsToCancel: string[];
  remindersToSchedule: Reminder[];
  /** Stored reminders that are no longer pending once `idsToCancel` are cancelled. */
  obsoleteIds: string[];
}

/** Returns the scheduler calls that make the OS match `planReminders`. */
export function diffReminders(input: ReminderDiffInput): ReminderDiff {
  const tasksById = new Map(input.tasks.map((task) => [task.id, task]));
  const storedById = new Map(input.storedReminders.map((reminder) => [reminder.id, reminder]));
  const pendingIds = new Set(input.pendingIds);

  const lateReminders = input.storedReminders.filter(
    (reminder) => pendingIds.has(reminder.id) && isAwaitingDelivery(reminder, tasksById, input.now),
  );
  const slotCount = input.maxPendingCount - lateReminders.length;
  const expectedReminders = getExpectedReminders(input, tasksById, slotCount);
  const keptIds = new Set([...lateReminders, ...expectedReminders].map((reminder) => reminder.id));

  const isScheduled = ({ id, fireAt, contentKey }: Reminder): boolean => {
    const stored = storedById.get(id);
    return pendingIds.has(id) && stored?.fireAt === fireAt && stored.contentKey === contentKey;
  };

  return {
    idsToCancel: input.pendingIds.filter((id) => !keptIds.has(id)),
    remindersToSchedule: expectedReminders.filter(
      (reminder) => input.shouldRearm || !isScheduled(reminder),
    ),
    obsoleteIds: [...storedById.keys()].filter((id) => !keptIds.has(id)),
  };
}

function isAwaitingDelivery(
  { taskId, offset, fireAt }: Reminder,
  tasksById: ReadonlyMap<string, ReminderTask>,
  now: Date,
): boolean {
  const task = taskId === null ? undefined : tasksById.get(taskId);
  if (!task || offset === null) return false;
  const fireAtMs = Date.parse(fireAt);
  const delayMs = now.getTime() - fireAtMs;
  return (
    delayMs >= 0 && delayMs <= MAX_DELIVERY_DELAY_MS && getFireTimeMs(task, offset) === fireAtMs
  );
}

/** When the reminders exceed `slotCount`, the last slot holds the refill notice. */
function getExpectedReminders(
  { tasks, now, deviceKey }: ReminderDiffInput,
  tasksById: ReadonlyMap<string, ReminderTask>,
  slotCount: number,
): Reminder[] {
  const plan = planReminders(tasks, now, slotCount + 1);
  const noticeIndex = plan.length > slotCount ? slotCount - 1 : null;

  return plan.slice(0, slotCount).map(({ taskId, offset, fireAt }, index): Reminder => {
    if (index === noticeIndex) {
      return { id: REFILL_NOTICE_ID, taskId: null, offset: null, fireAt, contentKey: deviceKey };
    }
    const task = tasksById.get(taskId);
    const contentKey = `${deviceKey}|${task?.dueAt}|${task?.title}`;
    return { id: `${taskId}:${offset}`, taskId, offset, fireAt, contentKey };
  });
}

/** Returns the notification's text. It names the due time, since delivery can be late. */
export function getReminderContent(
  { id, fireAt }: Reminder,
  task: ReminderTask | undefined,
  dateFormatter: DateFormatter,
): { id: string; title: string; body: string } {
  if (!task?.dueAt) {
    return {
      id,
      title: 'More tasks are coming up',
      body: 'Open Lanewise to keep your reminders coming.',
    };
  }
  const dueText = dateFormatter.formatDateTime(task.dueAt, new Date(fireAt));
  return { id, title: task.title, body: `Due ${dueText}` };
}
