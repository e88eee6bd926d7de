import { MAX_NOTES_LENGTH, MAX_SUBTASK_TITLE_LENGTH } from '@/constants/limits';

import { findLinks } from './links';
import { joinLines, parseSharedContent, type SharedContent } from './share';
import { findList, type SharedList } from './shareList';
import type { Subtask, Task } from './task';
import { EMPTY_TASK_DRAFT, type TaskDraft, taskDraftSchema } from './taskDraft';
import { cutText } from './textCut';

/** How a list in the notes is saved: as it is, as subtasks, or as one task per item. */
export type ListMode = 'notes' | 'subtasks' | 'tasks';

export interface ShareDraft extends Pick<
  TaskDraft,
  'title' | 'notes' | 'priority' | 'dueAt' | 'tagNames'
> {
  listMode: ListMode;
  /** How many UTF-16 code units of the share exceeded the notes limit and are not in `notes`. */
  omittedLength: number;
}

/** A share that waits in the queue for the user to save or discard it. */
export interface PendingShare {
  /** Also the id of the first task that saving creates. */
  id: string;
  /** The title and notes as received. Two deliveries of one share have the same key. */
  contentKey: string;
  draft: ShareDraft;
  hasFiles: boolean;
  isFromLaunch: boolean;
  isEdited: boolean;
}

/** A task that makes a share redundant: it holds the same link, or was saved from the same share. */
export interface DuplicateTask {
  task: Task;
  reason: 'sameLink' | 'sameShare';
}

export interface SharedTask {
  draft: TaskDraft;
  subtasks: Pick<Subtask, 'title' | 'done'>[];
}

const MAX_RESERVED_URL_LENGTH = 2_000;

/** Returns the longest start of `notes` within `maxLength` that ends between words and URLs. */
function cutNotes(notes: string, maxLength: number): string {
  const { head } = cutText(notes, maxLength);
  const splitLink = findLinks(notes.slice(0, maxLength + 1)).find(
    ({ start, end }) => start > 0 && start < head.length && end > head.length,
  );
  return splitLink ? head.slice(0, splitLink.start).trimEnd() : head;
}

/** Shortens `notes` to the limit. A URL on the last line is the text's source, so it is kept. */
function fitNotes(notes: string): string {
  if (notes.length <= MAX_NOTES_LENGTH) return notes;

  const lastLine = notes.slice(notes.lastIndexOf('\n') + 1).trim();
  const isSourceUrl =
    lastLine.length <= MAX_RESERVED_URL_LENGTH && findLinks(lastLine)[0]?.url === lastLine;
  if (!isSourceUrl) return cutNotes(notes, MAX_NOTES_LENGTH);
  return joinLines(cutNotes(notes, MAX_NOTES_LENGTH - lastLine.length - 1), lastLine);
}

/** Returns the initial state of the Share Sheet, or null when `content` is empty. */
export function createShareDraft(content: SharedContent): ShareDraft | null {
  const { title, notes } = parseSharedContent(content);
  if (title === '') return null;

  const fittedNotes = fitNotes(notes);
  return {
    title,
    notes: fittedNotes,
    priority: EMPTY_TASK_DRAFT.priority,
    dueAt: null,
    tagNames: [],
    listMode: 'notes',
    omittedLength: notes.length - fittedNotes.length,
  };
}

/** Returns the message for each field of `draft` that cannot be saved. */
export function getShareDraftErrors(draft: ShareDraft): {
  title?: string;
  notes?: string;
  tags?: string;
} {
  const { title, notes, tagNames } = taskDraftSchema.shape;
  return {
    title: title.safeParse(draft.title).error?.issues[0]?.message,
    notes: notes.safeParse(draft.notes).error?.issues[0]?.message,
    tags: tagNames.safeParse(draft.tagNames).error?.issues[0]?.message,
  };
}

/** An item that a subtask cannot hold in full is also kept in the notes. */
function buildTaskWithSubtasks(draft: TaskDraft, list: SharedList): SharedTask {
  const oversizedItems = list.items
    .filter(({ text, details }) => details !== '' || text.length > MAX_SUBTASK_TITLE_LENGTH)
    .map(({ text, details }) => joinLines(text, details));
  return {
    draft: { ...draft, notes: joinLines(list.remainder, ...oversizedItems) },
    subtasks: list.items.map(({ text, isChecked }) => ({
      title: cutText(text, MAX_SUBTASK_TITLE_LENGTH).head,
      done: isChecked,
    })),
  };
}

/** Each task carries the list's title as its description, and the text around the list. */
function buildTaskPerItem(draft: TaskDraft, list: SharedList): SharedTask[] {
  const items = list.items.map(({ text, details, isChecked }) => ({
    ...parseSharedContent({ text: joinLines(text, details), title: null }),
    isChecked,
  }));
  const description = draft.title === items[0]?.title ? '' : draft.title;
  return items.map(({ title, notes, isChecked }) => ({
    draft: {
      ...draft,
      title,
      description,
      notes: joinLines(notes, list.remainder),
      status: isChecked ? 'done' : 'todo',
    },
    subtasks: [],
  }));
}

/** Returns the tasks that saving `shareDraft` creates, in board order. */
export function buildSharedTasks(shareDraft: ShareDraft): SharedTask[] {
  const { title, notes, priority, dueAt, tagNames, listMode } = shareDraft;
  const draft = { ...EMPTY_TASK_DRAFT, title, notes, priority, dueAt, tagNames };
  const list = listMode === 'notes' ? null : findList(notes);
  if (!list) return [{ draft, subtasks: [] }];
  return listMode === 'subtasks'
    ? [buildTaskWithSubtasks(draft, list)]
    : buildTaskPerItem(draft, list);
}
