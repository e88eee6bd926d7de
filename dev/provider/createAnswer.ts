import { MAX_TAG_NAME_LENGTH } from '../../src/constants/limits';
import type { Priority } from '../../src/domain/task';
import { extractDue, formatTitle, splitClauses, trimPunctuation } from './phrases';
import type { CreateOutput, RequestInput, TaskOutput } from './protocol';

export const MAX_TASK_COUNT = 50;

const INTRODUCTION =
  /^(?:(?:please|also|and|then|remind me to|i (?:need|have|want) to|i must|(?:add|create) a task(?: to)?)[\s:]+)+/i;
const HASHTAG = new RegExp(`#([\\p{L}\\d-]{1,${MAX_TAG_NAME_LENGTH}})`, 'gu');
const HIGH_PRIORITY = /\b(?:it['’]?s )?(?:urgent(?:ly)?|asap|important|high priority)\b/i;
const LOW_PRIORITY = /\b(?:low priority|no rush|someday|sometime)\b/i;
const COSTLY_TO_MISS = /\b(?:rent|tax(?:es)?|exam|deadline|visa)\b/i;
const TOPIC_PATTERNS = {
  health: /\b(?:dentist|doctor|prescription|gym|pharmacy)\b/i,
  money: /\b(?:rent|invoice|tax(?:es)?|bills?|bank|insurance)\b/i,
  school: /\b(?:exam|essay|homework|lecture|thesis|problem set)\b/i,
  work: /\b(?:report|client|meeting|slides|presentation|proposal)\b/i,
  home: /\b(?:groceries|laundry|plumber|plants|kitchen|garage)\b/i,
};

export function answerCreate({ request, localNow }: RequestInput): CreateOutput {
  const tasks = splitClauses(request)
    .slice(0, MAX_TASK_COUNT)
    .flatMap((clause) => parseTask(clause, localNow) ?? []);
  return { title: tasks.length === 1 ? 'New task' : 'New tasks', tasks };
}

/** Reads a clause such as "buy groceries tomorrow #home: milk, eggs and bread". */
export function parseTask(clause: string, localNow: string): TaskOutput | null {
  const { remainder, ...due } = extractDue(clause, localNow);
  const text = remainder.replace(HASHTAG, '').replace(HIGH_PRIORITY, '').replace(LOW_PRIORITY, '');
  const [heading = '', ...listParts] = trimPunctuation(text).replace(INTRODUCTION, '').split(': ');
  const title = formatTitle(heading);
  if (title === '') return null;
  return {
    title,
    description: '',
    priority: selectPriority(clause),
    ...due,
    tagNames: selectTagNames(clause),
    subtaskTitles: listParts
      .flatMap((part) => part.split(/,? and |, /))
      .map(formatTitle)
      .filter(Boolean),
  };
}

function selectPriority(clause: string): Priority {
  if (LOW_PRIORITY.test(clause)) return 'low';
  return HIGH_PRIORITY.test(clause) || COSTLY_TO_MISS.test(clause) ? 'high' : 'medium';
}

function selectTagNames(clause: string): string[] {
  const hashtags = Array.from(clause.matchAll(HASHTAG), ([hashtag]) => hashtag.slice(1));
  if (hashtags.length > 0) return hashtags;
  const topic = Object.entries(TOPIC_PATTERNS).find(([, pattern]) => pattern.test(clause));
  return topic ? [topic[0]] : [];
}
