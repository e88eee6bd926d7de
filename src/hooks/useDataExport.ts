import { useState } from 'react';

import { exportData } from '@/store/thunks/dataTransfer';

import { useAppDispatch } from './useStore';

const FAILURE_MESSAGE = 'Couldn’t export. Check that your phone has free space, then try again.';

export interface DataExport {
  isExporting: boolean;
  startExport(): void;
}

export function useDataExport(onFailure: (message: string) => void): DataExport {
  const dispatch = useAppDispatch();
  const [isExporting, setIsExporting] = useState(false);

  const startExport = (): void => {
    setIsExporting(true);
    void dispatch(exportData())
      .catch(() => onFailure(FAILURE_MESSAGE))
      .finally(() => setIsExporting(false));
  };
  return { isExporting, startExport };
}
