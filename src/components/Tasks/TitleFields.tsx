import { type ReactNode, useRef, useState } from 'react';
import { Controller, useFormState } from 'react-hook-form';
import { type TextInputInstance, View } from 'react-native';

import { FieldMessage, TextInput } from '@/components/ui';
import { MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH } from '@/constants/limits';
import { replaceLineBreaks } from '@/domain/text';
import { createStyleHook } from '@/theme';

import type { TaskFormControl } from './useTaskForm';

interface TitleFieldsProps {
  control: TaskFormControl;
  shouldFocusTitle: boolean;
}

/** The title and the description, in one frame. */
export function TitleFields({ control, shouldFocusTitle }: TitleFieldsProps): ReactNode {
  const styles = useStyles();
  const descriptionRef = useRef<TextInputInstance | null>(null);
  const [isFocused, setIsFocused] = useState(false);
  const { errors } = useFormState({ control, name: ['title', 'description'] });
  const isInvalid = errors.title !== undefined || errors.description !== undefined;
  const focusProps = { onFocus: () => setIsFocused(true), onBlur: () => setIsFocused(false) };

  return (
    <View style={[styles.frame, isInvalid ? styles.invalid : isFocused && styles.focused]}>
      <Controller
        control={control}
        name="title"
        render={({ field: { ref, value, onChange }, fieldState: { error } }) => (
          <>
            <TextInput
              ref={ref}
              label="Title"
              placeholder="Task title"
              accessibilityHint={error?.message}
              variant="prompt"
              weight="semibold"
              value={value}
              autoFocus={shouldFocusTitle}
              multiline
              returnKeyType="next"
              submitBehavior="submit"
              onChangeText={(text) => onChange(replaceLineBreaks(text))}
              onSubmitEditing={() => descriptionRef.current?.focus()}
              {...focusProps}
              style={styles.title}
            />
            <FieldMessage
              error={error?.message}
              characterLimit={MAX_TITLE_LENGTH}
              characterCount={value.length}
            />
          </>
        )}
      />
      <Controller
        control={control}
        name="description"
        render={({ field: { ref, value, onChange }, fieldState: { error } }) => (
          <>
            <TextInput
              ref={(input) => {
                ref(input);
                descriptionRef.current = input;
              }}
              label="Description"
              placeholder="Description"
              accessibilityHint={error?.message}
              value={value}
              multiline
              onChangeText={onChange}
              {...focusProps}
              style={styles.description}
            />
            <FieldMessage
              error={error?.message}
              characterLimit={MAX_DESCRIPTION_LENGTH}
              characterCount={value.length}
            />
          </>
        )}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, shadows, spacing }) => ({
  frame: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: shadows.focus },
  invalid: { borderColor: colors.danger },
  title: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
  description: { minHeight: 48, paddingTop: spacing.xs },
}));
