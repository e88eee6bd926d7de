import { type Entitlement, NO_ENTITLEMENT } from '@/domain/entitlement';

import type { Session } from '../database';
import { entitlement } from '../schema';

export async function findEntitlement(session: Session): Promise<Entitlement> {
  const [row] = await session.select().from(entitlement);
  if (!row) return NO_ENTITLEMENT;
  const { id: _id, ...fields } = row;
  return fields;
}

export async function saveEntitlement(
  session: Session,
  fields: Entitlement & { lastVerifiedAt: string },
): Promise<void> {
  await session
    .insert(entitlement)
    .values({ id: 1, ...fields })
    .onConflictDoUpdate({ target: entitlement.id, set: fields });
}
