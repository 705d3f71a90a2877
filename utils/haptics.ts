import { noop } from 'es-toolkit/function/noop';
import * as Haptics from 'expo-haptics';

// Each call rejects on a device without a vibration motor, which needs no handling.

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(noop);
}

export function playImpactHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(noop);
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(noop);
}
