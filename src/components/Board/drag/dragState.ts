import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playSelectionHaptic } from '@/components/ui';
import {
  type BoardGeometry,
  type CardSlot,
  type DraggedCard,
  findDropSlot,
  getDockIndexAt,
  isSameSlot,
  type Point,
} from '@/domain/boardDrag';

/** `held` lasts from the lift until the pointer moves; `settling` from the release until the end. */
type DragPhase = 'idle' | 'held' | 'moving' | 'settling';

/**
 * A drag as the UI thread sees it. Only `phase` is reset at the end: the other values must outlast
 * the React commit that removes the lifted card.
 */
export interface DragState {
  phase: SharedValue<DragPhase>;
  card: SharedValue<DraggedCard | null>;
  pointer: SharedValue<Point>;
  /** Where the card would land. Null after a drop on the dock. */
  slot: SharedValue<CardSlot | null>;
  /** The index of the column whose drop target is under the pointer, or -1. */
  dockIndex: SharedValue<number>;
  /** From 0 at the release to 1 when the card has landed. */
  settleProgress: SharedValue<number>;
}

export function useDragState(): DragState {
  return {
    phase: useSharedValue<DragPhase>('idle'),
    card: useSharedValue<DraggedCard | null>(null),
    pointer: useSharedValue({ x: 0, y: 0 }),
    slot: useSharedValue<CardSlot | null>(null),
    dockIndex: useSharedValue(-1),
    settleProgress: useSharedValue(0),
  };
}

/** Points `slot` and `dockIndex` at what is under the pointer, with a haptic if `hasHaptic`. */
export function updateDropTarget(
  drag: DragState,
  geometry: BoardGeometry,
  hasHaptic: boolean,
): void {
  'worklet';
  const card = drag.card.get();
  const previousSlot = drag.slot.get();
  if (!card || !previousSlot) return;

  const pointer = drag.pointer.get();
  const dockIndex = getDockIndexAt(pointer, geometry);
  const slot = dockIndex >= 0 ? card.source : findDropSlot(pointer, card, geometry);
  const hasTargetChanged = dockIndex !== drag.dockIndex.get() || !isSameSlot(slot, previousSlot);
  if (!hasTargetChanged && slot.top === previousSlot.top) return;

  drag.dockIndex.set(dockIndex);
  drag.slot.set(slot);
  if (hasTargetChanged && hasHaptic) scheduleOnRN(playSelectionHaptic);
}
