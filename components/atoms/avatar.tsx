import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/atoms/app-text";
import { avatarSizes, radii } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";
import { getInitials } from "@/lib/format/people";

const FONT_RATIO = 0.38;

type AvatarProps = { name: string; size?: number };

function sumCharCodes(text: string): number {
  return text.split("").reduce((sum, character) => sum + character.charCodeAt(0), 0);
}

/** A person's initials. The same name always gets the same background. */
export function Avatar({ name, size = avatarSizes.medium }: AvatarProps): ReactElement {
  const { avatarColors } = useTheme();
  const backgroundColor = avatarColors[sumCharCodes(name) % avatarColors.length];

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <AppText
        variant="rowTitle"
        allowFontScaling={false}
        style={{ fontSize: size * FONT_RATIO, lineHeight: size / 2 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radii.full },
});
