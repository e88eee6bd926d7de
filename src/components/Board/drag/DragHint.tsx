import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Icon, PressableScale, Text } from '@/components/ui';
import { BOTTOM_CONTROLS_HEIGHT } from '@/constants/layout';
import { COLUMN_PADDING } from '@/domain/boardLayout';
import { createStyleHook, useMotion } from '@/theme';

import { LIST_BOTTOM_PADDING } from '../columnRows';
import type { ColumnViewport } from '../useBoardViewport';

const ARROW_SIZE = 12;

interface DragHintProps {
  viewport: ColumnViewport;
  onDismiss: () => void;
}

/** Explains the long press, under a column's last card or, in a long column, above the pager. */
export function DragHint({ viewport: { rows, scrollY }, onDismiss }: DragHintProps): ReactNode {
  const styles = useStyles();
  const { fadeIn } = useMotion();
  const spacerStyle = useAnimatedStyle(() => ({
    height: Math.max(rows.get().contentHeight - LIST_BOTTOM_PADDING - scrollY.get(), 0),
  }));

  return (
    <View pointerEvents="box-none" style={styles.container}>
      <Animated.View style={[styles.spacer, spacerStyle]} />
      <Animated.View entering={fadeIn} pointerEvents="box-none" style={styles.bubble}>
        <View style={styles.arrow} />
        <View style={styles.message}>
          <Icon name="hand-left-outline" color="onPrimary" />
          <Text variant="label" color="onPrimary" style={styles.text}>
            Hold a card, then drag it to move it. Hold and let go for more actions.
          </Text>
        </View>
        <PressableScale aria-label="Got it" onPress={() => onDismiss()} style={styles.button}>
          <Text variant="label" weight="bold" color="onPrimary">
            Got it
          </Text>
        </PressableScale>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, shadows, sizes, spacing }) => ({
  container: {
    position: 'absolute',
    top: spacing.xs,
    bottom: BOTTOM_CONTROLS_HEIGHT,
    left: COLUMN_PADDING,
    right: COLUMN_PADDING,
  },
  spacer: { flexShrink: 1, pointerEvents: 'none' },
  bubble: {
    borderRadius: radius.card,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  arrow: {
    position: 'absolute',
    top: -ARROW_SIZE / 2 + 1,
    left: spacing.xl,
    width: ARROW_SIZE,
    height: ARROW_SIZE,
    borderRadius: spacing.xxs,
    backgroundColor: colors.primary,
    transform: [{ rotate: '45deg' }],
  },
  message: {
    flexDirection: 'row',
    gap: 10,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.md,
    pointerEvents: 'none',
  },
  text: { flex: 1 },
  button: {
    alignSelf: 'flex-end',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.lg,
  },
}));
