import type { ReactNode } from 'react';

import { useDateFormatter, useNow } from '@/components/Clock/ClockContext';
import { Chip, type ChipProps, ChipRow, PRIORITY_COLORS, PRIORITY_LABELS } from '@/components/ui';
import { isSameName } from '@/domain/labelNames';
import type { ParsedQuickAdd, QuickAddToken } from '@/domain/quickAdd';
import type { QuickAddShortcut, QuickAddSuggestion } from '@/domain/quickAddSuggestions';
import type { Tag } from '@/domain/tag';
import type { Priority } from '@/domain/task';

const SHORTCUT_CHIPS: Record<QuickAddShortcut, ChipProps> = {
  today: { label: 'Today', 'aria-label': 'Due today' },
  tomorrow: { label: 'Tomorrow', 'aria-label': 'Due tomorrow' },
  '!': { label: 'Priority', 'aria-label': 'Add a priority', icon: 'flag-outline' },
  '#': { label: 'Tag', 'aria-label': 'Add a tag', icon: 'pricetag-outline' },
};

function getPriorityChip(priority: Priority): ChipProps {
  return { label: PRIORITY_LABELS[priority], icon: 'flag', iconColor: PRIORITY_COLORS[priority] };
}

function getSuggestionChip(suggestion: QuickAddSuggestion): ChipProps {
  if (suggestion.kind === 'shortcut') return SHORTCUT_CHIPS[suggestion.shortcut];
  if (suggestion.kind === 'priority') return getPriorityChip(suggestion.priority);
  return { label: suggestion.tag.name, dotColor: suggestion.tag.color };
}

function getTagChip(name: string, tags: readonly Tag[]): ChipProps {
  const tag = tags.find((candidate) => isSameName(candidate.name, name));
  return tag ? { label: tag.name, dotColor: tag.color } : { label: name, icon: 'pricetag-outline' };
}

interface QuickAddChipsProps {
  parsed: ParsedQuickAdd;
  suggestions: readonly QuickAddSuggestion[];
  tags: readonly Tag[];
  onDismissTokens: (tokens: QuickAddToken[]) => void;
  onApplySuggestion: (text: string) => void;
}

/** What was recognized in the text, followed by what one tap can add to it. */
export function QuickAddChips({
  parsed: { dueAt, priority, tagNames, tokens },
  suggestions,
  tags,
  onDismissTokens,
  onApplySuggestion,
}: QuickAddChipsProps): ReactNode {
  const now = useNow();
  const { formatRelativeDateTime } = useDateFormatter();
  const dismissTokens = (kind: QuickAddToken['kind'], value?: string): void =>
    onDismissTokens(
      tokens.filter(
        (token) => token.kind === kind && (value === undefined || token.value === value),
      ),
    );

  return (
    <ChipRow>
      {dueAt !== null && (
        <Chip
          isSelected
          icon="calendar-outline"
          label={formatRelativeDateTime(dueAt, now)}
          onDismiss={() => dismissTokens('date')}
        />
      )}
      {priority !== null && (
        <Chip
          isSelected
          {...getPriorityChip(priority)}
          onDismiss={() => dismissTokens('priority')}
        />
      )}
      {tagNames.map((name) => (
        <Chip
          key={name}
          isSelected
          {...getTagChip(name, tags)}
          onDismiss={() => dismissTokens('tag', name)}
        />
      ))}
      {suggestions.map((suggestion) => {
        const chip = getSuggestionChip(suggestion);
        return (
          <Chip
            key={`${suggestion.kind}:${chip.label}`}
            {...chip}
            onPress={() => onApplySuggestion(suggestion.text)}
          />
        );
      })}
    </ChipRow>
  );
}
