import {
  MAX_CATEGORY_NAME_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_SUBTASK_TITLE_LENGTH,
  MAX_TAG_NAME_LENGTH,
  MAX_TITLE_LENGTH,
} from '@/constants/limits';
import { TASK_STATUSES } from '@/domain/task';

import {
  buildBoard,
  createId,
  getLocalTime,
  type BoardData,
  type TaskOutline,
} from './boardBuilder';

const SENTENCE =
  'Coordinate the international conference schedule with every department, confirm the venue, ' +
  'catering and accessibility requirements, and circulate the revised agenda. ';
const UNBROKEN_WORD = 'Donaudampfschifffahrtsgesellschaft';

/** Repeats `text` to exactly `length` characters, with no trailing space. */
function fillText(text: string, length: number): string {
  return text.padEnd(length, text).slice(0, length).replace(/\s$/, '.');
}

/** Every field at its limit, with ten tags, unbreakable words and other scripts. */
export function createLongestBoard(now: Date): BoardData {
  const tagNames = Array.from({ length: 10 }, (_, index) =>
    fillText(`${index + 1} cross-department initiatives `, MAX_TAG_NAME_LENGTH),
  );
  const longestTasks = TASK_STATUSES.map((status, index): TaskOutline => ({
    title: fillText(SENTENCE, MAX_TITLE_LENGTH),
    description: fillText(SENTENCE, MAX_DESCRIPTION_LENGTH),
    notes: fillText(
      `https://example.com/${UNBROKEN_WORD.repeat(4)}\n${SENTENCE}\n`,
      MAX_NOTES_LENGTH,
    ),
    status,
    priority: 'medium',
    dueAt: getLocalTime(now, index === 0 ? -400 : 400, 22),
    completedAt: status === 'done' ? now.toISOString() : null,
    repeatFrequency: status === 'done' ? null : 'weekdays',
    phase: 'Stakeholder alignment and procurement',
    dependsOn: index === 0 ? [createId('task', 1), createId('task', 2)] : [],
    tagNames,
    categoryName: fillText('Interdepartmental administration ', MAX_CATEGORY_NAME_LENGTH),
    subtaskTitles: Array.from({ length: 24 }, () => fillText(SENTENCE, MAX_SUBTASK_TITLE_LENGTH)),
    doneSubtaskCount: 12,
  }));
  const otherTitles = [
    fillText(UNBROKEN_WORD, MAX_TITLE_LENGTH),
    '四半期報告書の下書きを仕上げて、チーム全員に共有する 🎉📊',
    'مراجعة ميزانية المشروع قبل اجتماع يوم الخميس',
  ];
  return buildBoard([...longestTasks, ...otherTitles.map((title) => ({ title }))], tagNames, now);
}
