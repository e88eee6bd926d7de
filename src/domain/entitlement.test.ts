import {
  applyOfflineGrace,
  type Entitlement,
  expireEntitlement,
  isPremium,
  isTrialOffered,
  NO_ENTITLEMENT,
} from './entitlement';
import { getYearlySavingsPercent, type SubscriptionProduct } from './subscriptionProducts';

const ACTIVE: Entitlement = {
  ...NO_ENTITLEMENT,
  status: 'active',
  plan: 'monthly',
  periodEndsAt: '2027-03-12T12:00:00.000Z',
};
const YEARLY: SubscriptionProduct = {
  plan: 'yearly',
  displayPrice: '$39.99',
  price: 39.99,
  currency: 'USD',
  isTrialEligible: true,
};

describe('applyOfflineGrace', () => {
  it.each([
    ['2027-03-12T11:00:00.000Z', true],
    ['2027-03-15T12:00:00.000Z', true],
    ['2027-03-15T12:00:00.001Z', false],
  ])('at %s gives isPremium=%s', (now, expected) => {
    expect(isPremium(applyOfflineGrace(ACTIVE, new Date(now)))).toBe(expected);
  });

  it('gives no grace to an entitlement that the server expired', () => {
    const refunded = expireEntitlement(ACTIVE);
    expect(applyOfflineGrace(refunded, new Date('2027-03-01')).status).toBe('expired');
  });

  it('leaves a user who never subscribed at none', () => {
    expect(applyOfflineGrace(NO_ENTITLEMENT, new Date()).status).toBe('none');
  });
});

describe('isTrialOffered', () => {
  it.each([
    { isTrialEligible: true, hasUsedTrial: false, expected: true },
    { isTrialEligible: true, hasUsedTrial: true, expected: false },
    { isTrialEligible: false, hasUsedTrial: false, expected: false },
  ])('%j', ({ isTrialEligible, hasUsedTrial, expected }) => {
    const product = { ...YEARLY, isTrialEligible };
    expect(isTrialOffered(product, { ...NO_ENTITLEMENT, hasUsedTrial })).toBe(expected);
  });
});

describe('getYearlySavingsPercent', () => {
  it.each([
    [4.99, 33],
    [3.33, null],
  ])('with a monthly price of %d returns %s', (price, expected) => {
    expect(getYearlySavingsPercent([YEARLY, { ...YEARLY, plan: 'monthly', price }])).toBe(expected);
  });
});
