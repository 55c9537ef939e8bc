import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/atoms/app-text";
import { IconButton } from "@/components/atoms/icon-button";
import { sizes } from "@/constants/theme";

type NavigationBarProps = { title: string; onBack: () => void };

/** The header of a pushed screen. */
export function NavigationBar({ title, onBack }: NavigationBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <IconButton icon="back" label="Back" onPress={onBack} />
      <AppText role="heading" variant="action" style={styles.title}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", paddingEnd: sizes.touchTarget },
  title: { flex: 1, textAlign: "center" },
});
