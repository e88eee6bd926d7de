import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, use, useState, type ComponentType, type ReactNode, type Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputInstance,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { MAX_FONT_SCALE, type FontWeight, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/theme';

/** True inside a `Sheet`, which must know of a focused input to rise above the keyboard. */
export const IsInsideSheetContext = createContext(false);

type InputProps = NativeTextInputProps & { ref?: Ref<TextInputInstance> };

export interface TextInputProps extends InputProps {
  /** The accessibility label. */
  label: string;
  variant?: TextVariant;
  weight?: FontWeight;
}

/** A themed input with no frame, for custom layouts. It also works inside a `Sheet`. */
export function TextInput({
  label,
  variant = 'body',
  weight,
  style,
  ...props
}: TextInputProps): ReactNode {
  const { colors, fonts, scheme, sizes, typography } = useTheme();
  const { fontFamily, fontSize, lineHeight } = typography[variant];
  const Input = use(IsInsideSheetContext) ? SheetTextInput : NativeTextInput;

  return (
    <Input
      aria-label={label}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        {
          minHeight: sizes.touchTarget,
          padding: 0,
          color: colors.text,
          fontFamily: weight ? fonts[weight] : fontFamily,
          fontSize,
        },
        // On iOS, `lineHeight` moves the text of a single-line input off centre.
        props.multiline && { lineHeight, textAlignVertical: 'top' },
        style,
      ]}
    />
  );
}

// The library types its ref with Gesture Handler's wrapper of the same native input.
const KeyboardTrackingInput = BottomSheetTextInput as ComponentType<InputProps>;

/**
 * A sheet's content gets new props one render late, through a portal. In that render a controlled
 * input would revert the keystroke and move the caret, so it shows the typed text until then.
 */
function SheetTextInput({ value, onChangeText, ...props }: InputProps): ReactNode {
  const [mirror, setMirror] = useState({ value, text: value });
  if (mirror.value !== value) setMirror({ value, text: value });

  return (
    <KeyboardTrackingInput
      {...props}
      value={value === undefined ? undefined : mirror.text}
      onChangeText={(text) => {
        setMirror({ value, text });
        onChangeText?.(text);
      }}
    />
  );
}
