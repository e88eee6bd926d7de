import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentType,
  type ReactNode,
  type Ref,
} from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputInstance,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { MAX_FONT_SCALE, type FontWeight, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/theme';

import type { InputRef } from './useFocusedInputScroll';

/** Set inside a `Sheet`, which must know its focused input to keep it above the keyboard. */
export const SheetFocusContext = createContext<((inputRef: InputRef) => void) | null>(null);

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
  const Input = use(SheetFocusContext) ? SheetTextInput : NativeTextInput;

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
 * A sheet's content gets new props late, through a portal. A controlled input would then revert the
 * newest keystrokes, so it shows the typed text and ignores a `value` that only echoes earlier input.
 */
function SheetTextInput({ ref, value, onChangeText, onFocus, ...props }: InputProps): ReactNode {
  const setFocusedInput = use(SheetFocusContext);
  const inputRef = useRef<TextInputInstance>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInputInstance, []);

  const [mirror, setMirror] = useState({ value, text: value, pendingTexts: [] as string[] });
  if (mirror.value !== value) {
    const echoIndex = value === undefined ? -1 : mirror.pendingTexts.lastIndexOf(value);
    setMirror(
      echoIndex === -1
        ? { value, text: value, pendingTexts: [] }
        : { value, text: mirror.text, pendingTexts: mirror.pendingTexts.slice(echoIndex + 1) },
    );
  }

  function handleChangeText(text: string): void {
    if (value !== undefined) {
      setMirror((current) => ({ ...current, text, pendingTexts: [...current.pendingTexts, text] }));
    }
    onChangeText?.(text);
  }

  return (
    <KeyboardTrackingInput
      {...props}
      ref={inputRef}
      value={mirror.text}
      onChangeText={handleChangeText}
      onFocus={(event) => {
        setFocusedInput?.(inputRef);
        onFocus?.(event);
      }}
    />
  );
}
