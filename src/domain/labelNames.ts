import { foldText, normalizeName } from './text';

interface Label {
  name: string;
}

export function isSameName(firstName: string, secondName: string): boolean {
  return normalizeName(firstName) === normalizeName(secondName);
}

export function includesName(names: readonly string[], name: string): boolean {
  return names.some((otherName) => isSameName(otherName, name));
}

/** Returns the spelling that `labels` has for `text`, or the trimmed `text` if it is a new name. */
export function resolveName(labels: readonly Label[], text: string): string {
  return labels.find(({ name }) => isSameName(name, text))?.name ?? text.trim();
}

/** Appends `name` unless it is empty or already in `names`. */
export function appendName(names: readonly string[], name: string): string[] {
  return name === '' || includesName(names, name) ? [...names] : [...names, name];
}

/** Returns the `labels` whose name contains `query`, ignoring case and accents. */
export function filterLabels<Item extends Label>(labels: readonly Item[], query: string): Item[] {
  const foldedQuery = foldText(query.trim());
  return labels.filter(({ name }) => foldText(name).includes(foldedQuery));
}
