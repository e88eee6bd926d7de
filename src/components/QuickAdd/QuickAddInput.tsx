import type { ReactNode, Ref } from 'react';
import { type TextInputInstance, View } from 'react-native';

import { Text, TextInput } from '@/components/ui';
import { splitByRanges, type TextRange } from '@/domain/textRanges';
import { applyOpacity, createStyleHook } from '@/theme';

const HIGHLIGHT_OPACITY = 0.24;

interface QuickAddInputProps {
  ref: Ref<TextInputInstance>;
  text: string;
  highlights: readonly TextRange[];
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/**
 * The highlights are the backgrounds of an invisible copy of the text behind the input. Styling the
 * input's own text would restart the keyboard's word composition on every change.
 */
export function QuickAddInput({
  ref,
  text,
  highlights,
  onChangeText,
  onSubmit,
}: QuickAddInputProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      <Text
        aria-hidden
        variant="prompt"
        textBreakStrategy="simple"
        style={[styles.layer, styles.copy]}
      >
        {splitByRanges(text, highlights).map((segment, index) =>
          segment.isHighlighted ? (
            <Text
              key={index}
              testID="highlight"
              variant="prompt"
              style={[styles.copy, styles.highlight]}
            >
              {segment.text}
            </Text>
          ) : (
            segment.text
          ),
        )}
      </Text>
      <TextInput
        ref={ref}
        label="New task"
        variant="prompt"
        placeholder="What needs doing?"
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={() => onSubmit()}
        autoFocus
        multiline
        scrollEnabled={false}
        submitBehavior="submit"
        enterKeyHint="done"
        textBreakStrategy="simple"
        style={[styles.layer, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  stack: { flexDirection: 'row', marginBottom: spacing.xs },
  layer: { width: '100%', letterSpacing: 0 },
  // Android reads `transparent` as no colour, and would draw the text in black.
  copy: { color: applyOpacity(colors.text, 0), letterSpacing: 0 },
  highlight: { backgroundColor: applyOpacity(colors.accent, HIGHLIGHT_OPACITY) },
  input: { marginLeft: '-100%', zIndex: 1 },
}));
