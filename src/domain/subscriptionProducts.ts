export const SUBSCRIPTION_PLANS = ['yearly', 'monthly'] as const;
export type SubscriptionPlan = (typeof SUBSCRIPTION_PLANS)[number];

export const PLAN_LABELS: Record<SubscriptionPlan, string> = {
  yearly: 'Yearly',
  monthly: 'Monthly',
};

export interface SubscriptionProduct {
  plan: SubscriptionPlan;
  /** The recurring price as the store formats it for the user's region. */
  displayPrice: string;
  price: number;
  /** ISO 4217 code. */
  currency: string;
  /** True when the store account is eligible for the free introductory offer. */
  isTrialEligible: boolean;
}

/** The whole percentage that the yearly plan saves over 12 monthly payments, or null if none. */
export function getYearlySavingsPercent(products: SubscriptionProduct[]): number | null {
  const yearly = products.find(({ plan }) => plan === 'yearly');
  const monthly = products.find(({ plan }) => plan === 'monthly');
  if (!yearly || !monthly || monthly.price <= 0) return null;
  const percent = Math.floor((1 - yearly.price / (12 * monthly.price)) * 100);
  return percent > 0 ? percent : null;
}

/** One twelfth of the yearly `product`'s price, in its currency. */
export function formatMonthlyEquivalent(product: SubscriptionProduct, locale?: string): string {
  const format = new Intl.NumberFormat(locale, { style: 'currency', currency: product.currency });
  return format.format(product.price / 12);
}

export function describeRenewalTerms(product: SubscriptionProduct, hasTrial: boolean): string {
  const price = `${product.displayPrice} a ${product.plan === 'yearly' ? 'year' : 'month'}`;
  const offer = hasTrial ? `Free for 3 days, then ${price}` : price;
  return `${offer}. Renews automatically until you cancel in your store account.`;
}
