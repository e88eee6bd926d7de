interface FailureDescription {
  /** A few words for the request history. */
  label: string;
  message: string;
  /** False when sending the same request again soon cannot succeed. */
  isRetryable: boolean;
}

/** Every way in which a request to the server can fail, with the text that the user sees. */
export const REQUEST_FAILURES = {
  offline: {
    label: 'Offline',
    message: "You're offline — AI needs a connection.",
    isRetryable: true,
  },
  unreachable: {
    label: 'No connection',
    message: 'The assistant couldn’t be reached. Check your connection and try again.',
    isRetryable: true,
  },
  timeout: {
    label: 'Timed out',
    message: 'The assistant took too long to answer.',
    isRetryable: true,
  },
  serverError: {
    label: 'Failed',
    message: 'The assistant is having trouble right now. Try again in a moment.',
    isRetryable: true,
  },
  refused: {
    label: 'Declined',
    message: 'The assistant couldn’t help with that. Try wording it differently.',
    isRetryable: true,
  },
  invalidResponse: {
    label: 'Unreadable',
    message: "The assistant's answer couldn't be read.",
    isRetryable: true,
  },
  rateLimited: {
    label: 'Too fast',
    message: 'That was a lot of requests at once. Wait a minute, then try again.',
    isRetryable: true,
  },
  quotaExceeded: {
    label: 'Daily limit',
    message: 'You’ve reached today’s limit for the assistant. It resets within a day.',
    isRetryable: false,
  },
  paymentRequired: {
    label: 'Needs Premium',
    message: 'The assistant needs an active Premium subscription.',
    isRetryable: false,
  },
  tooLarge: {
    label: 'Too long',
    message: 'That request is too long. Shorten it and send it again.',
    isRetryable: false,
  },
  invalidRequest: {
    label: 'Not accepted',
    message: 'That request wasn’t accepted. If this keeps happening, update Lanewise.',
    isRetryable: false,
  },
  invalidReceipt: {
    label: 'Not confirmed',
    message: 'The store couldn’t confirm this purchase.',
    isRetryable: false,
  },
  storageUnavailable: {
    label: 'Not sent',
    message: 'Your phone’s secure storage couldn’t be opened. Unlock your phone and try again.',
    isRetryable: true,
  },
  notConfigured: {
    label: 'Unavailable',
    message: 'The assistant isn’t available in this version of Lanewise.',
    isRetryable: false,
  },
  cancelled: {
    label: 'Cancelled',
    message: 'You cancelled this request.',
    isRetryable: true,
  },
  interrupted: {
    label: 'Interrupted',
    message: 'Lanewise was closed before the assistant answered.',
    isRetryable: true,
  },
} as const satisfies Record<string, FailureDescription>;

export type RequestFailure = keyof typeof REQUEST_FAILURES;

export type RequestResult<Data> = { ok: true; data: Data } | { ok: false; failure: RequestFailure };

/** Returns the history label of a stored `errorMessage`. */
export function getFailureLabel(errorMessage: string | null): string {
  const failure = Object.values(REQUEST_FAILURES).find(({ message }) => message === errorMessage);
  return (failure ?? REQUEST_FAILURES.serverError).label;
}
