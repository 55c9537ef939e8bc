import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/atoms/app-text";
import { Avatar } from "@/components/atoms/avatar";
import { SelectionIndicator } from "@/components/atoms/selection-indicator";
import { ListRow } from "@/components/molecules/list-row";
import { avatarSizes } from "@/constants/theme";
import { joinLabels } from "@/lib/format/lists";
import type { Contact } from "@/lib/types";

type ContactRowProps = {
  contact: Contact;
  isSelected: boolean;
  onToggle: (contact: Contact) => void;
};

export function ContactRow({ contact, isSelected, onToggle }: ContactRowProps): ReactElement {
  return (
    <ListRow
      role="checkbox"
      aria-label={joinLabels(contact.name, contact.email)}
      aria-checked={isSelected}
      leading={<Avatar name={contact.name} size={avatarSizes.small} />}
      trailing={<SelectionIndicator isSelected={isSelected} />}
      onPress={() => onToggle(contact)}
    >
      <AppText variant="rowTitle" numberOfLines={2} style={styles.name}>
        {contact.name}
      </AppText>
      {contact.email ? (
        <AppText variant="footnote" color="textSecondary" numberOfLines={1}>
          {contact.email}
        </AppText>
      ) : null}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  // Keeps a right-to-left name beside its avatar.
  name: { textAlign: "left" },
});
