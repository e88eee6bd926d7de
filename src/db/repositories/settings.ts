import { sql } from 'drizzle-orm';

import { type Settings, settingsSchema } from '@/domain/settings';

import type { Session } from '../database';
import { settings } from '../schema';

export async function findSettings(session: Session): Promise<Settings> {
  const rows = await session.select().from(settings);
  return settingsSchema.parse(Object.fromEntries(rows.map(({ key, value }) => [key, value])));
}

export async function saveSettings(session: Session, values: Partial<Settings>): Promise<void> {
  await session
    .insert(settings)
    .values(Object.entries(values).map(([key, value]) => ({ key, value })))
    .onConflictDoUpdate({ target: settings.key, set: { value: sql`excluded.value` } });
}
