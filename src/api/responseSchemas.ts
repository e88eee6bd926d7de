import { z } from 'zod/v3';

import { ENTITLEMENT_STATUSES } from '@/domain/entitlement';
import { type Schema, timestampSchema } from '@/domain/schemas';
import { SUBSCRIPTION_PLANS } from '@/domain/subscriptionProducts';

import type { components } from './schema.generated';

export type ServerSchemas = components['schemas'];

/** A zod schema that yields the body which the OpenAPI file calls `Name`. */
export type SchemaOf<Name extends keyof ServerSchemas> = Schema<ServerSchemas[Name]>;

export const tokenPairSchema = z.object({
  access: z.string(),
  refresh: z.string(),
}) satisfies SchemaOf<'TokenPair'>;

export const verifiedEntitlementSchema = z.object({
  status: z.enum(ENTITLEMENT_STATUSES),
  plan: z.enum(SUBSCRIPTION_PLANS).nullable(),
  trialEndsAt: timestampSchema.nullable(),
  periodEndsAt: timestampSchema.nullable(),
  hasUsedTrial: z.boolean(),
}) satisfies SchemaOf<'Entitlement'>;

export type TokenPair = z.infer<typeof tokenPairSchema>;
export type VerifiedEntitlement = z.infer<typeof verifiedEntitlementSchema>;
