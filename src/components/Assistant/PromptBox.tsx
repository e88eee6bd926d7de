import { type ReactNode, type Ref, useState } from 'react';
import { type TextInputInstance, View } from 'react-native';

import { FieldMessage, Icon, IconButton, Text, TextInput } from '@/components/ui';
import { MAX_PROMPT_LENGTH, type PromptMode } from '@/domain/aiRequest';
import { createStyleHook } from '@/theme';

import { MODE_CONTENT } from './modes';

/** The distance from the first line of text to the bottom of the box, which holds Send. */
export const PROMPT_BOX_CLEARANCE = 148;

interface PromptBoxProps {
  inputRef: Ref<TextInputInstance>;
  mode: PromptMode;
  prompt: string;
  error: string | undefined;
  canSend: boolean;
  isPending: boolean;
  onChangePrompt: (prompt: string) => void;
  onSend: () => void;
  onOpenVoice: () => void;
}

export function PromptBox({
  inputRef,
  mode,
  prompt,
  error,
  canSend,
  isPending,
  onChangePrompt,
  onSend,
  onOpenVoice,
}: PromptBoxProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { placeholder, disclosure, footnote } = MODE_CONTENT[mode];

  return (
    <View style={styles.container}>
      <View style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
        <TextInput
          ref={inputRef}
          multiline
          label="Request"
          variant="prompt"
          placeholder={placeholder}
          value={prompt}
          readOnly={isPending}
          onChangeText={onChangePrompt}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        <FieldMessage error={error} characterLimit={MAX_PROMPT_LENGTH} countedText={prompt} />
        <View style={styles.footer}>
          <View style={styles.disclosure}>
            <Icon name="lock-closed-outline" size={14} color="textSecondary" />
            <Text variant="caption" color="textSecondary" style={styles.disclosureText}>
              {disclosure}
            </Text>
          </View>
          <IconButton
            icon="mic"
            label="Voice Mode"
            variant="tinted"
            isDisabled={isPending}
            onPress={onOpenVoice}
          />
          <IconButton
            icon="arrow-up"
            label="Send"
            variant="primary"
            isDisabled={!canSend}
            onPress={onSend}
          />
        </View>
      </View>
      {footnote && (
        <Text variant="caption" color="textSecondary">
          {footnote}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, shadows, spacing }) => ({
  container: { gap: spacing.sm },
  box: {
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.panel,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: shadows.focus },
  invalid: { borderColor: colors.danger },
  // Longer text scrolls inside the input, so that Send stays above the keyboard.
  input: { minHeight: 96, maxHeight: 144 },
  footer: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  disclosure: {
    flex: 1,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  disclosureText: { flex: 1 },
}));
