import type { Category } from './category';
import { getNextTagColor, type Tag } from './tag';
import { normalizeName } from './text';

export interface Labels {
  tags: Tag[];
  categories: Category[];
}

export function hasLabels(labels: Labels): boolean {
  return labels.tags.length > 0 || labels.categories.length > 0;
}

/** Maps tag and category names to ids. An unknown name gets a new label, with its first spelling. */
export class LabelResolver {
  /** The labels that were new, for the caller to store. */
  readonly createdLabels: Labels = { tags: [], categories: [] };
  private readonly tagsByName: Map<string, Tag>;
  private readonly categoriesByName: Map<string, Category>;

  constructor(
    existingLabels: Labels,
    private readonly createId: () => string,
  ) {
    this.tagsByName = new Map(existingLabels.tags.map((tag) => [normalizeName(tag.name), tag]));
    this.categoriesByName = new Map(
      existingLabels.categories.map((category) => [normalizeName(category.name), category]),
    );
  }

  /** `color` applies only to a new tag. It defaults to the least used palette colour. */
  resolveTagId(name: string, color?: string): string {
    const key = normalizeName(name);
    let tag = this.tagsByName.get(key);
    if (!tag) {
      tag = {
        id: this.createId(),
        name,
        color: color ?? getNextTagColor([...this.tagsByName.values()]),
      };
      this.tagsByName.set(key, tag);
      this.createdLabels.tags.push(tag);
    }
    return tag.id;
  }

  /** Returns distinct ids, in the order of `names`. */
  resolveTagIds(names: readonly string[]): string[] {
    return [...new Set(names.map((name) => this.resolveTagId(name)))];
  }

  resolveCategoryId(name: string | null): string | null {
    if (name === null) return null;
    const key = normalizeName(name);
    let category = this.categoriesByName.get(key);
    if (!category) {
      category = { id: this.createId(), name };
      this.categoriesByName.set(key, category);
      this.createdLabels.categories.push(category);
    }
    return category.id;
  }
}
