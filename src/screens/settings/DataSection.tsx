import type { ReactNode } from 'react';

import { ImportSheet } from '@/components/Data/ImportSheet';
import { ListGroup, ListRow, SwitchRow } from '@/components/ui';
import { useDataSection } from '@/hooks/useDataSection';

export function DataSection(): ReactNode {
  const { dataExport, dataImport, areCrashReportsEnabled, setCrashReportsEnabled } =
    useDataSection();

  return (
    <>
      <ListGroup>
        <ListRow
          icon="share-outline"
          title="Export data"
          isLoading={dataExport.isExporting}
          onPress={dataExport.startExport}
        />
        <ListRow
          icon="download-outline"
          title="Import"
          isLoading={dataImport.isPicking}
          onPress={dataImport.chooseFile}
        />
        <SwitchRow
          icon="bug-outline"
          title="Send crash reports"
          subtitle="Anonymous, with no task content"
          isOn={areCrashReportsEnabled}
          onChange={setCrashReportsEnabled}
        />
      </ListGroup>
      <ImportSheet
        state={dataImport.state}
        isPicking={dataImport.isPicking}
        onConfirm={dataImport.confirmImport}
        onChooseFile={dataImport.chooseFile}
        onClose={dataImport.closeImport}
      />
    </>
  );
}
