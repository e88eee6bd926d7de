import { MAX_NOTES_LENGTH, MAX_SUBTASK_TITLE_LENGTH } from '@/constants/limits';

import { findLinks } from './links';
import { joinLines, parseSharedContent, type SharedContent } from './share';
import { findList, type SharedList } from './shareList';
import type { Subtask, Task } from './task';
import { EMPTY_TASK_DRAFT, type TaskDraft, taskDraftSchema } from './taskDraft';
import { findValidationError } from './schemas';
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

/** Text past this length cannot reach the notes, so a share of megabytes is never scanned. */
const MAX_PARSED_LENGTH = 3 * MAX_NOTES_LENGTH;
const MAX_RESERVED_URL_LENGTH = 2_000;

/** Returns the longest start of `text` within `maxLength` that ends between words and URLs. */
function cutAroundLinks(text: string, maxLength: number): string {
  const { head } = cutText(text, maxLength);
  const splitLink = findLinks(text.slice(0, maxLength + 1)).find(
    ({ start, end }) => start > 0 && start < head.length && end > head.length,
  );
  return splitLink ? head.slice(0, splitLink.start).trimEnd() : head;
}

/** Shortens `text` to `maxLength`. A URL at its end is the text's source, so it is kept. */
function fitText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;

  const ending = text.slice(-MAX_RESERVED_URL_LENGTH);
  const lastLink = findLinks(ending).at(-1);
  if (lastLink?.end !== ending.length) return cutAroundLinks(text, maxLength);
  return joinLines(cutAroundLinks(text, maxLength - lastLink.url.length - 1), lastLink.url);
}

/** Returns the initial state of the Share Sheet, or null when `content` is empty. */
export function createShareDraft(content: SharedContent): ShareDraft | null {
  const text = content.text?.trim() ?? '';
  const senderTitle = content.title?.trim() ?? '';
  const parsedContent = {
    text: fitText(text, MAX_PARSED_LENGTH),
    title: fitText(senderTitle, MAX_PARSED_LENGTH),
  };
  const skippedLength =
    text.length + senderTitle.length - parsedContent.text.length - parsedContent.title.length;
  const { title, notes } = parseSharedContent(parsedContent);
  if (title === '') return null;

  const fittedNotes = fitText(notes, MAX_NOTES_LENGTH);
  return {
    title,
    notes: fittedNotes,
    priority: EMPTY_TASK_DRAFT.priority,
    dueAt: null,
    tagNames: [],
    listMode: 'notes',
    omittedLength: skippedLength + notes.length - fittedNotes.length,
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
    title: findValidationError(title, draft.title),
    notes: findValidationError(notes, draft.notes),
    tags: findValidationError(tagNames, draft.tagNames),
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
