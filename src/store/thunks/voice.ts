import { v4 as createId } from 'uuid';

import { findDoneTasks } from '@/db/repositories/taskQueries';
import { EMPTY_FILTER } from '@/domain/boardFilter';
import type { Task } from '@/domain/task';
import { matchTasksByTitle } from '@/domain/taskMatching';
import type { ProposedChange, VoiceResult } from '@/domain/taskProposal';
import { getChangedFields } from '@/domain/voiceChange';
import {
  buildChangeEntry,
  type ChangeEntry,
  type MessageEntry,
  type NewTaskEntry,
  type VoiceEntry,
} from '@/domain/voiceConversation';

import { selectOpenTasks } from '../selectors';
import { getStatusChangeToast } from '../statusChangeToast';
import type { AppThunk } from '../store';
import { commitTaskChanges } from './commitTaskChanges';
import { runQuery } from './query';
import { createTasks } from './tasks';

const SEARCHED_DONE_TASK_COUNT = 200;

/** Looks among the open tasks, then at the top of Done, for "reopen the invoice". */
const findNamedTasks =
  (taskQuery: string): AppThunk<Promise<Task[]>> =>
  async (dispatch, getState) => {
    const openMatches = matchTasksByTitle(taskQuery, selectOpenTasks(getState()));
    if (openMatches.length > 0) return openMatches;
    const doneTasks = await dispatch(
      runQuery((session) => findDoneTasks(session, EMPTY_FILTER, SEARCHED_DONE_TASK_COUNT)),
    );
    return matchTasksByTitle(taskQuery, doneTasks);
  };

function buildMessages(speaker: MessageEntry['speaker'], text: string): MessageEntry[] {
  return text === '' ? [] : [{ kind: 'message', id: createId(), speaker, text }];
}

/** Turns the server's answer into conversation entries. Tasks are matched on the device. */
export const buildVoiceEntries =
  ({ transcript, reply, tasks, changes }: VoiceResult): AppThunk<Promise<VoiceEntry[]>> =>
  async (dispatch) => {
    const cards: (NewTaskEntry | ChangeEntry)[] = tasks.map((task) => ({
      kind: 'newTask',
      id: createId(),
      task,
      resolution: 'open',
    }));
    for (const change of changes) {
      const matches = await dispatch(findNamedTasks(change.taskQuery));
      cards.push(buildChangeEntry(createId(), change, matches));
    }

    // The server cannot see the board, so its reply assumes that each change has one task.
    const isReplyValid = cards.length === 0 || cards.some(({ task }) => task !== null);
    return [
      ...buildMessages('user', transcript),
      ...buildMessages('assistant', isReplyValid ? reply : ''),
      ...cards,
    ];
  };

export function createVoiceTask({ id, task }: NewTaskEntry): AppThunk<Promise<unknown>> {
  const { title, description, priority, dueAt, tagNames, subtaskTitles } = task;
  const draft = { title, description, priority, dueAt, tagNames };
  return createTasks([{ id, source: 'voice', draft, subtaskTitles }]);
}

/** Applies `change` to the stored task and offers Undo. Applying it again changes nothing. */
export const applyVoiceChange = (
  taskId: string,
  change: ProposedChange,
): AppThunk<Promise<unknown>> =>
  commitTaskChanges(
    async (write) => {
      const task = await write.getTask(taskId);
      const fields = getChangedFields(change, task, write.now);
      return Object.keys(fields).length > 0 ? write.getUpdateChanges(task, fields) : [];
    },
    {
      getUndoToast: (changes, state) =>
        getStatusChangeToast(changes, state) ?? { message: 'Task updated', tone: 'success' },
    },
  );
