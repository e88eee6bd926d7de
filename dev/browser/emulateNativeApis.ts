import type { KeyboardEvent, ReactNode } from 'react';
import {
  AccessibilityInfo,
  Appearance,
  BackHandler,
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextInputProps,
  type TextProps,
} from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const backListeners = new Set<BackListener>();

/** Acts as Android's back button on open sheets and dialogs. Returns true if one handled it. */
export function pressBack(): boolean {
  return [...backListeners].reverse().some((listener) => (listener as () => unknown)());
}

export function setScreenReaderEnabled(isEnabled: boolean): void {
  AccessibilityInfo.isScreenReaderEnabled = async () => isEnabled;
}

/** `Text` and `TextInput` are `forwardRef` objects in react-native-web. */
function transformProps<Props>(component: unknown, transform: (props: Props) => Props): void {
  const forwardRef = component as { render(props: Props, ref: unknown): ReactNode };
  const { render } = forwardRef;
  forwardRef.render = (props, ref) => render(transform(props), ref);
}

/** Makes the Enter key follow `submitBehavior`, which react-native-web ignores. */
function applySubmitBehavior(props: TextInputProps): TextInputProps {
  const { submitBehavior = 'newline', onSubmitEditing } = props;
  if (submitBehavior === 'newline') return props;
  const onKeyPress = (event: KeyboardEvent<HTMLElement>): void => {
    if (event.key !== 'Enter' || event.nativeEvent.isComposing) return;
    event.preventDefault();
    onSubmitEditing?.(event as never);
    if (submitBehavior === 'blurAndSubmit') event.currentTarget.blur();
  };
  return { ...props, onKeyPress: onKeyPress as never };
}

/** Adds the React Native APIs that the app calls and react-native-web lacks. */
export function emulateNativeApis(): void {
  Object.assign(Appearance, { setColorScheme: () => {} });
  Object.assign(AccessibilityInfo, {
    announceForAccessibilityWithOptions: () => {},
    sendAccessibilityEvent: () => {},
  });
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  transformProps(TextInput, applySubmitBehavior);
  // react-native-web always reports a screen reader.
  setScreenReaderEnabled(false);

  BackHandler.addEventListener = (_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => void backListeners.delete(listener) };
  };
  document.addEventListener('keydown', ({ key }) => key === 'Escape' && pressBack());
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  if (props.allowFontScaling === false || !fontSize) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const scaledLineHeight = lineHeight ? { lineHeight: lineHeight * scale } : null;
  return { ...props, style: [props.style, { fontSize: fontSize * scale }, scaledLineHeight] };
}

/** Applies the system text size, which react-native-web fixes at 1. Call it before rendering. */
export function emulateFontScale(fontScale: number): void {
  const applyToDimensions = (): void => void (Dimensions.get('window').fontScale = fontScale);
  applyToDimensions();
  Dimensions.addEventListener('change', applyToDimensions);

  for (const component of [Text, TextInput]) {
    transformProps<TextProps>(component, (props) => scaleTextProps(props, fontScale));
  }
}
