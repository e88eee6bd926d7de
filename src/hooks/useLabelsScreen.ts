import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '@/components/App/ServicesContext';
import { useConfirm } from '@/components/ui';
import type { Session } from '@/db/database';
import { countLabelUses } from '@/db/repositories/labelEditing';
import {
  sortLabelsByName,
  type Label,
  type LabelDraft,
  type LabelKind,
} from '@/domain/labelEditing';
import { getNextTagColor } from '@/domain/tag';
import { formatCount } from '@/domain/text';
import { selectCategories, selectTags } from '@/store/selectors';
import { deleteLabel, saveLabel } from '@/store/thunks/labelEditing';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useAppSelector, useRunThunk } from './useStore';

interface LabelEditorState {
  /** Changes with each opening, to reset the form. */
  key: number;
  isOpen: boolean;
  /** Null for a new label. */
  label: Label | null;
}

interface LabelsScreenModel {
  labels: Label[];
  /** Returns null until the counts have loaded. */
  getTaskCount(label: Label): number | null;
  /** Set when the counts failed to load. */
  retryCounts: (() => void) | null;
  editor: LabelEditorState;
  newLabelDraft: LabelDraft;
  openEditor(label: Label | null): void;
  requestEditorClose(hasChanges: boolean): Promise<void>;
  saveDraft(draft: LabelDraft): Promise<void>;
  requestDelete(label: Label): Promise<void>;
  goBack(): void;
}

function getDeleteWarning(kind: LabelKind, taskCount: number | null): string {
  const tasks = taskCount === null ? 'its tasks' : formatCount(taskCount, 'task');
  return `This ${kind} will be removed from ${tasks}. No task will be deleted.`;
}

/** The data and handlers of the Tags screen or the Categories screen. */
export function useLabelsScreen(kind: LabelKind): LabelsScreenModel {
  const navigation = useNavigation();
  const { device } = useServices();
  const runThunk = useRunThunk();
  const confirm = useConfirm();
  const tags = useAppSelector(selectTags);
  const categories = useAppSelector(selectCategories);
  const counts = useDatabaseQuery(
    useCallback((session: Session) => countLabelUses(session, kind), [kind]),
  );
  const [editor, setEditor] = useState<LabelEditorState>({ key: 0, isOpen: false, label: null });

  const closeEditor = (): void => setEditor((current) => ({ ...current, isOpen: false }));
  const getTaskCount = (label: Label): number | null =>
    counts.status === 'ready' ? (counts.data.get(label.id) ?? 0) : null;

  const requestEditorClose = async (hasChanges: boolean): Promise<void> => {
    const canClose =
      !hasChanges ||
      (await confirm({
        title: 'Discard changes?',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canClose) closeEditor();
  };

  const requestDelete = async (label: Label): Promise<void> => {
    const taskCount = getTaskCount(label);
    const canDelete =
      taskCount === 0 ||
      (await confirm({
        title: `Delete “${label.name}”?`,
        message: getDeleteWarning(kind, taskCount),
        confirmLabel: 'Delete',
        isDestructive: true,
      }));
    if (canDelete && (await runThunk(deleteLabel(kind, label.id)))) closeEditor();
  };

  return {
    labels: sortLabelsByName(kind === 'tag' ? tags : categories, device.getLocale()),
    getTaskCount,
    retryCounts: counts.status === 'failed' ? counts.retry : null,
    editor,
    newLabelDraft: { name: '', color: kind === 'tag' ? getNextTagColor(tags) : undefined },
    openEditor: (label) => setEditor(({ key }) => ({ key: key + 1, isOpen: true, label })),
    requestEditorClose,
    saveDraft: async (draft) => {
      if (await runThunk(saveLabel(kind, draft, editor.label?.id))) closeEditor();
    },
    requestDelete,
    goBack: () => navigation.goBack(),
  };
}
