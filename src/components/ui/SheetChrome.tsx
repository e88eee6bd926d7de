import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { createStyleHook } from '@/theme';

import { Backdrop } from './Backdrop';

// The library's own background and handle are screen reader stops with no action.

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

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

export function SheetHandle(): ReactNode {
  return <View testID="sheet-handle" style={useStyles().handle} />;
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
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
