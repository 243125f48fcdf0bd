import * as Haptics from 'expo-haptics';

/** A light tick for a selection, a step or a snap. */
export function playSelectionHaptic(): void {
  void Haptics.selectionAsync();
}

/** A firmer tap for picking something up or changing mode. */
export function playImpactHaptic(): void {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
}

/** The feedback for a refused action. */
export function playWarningHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning);
}
