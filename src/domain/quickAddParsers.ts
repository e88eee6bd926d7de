// Due dates that chrono's own parsers do not read.
import type { Parser } from 'chrono-node/en';
import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';

import { PHRASE_END, WEEKDAY } from './quickAddPhrases';

const WEEKDAY_PREFIXES = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const FRIDAY_INDEX = WEEKDAY_PREFIXES.indexOf('fri');
/** Two consecutive 31sts are at most this many days apart. */
const MAX_DAY_OF_MONTH_INTERVAL = 62;

/** Rejects a following noun, as in "on the 3rd floor" and "on the 2nd and 3rd floors". */
const DATE_END = `(?!\\s+(?:and|or|to)\\s+\\d)(?=${PHRASE_END}|\\s+\\d+(?::\\d\\d|\\s*[ap]m))`;
const DAY_OF_MONTH_PATTERN = new RegExp(
  `(?:\\b(${WEEKDAY})\\s+(?:the\\s+)?|(?<=\\b(?:on|by|due|before|until)\\s+the\\s+))(\\d{1,2})(?:st|nd|rd|th)\\b${DATE_END}`,
  'i',
);
const PERIOD_END_PATTERN = new RegExp(
  `\\b(?:end of (?:the |this )?(day|week)|eo(d|w))\\b${DATE_END}`,
  'i',
);

function getDateComponents(date: Date): { year: number; month: number; day: number } {
  return { year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() };
}

/** Reads "on the 15th" as the next such day, and "Friday the 15th" only if that is a Friday. */
const dayOfMonthParser: Parser = {
  pattern: () => DAY_OF_MONTH_PATTERN,
  extract: ({ refDate }, [, weekday, dayOfMonth]) => {
    const interval = { start: refDate, end: addDays(refDate, MAX_DAY_OF_MONTH_INTERVAL) };
    const date = eachDayOfInterval(interval).find((day) => day.getDate() === Number(dayOfMonth));
    if (!date) return null;
    const isWeekdayValid =
      !weekday || weekday.slice(0, 3).toLowerCase() === WEEKDAY_PREFIXES[date.getDay()];
    return isWeekdayValid ? getDateComponents(date) : null;
  },
};

/** Reads "end of day" as today, and "end of week" as the next Friday, today included. */
const periodEndParser: Parser = {
  pattern: () => PERIOD_END_PATTERN,
  extract: ({ refDate }, [, period, periodInitial]) => {
    const isWeek = /^w/i.test(period ?? periodInitial ?? '');
    const dayOffset = isWeek ? (FRIDAY_INDEX - refDate.getDay() + 7) % 7 : 0;
    return getDateComponents(addDays(refDate, dayOffset));
  },
};

export const CUSTOM_DATE_PARSERS = [dayOfMonthParser, periodEndParser];
