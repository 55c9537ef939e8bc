import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Touchable } from "@/components/atoms/touchable";
import { Icon, type IconName } from "@/components/ui/icon";
import { type ColorToken, iconSizes, sizes } from "@/constants/theme";

type IconButtonProps = {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  iconSize?: number;
  color?: ColorToken;
  isFilled?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  iconSize = iconSizes.large,
  color,
  isFilled,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} size={iconSize} color={color} isFilled={isFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
