import type { Priority, TaskStatus } from './task';
import { createTextSchema, findValidationError } from './schemas';

export const MAX_PROMPT_LENGTH = 4_000;
export const MAX_AI_REQUEST_COUNT = 50;

export type PromptMode = 'create' | 'plan' | 'analyze';

/** One entry of the request history. */
export interface AiRequest {
  id: string;
  mode: PromptMode | 'voice';
  prompt: string;
  status: 'pending' | 'succeeded' | 'failed';
  createdAt: string;
  errorMessage: string | null;
}

/** Everything about an open task that leaves the device in analyze mode. */
export interface OpenTaskSummary {
  title: string;
  status: Exclude<TaskStatus, 'done'>;
  priority: Priority;
  dueAt: string | null;
  subtaskCount: number;
  doneSubtaskCount: number;
}

export const PROGRESS_STAGES = ['thinking', 'writing', 'checking'] as const;

export interface RequestProgress {
  stage: (typeof PROGRESS_STAGES)[number];
  taskCount: number;
}

const promptSchema = createTextSchema('request', MAX_PROMPT_LENGTH);

/** Returns the message for a `prompt` that is too long. */
export function getPromptError(prompt: string): string | undefined {
  return findValidationError(promptSchema, prompt.trim());
}

/** Only analyze mode accepts an empty `prompt`. */
export function isPromptValid(mode: PromptMode, prompt: string): boolean {
  return getPromptError(prompt) === undefined && (mode === 'analyze' || prompt.trim() !== '');
}
