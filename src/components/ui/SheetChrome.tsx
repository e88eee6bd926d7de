import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { createStyleHook, useMotion } from '@/theme';

import { Backdrop } from './Backdrop';

/** Under Reduce Motion a sheet jumps into position, so this container fades it in and out. */
export function SheetContainer({ children }: { children?: ReactNode }): ReactNode {
  const { isReduced, fadeIn, fadeOut } = useMotion();
  const styles = useStyles();
  if (!isReduced) return children;

  return (
    <Animated.View
      entering={fadeIn}
      exiting={fadeOut}
      style={[StyleSheet.absoluteFill, styles.container]}
    >
      {children}
    </Animated.View>
  );
}

/** Fades with the position of its sheet. */
export function SheetBackdrop({
  animatedIndex,
  style,
  onPress,
}: BottomSheetBackdropProps & { onPress: () => void }): ReactNode {
  // Opaque a little early: a sheet can rest just under index 0, and a translucent parent disables blur.
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, -0.1], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View style={[style, fadeStyle]}>
      <Backdrop onPress={onPress} />
    </Animated.View>
  );
}

/** Replaces the library's background, which is a screen reader stop with no action. */
export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

export function SheetHandle(): ReactNode {
  return <View testID="sheet-handle" style={useStyles().handle} />;
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  container: { pointerEvents: 'box-none' },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
}));
