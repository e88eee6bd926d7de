import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';

import type { Plan, PlanTask } from './plan';
import { TAG_COLORS } from './tag';

/** The local calendar days from `start` to `end`, both included. */
export interface DayRange {
  start: Date;
  end: Date;
}

export interface PlanSection {
  /** Null for the tasks that belong to no phase. */
  phaseName: string | null;
  color: string;
  /** Null when no task of the section has a due date. */
  range: DayRange | null;
  tasks: PlanTask[];
}

function getSectionRange(tasks: readonly PlanTask[], startDay?: Date): DayRange | null {
  const dueTimes = tasks.flatMap(({ dueAt }) => dueAt ?? []);
  if (dueTimes.length === 0) return null;
  return { start: min(startDay ? [startDay, ...dueTimes] : dueTimes), end: max(dueTimes) };
}

/** Groups the tasks by phase, in phase order. A phase keeps its colour when another is emptied. */
export function getPlanSections({ phases, tasks }: Plan): PlanSection[] {
  const phaseNames = new Set([
    ...phases.map(({ name }) => name),
    ...tasks.map(({ phase }) => phase),
  ]);
  return [...phaseNames]
    .map((phaseName, index) => {
      const phaseTasks = tasks.filter(({ phase }) => phase === phaseName);
      const startDay = phases.find(({ name }) => name === phaseName)?.startDay;
      return {
        phaseName,
        color: TAG_COLORS[index % TAG_COLORS.length] ?? TAG_COLORS[0],
        range: getSectionRange(phaseTasks, startDay),
        tasks: phaseTasks,
      };
    })
    .filter((section) => section.tasks.length > 0);
}

/** Returns the range that covers every dated section, or null if there is none. */
export function getPlanRange(sections: readonly PlanSection[]): DayRange | null {
  const ranges = sections.flatMap(({ range }) => range ?? []);
  if (ranges.length === 0) return null;
  return { start: min(ranges.map(({ start }) => start)), end: max(ranges.map(({ end }) => end)) };
}

export function countDays({ start, end }: DayRange): number {
  return differenceInCalendarDays(end, start) + 1;
}

/** Returns where `range` lies in `planRange`, as fractions of the plan's days. */
export function getBarPosition(
  range: DayRange,
  planRange: DayRange,
): { offset: number; length: number } {
  const planDayCount = countDays(planRange);
  return {
    offset: differenceInCalendarDays(range.start, planRange.start) / planDayCount,
    length: countDays(range) / planDayCount,
  };
}
