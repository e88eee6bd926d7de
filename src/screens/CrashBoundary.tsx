import type { ReactNode } from 'react';

import { ErrorBoundary } from '@/components/App/ErrorBoundary';
import { Banner, EmptyState, Screen } from '@/components/ui';
import { useCrashRecovery } from '@/hooks/useCrashRecovery';

/** Replaces `children` with a recovery screen after a crash. */
export function CrashBoundary({ children }: { children: ReactNode }): ReactNode {
  const { isReported, isExporting, exportFailureMessage, startExport, handleCrash } =
    useCrashRecovery();

  const renderRecoveryScreen = (reset: () => void): ReactNode => (
    <Screen isScrollable>
      <EmptyState
        illustration="error"
        title="Something went wrong"
        message="Everything you saved is still on this phone. If this keeps happening, export a copy and check for an update."
        action={{ label: 'Back to your board', icon: 'refresh', onPress: reset }}
        secondaryAction={{ label: 'Export data', isLoading: isExporting, onPress: startExport }}
      />
      {exportFailureMessage !== null && <Banner tone="danger" message={exportFailureMessage} />}
      {isReported && (
        <Banner
          tone="neutral"
          icon="bug"
          message="An anonymous crash report was sent. It holds none of your tasks."
        />
      )}
    </Screen>
  );

  return (
    <ErrorBoundary onError={handleCrash} renderFallback={renderRecoveryScreen}>
      {children}
    </ErrorBoundary>
  );
}
