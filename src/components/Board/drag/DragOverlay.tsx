import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  clamp,
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { useDateFormatter, useNow } from '@/components/Clock/ClockContext';
import { MOTION } from '@/constants/theme';
import { getDockTop, getSlotPosition } from '@/domain/boardDrag';
import { COLUMN_PADDING } from '@/domain/boardLayout';
import { createStyleHook, FIRM_SPRING, SPRING } from '@/theme';

import { type CardContent, getCardDates } from '../cardContent';
import { TaskCard } from '../TaskCard';
import { type BoardViewport, readGeometry } from '../useBoardViewport';
import type { DragState } from './dragState';
import { useAutoScroll } from './useAutoScroll';

/** Over the dock the card shrinks and rises, so that it hides no drop target. */
const DOCKED_SCALE = 0.6;

interface DragOverlayProps {
  content: CardContent;
  viewport: BoardViewport;
  drag: DragState;
}

/** The lifted card: it follows the pointer, then settles into its slot or fades out. */
export function DragOverlay({ content, viewport, drag }: DragOverlayProps): ReactNode {
  const styles = useStyles();
  const dates = getCardDates(content.task, useNow(), useDateFormatter());
  const { isMotionReduced, layout } = viewport;
  const { dockIndex, settleProgress } = drag;
  useAutoScroll(viewport, drag);

  const liftProgress = useSharedValue(0);
  useEffect(() => liftProgress.set(withSpring(1, SPRING)), [liftProgress]);
  const dockProgress = useDerivedValue(() => withSpring(dockIndex.get() >= 0 ? 1 : 0, FIRM_SPRING));

  const positionStyle = useAnimatedStyle(() => {
    const card = drag.card.get();
    if (!card) return {};
    const geometry = readGeometry(viewport);
    const pointer = drag.pointer.get();
    const slot = drag.slot.get();
    const progress = settleProgress.get();

    const landing = slot && getSlotPosition(slot, geometry);
    const isLandingVisible =
      landing && landing.y + card.rowHeight / 2 > geometry.listTop && landing.y < geometry.height;
    const isSliding = isLandingVisible && !isMotionReduced;
    const lift = isMotionReduced ? 0 : liftProgress.get() * (1 - progress);
    const docking = dockProgress.get() * (isSliding ? 1 - progress : 1);

    // The top left corner, blended from the pointer to the dock and then to the slot.
    const dockedRadius = (layout.columnWidth * DOCKED_SCALE) / 2;
    const dockedX =
      clamp(pointer.x, dockedRadius, layout.width - dockedRadius) - layout.columnWidth / 2;
    const dockedY = getDockTop(geometry) - (card.rowHeight * (1 + DOCKED_SCALE)) / 2;
    let x = interpolate(docking, [0, 1], [pointer.x - card.grabOffset.x, dockedX]);
    let y = interpolate(docking, [0, 1], [pointer.y - card.grabOffset.y, dockedY]);
    if (isSliding) {
      x = interpolate(progress, [0, 1], [x, landing.x]);
      y = interpolate(progress, [0, 1], [y, landing.y]);
    }
    const absorption = slot || isMotionReduced ? 0 : progress;
    const scale = interpolate(docking, [0, 1], [1 + (MOTION.dragScale - 1) * lift, DOCKED_SCALE]);

    return {
      opacity: isSliding ? 1 : 1 - progress,
      transform: [
        { translateX: x },
        { translateY: y + absorption * card.rowHeight * DOCKED_SCALE },
        { scale: scale * (1 - absorption * DOCKED_SCALE) },
        { rotate: `${MOTION.dragRotationDegrees * lift}deg` },
      ],
    };
  });

  const elevationStyle = useAnimatedStyle(() => ({
    opacity: liftProgress.get() * (1 - settleProgress.get()),
  }));

  return (
    <Animated.View
      testID="dragged-card"
      aria-hidden
      style={[styles.overlay, { width: layout.columnWidth - 2 * COLUMN_PADDING }, positionStyle]}
    >
      <View style={styles.surface} />
      <Animated.View style={[styles.surface, styles.elevatedSurface, elevationStyle]} />
      <TaskCard {...content} {...dates} style={styles.card} />
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors, radius, shadows }) => ({
  overlay: { position: 'absolute', top: 0, left: COLUMN_PADDING, pointerEvents: 'none' },
  surface: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  elevatedSurface: { backgroundColor: colors.cardElevated, boxShadow: shadows.floating },
  card: { backgroundColor: 'transparent' },
}));
