import { formatCount, formatTitle } from './phrases';
import type { AnalysisInput, AnalysisOutput } from './protocol';

type Facts = AnalysisInput['facts'];
type Reason = Facts['reasons'][number];

const WEEK_DAY_COUNT = 7;
const MAX_INSIGHT_COUNT = 3;
const MAX_NAMED_DAY_COUNT = 3;

const INSIGHT_BY_REASON_KIND: Record<string, (reason: Reason) => string> = {
  overdue: ({ taskCount, examples }) =>
    taskCount === 1
      ? 'Clear the one overdue task before anything new, or give it a date you believe.'
      : `${examples[0]} has waited longest. Finish it, or give it a date you believe.`,
  workInProgress: ({ taskCount }) =>
    `You have ${formatCount(taskCount, 'task')} under way. Finish two before you start another.`,
  blocked: ({ examples }) =>
    `${examples[0]} is blocked. A short message today may be enough to free it.`,
  highPriorityDueSoon: () =>
    'Several High tasks land close together. Give each one a block of time before the small jobs.',
  noBreak: ({ dates }) =>
    `Work is due on ${formatCount(dates.length, 'day')} in a row. Keep one of them free.`,
};

export function answerAnalysis({ facts }: AnalysisInput): AnalysisOutput {
  const insights = [
    describeFirstPick(facts),
    describeMoves(facts),
    ...facts.reasons.map((reason) => INSIGHT_BY_REASON_KIND[reason.kind]?.(reason)),
    describeBacklog(facts),
  ].filter((insight) => insight !== undefined);
  return { summary: writeSummary(facts), insights: insights.slice(0, MAX_INSIGHT_COUNT) };
}

function writeSummary(facts: Facts): string {
  if (facts.days.every(({ taskCount }) => taskCount === 0) && facts.reasons.length === 0) {
    return 'Nothing is due in the next two weeks, so you choose the pace.';
  }
  const secondWeek = facts.days.slice(WEEK_DAY_COUNT);
  const isSecondWeekLight = secondWeek.every(({ load }) => load <= facts.fullDayLoad * 0.75);
  return `${describePressure(facts)} The week after is ${isSecondWeekLight ? 'light' : 'busy'}.`;
}

function describePressure({ days, fullDayLoad, reasons }: Facts): string {
  const weekdays = days
    .slice(0, WEEK_DAY_COUNT)
    .filter(({ load }) => load > fullDayLoad)
    .map(({ date }) => date.replace(/ .*/, ''));
  if (weekdays.length > MAX_NAMED_DAY_COUNT) return 'Most days this week hold more than fits.';
  if (weekdays.length > 0) {
    const verb = weekdays.length === 1 ? 'holds' : 'hold';
    return `${new Intl.ListFormat('en-GB').format(weekdays)} ${verb} more than a full day.`;
  }
  const [mainReason] = reasons;
  if (mainReason?.kind === 'overdue' || mainReason?.kind === 'blocked') {
    const verb = mainReason.taskCount === 1 ? 'is' : 'are';
    const count = formatCount(mainReason.taskCount, 'task');
    return `This week fits, but ${count} ${verb} ${mainReason.kind}.`;
  }
  return 'Every day this week fits.';
}

function describeFirstPick({ doNext }: Facts): string | undefined {
  const firstPick = doNext.find(({ action }) => action === 'work');
  return firstPick && `Start with ${firstPick.task} while you are fresh.`;
}

function describeMoves({ proposedMoves }: Facts): string | undefined {
  if (proposedMoves.length === 0) return undefined;
  const count = formatTitle(formatCount(proposedMoves.length, 'smaller task'));
  return `${count} can wait a few days, which leaves room for the work that cannot.`;
}

function describeBacklog({ undatedTaskCount, openTaskCount }: Facts): string | undefined {
  if (undatedTaskCount <= openTaskCount / 2) return undefined;
  return 'Most of your tasks have no date. Pick the few that matter this month and date those.';
}
