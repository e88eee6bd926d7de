import type { Task } from './task';
import type { ProposedChange, ProposedTask } from './taskProposal';
import { getChangedFields } from './voiceChange';

export interface MessageEntry {
  kind: 'message';
  id: string;
  speaker: 'user' | 'assistant';
  text: string;
}

export type Resolution = 'open' | 'confirmed' | 'dismissed';

/** A proposed task. Once confirmed, the task has the entry's `id`. */
export interface NewTaskEntry {
  kind: 'newTask';
  id: string;
  task: ProposedTask;
  resolution: Resolution;
}

export interface ChangeEntry {
  kind: 'change';
  id: string;
  change: ProposedChange;
  /** The best matches of `change.taskQuery`, as they were when it was spoken. */
  candidates: Task[];
  /** How many tasks matched, which can exceed the length of `candidates`. */
  matchCount: number;
  /** The task to change, as it was before the change. Null until one is chosen. */
  task: Task | null;
  resolution: Resolution;
}

export type VoiceEntry = MessageEntry | NewTaskEntry | ChangeEntry;

export type RecorderNotice = 'tooShort' | 'empty' | 'limitReached' | 'interrupted' | 'unavailable';

const MAX_CANDIDATE_COUNT = 5;

const MIN_RECORDING_MS = 400;
/** A failed recorder can leave a container header with no audio. */
const MIN_RECORDING_BYTES = 1_000;

export function buildChangeEntry(id: string, change: ProposedChange, matches: Task[]): ChangeEntry {
  return {
    kind: 'change',
    id,
    change,
    candidates: matches.slice(0, MAX_CANDIDATE_COUNT),
    matchCount: matches.length,
    task: matches.length === 1 ? (matches[0] ?? null) : null,
    resolution: 'open',
  };
}

/** Undo restores a task's `updatedAt`, which identifies a confirmed change that no longer applies. */
export function reopenUndoneChanges(
  entries: readonly VoiceEntry[],
  openTasks: readonly Task[],
): VoiceEntry[] {
  return entries.map((entry) => {
    if (entry.kind !== 'change' || entry.resolution !== 'confirmed') return entry;
    const current = openTasks.find(({ id }) => id === entry.task?.id);
    const isUndone = current !== undefined && current.updatedAt === entry.task?.updatedAt;
    return isUndone ? { ...entry, resolution: 'open' } : entry;
  });
}

export function isAwaitingDecision(entry: VoiceEntry, now: Date): boolean {
  if (entry.kind === 'message' || entry.resolution !== 'open') return false;
  if (entry.kind === 'newTask') return true;
  if (!entry.task) return entry.matchCount > 0;
  return Object.keys(getChangedFields(entry.change, entry.task, now)).length > 0;
}

/** Returns why a recording is not worth uploading, or null. */
export function findRecordingProblem(recording: {
  durationMs: number;
  sizeBytes: number;
}): 'tooShort' | 'empty' | null {
  if (recording.durationMs < MIN_RECORDING_MS) return 'tooShort';
  return recording.sizeBytes < MIN_RECORDING_BYTES ? 'empty' : null;
}

/** Returns "0:07" for 7,400 ms. */
export function formatRecordingTime(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1_000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
