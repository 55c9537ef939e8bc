import type { ReactElement } from "react";
import { I18nManager, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { motion, radii } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";

const TRACK_WIDTH = 48;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;
const THUMB_DISTANCE = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;
const THUMB_OFFSET = I18nManager.isRTL ? -THUMB_DISTANCE : THUMB_DISTANCE;

type SwitchIndicatorProps = { isOn: boolean };

/** A non-interactive switch. The row around it is the control. */
export function SwitchIndicator({ isOn }: SwitchIndicatorProps): ReactElement {
  const { colors } = useTheme();
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_OFFSET : 0, { duration: motion.shortDurationMs }) },
    ],
  }));

  return (
    <View
      style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.surfaceVariant }]}
    >
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? colors.onPrimary : colors.textSecondary },
          offsetStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: radii.full },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.full },
});
