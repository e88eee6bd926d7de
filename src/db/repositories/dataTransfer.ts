import { sql } from 'drizzle-orm';

import type { UserData } from '@/domain/exportFormat';
import type { ImportPlan } from '@/domain/importPlan';

import type { Session } from '../database';
import { aiRequests } from '../schema';
import { insertRows } from '../sql';
import { deleteAiRequests, findAiRequests } from './aiRequests';
import { findLabels, insertLabels } from './labels';
import { findSettings, saveSettings } from './settings';
import { findTasks } from './taskQueries';
import { writeTaskChanges } from './taskWrites';

const TASKS_PER_BATCH = 500;

export async function findUserData(session: Session): Promise<UserData> {
  return {
    ...(await findLabels(session)),
    settings: await findSettings(session),
    tasks: await findTasks(session),
    assistantHistory: await findAiRequests(session),
  };
}

/** Stores `plan` and reports the written share of its tasks. The caller holds a transaction. */
export async function writeImportPlan(
  session: Session,
  { createdLabels, taskChanges, assistantHistory, settings }: ImportPlan,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  // A task can depend on one in a later batch. The pragma ends with the transaction.
  await session.run(sql`PRAGMA defer_foreign_keys = ON`);
  await insertLabels(session, createdLabels);
  for (let start = 0; start < taskChanges.length; start += TASKS_PER_BATCH) {
    await writeTaskChanges(session, taskChanges.slice(start, start + TASKS_PER_BATCH));
    onProgress?.(Math.min(1, (start + TASKS_PER_BATCH) / taskChanges.length));
  }

  if (settings) await saveSettings(session, settings);
  if (assistantHistory) {
    // The history is listed in reverse insertion order.
    await deleteAiRequests(session);
    await insertRows(session, aiRequests, [...assistantHistory].reverse());
  }
}
