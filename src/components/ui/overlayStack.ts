import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useId, useSyncExternalStore } from 'react';
import { BackHandler } from 'react-native';

/** Ids of the open sheets and dialogs, bottom first. */
let overlayIds: readonly string[] = [];
const listeners = new Set<() => void>();

function setOverlayIds(nextIds: readonly string[]): void {
  overlayIds = nextIds;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Returns the id of the topmost open overlay. Screen readers must reach nothing under it. */
export function useTopOverlayId(): string | undefined {
  return useSyncExternalStore(subscribe, () => overlayIds.at(-1));
}

/**
 * Registers an overlay while `isOpen` and returns its id. Calls `onBack` for Android's back button,
 * and when the overlay's screen loses focus, such as to a task that a reminder opens.
 */
export function useOverlay(isOpen: boolean, onBack: () => void): string {
  const id = useId();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isOpen) return;
    setOverlayIds([...overlayIds, id]);
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => {
      subscription.remove();
      setOverlayIds(overlayIds.filter((overlayId) => overlayId !== id));
    };
  }, [id, isOpen]);

  const navigation = use(NavigationContext);
  useEffect(
    () => (isOpen ? navigation?.addListener('blur', () => handleBack()) : undefined),
    [navigation, isOpen],
  );

  return id;
}
