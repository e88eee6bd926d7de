import { useState } from 'react';

import { reportCrash } from '@/store/thunks/crashReport';

import { type DataExport, useDataExport } from './useDataExport';
import { useAppDispatch } from './useStore';

interface CrashRecoveryModel extends DataExport {
  isReported: boolean;
  exportFailureMessage: string | null;
  handleCrash(error: unknown): void;
}

export function useCrashRecovery(): CrashRecoveryModel {
  const dispatch = useAppDispatch();
  const [isReported, setIsReported] = useState(false);
  const [exportFailureMessage, setExportFailureMessage] = useState<string | null>(null);
  const { isExporting, startExport } = useDataExport(setExportFailureMessage);

  return {
    isReported,
    isExporting,
    exportFailureMessage,
    startExport: () => {
      setExportFailureMessage(null);
      startExport();
    },
    handleCrash: (error) => {
      setIsReported(false);
      setExportFailureMessage(null);
      dispatch(reportCrash(error)).then(setIsReported, () => setIsReported(false));
    },
  };
}
