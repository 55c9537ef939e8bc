import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

import { Touchable, type TouchableProps } from "@/components/atoms/touchable";
import { motion } from "@/constants/theme";

type ScaleTouchableProps = Omit<TouchableProps, "onPressIn" | "onPressOut"> & {
  /** Positions the control in its parent. */
  containerStyle?: StyleProp<ViewStyle>;
};

/** A `Touchable` that also scales down while pressed. Reanimated skips the spring under reduced motion. */
export function ScaleTouchable({
  containerStyle,
  ...touchableProps
}: ScaleTouchableProps): ReactElement {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Animated.View style={[containerStyle, scaleStyle]}>
      <Touchable
        onPressIn={() => scale.set(withSpring(motion.pressedScale, motion.spring))}
        onPressOut={() => scale.set(withSpring(1, motion.spring))}
        {...touchableProps}
      />
    </Animated.View>
  );
}
