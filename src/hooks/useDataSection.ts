import { toastActions } from '@/store/slices/toastSlice';
import { updateSettings } from '@/store/thunks/settings';

import { type DataExport, useDataExport } from './useDataExport';
import { type DataImport, useDataImport } from './useDataImport';
import { useAppDispatch, useAppSelector, useRunThunk } from './useStore';

interface DataSectionModel {
  dataExport: DataExport;
  dataImport: DataImport;
  areCrashReportsEnabled: boolean;
  setCrashReportsEnabled(isEnabled: boolean): void;
}

export function useDataSection(): DataSectionModel {
  const dispatch = useAppDispatch();
  const runThunk = useRunThunk();
  const areCrashReportsEnabled = useAppSelector((state) => state.settings.crashReportsEnabled);
  const dataImport = useDataImport();
  const dataExport = useDataExport((message) => {
    dispatch(toastActions.showToast({ message, tone: 'error' }));
  });

  return {
    dataExport,
    dataImport,
    areCrashReportsEnabled,
    setCrashReportsEnabled: (crashReportsEnabled) =>
      void runThunk(updateSettings({ crashReportsEnabled })),
  };
}
