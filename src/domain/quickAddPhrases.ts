// chrono finds anything that could be a date. These rules keep only what was meant as a due date.
import type { ParsedResult } from 'chrono-node/en';

import { MASK_CHARACTER, type TextRange } from './textRanges';

export const WEEKDAY = '(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?';
const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)';

const NUMERIC_DATE_PATTERN =
  /(\b(?:on|by|due):?\s+)?\b(\d+(?:[/.-]\d+)+\.?)(?![\d:]|\s*[ap]\.?m\b)/gi;
const DAY_PART_PATTERN = new RegExp(
  `(\\b(?:this|today|tomorrow|tmrw?|in the|\\d+(?:st|nd|rd|th)?(?: at)?|${WEEKDAY})\\s+)?\\b(?:morning|afternoon|evening|night)\\b`,
  'gi',
);
/** chrono reads a bare number beside a day, as in "room 12 friday", as an hour. */
const NUMBER_BEFORE_DAY_PATTERN = new RegExp(
  `(\\b(?:at|by|${MONTH}[a-z]*)\\s+|[@:/.-])?\\b\\d+(?=\\s+(?:on\\s+)?(?:${WEEKDAY}|today|tonight|tomorrow)\\b)`,
  'gi',
);
const NUMBER_AFTER_DAY_PATTERN = new RegExp(
  `\\b((?:${WEEKDAY}|today|tonight|tomorrow)\\s+)(\\d+)\\b(?![:./-]\\d|\\s*(?:[ap]\\.?m\\b|o'?clock|${MONTH}))`,
  'gi',
);
/** Durations and other phrases that chrono would merge into a neighbouring date. */
const NON_DATE_PATTERN =
  /\b(?:for\s+(?:\d+|an?|the|one|two|three|half an)\s*(?:m|mins?|minutes?|h|hrs?|hours?|days?|weeks?|months?|years?)|the\s+(?:sun|sat|weekend)|weekday|yesterday)\b/gi;

const CUE_BEFORE_PATTERN = /\b(?:due(?:\s+(?:on|by|at))?:?|on|by|at|for|before|until)\s+$|@\s*$/i;
const CUE_INSIDE_PATTERN = /^(?:on|at|this|next)\b/i;
/** Words after which a date describes something, as in "the Friday report". */
const MODIFIER_BEFORE_PATTERN =
  /\b(?:the|my|our|your|of|to|about|from|since|every|each|last|black|cyber|good|palm)\s+$/i;
/** What can follow a date that describes no noun. */
export const PHRASE_END = `\\s*(?:$|[,;:!?)${MASK_CHARACTER}]|[.\\-–—](?:\\s|$)|(?:about|after|and|at|before|by|for|from|if|in|on|or|re|so|then|to|with)\\b)`;
const PHRASE_END_PATTERN = new RegExp(`^${PHRASE_END}`, 'i');
/** A verb that is never a noun, or one with its object: "call the bank", but not "call notes". */
const INSTRUCTION_PATTERN =
  /^\s+(?:(?:ask|bring|buy|cancel|collect|finish|go|pick up|remind|renew|send|submit|write)\b|(?:book|call|check|clean|email|get|meet|pay|return|take|text|visit)\s+(?:(?:the|an?|my|our|out|mum|mom|dad)\b|\p{Lu}))/u;
