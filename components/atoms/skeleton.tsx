import { type ReactElement, type ReactNode, useEffect } from "react";
import { type DimensionValue, type StyleProp, View, type ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { motion, opacities, radii } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";

type SkeletonProps = {
  /** Tells screen readers what is loading. */
  label: string;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** Pulses a layout of `SkeletonBlock`s. Reanimated skips the pulse under reduced motion. */
export function Skeleton({ label, children, style }: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(opacities.pressed, { duration: motion.pulseDurationMs }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[style, opacityStyle]}>
      {children}
    </Animated.View>
  );
}

type SkeletonBlockProps = { width?: DimensionValue; height?: number; radius?: number };

export function SkeletonBlock({
  width = "100%",
  height = 12,
  radius = radii.badge,
}: SkeletonBlockProps): ReactElement {
  const { colors } = useTheme();

  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.skeleton }} />;
}
