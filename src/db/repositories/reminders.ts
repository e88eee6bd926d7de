import { and, sql } from 'drizzle-orm';

import type { Reminder, ReminderTask } from '@/domain/reminderDiff';
import { REMINDER_LEAD_TIMES_MS } from '@/domain/reminders';

import type { Session } from '../database';
import { reminders, tasks } from '../schema';
import { insertRows, isIn } from '../sql';
import { findStoredTaskIds } from './taskQueries';

/** A literal, not a parameter, so that SQLite can use the partial index on open tasks. */
const IS_OPEN = sql`status != 'done'`;

export function findReminders(session: Session): Promise<Reminder[]> {
  return session.select().from(reminders);
}

/**
 * Returns the open tasks behind the soonest `reminderCount` reminders of each offset, and those of
 * the stored reminders. The result's size does not depend on the number of tasks.
 */
export function findReminderTasks(
  session: Session,
  now: Date,
  reminderCount: number,
): Promise<ReminderTask[]> {
  const soonestIdQueries = Object.values(REMINDER_LEAD_TIMES_MS).map((leadTimeMs) => {
    const minDueAt = new Date(now.getTime() + leadTimeMs).toISOString();
    return sql`SELECT id FROM (
      SELECT id FROM tasks WHERE ${IS_OPEN} AND due_at > ${minDueAt}
      ORDER BY due_at, id LIMIT ${reminderCount})`;
  });
  const isCandidate = sql`id IN (
    ${sql.join(soonestIdQueries, sql` UNION ALL `)}
    UNION ALL SELECT id FROM tasks WHERE snoozed_until > ${now.toISOString()}
    UNION ALL SELECT task_id FROM reminders)`;

  const { id, title, status, dueAt, snoozedUntil } = tasks;
  return session
    .select({ id, title, status, dueAt, snoozedUntil })
    .from(tasks)
    .where(and(isCandidate, IS_OPEN));
}

export async function hasOpenTaskDueAfter(session: Session, now: Date): Promise<boolean> {
  const rows = await session
    .select({ id: tasks.id })
    .from(tasks)
    .where(sql`${IS_OPEN} AND due_at > ${now.toISOString()}`)
    .limit(1);
  return rows.length > 0;
}

/** Stores `scheduled` and forgets `obsoleteIds`. Skips a task deleted while the OS was busy. */
export async function saveReminders(
  session: Session,
  scheduled: readonly Reminder[],
  obsoleteIds: readonly string[],
): Promise<void> {
  const replacedIds = [...obsoleteIds, ...scheduled.map((reminder) => reminder.id)];
  await session.delete(reminders).where(isIn(reminders.id, replacedIds));

  const taskIds = scheduled.flatMap((reminder) => reminder.taskId ?? []);
  const existingTaskIds = await findStoredTaskIds(session, taskIds);
  await insertRows(
    session,
    reminders,
    scheduled.filter(({ taskId }) => taskId === null || existingTaskIds.has(taskId)),
  );
}
