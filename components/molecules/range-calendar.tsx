import dayjs from "dayjs";
import { createContext, type ReactElement, use } from "react";
import { StyleSheet, View } from "react-native";
import { Calendar, type DateData } from "react-native-calendars";

import { AppText } from "@/components/atoms/app-text";
import { Card } from "@/components/atoms/card";
import { IconButton } from "@/components/atoms/icon-button";
import { Touchable } from "@/components/atoms/touchable";
import { iconSizes, radii, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";

const MONDAY = 1;
const WEEKDAY_INITIALS = ["M", "T", "W", "T", "F", "S", "S"];
const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };
/** Two digits must fit in a seventh of a small phone's width. */
const MAX_DAY_FONT_SCALE = 1.6;

/** Days as `YYYY-MM-DD`. Null is an open end. */
export type DayRange = { from: string | null; to: string | null };

// Days read the range from context, because `markedDates` needs an entry for every day in it.
const DayRangeContext = createContext<DayRange>({ from: null, to: null });

type RangeCalendarProps = { range: DayRange; onSelectDay: (day: string) => void };

export function RangeCalendar({ range, onSelectDay }: RangeCalendarProps): ReactElement {
  return (
    <Card style={styles.card}>
      <DayRangeContext value={range}>
        <Calendar
          current={range.from ?? range.to ?? undefined}
          firstDay={MONDAY}
          hideExtraDays
          theme={CALENDAR_THEME}
          customHeader={MonthHeader}
          dayComponent={DayButton}
          onDayPress={(date) => onSelectDay(date.dateString)}
        />
      </DayRangeContext>
    </Card>
  );
}

type MonthHeaderProps = {
  month: { toString: (format: string) => string };
  addMonth: (count: number) => void;
};

function MonthHeader({ month, addMonth }: MonthHeaderProps): ReactElement {
  return (
    <View>
      <View style={styles.headerRow}>
        <IconButton
          icon="back"
          label="Previous month"
          iconSize={iconSizes.medium}
          onPress={() => addMonth(-1)}
        />
        <AppText role="heading" variant="rowTitle" style={styles.headerText}>
          {month.toString("MMMM yyyy")}
        </AppText>
        <IconButton
          icon="forward"
          label="Next month"
          iconSize={iconSizes.medium}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.headerRow}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <AppText key={index} variant="overline" color="textSecondary" style={styles.headerText}>
            {initial}
          </AppText>
        ))}
      </View>
    </View>
  );
}

type DayButtonProps = { date?: DateData; onPress?: (date?: DateData) => void };

function DayButton({ date, onPress }: DayButtonProps): ReactElement | null {
  const { colors } = useTheme();
  const { from, to } = use(DayRangeContext);
  if (!date) return null;

  const day = date.dateString;
  const isEndpoint = day === from || day === to;
  const isInRange = from !== null && to !== null && from <= day && day <= to;
  const textColor = isEndpoint ? "onPrimary" : "textPrimary";

  return (
    <Touchable
      aria-label={dayjs(day).format("D MMMM YYYY")}
      aria-selected={isEndpoint || isInRange}
      onPress={() => onPress?.(date)}
      style={styles.dayButton}
    >
      <View
        style={[
          styles.day,
          isInRange && { backgroundColor: colors.surfaceVariant },
          isEndpoint && { backgroundColor: colors.primary },
          isInRange && day !== from && styles.joinedToPrevious,
          isInRange && day !== to && styles.joinedToNext,
        ]}
      >
        <AppText
          variant={isEndpoint ? "emphasis" : "paragraph"}
          color={textColor}
          maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
        >
          {date.day}
        </AppText>
        {dayjs().isSame(day, "day") && (
          <View style={[styles.todayMarker, { backgroundColor: colors[textColor] }]} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  headerRow: { flexDirection: "row", alignItems: "center" },
  headerText: { flex: 1, paddingVertical: spacing.xxs, textAlign: "center" },
  dayButton: { alignSelf: "stretch", paddingVertical: spacing.xs },
  day: {
    alignItems: "center",
    justifyContent: "center",
    minHeight: sizes.chip,
    borderRadius: radii.row,
  },
  joinedToPrevious: { borderTopStartRadius: 0, borderBottomStartRadius: 0 },
  joinedToNext: { borderTopEndRadius: 0, borderBottomEndRadius: 0 },
  todayMarker: { position: "absolute", bottom: 3, width: 4, height: 4, borderRadius: radii.full },
});
