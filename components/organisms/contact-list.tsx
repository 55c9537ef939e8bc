import { BottomSheetSectionList } from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/molecules/banner";
import { ContactRow } from "@/components/molecules/contact-row";
import { GroupHeading } from "@/components/molecules/group-heading";
import { RowListSkeleton } from "@/components/molecules/row-skeleton";
import { spacing } from "@/constants/theme";
import type { Contact, LoadStatus } from "@/lib/types";

/** Fills the sheet on a tall phone. Section headers and footers count as entries. */
const INITIAL_ENTRY_COUNT = 16;

type ContactListProps = {
  resultContacts: Contact[];
  directoryContacts: Contact[];
  directoryStatus: LoadStatus;
  selectedContacts: Contact[];
  onToggle: (contact: Contact) => void;
  onRetry: () => void;
};

/** The people in the results, then the directory, as one virtualised list inside a `Sheet`. */
export function ContactList({
  resultContacts,
  directoryContacts,
  directoryStatus,
  selectedContacts,
  onToggle,
  onRetry,
}: ContactListProps): ReactElement {
  const hasDirectory = directoryStatus !== "ready" || directoryContacts.length > 0;
  const sections = [
    ...(resultContacts.length > 0 ? [{ key: "In these results", data: resultContacts }] : []),
    ...(hasDirectory ? [{ key: "Directory", data: directoryContacts }] : []),
  ];

  return (
    <BottomSheetSectionList
      sections={sections}
      renderSectionHeader={({ section }) => <GroupHeading title={section.key} />}
      renderItem={({ item }) => (
        <ContactRow
          contact={item}
          isSelected={selectedContacts.some(({ id }) => id === item.id)}
          onToggle={onToggle}
        />
      )}
      ItemSeparatorComponent={RowSeparator}
      ListFooterComponent={<DirectoryStatus status={directoryStatus} onRetry={onRetry} />}
      initialNumToRender={INITIAL_ENTRY_COUNT}
      stickySectionHeadersEnabled={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

type DirectoryStatusProps = { status: LoadStatus; onRetry: () => void };

function DirectoryStatus({ status, onRetry }: DirectoryStatusProps): ReactElement | null {
  if (status === "ready") return null;
  if (status === "loading") return <RowListSkeleton label="Loading the directory" />;
  return (
    <Banner message="Couldn't load the directory." action={{ label: "Retry", onPress: onRetry }} />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  separator: { height: spacing.xs },
});
