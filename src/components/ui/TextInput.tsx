import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, use, type ComponentType, type ReactNode, type Ref } from 'react';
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
  const Input = (
    use(IsInsideSheetContext) ? BottomSheetTextInput : NativeTextInput
  ) as ComponentType<InputProps>;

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
