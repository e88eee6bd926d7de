import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef, useState } from 'react';
import { v4 as createId } from 'uuid';

import { useServices } from '@/components/App/ServicesContext';
import { useNow } from '@/components/Clock/ClockContext';
import { playErrorHaptic, playSuccessHaptic } from '@/components/ui';
import { type ParsedQuickAdd, parseQuickAdd, type QuickAddToken } from '@/domain/quickAdd';
import { getQuickAddSuggestions, type QuickAddSuggestion } from '@/domain/quickAddSuggestions';
import type { Tag } from '@/domain/tag';
import { STATUS_LABELS, type TaskStatus } from '@/domain/task';
import { EMPTY_TASK_DRAFT, type TaskDraft, taskDraftSchema } from '@/domain/taskDraft';
import { replaceLineBreaks } from '@/domain/text';
import { appendFilterNotice } from '@/store/filterNotice';
import { selectTags } from '@/store/selectors';
import { createTasks } from '@/store/thunks/tasks';
import { getErrorMessage } from '@/store/thunks/toast';

import { useAppDispatch, useAppSelector, useAppStore } from './useStore';

interface ComposerDraft {
  /** Chosen before saving, so that a double tap creates one task. */
  taskId: string;
  text: string;
  dismissedKeys: string[];
}

interface Feedback {
  tone: 'success' | 'error';
  message: string;
}

interface QuickAddModel {
  text: string;
  parsed: ParsedQuickAdd;
  suggestions: QuickAddSuggestion[];
  tags: Tag[];
  status: TaskStatus;
  feedback: Feedback | null;
  changeText: (text: string) => void;
  changeStatus: (status: TaskStatus) => void;
  dismissTokens: (tokens: QuickAddToken[]) => void;
  addTask: () => Promise<void>;
  openEditor: () => void;
  closeComposer: () => void;
}

function createComposerDraft(): ComposerDraft {
  return { taskId: createId(), text: '', dismissedKeys: [] };
}

/** The typed text outlives a closing, so an accidental tap on the backdrop loses nothing. */
export function useQuickAdd(initialStatus: TaskStatus, onClose: () => void): QuickAddModel {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const navigation = useNavigation();
  const { device } = useServices();
  const now = useNow();
  const tags = useAppSelector(selectTags);
  const [composerDraft, setComposerDraft] = useState(createComposerDraft);
  const [chosenStatus, setChosenStatus] = useState<TaskStatus | null>(null);
  const [feedback, setFeedback] = useState<Feedback | null>(null);

  const { taskId, text, dismissedKeys } = composerDraft;
  const status = chosenStatus ?? initialStatus;
  const parsed = parseQuickAdd(text, now, device.getLocale(), dismissedKeys);
  const { title, dueAt, tagNames } = parsed;
  const priority = parsed.priority ?? EMPTY_TASK_DRAFT.priority;
  const draft: TaskDraft = { ...EMPTY_TASK_DRAFT, title, dueAt, tagNames, priority, status };

  function reportError(error: unknown): void {
    playErrorHaptic();
    setFeedback({ tone: 'error', message: getErrorMessage(error) });
  }

  async function addTask(): Promise<void> {
    const { error } = taskDraftSchema.safeParse(draft);
    if (error) return reportError(error);

    // The field is cleared first, so that the next task can be typed during the write.
    setComposerDraft(createComposerDraft());
    try {
      const changes = await dispatch(createTasks([{ id: taskId, source: 'manual', draft }]));
      const summary = appendFilterNotice(
        `Added to ${STATUS_LABELS[status]}`,
        changes,
        store.getState(),
      );
      playSuccessHaptic();
      setFeedback({ tone: 'success', message: `${summary}: ${title}` });
    } catch (writeError) {
      setComposerDraft((next) => ({ ...composerDraft, text: `${text} ${next.text}`.trimEnd() }));
      reportError(writeError);
    }
  }

  // A sheet's content gets new props late, so a fast Return would submit the previous text.
  const addTaskRef = useRef(addTask);
  useLayoutEffect(() => {
    addTaskRef.current = addTask;
  });

  function closeComposer(): void {
    setChosenStatus(null);
    setFeedback(null);
    onClose();
  }

  return {
    text,
    parsed,
    suggestions: getQuickAddSuggestions(text, parsed, tags),
    tags,
    status,
    feedback,
    changeText: (nextText) => {
      setFeedback(null);
      setComposerDraft((current) => ({
        ...current,
        text: replaceLineBreaks(nextText),
        dismissedKeys: nextText === '' ? [] : current.dismissedKeys,
      }));
    },
    changeStatus: setChosenStatus,
    dismissTokens: (tokens) =>
      setComposerDraft((current) => ({
        ...current,
        dismissedKeys: [...current.dismissedKeys, ...tokens.map((token) => token.key)],
      })),
    addTask: () => addTaskRef.current(),
    openEditor: () => {
      setComposerDraft(createComposerDraft());
      closeComposer();
      navigation.navigate('TaskEditor', { draft });
    },
    closeComposer,
  };
}
