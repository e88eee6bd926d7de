import * as Iap from 'expo-iap';

import { createExpoBilling } from './expoBilling';

jest.mock('expo-iap', () => ({
  ErrorCode: {
    UserCancelled: 'user-cancelled',
    DeferredPayment: 'deferred-payment',
    Pending: 'pending',
  },
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getTransactionJwsIOS: jest.fn(),
  isEligibleForIntroOfferIOS: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  purchaseErrorListener: jest.fn(),
}));

const iap = Iap as unknown as Record<keyof typeof Iap, jest.Mock>;
const PRODUCT_ID = 'lanewise.premium.yearly';

const PAID_PHASE = {
  formattedPrice: '39,99 €',
  priceAmountMicros: '39990000',
  priceCurrencyCode: 'EUR',
};
const FREE_PHASE = { formattedPrice: 'Free', priceAmountMicros: '0', priceCurrencyCode: 'EUR' };
const PLAY_PRODUCT = {
  id: PRODUCT_ID,
  type: 'subs',
  platform: 'android',
  displayPrice: 'Free',
  subscriptionOffers: [
    {
      offerTokenAndroid: 'trial',
      pricingPhasesAndroid: { pricingPhaseList: [FREE_PHASE, PAID_PHASE] },
    },
    { offerTokenAndroid: 'base', pricingPhasesAndroid: { pricingPhaseList: [PAID_PHASE] } },
  ],
};
const PLAY_PURCHASE = {
  productId: PRODUCT_ID,
  store: 'google',
  purchaseState: 'purchased',
  purchaseToken: 'token',
  transactionDate: 1,
};

/** Makes the store answer `requestPurchase` through the listener called `listenerName`. */
function emitOnRequest(
  listenerName: 'purchaseUpdatedListener' | 'purchaseErrorListener',
  event: object,
) {
  iap.requestPurchase.mockImplementation(async () => {
    iap[listenerName].mock.calls.forEach(([listener]) => listener(event));
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  iap.initConnection.mockResolvedValue(true);
  iap.fetchProducts.mockResolvedValue([PLAY_PRODUCT]);
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.purchaseUpdatedListener.mockReturnValue({ remove() {} });
  iap.purchaseErrorListener.mockReturnValue({ remove() {} });
});

it("shows Play's recurring price, not the trial's", async () => {
  const [product] = await createExpoBilling().getProducts();
  expect(product).toMatchObject({ displayPrice: '39,99 €', price: 39.99, isTrialEligible: true });
});

it.each([true, false])("follows the App Store's eligibility=%s", async (isEligible) => {
  const offer = { introductoryPricePaymentModeIOS: 'free-trial', subscriptionGroupIdIOS: '1' };
  iap.fetchProducts.mockResolvedValue([{ type: 'subs', platform: 'ios', price: 39.99, ...offer }]);
  iap.isEligibleForIntroOfferIOS.mockResolvedValue(isEligible);
  const [product] = await createExpoBilling().getProducts();
  expect(product?.isTrialEligible).toBe(isEligible);
});

it.each([
  [true, 'trial'],
  [false, 'base'],
])('with withTrial=%s buys the %s offer', async (withTrial, offerToken) => {
  emitOnRequest('purchaseUpdatedListener', PLAY_PURCHASE);
  const result = await createExpoBilling().purchase('yearly', { withTrial });
  expect(result).toEqual({ status: 'purchased', receipt: { store: 'google', receipt: 'token' } });
  expect(iap.requestPurchase.mock.calls[0][0].request.google.subscriptionOffers).toEqual([
    { sku: PRODUCT_ID, offerToken },
  ]);
  expect(iap.finishTransaction).not.toHaveBeenCalled();
});

it.each([
  ['cancelled', 'purchaseErrorListener', { code: 'user-cancelled' }],
  ['pending', 'purchaseErrorListener', { code: 'deferred-payment' }],
  ['failed', 'purchaseErrorListener', { code: 'network-error' }],
  ['pending', 'purchaseUpdatedListener', { ...PLAY_PURCHASE, purchaseState: 'pending' }],
] as const)('returns %s from %s', async (status, listenerName, event) => {
  emitOnRequest(listenerName, event);
  expect(await createExpoBilling().purchase('yearly', { withTrial: true })).toEqual({ status });
});

it('does not sell a second subscription to a Play account that has one', async () => {
  iap.getAvailablePurchases.mockResolvedValue([PLAY_PURCHASE]);
  const result = await createExpoBilling().purchase('monthly', { withTrial: false });
  expect(result).toMatchObject({ status: 'purchased' });
  expect(iap.requestPurchase).not.toHaveBeenCalled();
});

it('replaces a bare Apple transaction id with its JWS', async () => {
  iap.getAvailablePurchases.mockResolvedValue([
    { ...PLAY_PURCHASE, store: 'apple', purchaseToken: '7' },
  ]);
  iap.getTransactionJwsIOS.mockResolvedValue('a.b.c');
  expect(await createExpoBilling().getCurrentReceipt()).toEqual({
    store: 'apple',
    receipt: 'a.b.c',
  });
});

it('finishes a purchase as non-consumable', async () => {
  iap.getAvailablePurchases.mockResolvedValue([PLAY_PURCHASE]);
  const billing = createExpoBilling();
  await billing.finishPurchase((await billing.getCurrentReceipt())!);
  expect(iap.finishTransaction).toHaveBeenCalledWith({
    purchase: PLAY_PURCHASE,
    isConsumable: false,
  });
});

it('connects again after a failed connection', async () => {
  iap.initConnection.mockRejectedValueOnce(new Error('offline'));
  const billing = createExpoBilling();
  await expect(billing.getProducts()).rejects.toThrow('offline');
  expect(await billing.getProducts()).toHaveLength(2);
});
