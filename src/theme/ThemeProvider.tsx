import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { Appearance, StyleSheet, useColorScheme, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION, THEMES, type ColorScheme } from '@/constants/theme';

import { FADE } from './motion';
import { ThemeContext } from './useTheme';

export type ThemePreference = ColorScheme | 'system';

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

/** Provides the tokens of `preference` and applies its scheme to the system bars and native views. */
export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = THEMES[scheme];
  const barStyle = scheme === 'dark' ? 'light' : 'dark';

  const [schemes, setSchemes] = useState<{ active: ColorScheme; previous?: ColorScheme }>({
    active: scheme,
  });
  if (schemes.active !== scheme) setSchemes({ active: scheme, previous: schemes.active });

  // The override reaches what the app does not draw: keyboard, date picker and system dialogs.
  useLayoutEffect(() => {
    Appearance.setColorScheme(preference === 'system' ? 'auto' : preference);
  }, [preference]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={barStyle} animated />
      <NavigationBar style={barStyle} />
      <View testID="theme-root" style={[styles.root, { backgroundColor: theme.colors.background }]}>
        {children}
        {schemes.previous && <SchemeFade key={scheme} from={schemes.previous} />}
      </View>
    </ThemeContext>
  );
}

/** Covers the app in the background colour of the `from` scheme, then fades out. */
function SchemeFade({ from }: { from: ColorScheme }): ReactNode {
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(0, { ...FADE, duration: MOTION.fadeMs * 2 }));
  }, [opacity]);

  return (
    <Animated.View
      testID="theme-fade"
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        styles.fade,
        { backgroundColor: THEMES[from].colors.background },
        fadeStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  fade: { pointerEvents: 'none' },
});
