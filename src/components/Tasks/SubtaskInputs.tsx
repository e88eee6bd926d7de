import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import { CheckboxMark, FieldMessage, Icon, TextInput, type TextInputProps } from '@/components/ui';
import { MAX_SUBTASK_TITLE_LENGTH } from '@/constants/limits';
import type { Subtask } from '@/domain/task';
import { subtaskTitleSchema } from '@/domain/taskDraft';
import { findValidationError } from '@/domain/schemas';
import { replaceLineBreaks } from '@/domain/text';
import { useLeaveGuard } from '@/navigation/useLeaveGuard';
import { useTheme } from '@/theme';

import { useSubtaskRowStyles } from './SubtaskRow.styles';
import { DISCARD_CHANGES_QUESTION } from './useTaskForm';

/** Empty text is not an error here: it cancels the edit. */
function findTitleError(text: string): string | undefined {
  if (text.trim() === '') return undefined;
  return findValidationError(subtaskTitleSchema, text);
}

/** When the user leaves the screen, submits valid `text` and asks before discarding invalid `text`. */
function useSubmitOnLeave(text: string, submitText: () => Promise<void>): void {
  const handleUnmount = useEffectEvent(submitText);
  useEffect(() => () => void handleUnmount(), []);
  useLeaveGuard(findTitleError(text) !== undefined, DISCARD_CHANGES_QUESTION);
}

interface NewSubtaskRowProps {
  onAdd: (title: string) => Promise<boolean>;
}

/** The last row of the checklist. Return adds a subtask and keeps the keyboard for the next. */
export function NewSubtaskRow({ onAdd }: NewSubtaskRowProps): ReactNode {
  const { colors } = useTheme();
  const [text, setText] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const hasText = text.trim() !== '';
  const isIdle = !isFocused && !hasText;

  async function submitText(): Promise<void> {
    if (!hasText || findTitleError(text)) return;
    setText('');
    if (!(await onAdd(text))) setText((nextText) => `${text} ${nextText}`.trim());
  }
  useSubmitOnLeave(text, submitText);

  return (
    <InputRow
      leading={
        isIdle ? <Icon name="add" size={22} color="primary" /> : <CheckboxMark isChecked={false} />
      }
      label="Add subtask"
      placeholder={isIdle ? 'Add subtask' : 'New subtask'}
      placeholderTextColor={isIdle ? colors.primary : colors.textSecondary}
      weight={isIdle ? 'semibold' : undefined}
      value={text}
      returnKeyType="done"
      submitBehavior={hasText ? 'submit' : 'blurAndSubmit'}
      onChangeText={setText}
      onSubmitEditing={() => void submitText()}
      onFocus={() => setIsFocused(true)}
      onBlur={() => {
        setIsFocused(false);
        void submitText();
      }}
    />
  );
}

interface RenameSubtaskRowProps {
  subtask: Subtask;
  onRename: (title: string) => Promise<boolean>;
  onClose: () => void;
}

/** Saves on blur. It stays open while the text is invalid or could not be stored. */
export function RenameSubtaskRow({ subtask, onRename, onClose }: RenameSubtaskRowProps): ReactNode {
  const [text, setText] = useState(subtask.title);
  const hasChanged = text.trim() !== '' && text.trim() !== subtask.title;

  async function submitText(): Promise<void> {
    if (findTitleError(text)) return;
    if (!hasChanged || (await onRename(text))) onClose();
  }
  useSubmitOnLeave(text, submitText);

  return (
    <InputRow
      leading={<CheckboxMark isChecked={subtask.done} />}
      isHighlighted
      label="Subtask title"
      value={text}
      autoFocus
      multiline
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      onChangeText={(nextText) => setText(replaceLineBreaks(nextText))}
      onBlur={() => void submitText()}
    />
  );
}

interface InputRowProps extends TextInputProps {
  leading: ReactNode;
  isHighlighted?: boolean;
  value: string;
}

function InputRow({ leading, isHighlighted, ...inputProps }: InputRowProps): ReactNode {
  const styles = useSubtaskRowStyles();
  const error = findTitleError(inputProps.value);
  return (
    <View style={[styles.row, isHighlighted && styles.editedRow]}>
      <View style={styles.leading}>{leading}</View>
      <View style={styles.body}>
        <TextInput {...inputProps} accessibilityHint={error} style={styles.title} />
        {error !== undefined && (
          <View style={styles.message}>
            <FieldMessage
              error={error}
              characterLimit={MAX_SUBTASK_TITLE_LENGTH}
              countedText={inputProps.value}
            />
          </View>
        )}
      </View>
    </View>
  );
}
