import { includesName } from './labelNames';
import { isTypeableTagName, type ParsedQuickAdd } from './quickAdd';
import type { Tag } from './tag';
import { PRIORITIES, type Priority } from './task';
import { foldText } from './text';

export type QuickAddShortcut = 'today' | 'tomorrow' | '!' | '#';

/** A one-tap edit. `text` is the composer's entire text after it. */
export type QuickAddSuggestion = { text: string } & (
  | { kind: 'shortcut'; shortcut: QuickAddShortcut }
  | { kind: 'priority'; priority: Priority }
  | { kind: 'tag'; tag: Tag }
);

const MAX_TAG_SUGGESTION_COUNT = 6;

function getShortcuts(text: string, parsed: ParsedQuickAdd): QuickAddSuggestion[] {
  const shortcuts: QuickAddShortcut[] = [];
  if (parsed.dueAt === null) shortcuts.push('today', 'tomorrow');
  if (parsed.priority === null) shortcuts.push('!');
  if (parsed.tagNames.length === 0) shortcuts.push('#');

  return shortcuts.map((shortcut) => {
    const isSigil = shortcut === '!' || shortcut === '#';
    const nextText = `${text.trimEnd()} ${shortcut}${isSigil ? '' : ' '}`.trimStart();
    return { kind: 'shortcut', shortcut, text: nextText };
  });
}

/**
 * Returns completions for a `#` or `!` word at the end of `text`, or else shortcuts for the fields
 * that `parsed` lacks.
 */
export function getQuickAddSuggestions(
  text: string,
  parsed: ParsedQuickAdd,
  tags: readonly Tag[],
): QuickAddSuggestion[] {
  const wordStart = text.lastIndexOf(' ') + 1;
  const sigil = text.charAt(wordStart);
  const prefix = foldText(text.slice(wordStart + 1));
  const completeWord = (word: string): string => `${text.slice(0, wordStart + 1)}${word} `;

  if (sigil === '!') {
    return PRIORITIES.filter((priority) => priority.startsWith(prefix) && priority !== prefix).map(
      (priority) => ({ kind: 'priority', priority, text: completeWord(priority) }),
    );
  }
  if (sigil === '#') {
    return tags
      .filter(({ name }) => foldText(name).startsWith(prefix) && isTypeableTagName(name))
      .filter(({ name }) => !includesName(parsed.tagNames, name))
      .slice(0, MAX_TAG_SUGGESTION_COUNT)
      .map((tag) => ({ kind: 'tag', tag, text: completeWord(tag.name) }));
  }
  return getShortcuts(text, parsed);
}
