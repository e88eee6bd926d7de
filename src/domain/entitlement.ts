import { addHours } from 'date-fns/addHours';
import { isAfter } from 'date-fns/isAfter';

import type { SubscriptionPlan, SubscriptionProduct } from './subscriptionProducts';

export const ENTITLEMENT_STATUSES = ['none', 'trial', 'active', 'expired'] as const;
export type EntitlementStatus = (typeof ENTITLEMENT_STATUSES)[number];

export interface Entitlement {
  status: EntitlementStatus;
  plan: SubscriptionPlan | null;
  trialEndsAt: string | null;
  periodEndsAt: string | null;
  hasUsedTrial: boolean;
  /** Null until the server has verified a receipt. */
  lastVerifiedAt: string | null;
}

export const NO_ENTITLEMENT: Entitlement = {
  status: 'none',
  plan: null,
  trialEndsAt: null,
  periodEndsAt: null,
  hasUsedTrial: false,
  lastVerifiedAt: null,
};

const OFFLINE_GRACE_HOURS = 3 * 24;

export function isPremium({ status }: Entitlement): boolean {
  return status === 'trial' || status === 'active';
}

export function expireEntitlement(entitlement: Entitlement): Entitlement {
  return isPremium(entitlement) ? { ...entitlement, status: 'expired' } : entitlement;
}

export function hasPeriodEnded({ periodEndsAt }: Entitlement, now: Date): boolean {
  return periodEndsAt === null || isAfter(now, periodEndsAt);
}

/** Without a new verification, a cached entitlement holds until `periodEndsAt` plus 3 days. */
export function applyOfflineGrace(entitlement: Entitlement, now: Date): Entitlement {
  const isLapsed = hasPeriodEnded(entitlement, addHours(now, -OFFLINE_GRACE_HOURS));
  return isLapsed ? expireEntitlement(entitlement) : entitlement;
}

/** The trial is offered once per store account and once per install. */
export function isTrialOffered(product: SubscriptionProduct, entitlement: Entitlement): boolean {
  return product.isTrialEligible && !entitlement.hasUsedTrial;
}
