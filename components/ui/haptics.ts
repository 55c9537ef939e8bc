import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";

/** Marks a star, a drop or a delete. A device without a haptic engine stays silent. */
export function playLightHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}
