import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { GestureStateManager, type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import { ReduceMotion, withTiming } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { playDropHaptic, playLiftHaptic } from '@/components/ui';
import { MOTION } from '@/constants/theme';
import { findCardAt, getSlotPosition, isSameSlot, type Point } from '@/domain/boardDrag';
import { BOARD_MARGIN } from '@/domain/boardLayout';
import { TASK_STATUSES } from '@/domain/task';
import { SLIDE } from '@/theme';

import type { CardActions } from '../cardActions';
import { type BoardViewport, readGeometry, scrollToColumn } from '../useBoardViewport';
import { type DragState, updateDropTarget, useDragState } from './dragState';

/** A release within this distance of the long press opens the card menu. */
const MOVE_THRESHOLD = 10;

/** Also plays under Reduce Motion, where the overlay turns the progress into a fade. */
const SETTLE = { ...SLIDE, reduceMotion: ReduceMotion.Never };

interface CardDrag {
  gesture: PanGesture;
  drag: DragState;
  /** Set from the lift until the card has settled and its move is stored. */
  draggedTaskId: string | null;
}

/**
 * The long-press drag. It is one gesture on the whole board, because a list can recycle the cell
 * that was pressed. React renders at the lift and at the end; every frame between is a worklet.
 */
export function useCardDrag(viewport: BoardViewport, actions: CardActions): CardDrag {
  const drag = useDragState();
  const [draggedTaskId, setDraggedTaskId] = useState<string | null>(null);
  const pendingMoveRef = useRef<Promise<boolean> | null>(null);
  const { moveCard, openCardMenu, dismissDragHint } = actions;

  const beginDrag = (taskId: string): void => {
    playLiftHaptic();
    setDraggedTaskId(taskId);
    dismissDragHint();
  };

  const endDrag = (): void => {
    drag.phase.set('idle');
    setDraggedTaskId(null);
  };

  const commitDrop = (taskId: string, columnIndex: number, index: number): void => {
    const status = TASK_STATUSES[columnIndex];
    if (!status) return;
    playDropHaptic();
    pendingMoveRef.current = moveCard(taskId, status, index);
  };

  const settle = (onSettled: () => void): void => {
    'worklet';
    drag.phase.set('settling');
    drag.settleProgress.set(0);
    drag.settleProgress.set(withTiming(1, SETTLE, () => scheduleOnRN(onSettled)));
  };

  const returnToSource = (): void => {
    'worklet';
    const source = drag.card.get()?.source ?? null;
    drag.slot.set(source);
    drag.dockIndex.set(-1);
    if (source) scrollToColumn(viewport, source.columnIndex);
    settle(endDrag);
  };

  const revertDrop = (): void => {
    'worklet';
    const card = drag.card.get();
    const slot = drag.slot.get();
    if (card && slot) {
      const corner = getSlotPosition(slot, readGeometry(viewport));
      drag.pointer.set({ x: corner.x + card.grabOffset.x, y: corner.y + card.grabOffset.y });
    }
    returnToSource();
  };

  const completeDrop = async (): Promise<void> => {
    if (await pendingMoveRef.current) endDrag();
    else scheduleOnUI(revertDrop);
  };

  const cancelDrag = (): void => {
    'worklet';
    const phase = drag.phase.get();
    if (phase === 'held' || phase === 'moving') returnToSource();
  };

  const liftCard = (point: Point): void => {
    'worklet';
    const card = drag.phase.get() === 'idle' && findCardAt(point, readGeometry(viewport));
    if (!card) return;
    drag.phase.set('held');
    drag.card.set(card);
    drag.pointer.set(point);
    drag.slot.set(card.source);
    drag.dockIndex.set(-1);
    drag.settleProgress.set(0);
    scheduleOnRN(beginDrag, card.taskId);
  };

  const movePointer = (point: Point, distance: number): void => {
    'worklet';
    if (drag.phase.get() === 'held' && distance > MOVE_THRESHOLD) drag.phase.set('moving');
    const phase = drag.phase.get();
    if (phase === 'held' || phase === 'moving') drag.pointer.set(point);
    if (phase === 'moving') updateDropTarget(drag, readGeometry(viewport), true);
  };

  const dropCard = (): void => {
    'worklet';
    const card = drag.card.get();
    if (card && drag.phase.get() === 'held') scheduleOnRN(openCardMenu, card.taskId);
    if (drag.phase.get() !== 'moving') return cancelDrag();

    updateDropTarget(drag, readGeometry(viewport), false);
    const slot = drag.slot.get();
    const dockIndex = drag.dockIndex.get();
    if (!card || !slot) return cancelDrag();

    if (dockIndex >= 0 && dockIndex !== card.source.columnIndex) {
      drag.slot.set(null);
      scheduleOnRN(commitDrop, card.taskId, dockIndex, 0);
    } else if (!isSameSlot(slot, card.source)) {
      scrollToColumn(viewport, slot.columnIndex);
      scheduleOnRN(commitDrop, card.taskId, slot.columnIndex, slot.index);
    } else {
      return cancelDrag();
    }
    settle(completeDrop);
  };

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') scheduleOnUI(cancelDrag);
    });
    return () => subscription.remove();
  });

  const gesture = usePanGesture({
    testID: 'card-drag',
    activateAfterLongPress: MOTION.longPressMs,
    maxPointers: 1,
    // Touches that start at the screen's edges belong to the system's back gesture.
    hitSlop: { horizontal: -BOARD_MARGIN },
    onTouchesDown: ({ handlerTag, allTouches }) => {
      'worklet';
      // An active gesture cancels presses and scrolling, so it must fail where there is no card.
      const touch = allTouches.length === 1 ? allTouches[0] : undefined;
      if (touch && !findCardAt(touch, readGeometry(viewport))) GestureStateManager.fail(handlerTag);
    },
    onActivate: ({ x, y }) => {
      'worklet';
      liftCard({ x, y });
    },
    onUpdate: ({ x, y, translationX, translationY }) => {
      'worklet';
      movePointer({ x, y }, Math.hypot(translationX, translationY));
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      if (canceled) cancelDrag();
      else dropCard();
    },
  });

  return { gesture, drag, draggedTaskId };
}
