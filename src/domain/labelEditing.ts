import { z } from 'zod/v3';

import { categoryNameSchema } from './category';
import { isSameName } from './labelNames';
import { tagNameSchema } from './tag';

export type LabelKind = 'tag' | 'category';

/** A tag or a category. Only a tag has `color`. */
export interface Label {
  id: string;
  name: string;
  color?: string;
}

export type LabelDraft = Omit<Label, 'id'>;

/** What Undo needs to put a deleted label back, on its tasks and at its position. */
export type DeletedLabel = { id: string; name: string; rowId: number } & (
  | { kind: 'tag'; color: string; links: { taskId: string; sortIndex: number }[] }
  | { kind: 'category'; taskIds: string[] }
);

const NAME_SCHEMAS = { tag: tagNameSchema, category: categoryNameSchema };

/** Returns the schema of a draft whose name must differ from every name in `otherLabels`. */
export function createLabelDraftSchema(
  kind: LabelKind,
  otherLabels: readonly Label[],
): z.ZodType<LabelDraft> {
  const isUnique = (name: string): boolean =>
    otherLabels.every((label) => !isSameName(label.name, name));

  return z.object({
    name: NAME_SCHEMAS[kind].refine(isUnique, `You already have a ${kind} with this name.`),
    color: z.string().optional(),
  });
}

/** Returns `labels` in the alphabetical order of `locale`, with numbers compared by value. */
export function sortLabelsByName(labels: readonly Label[], locale: string): Label[] {
  const collator = new Intl.Collator(locale, { numeric: true });
  return [...labels].sort((first, second) => collator.compare(first.name, second.name));
}
