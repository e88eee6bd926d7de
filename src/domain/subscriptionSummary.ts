import type { DateFormatter } from './dateFormat';
import { type Entitlement, hasPeriodEnded } from './entitlement';
import { PLAN_LABELS } from './subscriptionProducts';

export interface SubscriptionSummary {
  title: string;
  detail: string;
}

/** The status lines in Settings. The app does not know whether a subscription will renew. */
export function describeSubscription(
  entitlement: Entitlement,
  { formatDate }: DateFormatter,
  now: Date,
): SubscriptionSummary {
  const { status, plan, periodEndsAt } = entitlement;
  if (status === 'none') return { title: 'Free plan', detail: 'No assistant' };
  if (status === 'expired') return { title: 'Premium ended', detail: 'Your tasks stay' };

  const title = status === 'trial' ? 'Premium trial' : `Premium ${PLAN_LABELS[plan ?? 'monthly']}`;
  if (periodEndsAt === null || hasPeriodEnded(entitlement, now)) {
    return { title, detail: 'Renewal not confirmed yet' };
  }
  const prefix = status === 'trial' ? 'Ends' : 'Active until';
  return { title, detail: `${prefix} ${formatDate(periodEndsAt, now)}` };
}
