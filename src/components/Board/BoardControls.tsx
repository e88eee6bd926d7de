import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { IconButton } from '@/components/ui';
import { createStyleHook, FADE } from '@/theme';

const ADD_BUTTON_SIZE = 56;

interface BoardControlsProps {
  isHidden?: boolean;
  onQuickAdd: () => void;
  /** The pager, beside the add button. */
  children?: ReactNode;
}

/** The row that floats over the bottom of the board. */
export function BoardControls({
  isHidden = false,
  onQuickAdd,
  children,
}: BoardControlsProps): ReactNode {
  const styles = useStyles();
  const opacityStyle = useAnimatedStyle(() => ({ opacity: withTiming(isHidden ? 0 : 1, FADE) }));
  return (
    <Animated.View pointerEvents="box-none" style={[styles.row, opacityStyle]}>
      {children}
      <IconButton
        icon="add"
        label="Quick add"
        variant="primary"
        size={ADD_BUTTON_SIZE}
        onPress={() => onQuickAdd()}
        style={styles.addButton}
      />
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ shadows, spacing }) => ({
  row: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
  },
  addButton: { boxShadow: shadows.glow },
}));