const FORWARD_DURATION_PATTERN = /^(?:in|within|next|(?:the )?(?:end|day after))\b|\bfrom\b/i;
const CLOCK_TIME_PATTERN = /\d\s*(?:[ap]\.?m\b|o'?clock)/i;
const AMBIGUOUS_WORD_PATTERN = /\b(?:sun|sat|wed|mon|jan|mar|march|april|may|june|august|dec)\b/i;

function maskText(text: string): string {
  return MASK_CHARACTER.repeat(text.length);
}

/**
 * Masks the parts of `text` that resemble a date but are not one, and respells "10.30am" and "@ 5"
 * for chrono. Offsets are preserved.
 */
export function maskNonDates(text: string, isDotDateLocale: boolean): string {
  return text
    .replace(/\b(\d{1,2})\.(?=\d\d\s*[ap]m\b)/gi, '$1:')
    .replace(/@ (?=\d)/g, 'at')
    .replace(NUMERIC_DATE_PATTERN, (match: string, cue: string | undefined, digits: string) => {
      if (cue === undefined) return maskText(match);
      if (!isDotDateLocale) return /^\d+\.\d+\.?$/.test(digits) ? maskText(match) : match;
      // chrono reads `3.4.` only with slashes.
      return cue + digits.replace(/\.(?=\d)/g, '/');
    })
    .replace(DAY_PART_PATTERN, (match: string, day?: string) => (day ? match : maskText(match)))
    .replace(NUMBER_BEFORE_DAY_PATTERN, (match: string, cue?: string) =>
      cue ? match : maskText(match),
    )
    .replace(
      NUMBER_AFTER_DAY_PATTERN,
      (_match, day: string, digits: string) => day + maskText(digits),
    )
    .replace(NON_DATE_PATTERN, maskText);
}

export function isRelative(result: ParsedResult): boolean {
  return result.tags().has('result/relativeDate');
}

export function hasDate(result: ParsedResult): boolean {
  return result.start.isCertain('day') || result.start.isCertain('weekday') || isRelative(result);
}

export function hasTime(result: ParsedResult): boolean {
  return result.start.isCertain('hour') || /morning|noon|evening|night|midday/i.test(result.text);
}

interface PhraseContext {
  phrase: string;
  /** A word such as "on" or "by" introduces the phrase. */
  hasCue: boolean;
  isAtStart: boolean;
  /** No noun follows that the phrase could describe, as "hats" does in "sun hats". */
  isAtPhraseEnd: boolean;
  isBeforeInstruction: boolean;
}

function isTimeIntended({ phrase, hasCue, isAtPhraseEnd }: PhraseContext): boolean {
  if (CLOCK_TIME_PATTERN.test(phrase) || /^this (?:morning|afternoon|evening)/i.test(phrase))
    return true;
  // A round time such as 9:30 needs no cue; a verse or a ratio such as 3:16 does.
  if (/\d:\d\d/.test(phrase)) return hasCue || /\d:\d[05]\b/.test(phrase);
  if (/noon|midday|midnight/i.test(phrase))
    return hasCue || (isAtPhraseEnd && phrase === phrase.toLowerCase());
  return /^at ?\d{1,2}(?: in the \w+)?$/i.test(phrase) && isAtPhraseEnd;
}

function isDateIntended(result: ParsedResult, context: PhraseContext): boolean {
  const { phrase, hasCue, isAtStart, isAtPhraseEnd, isBeforeInstruction } = context;
  if (phrase === 'SAT' || /^now$|\b(?:last|past|ago)\b/i.test(phrase)) return false;
  if (isRelative(result) && !new RegExp(`\\b${WEEKDAY}\\b`, 'i').test(phrase)) {
    if (!isAtStart && !isAtPhraseEnd) return false;
    // "in 3m" and "in second" are more often a size and an ordinal than a duration.
    return FORWARD_DURATION_PATTERN.test(phrase) && !/(?:\d[smy]|sec(?:ond)?s?)$/i.test(phrase);
  }
  if (CLOCK_TIME_PATTERN.test(phrase) || /\d:\d\d|\bat \d|\d(?:st|nd|rd|th)\b|\d{4}/i.test(phrase))
    return true;
  if (/^(?:on )?\d+[/-]\d+$/i.test(phrase)) return isAtPhraseEnd;
  if (/^(?:sun|weekend)$/i.test(phrase)) return hasCue && isAtPhraseEnd;
  if (isAtStart && isBeforeInstruction) return true;
  if (AMBIGUOUS_WORD_PATTERN.test(phrase)) return isAtPhraseEnd || (hasCue && /\d/.test(phrase));
  if (hasCue || isAtPhraseEnd) return true;
  // A weekday describes the next word in "Sunday roast", and "Today" names one in "USA Today app".
  return result.start.isCertain('day')
    ? isAtStart || !/^[A-Z][a-z]+$/.test(phrase)
    : /\s/.test(phrase);
}

/** Returns the word that introduces `phrase`, or ''. In "Turn it on tomorrow", "on" does not. */
function findCue(textBefore: string, phrase: string): string {
  const cue = CUE_BEFORE_PATTERN.exec(textBefore)?.[0] ?? '';
  return /^on\b/i.test(cue) && /^(?:today|tonight|tomorrow|tmr|in|at)/i.test(phrase) ? '' : cue;
}

/**
 * Returns the range of `result` in `text`, with a leading "on", "by" or "due",
 * or null when the words are part of the title.
 */
export function locateDuePhrase(result: ParsedResult, text: string): TextRange | null {
  const phrase = result.text.replace(/^[\s,(]+|[\s,)]+$/g, '');
  const start = result.index + result.text.indexOf(phrase);
  const end = start + phrase.length;
  const textBefore = text.slice(0, start);
  const textAfter = text.slice(end);

  const isInsideWord =
    /[\p{L}\p{N}/$£€#_.-]$/u.test(textBefore) || /^(?:['’.@/_-]?[\p{L}\p{N}]|%)/u.test(textAfter);
  if (isInsideWord) return null;

  const article =
    /^(?:\d|end )/i.test(phrase) && hasDate(result)
      ? (/\bthe\s+$/i.exec(textBefore)?.[0] ?? '')
      : '';
  const cue = findCue(textBefore.slice(0, start - article.length), phrase);
  const hasCue = cue !== '' || CUE_INSIDE_PATTERN.test(phrase);
  if (cue === '' && !/^(?:on|at|in)\b/i.test(phrase) && MODIFIER_BEFORE_PATTERN.test(textBefore)) {
    return null;
  }

  const context = {
    phrase,
    hasCue,
    isAtStart: textBefore.trim() === '',
    isAtPhraseEnd: PHRASE_END_PATTERN.test(textAfter),
    isBeforeInstruction: INSTRUCTION_PATTERN.test(textAfter),
  };
  // In "cake for Saturday party", the day describes the next word.
  if (/^for/i.test(cue) && !context.isAtPhraseEnd && !/\d/.test(phrase)) return null;
  const isIntended = hasDate(result) ? isDateIntended(result, context) : isTimeIntended(context);
  return isIntended ? { start: start - cue.length - article.length, end } : null;
}
