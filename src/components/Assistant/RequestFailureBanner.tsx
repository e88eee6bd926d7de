import type { ReactNode } from 'react';

import { Banner, useAnnouncement } from '@/components/ui';
import { REQUEST_FAILURES, type RequestFailure } from '@/domain/requestFailure';

interface RequestFailureBannerProps {
  failure: RequestFailure;
  /** Shown as "Try again" when repeating the request can succeed. */
  onRetry?: () => void;
}

export function RequestFailureBanner({ failure, onRetry }: RequestFailureBannerProps): ReactNode {
  const { message, isRetryable } = REQUEST_FAILURES[failure];
  const isOffline = failure === 'offline';
  useAnnouncement(message);
  return (
    <Banner
      message={message}
      tone={isOffline ? 'warning' : 'danger'}
      icon={isOffline ? 'cloud-offline' : undefined}
      action={isRetryable && onRetry ? { label: 'Try again', onPress: onRetry } : undefined}
    />
  );
}
