import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { IconText } from "@/components/atoms/icon-text";
import type { IconName } from "@/components/ui/icon";
import { spacing } from "@/constants/theme";

type HintProps = { icon?: IconName; children: ReactNode };

/** Secondary guidance below a list or a form. */
export function Hint({ icon = "hint", children }: HintProps): ReactElement {
  return (
    <IconText icon={icon} color="textSecondary" style={styles.hint}>
      {children}
    </IconText>
  );
}

const styles = StyleSheet.create({
  hint: { paddingTop: spacing.lg },
});
