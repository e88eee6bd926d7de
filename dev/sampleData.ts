import type { BoardData } from './sampleData/boardBuilder';
import { createBusyBoard } from './sampleData/busyBoard';
import { generateBoard } from './sampleData/generatedBoard';
import { createLongestBoard } from './sampleData/longestBoard';
import { createSampleBoard } from './sampleData/sampleBoard';

export { createSampleBoard, generateBoard, type BoardData };

/** A named board, or the task count of a generated one. */
export type BoardChoice = 'empty' | 'sample' | 'busy' | 'longest' | number;

export function createBoard(choice: BoardChoice, now: Date): BoardData {
  if (choice === 'empty') return { tasks: [], tags: [], categories: [] };
  if (choice === 'sample') return createSampleBoard(now);
  if (choice === 'busy') return createBusyBoard(now);
  if (choice === 'longest') return createLongestBoard(now);
  return generateBoard(choice, now);
}
