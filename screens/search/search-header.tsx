import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/atoms/icon-button";
import { SearchField } from "@/components/molecules/search-field";
import { showConfirmationToast, showErrorToast } from "@/components/organisms/toast-host";
import { playLightHaptic } from "@/components/ui/haptics";
import { spacing } from "@/constants/theme";
import { useSearchInput } from "@/hooks/use-search-input";
import { useSearchStar } from "@/hooks/use-search-star";
import { formatError } from "@/lib/format/errors";
import { SEARCH_FIELD_LABEL } from "@/lib/format/labels";
import { showDeletionToast } from "@/screens/shared/show-deletion-toast";

type SearchHeaderProps = { autoFocus: boolean };

export function SearchHeader({ autoFocus }: SearchHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { text, setText, canSubmit, submit } = useSearchInput();

  return (
    <View style={styles.header}>
      <IconButton icon="back" label="Back" onPress={navigation.goBack} />
      <View style={styles.field}>
        <SearchField
          label={SEARCH_FIELD_LABEL}
          value={text}
          autoFocus={autoFocus}
          isSubmitDisabled={!canSubmit}
          onChangeText={setText}
          onSubmit={submit}
        />
      </View>
      <StarButton />
    </View>
  );
}

function StarButton(): ReactElement {
  const { isSaved, isEnabled, toggle, restore } = useSearchStar();

  async function handlePress(): Promise<void> {
    playLightHaptic();
    try {
      const { action, savedSearch } = await toggle();
      if (action === "saved") showConfirmationToast(`Saved as “${savedSearch.name}”`);
      else showDeletionToast(savedSearch, restore);
    } catch (error) {
      showErrorToast(formatError(error));
    }
  }

  return (
    <IconButton
      icon="star"
      label={isSaved ? "Remove saved search" : "Save search"}
      color={isSaved ? "star" : "textPrimary"}
      isFilled={isSaved}
      isDisabled={!isEnabled}
      onPress={handlePress}
    />
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", paddingVertical: spacing.xs },
  field: { flex: 1 },
});
