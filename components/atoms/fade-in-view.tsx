import { type ReactElement, useEffect } from "react";
import type { ViewProps } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { motion } from "@/constants/theme";

type FadeInViewProps = ViewProps & { opacity?: number };

/** Fades to `opacity`, from 0 on mount. Reanimated skips the fade under reduced motion. */
export function FadeInView({ opacity = 1, style, ...viewProps }: FadeInViewProps): ReactElement {
  const currentOpacity = useSharedValue(0);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: currentOpacity.get() }));

  useEffect(() => {
    currentOpacity.set(withTiming(opacity, { duration: motion.longDurationMs }));
  }, [currentOpacity, opacity]);

  return <Animated.View style={[style, opacityStyle]} {...viewProps} />;
}
