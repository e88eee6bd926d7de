/** Simple English rules that split a request into clauses and read dates out of them. */

import * as chrono from 'chrono-node';

import { MAX_TITLE_LENGTH } from '../../src/constants/limits';
import type { LocalDue } from './protocol';

const VERBS =
  'add|book|buy|call|cancel|change|check|clean|collect|complete|draft|email|file|finish|fix|' +
  'mark|meet|move|order|pack|pay|pick|plan|postpone|prepare|push|read|remind|renew|reply|' +
  'reschedule|return|review|schedule|send|set|start|study|submit|take|text|update|visit|walk|' +
  'water|write';
const CLAUSE_BOUNDARY = new RegExp(
  `[\\n;]|(?<!\\b(?:dr|mr|mrs|ms|[ap]\\.m))[.!?] +|(?:,? (?:and then|and|then)|,) +(?=(?:${VERBS})\\b)`,
  'i',
);
const TRAILING_PREPOSITION = /\b(?:(?:due|on|by|at|before|until|for|to)\s+)+$/i;
const NUMBER_WORDS = ['no', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];

export function splitClauses(request: string): string[] {
  return request
    .split(CLAUSE_BOUNDARY)
    .map(trimPunctuation)
    .filter((clause) => /\p{L}/u.test(clause));
}

/** Returns the first date of `text` as the user's wall clock, and `text` without that date. */
export function extractDue(text: string, localNow: string): LocalDue & { remainder: string } {
  // The wall clock is read as UTC, so the process time zone has no effect.
  const reference = { instant: new Date(`${localNow}Z`), timezone: 0 };
  const [result] = chrono.parse(text, reference, { forwardDate: true });
  if (!result) return { dueDate: null, dueTime: null, remainder: text };

  const timestamp = result.start.date().toISOString();
  const hasTime = result.start.isCertain('hour') || /noon|morning|evening|night/i.test(result.text);
  const before = text.slice(0, result.index).replace(TRAILING_PREPOSITION, '');
  return {
    dueDate: timestamp.slice(0, 10),
    dueTime: hasTime ? timestamp.slice(11, 16) : null,
    remainder: trimPunctuation(`${before} ${text.slice(result.index + result.text.length)}`),
  };
}

export function trimPunctuation(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(/ ([,:])/g, '$1')
    .replace(/^[ ,.:*-]+|[ ,.:!?-]+$/g, '');
}

export function formatTitle(text: string): string {
  const [first = '', ...rest] = trimPunctuation(text);
  return [...first.toUpperCase(), ...rest].slice(0, MAX_TITLE_LENGTH).join('');
}

/** Returns, for example, "one task" or "12 tasks". */
export function formatCount(count: number, noun: string): string {
  return `${NUMBER_WORDS[count] ?? count} ${noun}${count === 1 ? '' : 's'}`;
}
