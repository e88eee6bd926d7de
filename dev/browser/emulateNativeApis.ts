import type { ReactNode } from 'react';
import {
  AccessibilityInfo,
  Appearance,
  BackHandler,
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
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

/** Adds the React Native APIs that the app calls and react-native-web lacks. */
export function emulateNativeApis(): void {
  Object.assign(Appearance, { setColorScheme: () => {} });
  Object.assign(AccessibilityInfo, {
    announceForAccessibilityWithOptions: () => {},
    sendAccessibilityEvent: () => {},
  });
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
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

  // Both are `forwardRef` objects in react-native-web.
  type ForwardRef = { render(props: TextProps, ref: unknown): ReactNode };
  for (const component of [Text, TextInput] as unknown as ForwardRef[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}
