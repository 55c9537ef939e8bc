import type { ReactElement } from "react";
import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";
import { Dropdown } from "react-native-element-dropdown";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppIcon } from "@/components/atoms/app-icon";
import { AppText } from "@/components/atoms/app-text";
import { GroupHeading } from "@/components/molecules/group-heading";
import { Icon } from "@/components/ui/icon";
import { appIconSizes, iconSizes, radii, sizes, spacing, typography } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";
import { ALL_APPS_LABEL } from "@/lib/format/labels";
import type { AppId, SuiteApp } from "@/lib/types";

const LABEL = "Default app";
const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

type AppOption = { id: AppId | "all"; name: string };

type DefaultAppPickerProps = {
  apps: SuiteApp[];
  value: AppOption["id"];
  onChange: (value: AppOption["id"]) => void;
};

export function DefaultAppPicker({ apps, value, onChange }: DefaultAppPickerProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // The dropdown writes an index into each option, so it gets copies of the apps.
  const options: AppOption[] = [
    { id: "all", name: ALL_APPS_LABEL },
    ...apps.map(({ id, name }) => ({ id, name })),
  ];
  const selectedIndex = options.findIndex((option) => option.id === value);
  const selectedName = options[selectedIndex]?.name ?? ALL_APPS_LABEL;

  function handleAdjust({ nativeEvent }: AccessibilityActionEvent): void {
    const option = options[selectedIndex + (nativeEvent.actionName === "increment" ? 1 : -1)];
    if (option) onChange(option.id);
  }

  // The dropdown's menu is a single element to VoiceOver, so screen readers adjust the row instead.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={LABEL}
      aria-valuetext={selectedName}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={handleAdjust}
    >
      <Dropdown
        testID="default-app"
        accessibilityLabel={`${LABEL}, ${selectedName}`}
        data={options}
        labelField="name"
        valueField="id"
        value={value}
        placeholder={ALL_APPS_LABEL}
        onChange={(option: AppOption) => onChange(option.id)}
        autoScroll={false}
        inverted={false}
        // Centred, every option fits on a small phone. Anchored to the row, only five do.
        mode="modal"
        flatListProps={{ ListHeaderComponent: MenuHeading }}
        activeColor={colors.surfaceVariant}
        backgroundColor={colors.backdrop}
        renderLeftIcon={() => (
          <View style={styles.label}>
            <AppText variant="label">{LABEL}</AppText>
          </View>
        )}
        renderRightIcon={() => <Icon name="expand" size={iconSizes.tiny} color="textSecondary" />}
        renderItem={renderOption}
        selectedTextProps={{ numberOfLines: 1 }}
        selectedTextStyle={[styles.value, { color: colors.textSecondary }]}
        placeholderStyle={[styles.value, { color: colors.textSecondary }]}
        style={[styles.row, { backgroundColor: colors.surface }]}
        containerStyle={[
          styles.menu,
          { backgroundColor: colors.surface, marginBottom: insets.bottom + spacing.sm },
        ]}
      />
    </View>
  );
}

function MenuHeading(): ReactElement {
  return (
    <View style={styles.heading}>
      <GroupHeading title={LABEL} />
    </View>
  );
}

function renderOption(option: AppOption, isSelected?: boolean): ReactElement {
  return (
    <View style={styles.option}>
      <AppIcon appId={option.id} size={appIconSizes.inline} />
      <AppText variant="label" style={styles.optionName}>
        {option.name}
      </AppText>
      {isSelected && <Icon name="check" size={iconSizes.small} isFilled />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, borderRadius: radii.row },
  label: { justifyContent: "center", maxWidth: "50%", minHeight: sizes.row },
  value: { ...typography.paragraph, marginHorizontal: spacing.md, textAlign: "right" },
  menu: { overflow: "hidden", borderWidth: 0, borderRadius: radii.card },
  heading: { paddingHorizontal: spacing.sm },
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  optionName: { flex: 1 },
});
