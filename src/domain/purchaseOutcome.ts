interface OutcomeDescription {
  tone: 'success' | 'neutral' | 'warning' | 'danger';
  message: string;
}

/** Every way in which a purchase or a restore can end, with the text that the user sees. */
export const PURCHASE_NOTICES = {
  subscribed: { tone: 'success', message: 'Premium is active.' },
  cancelled: { tone: 'neutral', message: 'Purchase cancelled. You weren’t charged.' },
  failed: { tone: 'danger', message: 'The purchase didn’t go through. Please try again.' },
  pending: {
    tone: 'warning',
    message: 'Your purchase is waiting for approval. Premium starts as soon as it goes through.',
  },
  unverified: {
    tone: 'warning',
    message:
      'We couldn’t confirm your purchase yet. You won’t pay twice: Lanewise checks again the next time you open it.',
  },
  rejected: {
    tone: 'danger',
    message: 'The store couldn’t confirm this purchase. Check your subscriptions in the store.',
  },
  notFound: { tone: 'neutral', message: 'This store account has no active subscription.' },
  storeUnavailable: { tone: 'danger', message: 'The store couldn’t be reached. Please try again.' },
} as const satisfies Record<string, OutcomeDescription>;

export type PurchaseOutcome = keyof typeof PURCHASE_NOTICES;
