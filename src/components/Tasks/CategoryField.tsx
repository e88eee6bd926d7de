import { type ReactNode, useState } from 'react';

import { Icon, ListGroup, ListRow, Sheet, TextField } from '@/components/ui';
import { MAX_CATEGORY_NAME_LENGTH } from '@/constants/limits';
import { type Category, categoryNameSchema } from '@/domain/category';
import { appendName, filterLabels, includesName, resolveName } from '@/domain/labelNames';
import { findValidationError } from '@/domain/schemas';

interface CategoryFieldProps {
  /** The stored categories. */
  categories: readonly Category[];
  /** A name that is not in `categories` is a new category. */
  value: string | null;
  onChange: (categoryName: string | null) => void;
}

/** A `ListGroup` row that opens a sheet to pick a category or name a new one. */
export function CategoryField({ categories, value, onChange }: CategoryFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectName(categoryName: string | null): void {
    setIsOpen(false);
    onChange(categoryName);
  }

  return (
    <>
      <ListRow
        icon="folder-outline"
        title="Category"
        value={value ?? 'None'}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Category" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <CategoryPicker categories={categories} value={value} onChange={selectName} />
      </Sheet>
    </>
  );
}

function CategoryPicker({ categories, value, onChange }: CategoryFieldProps): ReactNode {
  const [text, setText] = useState('');
  const storedNames = categories.map(({ name }) => name);
  const choices = appendName(storedNames, value ?? '').map((name) => ({ name }));
  const matchingNames = filterLabels(choices, text).map(({ name }) => name);

  const typedName = resolveName(choices, text);
  const error = typedName ? findValidationError(categoryNameSchema, typedName) : undefined;
  const isValid = typedName !== '' && error === undefined;

  return (
    <>
      <TextField
        label="Category name"
        isLabelHidden
        icon={choices.length > 0 ? 'search' : 'folder-outline'}
        placeholder={choices.length > 0 ? 'Find or create a category' : 'Name a new category'}
        value={text}
        error={error}
        characterLimit={MAX_CATEGORY_NAME_LENGTH}
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={() => isValid && onChange(typedName)}
      />
      {error === undefined && (
        <ListGroup>
          {isValid && !includesName(matchingNames, typedName) && (
            <ListRow
              icon="add"
              tone="primary"
              title={`Create “${typedName}”`}
              onPress={() => onChange(typedName)}
            />
          )}
          {(typedName ? matchingNames : [null, ...matchingNames]).map((name) => (
            <ListRow
              key={name ?? ''}
              role="radio"
              aria-checked={name === value}
              title={name ?? 'No category'}
              trailing={name === value ? <Icon name="checkmark" color="primary" /> : null}
              onPress={() => onChange(name)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
