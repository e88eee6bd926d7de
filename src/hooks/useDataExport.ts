import { useState } from 'react';

import { MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES } from '@/domain/importFile';
import { exportData } from '@/store/thunks/dataTransfer';

import { useAppDispatch } from './useStore';

const FAILURE_MESSAGE = 'Couldn’t export. Check that your phone has free space, then try again.';
const OVERSIZED_MESSAGE = `That export is complete, but over the ${MAX_IMPORT_MEGABYTES} MB that Import can restore.`;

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
      .then((sizeBytes) => {
        if (sizeBytes > MAX_IMPORT_BYTES) onFailure(OVERSIZED_MESSAGE);
      })
      .catch(() => onFailure(FAILURE_MESSAGE))
      .finally(() => setIsExporting(false));
  };
  return { isExporting, startExport };
}
