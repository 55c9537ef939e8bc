import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";

/** Confirms saving, reordering or deleting. It is a no-op on a device without a haptic engine. */
export function playLightHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}
