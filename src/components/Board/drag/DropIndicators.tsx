import type { ReactNode } from 'react';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { CARD_GAP, COLUMN_PADDING } from '@/domain/boardLayout';
import { createStyleHook, FADE, FIRM_SPRING } from '@/theme';

import { useColumn } from '../ColumnContext';

/** Marks where the dragged card would land. As the list's header, it scrolls behind the cards. */
export function DropPlaceholder(): ReactNode {
  return useColumn().isDragging && <ActivePlaceholder />;
}

function ActivePlaceholder(): ReactNode {
  const styles = useStyles();
  const { columnIndex, drag } = useColumn();
  const { card, slot } = drag;
  const top = useSharedValue(0);
  const opacity = useSharedValue(0);

  useAnimatedReaction(
    () => {
      const dropSlot = slot.get();
      return dropSlot?.columnIndex === columnIndex ? dropSlot.top : null;
    },
    (slotTop, previousSlotTop) => {
      if (slotTop === previousSlotTop) return;
      opacity.set(withTiming(slotTop === null ? 0 : 1, FADE));
      if (slotTop === null) return;
      top.set(previousSlotTop === null ? slotTop : withSpring(slotTop, FIRM_SPRING));
    },
  );

  const sizeStyle = useAnimatedStyle(() => ({
    height: (card.get()?.rowHeight ?? CARD_GAP) - CARD_GAP,
  }));
  const positionStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateY: top.get() }],
  }));

  return (
    <Animated.View
      testID="drop-placeholder"
      style={[styles.placeholder, sizeStyle, positionStyle]}
    />
  );
}

/** Outlines the column that the dragged card would land in. */
export function DropOutline(): ReactNode {
  const styles = useStyles();
  const { columnIndex, drag } = useColumn();
  const { phase, slot, dockIndex } = drag;
  const opacityStyle = useAnimatedStyle(() => {
    const isTarget =
      phase.get() === 'moving' && dockIndex.get() < 0 && slot.get()?.columnIndex === columnIndex;
    return { opacity: withTiming(isTarget ? 1 : 0, FADE) };
  });
  return <Animated.View style={[styles.outline, opacityStyle]} />;
}

const useStyles = createStyleHook(({ colors, radius }) => ({
  placeholder: {
    position: 'absolute',
    left: COLUMN_PADDING,
    right: COLUMN_PADDING,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.primaryTint,
  },
  outline: {
    position: 'absolute',
    inset: 0,
    bottom: -radius.panel,
    borderRadius: radius.panel,
    borderWidth: 1.5,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
}));
