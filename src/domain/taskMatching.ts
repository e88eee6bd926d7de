import type { Task } from './task';
import { foldText } from './text';

const STOP_WORDS = new Set(['a', 'an', 'the', 'my', 'to', 'of', 'for', 'and', 'task', 'one']);
const WORD_SEPARATORS = /[\s\p{P}]+/u;
/** Scripts that are written without spaces between words: Thai, kana and Han. */
const UNSPACED_SCRIPT = /[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff]/;
const MIN_STEM_LENGTH = 4;
const MAX_SUFFIX_LENGTH = 3;

function splitWords(text: string): string[] {
  return foldText(text).split(WORD_SEPARATORS).filter(Boolean);
}

/** Equal, or one is the other with a short suffix: "invoice" and "invoices", not "car" and "card". */
function isSameWord(first: string, second: string): boolean {
  const [shorter, longer] = first.length <= second.length ? [first, second] : [second, first];
  if (longer === shorter || longer === `${shorter}s`) return true;
  const suffixLength = longer.length - shorter.length;
  return (
    shorter.length >= MIN_STEM_LENGTH &&
    suffixLength <= MAX_SUFFIX_LENGTH &&
    longer.startsWith(shorter)
  );
}

function countMatchingTerms(terms: readonly string[], title: string): number {
  const words = splitWords(title);
  return terms.filter((term) =>
    words.some((word) =>
      UNSPACED_SCRIPT.test(term) ? word.includes(term) : isSameWord(word, term),
    ),
  ).length;
}

/**
 * Returns the tasks whose titles contain the most words of the spoken `query`, and at least half of
 * them. The shortest title, which is the closest match, comes first.
 */
export function matchTasksByTitle<Candidate extends Pick<Task, 'title'>>(
  query: string,
  tasks: readonly Candidate[],
): Candidate[] {
  const words = splitWords(query);
  const keywords = words.filter((word) => !STOP_WORDS.has(word));
  const terms = keywords.length > 0 ? keywords : words;

  const matchCounts = tasks.map(({ title }) => countMatchingTerms(terms, title));
  const minMatchCount = Math.max(1, Math.ceil(terms.length / 2));
  const bestMatchCount = matchCounts.reduce((best, count) => Math.max(best, count), minMatchCount);
  return tasks
    .filter((_task, index) => matchCounts[index] === bestMatchCount)
    .sort((first, second) => first.title.length - second.title.length);
}
