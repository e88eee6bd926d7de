import type { ReactNode } from 'react';

import { EmptyState, Screen } from '@/components/ui';
import type { StartupFailure } from '@/hooks/useStartup';

const FAILURE_TEXTS: Record<StartupFailure, { title: string; message: string }> = {
  diskFull: {
    title: 'Your phone’s storage is full',
    message: 'Nothing was deleted. Free up some space, then try again.',
  },
  newerDatabase: {
    title: 'Update Lanewise to open your board',
    message: 'A newer version saved this board. Nothing was deleted or changed.',
  },
  unreadable: {
    title: 'Your board couldn’t be opened',
    message:
      'Nothing was deleted. Try again, or restart your phone. Don’t uninstall Lanewise: that would remove your tasks.',
  },
};

interface RecoveryScreenProps {
  failure: StartupFailure;
  isRetrying: boolean;
  onRetry: () => void;
}

export function RecoveryScreen({ failure, isRetrying, onRetry }: RecoveryScreenProps): ReactNode {
  return (
    <Screen isScrollable>
      <EmptyState
        illustration="error"
        {...FAILURE_TEXTS[failure]}
        action={{ label: 'Try again', icon: 'refresh', isLoading: isRetrying, onPress: onRetry }}
      />
    </Screen>
  );
}
