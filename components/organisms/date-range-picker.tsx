import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { DateField } from "@/components/molecules/date-field";
import { FieldError } from "@/components/molecules/field-error";
import { type DayRange, RangeCalendar } from "@/components/molecules/range-calendar";
import { spacing } from "@/constants/theme";

type DateRangePickerProps = {
  range: DayRange;
  /** Whether `range.from` is after `range.to`. */
  isInvalid: boolean;
  onChange: (range: DayRange) => void;
};

/** From and To fields above one calendar. Selecting a field's own day again empties the field. */
export function DateRangePicker({
  range,
  isInvalid,
  onChange,
}: DateRangePickerProps): ReactElement {
  const [activeField, setActiveField] = useState<keyof DayRange>("from");

  function handleSelectDay(day: string): void {
    const isCleared = range[activeField] === day;
    onChange({ ...range, [activeField]: isCleared ? null : day });
    if (!isCleared) setActiveField("to");
  }

  return (
    <View style={styles.picker}>
      <View style={styles.fields}>
        <DateField
          label="From"
          date={range.from}
          isActive={activeField === "from"}
          isInvalid={isInvalid}
          onPress={() => setActiveField("from")}
        />
        <DateField
          label="To"
          date={range.to}
          isActive={activeField === "to"}
          isInvalid={isInvalid}
          onPress={() => setActiveField("to")}
        />
      </View>
      {isInvalid && <FieldError message="The From date can't be after the To date." />}
      <RangeCalendar range={range} onSelectDay={handleSelectDay} />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm, paddingTop: spacing.sm },
  fields: { flexDirection: "row", gap: spacing.sm },
});
