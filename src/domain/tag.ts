import { MAX_TAG_NAME_LENGTH } from '@/constants/limits';

import { createRequiredTextSchema } from './schemas';

export const TAG_COLORS = [
  '#00AEEF',
  '#8B6CEF',
  '#2ECC71',
  '#F39C12',
  '#EC5F9B',
  '#14B8A6',
  '#E74C3C',
  '#7F8C9A',
] as const;

export interface Tag {
  id: string;
  name: string;
  color: string;
}

export const tagNameSchema = createRequiredTextSchema('tag name', MAX_TAG_NAME_LENGTH);

/** Returns the first of the palette colours that the fewest of `tags` use. */
export function getNextTagColor(tags: readonly Pick<Tag, 'color'>[]): string {
  const countUses = (color: string): number => tags.filter((tag) => tag.color === color).length;
  return TAG_COLORS.reduce((best, color) => (countUses(color) < countUses(best) ? color : best));
}
