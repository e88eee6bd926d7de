import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Icon, PressableScale, Text } from '@/components/ui';
import { COLUMN_PADDING } from '@/domain/boardLayout';
import { createStyleHook, useMotion } from '@/theme';

const ARROW_SIZE = 12;

interface DragHintProps {
  onDismiss: () => void;
}

/** Explains the long press. It is a column's footer, so it covers no card. */
export function DragHint({ onDismiss }: DragHintProps): ReactNode {
  const styles = useStyles();
  const { fadeIn } = useMotion();

  return (
    <Animated.View entering={fadeIn} style={styles.bubble}>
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
  );
}

const useStyles = createStyleHook(({ colors, radius, shadows, sizes, spacing }) => ({
  bubble: {
    marginTop: spacing.xs,
    marginHorizontal: COLUMN_PADDING,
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
