import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { FieldMessage, type Form, TextInput } from '@/components/ui';
import { MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH } from '@/constants/limits';
import type { TaskDraft } from '@/domain/taskDraft';
import { replaceLineBreaks } from '@/domain/text';
import { createStyleHook } from '@/theme';

interface TitleFieldsProps {
  form: Form<TaskDraft>;
  shouldFocusTitle: boolean;
}

/** The title and the description, in one frame. */
export function TitleFields({ form, shouldFocusTitle }: TitleFieldsProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { values, errors, setValue, registerInput, focusInput } = form;
  const isInvalid = errors.title !== undefined || errors.description !== undefined;
  const focusProps = { onFocus: () => setIsFocused(true), onBlur: () => setIsFocused(false) };

  return (
    <View style={[styles.frame, isInvalid ? styles.invalid : isFocused && styles.focused]}>
      <TextInput
        ref={(input) => registerInput('title', input)}
        label="Title"
        placeholder="Task title"
        accessibilityHint={errors.title}
        variant="prompt"
        weight="semibold"
        value={values.title}
        autoFocus={shouldFocusTitle}
        multiline
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={(text) => setValue('title', replaceLineBreaks(text))}
        onSubmitEditing={() => focusInput('description')}
        {...focusProps}
        style={styles.title}
      />
      <FieldMessage
        error={errors.title}
        characterLimit={MAX_TITLE_LENGTH}
        countedText={values.title}
      />
      <TextInput
        ref={(input) => registerInput('description', input)}
        label="Description"
        placeholder="Description"
        accessibilityHint={errors.description}
        value={values.description}
        multiline
        onChangeText={(text) => setValue('description', text)}
        {...focusProps}
        style={styles.description}
      />
      <FieldMessage
        error={errors.description}
        characterLimit={MAX_DESCRIPTION_LENGTH}
        countedText={values.description}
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
