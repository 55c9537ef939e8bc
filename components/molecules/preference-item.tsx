import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/atoms/app-text";
import { Card } from "@/components/atoms/card";
import { DisclosureIndicator } from "@/components/atoms/disclosure-indicator";
import { SwitchIndicator } from "@/components/atoms/switch-indicator";
import { ListRow } from "@/components/molecules/list-row";
import { radii, sizes, spacing } from "@/constants/theme";

type PreferenceLinkProps = {
  label: string;
  /** The current choice, as text. */
  value?: string;
  /** The current choice, as icons. */
  preview?: ReactNode;
  onPress: () => void;
};

/** A row that opens another screen. */
export function PreferenceLink({
  label,
  value,
  preview,
  onPress,
}: PreferenceLinkProps): ReactElement {
  return (
    <ListRow
      aria-label={value ? `${label}, ${value}` : label}
      onPress={onPress}
      trailing={<DisclosureIndicator />}
    >
      <View style={styles.wrappingRow}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {value !== undefined && <AppText color="textSecondary">{value}</AppText>}
        {preview}
      </View>
    </ListRow>
  );
}

type PreferenceActionProps = {
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

/** A row that runs an action without opening a screen. */
export function PreferenceAction({
  label,
  onPress,
  isDestructive,
  isDisabled,
}: PreferenceActionProps): ReactElement {
  return (
    <ListRow aria-label={label} disabled={isDisabled} onPress={onPress}>
      <AppText variant="label" color={isDestructive ? "errorText" : "textPrimary"}>
        {label}
      </AppText>
    </ListRow>
  );
}

type PreferenceSwitchProps = {
  label: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

export function PreferenceSwitch({
  label,
  description,
  isOn,
  onChange,
}: PreferenceSwitchProps): ReactElement {
  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchIndicator isOn={isOn} />}
    >
      <AppText variant="label">{label}</AppText>
      {description !== undefined && (
        <AppText variant="footnote" color="textSecondary">
          {description}
        </AppText>
      )}
    </ListRow>
  );
}

type PreferenceControlProps = { label: string; description?: ReactNode; children: ReactNode };

/** A row that holds its own control, which wraps below the label when both do not fit. */
export function PreferenceControl({
  label,
  description,
  children,
}: PreferenceControlProps): ReactElement {
  return (
    <Card style={[styles.wrappingRow, styles.controlRow]}>
      <View style={styles.label}>
        <AppText variant="label">{label}</AppText>
        {description}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  wrappingRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
  controlRow: {
    minHeight: sizes.row,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.row,
  },
  label: { flexShrink: 1, paddingVertical: spacing.xxs },
});
