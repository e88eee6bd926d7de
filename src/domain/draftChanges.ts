import { includesName } from './labelNames';
import { type TaskDraft, taskDraftSchema } from './taskDraft';

const DRAFT_FIELD_NAMES = taskDraftSchema.keyof().options;

function hasSameNames(firstNames: readonly string[], secondNames: readonly string[]): boolean {
  return (
    firstNames.length === secondNames.length &&
    firstNames.every((name) => includesName(secondNames, name))
  );
}

/** Returns the fields of `edited` that differ from `original`. The order of tags is ignored. */
export function getDraftChanges(original: TaskDraft, edited: TaskDraft): Partial<TaskDraft> {
  const changedFieldNames = DRAFT_FIELD_NAMES.filter((fieldName) =>
    fieldName === 'tagNames'
      ? !hasSameNames(original.tagNames, edited.tagNames)
      : original[fieldName] !== edited[fieldName],
  );
  return Object.fromEntries(changedFieldNames.map((fieldName) => [fieldName, edited[fieldName]]));
}

export function hasDraftChanges(original: TaskDraft, edited: TaskDraft): boolean {
  return Object.keys(getDraftChanges(original, edited)).length > 0;
}
