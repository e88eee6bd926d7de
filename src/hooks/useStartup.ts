import { useEffect, useState } from 'react';

import { isDiskFullError } from '@/db/errors';
import { NewerDatabaseError } from '@/db/migrate';
import type { Services } from '@/services/services';
import { openStore } from '@/store/openStore';
import type { AppStore } from '@/store/store';

export type StartupFailure = 'diskFull' | 'newerDatabase' | 'unreadable';

export type StartupState =
  | { status: 'loading' }
  | { status: 'ready'; store: AppStore }
  | { status: 'failed'; failure: StartupFailure; isRetrying: boolean };

function classifyFailure(error: unknown): StartupFailure {
  if (error instanceof NewerDatabaseError) return 'newerDatabase';
  return isDiskFullError(error) ? 'diskFull' : 'unreadable';
}

async function startApp(services: Services): Promise<StartupState> {
  try {
    return { status: 'ready', store: await openStore(services) };
  } catch (error) {
    return { status: 'failed', failure: classifyFailure(error), isRetrying: false };
  }
}

export function useStartup(services: Services): { startup: StartupState; retry: () => void } {
  const [startup, setStartup] = useState<StartupState>({ status: 'loading' });

  useEffect(() => {
    void startApp(services).then(setStartup);
  }, [services]);

  const retry = (): void => {
    if (startup.status !== 'failed' || startup.isRetrying) return;
    setStartup({ ...startup, isRetrying: true });
    void startApp(services).then(setStartup);
  };
  return { startup, retry };
}
