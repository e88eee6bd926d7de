import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useDateFormatter, useNow } from '@/components/Clock/ClockContext';
import {
  Banner,
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  LoadingState,
  ProgressBar,
  Sheet,
  Text,
  useAnnouncement,
} from '@/components/ui';
import type { ImportFailure } from '@/domain/importFile';
import { formatCount } from '@/domain/text';
import { createStyleHook } from '@/theme';

import { ImportCounts } from './ImportCounts';
import type { ImportState } from './importState';
import { IMPORT_FAILURE_TEXTS, SAVE_FAILURE_MESSAGES } from './importTexts';

interface ImportSheetProps {
  /** Null closes the sheet. */
  state: ImportState | null;
  isPicking: boolean;
  onConfirm: () => void;
  onChooseFile: () => void;
  onClose: () => void;
}

/** The preview, progress and errors of an import. */
export function ImportSheet({ state: openState, ...props }: ImportSheetProps): ReactNode {
  // The last state stays on show through the closing animation.
  const [state, setState] = useState(openState);
  if (openState && openState !== state) setState(openState);
  if (!state) return null;

  const isImporting = openState?.status === 'ready' && openState.progress !== undefined;
  return (
    <Sheet
      title="Import"
      isOpen={openState !== null}
      isDismissible={!isImporting}
      onClose={props.onClose}
      footer={state.status !== 'reading' && <ImportFooter state={state} {...props} />}
    >
      <FileRow state={state} />
      <ImportBody state={state} />
    </Sheet>
  );
}

function FileRow({ state }: { state: ImportState }): ReactNode {
  const formatter = useDateFormatter();
  const now = useNow();
  const subtitle =
    state.status === 'ready'
      ? `${formatCount(state.file.tasks.length, 'task')} · ${formatter.formatRelativeDateTime(state.file.exportedAt, now)}`
      : undefined;
  return (
    <ListGroup>
      <ListRow
        icon="document-text-outline"
        iconColor="primary"
        title={state.fileName}
        titleLineCount={2}
        subtitle={subtitle}
        isLoading={state.status === 'reading'}
      />
    </ListGroup>
  );
}

function ImportBody({ state }: { state: ImportState }): ReactNode {
  if (state.status === 'reading') return <LoadingState label="Reading the file" />;
  if (state.status === 'rejected') return <Rejection {...state} />;
  if (state.summary.hasChanges) return <ImportCounts summary={state.summary} />;
  return (
    <EmptyState
      illustration="done"
      title="Nothing new to import"
      message="Everything in this file is already on your board."
    />
  );
}

function Rejection({ failure, detail }: { failure: ImportFailure; detail?: string }): ReactNode {
  const { title, message } = IMPORT_FAILURE_TEXTS[failure];
  useAnnouncement(title);
  return (
    <>
      <EmptyState illustration="error" title={title} message={`${message} Nothing was changed.`} />
      {detail !== undefined && <Banner tone="danger" message={detail} />}
    </>
  );
}

function ImportFooter({
  state,
  isPicking,
  onConfirm,
  onChooseFile,
  onClose,
}: ImportSheetProps & { state: ImportState }): ReactNode {
  if (state.status !== 'ready') {
    return <Button label="Choose another file" isLoading={isPicking} onPress={onChooseFile} />;
  }
  const { summary, progress, saveFailure } = state;
  if (!summary.hasChanges) return <Button label="Done" onPress={onClose} />;
  if (progress !== undefined) return <ImportProgress progress={progress} />;

  const taskCount = summary.addedTaskCount + summary.updatedTaskCount;
  const label = `Import ${taskCount > 0 ? formatCount(taskCount, 'task') : 'data'}`;
  return (
    <>
      {saveFailure && <Banner tone="danger" message={SAVE_FAILURE_MESSAGES[saveFailure]} />}
      <Button label={saveFailure ? 'Try again' : label} onPress={onConfirm} />
    </>
  );
}

function ImportProgress({ progress }: { progress: number }): ReactNode {
  const styles = useStyles();
  useAnnouncement('Importing');
  return (
    <View style={styles.progress}>
      <Text variant="cardTitle" isTabular>
        Importing… {Math.round(progress * 100)}%
      </Text>
      <ProgressBar label="Import progress" progress={progress} />
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  // As tall as the button that it replaces, so that the sheet does not move.
  progress: { minHeight: 52, justifyContent: 'center', gap: spacing.sm },
}));
