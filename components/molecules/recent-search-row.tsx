import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/atoms/app-text";
import { Card } from "@/components/atoms/card";
import { IconButton } from "@/components/atoms/icon-button";
import { ListRow } from "@/components/molecules/list-row";
import { Icon } from "@/components/ui/icon";
import { iconSizes, radii } from "@/constants/theme";
import { joinLabels } from "@/lib/format/lists";

type RecentSearchRowProps = {
  query: string;
  filterSummary: string;
  onPress: () => void;
  onRemove: () => void;
};

export function RecentSearchRow({
  query,
  filterSummary,
  onPress,
  onRemove,
}: RecentSearchRowProps): ReactElement {
  return (
    <Card style={styles.card}>
      <ListRow
        testID="recent-search"
        aria-label={joinLabels(query, filterSummary)}
        leading={<Icon name="history" color="textSecondary" />}
        onPress={onPress}
        style={styles.row}
      >
        <AppText variant="label" numberOfLines={2}>
          {query}
          {filterSummary !== "" && <AppText color="textSecondary">{` · ${filterSummary}`}</AppText>}
        </AppText>
      </ListRow>
      <IconButton
        icon="close"
        label={`Remove ${query} from history`}
        iconSize={iconSizes.small}
        color="textSecondary"
        onPress={onRemove}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", borderRadius: radii.row },
  row: { flex: 1, paddingEnd: 0 },
});
