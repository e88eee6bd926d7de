import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { v4 as createId } from 'uuid';

import { useNow } from '@/components/Clock/ClockContext';
import { playSuccessHaptic } from '@/components/ui';
import type { RequestFailure } from '@/domain/requestFailure';
import type { Task } from '@/domain/task';
import {
  type ChangeEntry,
  isAwaitingDecision,
  type NewTaskEntry,
  reopenUndoneChanges,
  type Resolution,
  type VoiceEntry,
} from '@/domain/voiceConversation';
import { useLeaveGuard } from '@/navigation/useLeaveGuard';
import { selectLoadedTask, selectOpenTasks } from '@/store/selectors';
import { requestVoiceResult } from '@/store/thunks/assistant';
import { openSystemSettings } from '@/store/thunks/externalPages';
import { applyVoiceChange, buildVoiceEntries, createVoiceTask } from '@/store/thunks/voice';

import { useAiRequest } from './useAiRequest';
import { useOpenTask } from './useOpenTask';
import { useAppDispatch, useAppSelector, useAppStore, useRunThunk } from './useStore';

interface Voice {
  entries: VoiceEntry[];
  isOnline: boolean;
  isPending: boolean;
  failure: RequestFailure | null;
  sendRecording(audio: Blob): Promise<void>;
  /** Cancels a pending request and clears a failure. */
  resetRequest(): void;
  confirmNewTask(entry: NewTaskEntry): void;
  confirmChange(entry: ChangeEntry): void;
  chooseTask(entryId: string, task: Task): void;
  dismissEntry(entryId: string): void;
  openTask(taskId: string): void;
  openSystemSettings(): void;
  switchToTyping(): void;
  close(): void;
}

const LEAVE_QUESTION = {
  title: 'Leave without confirming?',
  message: 'Cards that you haven’t confirmed won’t change your board.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
};

export function useVoice(): Voice {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const runThunk = useRunThunk();
  const navigation = useNavigation();
  const openTask = useOpenTask();
  const now = useNow();
  const isOnline = useAppSelector((state) => state.assistant.isOnline);
  const openTasks = useAppSelector(selectOpenTasks);
  const { state: request, run, reset } = useAiRequest();
  const [storedEntries, setEntries] = useState<VoiceEntry[]>([]);
  const entries = reopenUndoneChanges(storedEntries, openTasks);
  useLeaveGuard(
    entries.some((entry) => isAwaitingDecision(entry, now)),
    LEAVE_QUESTION,
  );

  function updateEntry(entryId: string, resolution: Resolution, task?: Task): void {
    setEntries((current) =>
      current.map((entry) => {
        if (entry.id !== entryId || entry.kind === 'message') return entry;
        return entry.kind === 'change' && task
          ? { ...entry, resolution, task }
          : { ...entry, resolution };
      }),
    );
  }

  async function sendRecording(audio: Blob): Promise<void> {
    const result = await run(({ signal }) => requestVoiceResult(audio, { signal }));
    if (!result) return;
    const newEntries = await dispatch(buildVoiceEntries(result));
    setEntries((current) => [...current, ...newEntries]);
    if (result.intent === 'analyze') {
      navigation.navigate('WorkloadReport', { question: result.transcript });
    }
  }

  async function confirmNewTask(entry: NewTaskEntry): Promise<void> {
    if (!(await runThunk(createVoiceTask(entry)))) return;
    playSuccessHaptic();
    updateEntry(entry.id, 'confirmed');
  }

  async function confirmChange({ id, task, change }: ChangeEntry): Promise<void> {
    if (!task) return;
    const taskBefore = selectLoadedTask(store.getState(), task.id) ?? task;
    if (!(await runThunk(applyVoiceChange(task.id, change)))) return;
    playSuccessHaptic();
    updateEntry(id, 'confirmed', taskBefore);
  }

  return {
    entries,
    isOnline,
    isPending: request.status === 'pending',
    // The screen shows `offline` from `isOnline`, which clears on reconnection.
    failure: request.status === 'failed' && request.failure !== 'offline' ? request.failure : null,
    sendRecording,
    resetRequest: reset,
    confirmNewTask: (entry) => void confirmNewTask(entry),
    confirmChange: (entry) => void confirmChange(entry),
    chooseTask: (entryId, task) => updateEntry(entryId, 'open', task),
    dismissEntry: (entryId) => updateEntry(entryId, 'dismissed'),
    openTask,
    openSystemSettings: () => void dispatch(openSystemSettings()),
    switchToTyping: () => {
      const params = { focusRequestId: createId() };
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Assistant', params }));
    },
    close: () => navigation.goBack(),
  };
}
