import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SIZES } from '@/constants/theme';
import { createStyleHook, FIRM_SPRING, PROJECTION_SECONDS } from '@/theme';

import { playDropHaptic } from './haptics';
import { Icon } from './Icon';
import { Text } from './Text';

const BUTTON_WIDTH = 104;
const ACTIVATION_DISTANCE = 12;
/** A swipe past this share of the content width deletes without a press. */
const FULL_SWIPE_RATIO = 0.55;

interface SwipeToDeleteProps {
  /** The accessibility label of the delete button, such as "Delete Write the summary". */
  label: string;
  onDelete: () => void;
  isEnabled?: boolean;
  /** The gesture's test id. */
  testID?: string;
  children: ReactNode;
}

/**
 * A row of a `ListGroup`. A short swipe to the left reveals a delete button and a long one deletes.
 * Screen readers reach the button without a swipe. The row closes again if it stays mounted.
 */
export function SwipeToDelete({
  label,
  onDelete,
  isEnabled = true,
  testID,
  children,
}: SwipeToDeleteProps): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const [isRevealed, setIsRevealed] = useState(false);
  const offset = useSharedValue(0);
  const fullSwipeOffset = -Math.min(width, SIZES.maxContentWidth) * FULL_SWIPE_RATIO;
  const restingOffset = isRevealed ? -BUTTON_WIDTH : 0;

  const settleRow = (shouldReveal: boolean): void => {
    setIsRevealed(shouldReveal);
    offset.set(withSpring(shouldReveal ? -BUTTON_WIDTH : 0, FIRM_SPRING));
  };

  const deleteRow = (): void => {
    settleRow(false);
    onDelete();
  };

  const swipe = usePanGesture({
    testID,
    enabled: isEnabled,
    // A closed row leaves swipes to the right to the system's back gesture.
    activeOffsetX: [-ACTIVATION_DISTANCE, isRevealed ? ACTIVATION_DISTANCE : width],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: (event) => {
      'worklet';
      const nextOffset = Math.min(0, restingOffset + event.translationX);
      const wasFullSwipe = offset.get() < fullSwipeOffset;
      const isFullSwipe = nextOffset < fullSwipeOffset;
      if (wasFullSwipe !== isFullSwipe) scheduleOnRN(playDropHaptic);
      offset.set(nextOffset);
    },
    onDeactivate: (event) => {
      'worklet';
      const releaseOffset = restingOffset + event.translationX;
      const projectedOffset = releaseOffset + event.velocityX * PROJECTION_SECONDS;
      if (event.canceled) scheduleOnRN(settleRow, false);
      else if (releaseOffset < fullSwipeOffset) scheduleOnRN(deleteRow);
      else scheduleOnRN(settleRow, projectedOffset < -BUTTON_WIDTH / 2);
    },
  });

  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  // The fill follows the row's trailing edge, so no colour shows around a closed row.
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View style={styles.container}>
        <Animated.View style={[styles.fill, fillStyle]} />
        <Animated.View style={[styles.row, rowStyle]}>
          {children}
          {isRevealed && (
            <Pressable
              accessible={false}
              importantForAccessibility="no"
              tabIndex={-1}
              onPress={() => settleRow(false)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
        <Pressable
          role="button"
          aria-label={label}
          disabled={!isEnabled}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={deleteRow}
          // iOS ignores `activate` on a double tap, and would touch the row that covers the button.
          onAccessibilityTap={deleteRow}
          onPress={deleteRow}
          style={styles.button}
        >
          <Icon name="trash" size={16} color="onPrimary" />
          <Text variant="cardTitle" color="onPrimary" maxFontSizeMultiplier={1.3}>
            Delete
          </Text>
        </Pressable>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { overflow: 'hidden' },
  row: { zIndex: 1, backgroundColor: colors.card },
  fill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '100%',
    width: '100%',
    backgroundColor: colors.danger,
  },
  button: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: BUTTON_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
}));
