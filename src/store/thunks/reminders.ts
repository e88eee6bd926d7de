import {
  findReminders,
  findReminderTasks,
  hasOpenTaskDueAfter,
  saveReminders,
} from '@/db/repositories/reminders';
import { createDateFormatter } from '@/domain/dateFormat';
import { diffReminders, getReminderContent } from '@/domain/reminderDiff';
import { getDateFormatOptions } from '@/services/dateFormatOptions';
import type { NotificationPermission } from '@/services/scheduler';

import { remindersActions } from '../slices/remindersSlice';
import type { AppThunk } from '../store';

export type ReconciliationTrigger = 'change' | 'foreground' | 'launch';

/**
 * Makes the OS's pending notifications match the stored tasks. It is the only caller of
 * `Scheduler.schedule` and `cancel`. Never rejects: a failure sets `reminders.hasFailed`.
 */
export const reconcileReminders =
  (trigger: ReconciliationTrigger = 'change'): AppThunk =>
  async (dispatch, _getState, { reminderQueue }) => {
    // A reconciliation that has not started yet will see this change too.
    if (trigger === 'change' && reminderQueue.size > 0) return reminderQueue.onIdle();

    await reminderQueue.add(async () => {
      try {
        const permission = await dispatch(resolvePermission(trigger));
        await dispatch(applyReminderDiff(permission, trigger === 'launch'));
        dispatch(remindersActions.setHasFailed(false));
      } catch {
        dispatch(remindersActions.setHasFailed(true));
      }
    });
  };

/** Shows the system prompt, if the OS still allows one, and schedules what it permits. */
export const requestReminderPermission =
  (): AppThunk =>
  async (dispatch, _getState, { services }) => {
    dispatch(remindersActions.markPermissionRequested());
    await services.scheduler.requestPermission();
    await dispatch(reconcileReminders('foreground'));
  };

/** Reads the permission, and asks for it at the first change that leaves a task to remind of. */
const resolvePermission =
  (trigger: ReconciliationTrigger): AppThunk<Promise<NotificationPermission>> =>
  async (dispatch, getState, { database, services: { scheduler } }) => {
    let permission = await scheduler.getPermission();
    const { settings, reminders } = getState();
    const canAsk =
      trigger === 'change' &&
      permission.status === 'undetermined' &&
      settings.remindersEnabled &&
      !reminders.hasRequestedPermission;

    if (
      canAsk &&
      (await database.runExclusive((session) => hasOpenTaskDueAfter(session, new Date())))
    ) {
      permission = await scheduler.requestPermission();
      dispatch(remindersActions.markPermissionRequested());
    }
    dispatch(remindersActions.setPermission(permission));
    return permission;
  };

const applyReminderDiff =
  (permission: NotificationPermission, shouldRearm: boolean): AppThunk =>
  async (_dispatch, getState, { database, services: { scheduler, device } }) => {
    const { maxPendingCount } = scheduler;
    const pendingIds = await scheduler.getPendingIds();
    const isEnabled = getState().settings.remindersEnabled && permission.status === 'granted';
    const stored = await database.runExclusive(async (session) => {
      const now = new Date();
      return {
        now,
        storedReminders: await findReminders(session),
        tasks: isEnabled ? await findReminderTasks(session, now, maxPendingCount + 1) : [],
      };
    });

    const formatOptions = getDateFormatOptions(device);
    const { idsToCancel, remindersToSchedule, obsoleteIds } = diffReminders({
      ...stored,
      pendingIds,
      maxPendingCount,
      deviceKey: [...Object.values(formatOptions), permission.canScheduleExact].join('|'),
      shouldRearm,
    });

    // Cancelling first frees the slots that the new reminders need.
    for (const id of idsToCancel) await scheduler.cancel(id);

    const dateFormatter = createDateFormatter(formatOptions);
    for (const reminder of remindersToSchedule) {
      const task = stored.tasks.find(({ id }) => id === reminder.taskId);
      const content = getReminderContent(reminder, task, dateFormatter);
      await scheduler.schedule(reminder.taskId, reminder.fireAt, content);
    }

    if (remindersToSchedule.length > 0 || obsoleteIds.length > 0) {
      await database.write((session) => saveReminders(session, remindersToSchedule, obsoleteIds));
    }
  };
