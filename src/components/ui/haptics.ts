import * as Haptics from 'expo-haptics';

/** Haptics only accompany visible feedback, so a device that rejects them is not an error. */
function ignoreRejection(feedback: Promise<void>): void {
  Promise.resolve(feedback).catch(() => undefined);
}

/** A choice changed, or a drag crossed into another slot. */
export function playSelectionHaptic(): void {
  ignoreRejection(Haptics.selectionAsync());
}

/** A long press lifted an item or started a recording. */
export function playLiftHaptic(): void {
  ignoreRejection(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium));
}

/** An item was dropped, or a swipe crossed its threshold. */
export function playDropHaptic(): void {
  ignoreRejection(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light));
}

export function playSuccessHaptic(): void {
  ignoreRejection(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success));
}

export function playWarningHaptic(): void {
  ignoreRejection(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning));
}

export function playErrorHaptic(): void {
  ignoreRejection(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error));
}
