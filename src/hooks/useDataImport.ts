import { useRef, useState } from 'react';

import { useServices } from '@/components/App/ServicesContext';
import type { ImportState } from '@/components/Data/importState';
import { describeImportResult } from '@/components/Data/importTexts';
import { playErrorHaptic, playSuccessHaptic } from '@/components/ui';
import { isDiskFullError } from '@/db/errors';
import { ImportFileError } from '@/domain/importFile';
import type { PickedFile } from '@/services/fileExchange';
import { toastActions } from '@/store/slices/toastSlice';
import { importData, previewImport } from '@/store/thunks/dataTransfer';

import { useAppDispatch } from './useStore';

const PICKER_FAILURE_MESSAGE = 'Couldn’t open that file. Save it to your phone and try again.';

export interface DataImport {
  /** Null while the sheet is closed. */
  state: ImportState | null;
  isPicking: boolean;
  chooseFile(): void;
  confirmImport(): void;
  closeImport(): void;
}

export function useDataImport(): DataImport {
  const { files } = useServices();
  const dispatch = useAppDispatch();
  const [state, setState] = useState<ImportState | null>(null);
  const [isPicking, setIsPicking] = useState(false);
  // Identifies the file on show, so that the result of an abandoned read is discarded.
  const pickedFileRef = useRef<PickedFile | null>(null);

  const showPreview = async (pickedFile: PickedFile | null): Promise<void> => {
    if (!pickedFile) return;
    const fileName = pickedFile.name;
    pickedFileRef.current = pickedFile;
    setState({ status: 'reading', fileName });

    const nextState = await dispatch(previewImport(pickedFile)).then(
      (preview): ImportState => ({ status: 'ready', fileName, ...preview }),
      (error: unknown): ImportState => {
        const { failure, detail } =
          error instanceof ImportFileError ? error : new ImportFileError('unreadable');
        return { status: 'rejected', fileName, failure, detail };
      },
    );
    if (pickedFileRef.current === pickedFile) setState(nextState);
  };

  const chooseFile = (): void => {
    setIsPicking(true);
    files
      .pickFile()
      .finally(() => setIsPicking(false))
      .then(showPreview, () => {
        dispatch(toastActions.showToast({ message: PICKER_FAILURE_MESSAGE, tone: 'error' }));
      });
  };

  const closeImport = (): void => {
    pickedFileRef.current = null;
    setState(null);
  };

  const confirmImport = (): void => {
    if (state?.status !== 'ready' || state.progress !== undefined) return;
    const showProgress = (progress: number): void =>
      setState({ ...state, progress, saveFailure: undefined });
    showProgress(0);

    dispatch(importData(state.file, showProgress)).then(
      (summary) => {
        playSuccessHaptic();
        closeImport();
        dispatch(
          toastActions.showToast({ message: describeImportResult(summary), tone: 'success' }),
        );
      },
      (error: unknown) => {
        playErrorHaptic();
        setState({ ...state, saveFailure: isDiskFullError(error) ? 'diskFull' : 'notSaved' });
      },
    );
  };

  return { state, isPicking, chooseFile, confirmImport, closeImport };
}
