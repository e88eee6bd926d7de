import { casual, type Chrono, GB, type ParsedResult } from 'chrono-node/en';
import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';

import { getDefaultDueTime } from './dueDate';
import { CUSTOM_DATE_PARSERS } from './quickAddParsers';
import { hasDate, hasTime, isRelative, locateDuePhrase, maskNonDates } from './quickAddPhrases';
import { maskRanges, type TextRange } from './textRanges';

export interface DuePhrase {
  dueAt: Date;
  /** One range, or two when the date and the time are apart, as in "Tomorrow call Sam at 5". */
  ranges: TextRange[];
}

interface Candidate {
  result: ParsedResult;
  range: TextRange;
}

/** An hour without am or pm, up to this one, means the afternoon or evening. */
const LAST_IMPLIED_PM_HOUR = 7;
const MORNING_HOUR = 9;
const DAY_PART_PATTERN = /morning|afternoon|evening|night|noon|midday/i;
const sampleDatesByLocale = new Map<string, string>();

/** Returns 22 November in the numeric format of `locale`, such as `11/22` or `22.11.`. */
function getSampleDate(locale: string): string {
  const options = { month: 'numeric', day: 'numeric', numberingSystem: 'latn' } as const;
  const sampleDate =
    sampleDatesByLocale.get(locale) ??
    new Intl.DateTimeFormat(locale, options).format(new Date(2000, 10, 22));
  sampleDatesByLocale.set(locale, sampleDate);
  return sampleDate;
}

function createParser(isDayFirst: boolean): Chrono {
  const parser = (isDayFirst ? GB : casual).clone();
  parser.parsers.unshift(...CUSTOM_DATE_PARSERS);
  return parser;
}

/**
 * Parses relative to the start of today. With `now` as the reference, chrono would move today's
 * own weekday or date a week or a year ahead once its implied time, noon, has passed.
 */
function parseDates(text: string, now: Date, isDayFirst: boolean): ParsedResult[] {
  const results = createParser(isDayFirst).parse(text, startOfDay(now), { forwardDate: true });
  // chrono reads the last word of "5pm get milk" as a time zone; only capitals count as one here.
  const falseZones = results.flatMap((result) => {
    const zone = /[a-z]+\)?$/i.exec(result.text)?.[0] ?? '';
    const isZone = result.start.isCertain('timezoneOffset') && !isRelative(result);
    const end = result.index + result.text.length;
    const isOrdinaryWord =
      isZone && /[a-z]/.test(zone) && !/^([ecmp][sd]t|utc|gmt|ces?t)$/i.test(zone);
    return isOrdinaryWord ? [{ start: end - zone.length, end }] : [];
  });
  return falseZones.length > 0
    ? parseDates(maskRanges(text, falseZones), now, isDayFirst)
    : results;
}

function getTimeOfDay({ start, text }: ParsedResult): { hours: number; minutes: number } {
  if (!start.isCertain('hour') && /morning/i.test(text)) return { hours: MORNING_HOUR, minutes: 0 };

  const date = start.date();
  const hours = date.getHours();
  const isHalfOfDayKnown =
    start.isCertain('meridiem') ||
    start.isCertain('timezoneOffset') ||
    DAY_PART_PATTERN.test(text) ||
    /\b0\d:/.test(text);
  const isImpliedPm = !isHalfOfDayKnown && hours >= 1 && hours <= LAST_IMPLIED_PM_HOUR;
  return { hours: isImpliedPm ? hours + 12 : hours, minutes: date.getMinutes() };
}

function resolveDueAt(
  date: ParsedResult | undefined,
  time: ParsedResult | undefined,
  now: Date,
): Date {
  if (date?.tags().has('result/relativeDateAndTime')) {
    const durationMs = date.start.date().getTime() - startOfDay(now).getTime();
    return set(now.getTime() + durationMs, { seconds: 0, milliseconds: 0 });
  }

  const day = startOfDay(date?.start.date() ?? now);
  if (!time) return getDefaultDueTime(day, now);
  // "By Friday midnight" means the end of Friday.
  if (/midnight/i.test(time.text)) return set(day, { hours: 23, minutes: 59 });

  const dueAt = set(day, getTimeOfDay(time));
  if (dueAt > now) return dueAt;
  if (!date) return addDays(dueAt, 1);
  if (!date.start.isCertain('day')) return addDays(dueAt, 7);
  if (!time.start.isCertain('hour')) return getDefaultDueTime(day, now);
  // In the afternoon, "today at 9" means the evening.
  const canBePm = !time.start.isCertain('meridiem') && dueAt.getHours() < 12;
  return canBePm ? set(dueAt, { hours: dueAt.getHours() + 12 }) : dueAt;
}

/** Returns the due date that `text` names, or null. Of several dates, the last one counts. */
export function findDuePhrase(text: string, now: Date, locale: string): DuePhrase | null {
  const sampleDate = getSampleDate(locale);
  const isDayFirst = sampleDate.indexOf('22') < sampleDate.indexOf('11');
  const dateText = maskNonDates(text, sampleDate.includes('.'));

  const candidates = parseDates(dateText, now, isDayFirst).flatMap((result): Candidate[] => {
    const range = locateDuePhrase(result, dateText);
    return range && result.start.date() >= startOfDay(now) ? [{ result, range }] : [];
  });
  const date = candidates.findLast(({ result }) => hasDate(result));
  const time =
    date && hasTime(date.result) ? date : candidates.findLast(({ result }) => !hasDate(result));
  if (!date && !time) return null;

  return {
    dueAt: resolveDueAt(date?.result, time?.result, now),
    ranges: candidates.filter((item) => item === date || item === time).map(({ range }) => range),
  };
}
