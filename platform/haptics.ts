import * as Haptics from 'expo-haptics';

export function triggerPressHaptic(): void {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

export function triggerResultHaptic(isSuccess: boolean): void {
  const { Success, Error } = Haptics.NotificationFeedbackType;
  void Haptics.notificationAsync(isSuccess ? Success : Error);
}
