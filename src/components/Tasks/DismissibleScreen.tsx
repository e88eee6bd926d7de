import type { ComponentProps, ReactNode } from 'react';
import { Keyboard, type ScrollViewProps, View } from 'react-native';
import { GestureDetector, ScrollView, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { Screen } from '@/components/ui';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { createStyleHook, FIRM_SPRING, PROJECTION_SECONDS } from '@/theme';

const ACTIVATION_DISTANCE = 12;
const DISMISS_DISTANCE = 140;
const HEADER_HEIGHT = SIZES.touchTarget + 2 * SPACING.sm;
/** The share of the finger's travel that a guarded screen follows. */
const GUARDED_DRAG_RATIO = 0.4;

const GestureScrollView = Animated.createAnimatedComponent(ScrollView);

interface DismissibleScreenProps extends Pick<
  ComponentProps<typeof Screen>,
  'header' | 'footer' | 'children'
> {
  /** The screen resists the drag and springs back, because `onDismiss` will ask first. */
  isGuarded: boolean;
  onDismiss: () => void;
}

function dismissKeyboard(): void {
  Keyboard.dismiss();
}

/** A scrolling `Screen` that closes on a downward drag of its header or its unscrolled content. */
export function DismissibleScreen({
  isGuarded,
  onDismiss,
  ...screenProps
}: DismissibleScreenProps): ReactNode {
  const styles = useStyles();
  const headerBottom = useSafeAreaInsets().top + HEADER_HEIGHT;
  const isScrolled = useSharedValue(false);
  const canDrag = useSharedValue(false);
  const offset = useSharedValue(0);

  const drag = usePanGesture({
    testID: 'dismiss-drag',
    activeOffsetY: ACTIVATION_DISTANCE,
    failOffsetY: -ACTIVATION_DISTANCE,
    failOffsetX: [-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE],
    onBegin: (event) => {
      'worklet';
      canDrag.set(!isScrolled.get() || event.y < headerBottom);
    },
    onActivate: () => {
      'worklet';
      if (canDrag.get()) scheduleOnRN(dismissKeyboard);
    },
    onUpdate: (event) => {
      'worklet';
      if (!canDrag.get()) return;
      offset.set(Math.max(0, event.translationY) * (isGuarded ? GUARDED_DRAG_RATIO : 1));
    },
    onDeactivate: (event) => {
      'worklet';
      const projectedOffset = event.translationY + event.velocityY * PROJECTION_SECONDS;
      const shouldDismiss = canDrag.get() && !event.canceled && projectedOffset > DISMISS_DISTANCE;
      if (shouldDismiss) scheduleOnRN(onDismiss);
      if (!shouldDismiss || isGuarded) offset.set(withSpring(0, FIRM_SPRING));
    },
  });

  const cardStyle = useAnimatedStyle(() => {
    const cornerRadius = Math.min(offset.get(), RADIUS.sheet);
    return {
      borderTopLeftRadius: cornerRadius,
      borderTopRightRadius: cornerRadius,
      transform: [{ translateY: offset.get() }],
    };
  });

  // A plain ScrollView would cancel `drag` as soon as it starts to track the finger.
  const gestureProps = { ScrollViewComponent: GestureScrollView, simultaneousWith: drag };
  const scrollProps: ScrollViewProps = {
    ...gestureProps,
    bounces: false,
    overScrollMode: 'never',
    onScroll: ({ nativeEvent }) => isScrolled.set(nativeEvent.contentOffset.y > 0),
  };

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View style={styles.backdrop}>
        <Animated.View style={[styles.card, cardStyle]}>
          <Screen isScrollable scrollProps={scrollProps} {...screenProps} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  card: { flex: 1, overflow: 'hidden' },
}));
