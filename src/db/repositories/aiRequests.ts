import { desc, eq, notInArray, sql } from 'drizzle-orm';

import { type AiRequest, MAX_AI_REQUEST_COUNT } from '@/domain/aiRequest';

import type { Session } from '../database';
import { aiRequests } from '../schema';

/** Insertion order, which a change of the device's clock cannot disturb. */
const NEWEST_FIRST = desc(sql`rowid`);

export function findAiRequests(session: Session): Promise<AiRequest[]> {
  return session.select().from(aiRequests).orderBy(NEWEST_FIRST);
}

/** Inserts `request` and deletes all but the newest `MAX_AI_REQUEST_COUNT` rows. */
export async function insertAiRequest(session: Session, request: AiRequest): Promise<void> {
  await session.insert(aiRequests).values(request);
  const newestIds = session
    .select({ id: aiRequests.id })
    .from(aiRequests)
    .orderBy(NEWEST_FIRST)
    .limit(MAX_AI_REQUEST_COUNT);
  await session.delete(aiRequests).where(notInArray(aiRequests.id, newestIds));
}

export async function updateAiRequest(
  session: Session,
  id: string,
  fields: Partial<Pick<AiRequest, 'prompt' | 'status' | 'errorMessage'>>,
): Promise<void> {
  await session.update(aiRequests).set(fields).where(eq(aiRequests.id, id));
}

export async function failPendingAiRequests(session: Session, errorMessage: string): Promise<void> {
  await session
    .update(aiRequests)
    .set({ status: 'failed', errorMessage })
    .where(eq(aiRequests.status, 'pending'));
}

export async function deleteAiRequests(session: Session): Promise<void> {
  await session.delete(aiRequests);
}
