import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/atoms/app-text";
import { SelectionIndicator } from "@/components/atoms/selection-indicator";
import { Hint } from "@/components/molecules/hint";
import { ListRow } from "@/components/molecules/list-row";
import { ScreenScrollView } from "@/components/organisms/screen-layout";
import { Icon } from "@/components/ui/icon";
import { spacing } from "@/constants/theme";
import { useAppearance } from "@/contexts/theme-context";
import { APPEARANCE_LABELS } from "@/lib/format/labels";
import { PushedScreen } from "@/screens/shared/pushed-screen";

const OPTIONS = [
  { value: "system", icon: "phone" },
  { value: "light", icon: "light" },
  { value: "dark", icon: "dark" },
] as const;

export function AppearanceScreen(): ReactElement {
  const { appearance, setAppearance } = useAppearance();

  return (
    <PushedScreen title="Appearance">
      <ScreenScrollView>
        <View role="radiogroup" aria-label="Appearance" style={styles.options}>
          {OPTIONS.map(({ value, icon }) => (
            <ListRow
              key={value}
              role="radio"
              aria-label={APPEARANCE_LABELS[value]}
              aria-checked={value === appearance}
              leading={<Icon name={icon} />}
              trailing={<SelectionIndicator isSelected={value === appearance} />}
              onPress={() => setAppearance(value)}
            >
              <AppText variant="label">{APPEARANCE_LABELS[value]}</AppText>
            </ListRow>
          ))}
        </View>
        <Hint icon="info">System switches between light and dark with your phone.</Hint>
      </ScreenScrollView>
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.xs, paddingTop: spacing.md },
});
