import { type ReactNode, useState } from 'react';

import { Card, ProgressBar, Section } from '@/components/ui';
import { countDoneSubtasks, type Subtask } from '@/domain/task';
import { createStyleHook } from '@/theme';

import { ReorderableList } from './ReorderableList';
import { NewSubtaskRow, RenameSubtaskRow } from './SubtaskInputs';
import { SubtaskRow } from './SubtaskRow';

/** Each handler resolves to true once the change is stored. */
export interface SubtaskHandlers {
  onAdd: (title: string) => Promise<boolean>;
  onToggle: (subtaskId: string) => Promise<boolean>;
  onRename: (subtaskId: string, title: string) => Promise<boolean>;
  onDelete: (subtaskId: string) => Promise<boolean>;
  onMove: (subtaskId: string, toIndex: number) => Promise<boolean>;
}

interface SubtaskListProps extends SubtaskHandlers {
  subtasks: Subtask[];
}

/** A task's checklist with its progress. */
export function SubtaskList({
  subtasks,
  onAdd,
  onToggle,
  onRename,
  onDelete,
  onMove,
}: SubtaskListProps): ReactNode {
  const styles = useStyles();
  // A row with invalid or unsaved text stays open while the user renames another.
  const [renamedIds, setRenamedIds] = useState<string[]>([]);
  const doneCount = countDoneSubtasks({ subtasks });
  const hasSubtasks = subtasks.length > 0;

  function renderSubtask(subtask: Subtask, index: number): ReactNode {
    const { id } = subtask;
    return renamedIds.includes(id) ? (
      <RenameSubtaskRow
        subtask={subtask}
        onRename={(title) => onRename(id, title)}
        onClose={() => setRenamedIds((ids) => ids.filter((renamedId) => renamedId !== id))}
      />
    ) : (
      <SubtaskRow
        subtask={subtask}
        onToggle={() => void onToggle(id)}
        onStartRename={() => setRenamedIds((ids) => [...ids, id])}
        onDelete={() => void onDelete(id)}
        onMoveUp={index > 0 ? () => void onMove(id, index - 1) : undefined}
        onMoveDown={index < subtasks.length - 1 ? () => void onMove(id, index + 1) : undefined}
      />
    );
  }

  return (
    <Section
      title="Subtasks"
      detail={hasSubtasks ? `${doneCount}/${subtasks.length}` : undefined}
      trailing={
        hasSubtasks && (
          <ProgressBar
            label="Subtasks done"
            progress={doneCount / subtasks.length}
            color={doneCount === subtasks.length ? 'success' : 'accent'}
            style={styles.progress}
          />
        )
      }
    >
      <Card isPadded={false}>
        <ReorderableList
          items={subtasks}
          renderItem={renderSubtask}
          isEnabled={renamedIds.length === 0}
          onMove={onMove}
        />
        <NewSubtaskRow onAdd={onAdd} />
      </Card>
    </Section>
  );
}

const useStyles = createStyleHook(() => ({ progress: { flex: 1 } }));
