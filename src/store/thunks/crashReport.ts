import { describeError } from '@/domain/crashReport';

import type { AppThunk } from '../store';

/** Sends an anonymous report of `error` if the user opted in. Tells whether the server stored it. */
export const reportCrash =
  (error: unknown): AppThunk<Promise<boolean>> =>
  async (_dispatch, getState, { api, services }) => {
    if (!getState().settings.crashReportsEnabled) return false;
    const { appVersion, osName, osVersion } = services.device;
    const report = { ...describeError(error), appVersion, osName, osVersion };
    return (await api.sendCrashReport(report)).ok;
  };
