import { type ReactNode, type Ref, useState } from 'react';
import { type TextInputInstance, View } from 'react-native';

import { Chip, ChipRow, FieldMessage, IconButton, TextField } from '@/components/ui';
import { MAX_TAG_NAME_LENGTH } from '@/constants/limits';
import {
  appendName,
  filterLabels,
  includesName,
  isSameName,
  resolveName,
} from '@/domain/labelNames';
import { type Tag, tagNameSchema } from '@/domain/tag';
import { findValidationError } from '@/domain/schemas';
import { createStyleHook } from '@/theme';

/** Unselected tags after this many are hidden until the user expands the list. */
const COLLAPSED_TAG_COUNT = 8;

interface TagFieldProps {
  /** The stored tags. */
  tags: readonly Tag[];
  /** The selected names. A name that is not in `tags` is a new tag. */
  value: readonly string[];
  /**
   * Called on each keystroke too, with the name being typed as the last element, so that saving
   * never drops it. That name can fail `tagNameSchema`; the field then shows the error.
   */
  onChange: (tagNames: string[]) => void;
  /** The "New tag" input, while it is open. */
  inputRef?: Ref<TextInputInstance>;
}

/** The open "New tag" input: its `text`, and the names selected apart from that text. */
interface TagEntry {
  text: string;
  selectedNames: readonly string[];
}

function findNameError(name: string): string | undefined {
  return findValidationError(tagNameSchema, name);
}

/** Chips that select stored tags, and an input for a new one. It draws no heading. */
export function TagField({ tags, value, onChange, inputRef }: TagFieldProps): ReactNode {
  const styles = useStyles();
  const [entry, setEntry] = useState<TagEntry | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);

  const selectedNames = entry?.selectedNames ?? value;
  const typedName = resolveName(tags, entry?.text ?? '');
  const error = typedName ? findNameError(typedName) : undefined;

  const storedNames = tags.map(({ name }) => name);
  const newTags = selectedNames
    .filter((name) => !includesName(storedNames, name))
    .map((name) => ({ name, color: undefined }));
  const matchingTags = filterLabels([...tags, ...newTags], typedName);
  const visibleTags = matchingTags.filter(
    ({ name }, index) =>
      isExpanded || index < COLLAPSED_TAG_COUNT || includesName(selectedNames, name),
  );
  const hiddenCount = matchingTags.length - visibleTags.length;

  function selectNames(names: string[]): void {
    if (entry) setEntry({ text: '', selectedNames: names });
    onChange(names);
  }

  function toggleName(name: string): void {
    selectNames(
      includesName(selectedNames, name)
        ? selectedNames.filter((selectedName) => !isSameName(selectedName, name))
        : [...selectedNames, name],
    );
  }

  function changeText(text: string): void {
    setEntry({ text, selectedNames });
    onChange(appendName(selectedNames, resolveName(tags, text)));
  }

  function submitText(): void {
    if (typedName === '') setEntry(null);
    else if (!error) selectNames(appendName(selectedNames, typedName));
  }

  return (
    <View style={styles.field}>
      <ChipRow>
        {visibleTags.map(({ name, color }) => (
          <Chip
            key={name}
            role="checkbox"
            label={name}
            dotColor={color}
            isSelected={includesName(selectedNames, name)}
            onPress={() => toggleName(name)}
          />
        ))}
        {hiddenCount > 0 && (
          <Chip
            label={`${hiddenCount} more`}
            aria-label="Show all tags"
            trailingIcon="chevron-down"
            onPress={() => setIsExpanded(true)}
          />
        )}
        {!entry && (
          <Chip
            icon="add"
            label={visibleTags.length > 0 ? 'New' : 'New tag'}
            aria-label="New tag"
            onPress={() => setEntry({ text: '', selectedNames })}
          />
        )}
      </ChipRow>
      <FieldMessage error={selectedNames.map(findNameError).find(Boolean)} />
      {entry && (
        <TextField
          ref={inputRef}
          label="Tag name"
          isLabelHidden
          icon="pricetag-outline"
          placeholder="Tag name"
          value={entry.text}
          error={error}
          characterLimit={MAX_TAG_NAME_LENGTH}
          autoFocus
          autoCapitalize="none"
          returnKeyType="done"
          submitBehavior="submit"
          onChangeText={changeText}
          onSubmitEditing={submitText}
          trailing={
            <IconButton
              icon={typedName ? 'add-circle' : 'close'}
              label={typedName ? 'Add tag' : 'Close tag input'}
              variant="plain"
              isDisabled={error !== undefined}
              onPress={submitText}
            />
          }
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({ field: { gap: spacing.xs } }));
