import type { ReactElement } from "react";

import { Button } from "@/components/atoms/button";
import { Banner } from "@/components/molecules/banner";
import { ContactRow } from "@/components/molecules/contact-row";
import { Hint } from "@/components/molecules/hint";
import { RowGroup } from "@/components/molecules/row-group";
import { RowListSkeleton } from "@/components/molecules/row-skeleton";
import { SearchField } from "@/components/molecules/search-field";
import { SheetForm } from "@/components/organisms/sheet-form";
import { MAX_FILTER_CONTACT_COUNT } from "@/constants/limits";
import { useContactPicker } from "@/hooks/use-contact-picker";
import { formatPeopleCount } from "@/lib/format/people";
import type { Contact } from "@/lib/types";

type PeopleFormProps = { onClose: () => void };

export function PeopleForm({ onClose }: PeopleFormProps): ReactElement {
  const picker = useContactPicker();
  const { resultContacts, directoryContacts, directoryStatus, selectedContacts } = picker;
  const hasDirectoryGroup = directoryStatus !== "ready" || directoryContacts.length > 0;

  function handleApply(): void {
    picker.apply();
    onClose();
  }

  function renderContact(contact: Contact): ReactElement {
    return (
      <ContactRow
        key={contact.id}
        contact={contact}
        isSelected={selectedContacts.some(({ id }) => id === contact.id)}
        onToggle={picker.toggle}
      />
    );
  }

  return (
    <SheetForm
      title="People"
      resetAction={{ label: "Clear", onPress: picker.clear }}
      header={
        <SearchField label="Name or email" value={picker.text} onChangeText={picker.setText} />
      }
      footer={
        selectedContacts.length > MAX_FILTER_CONTACT_COUNT ? (
          <Banner message={`Choose ${MAX_FILTER_CONTACT_COUNT} people or fewer.`} />
        ) : (
          <Button
            label={
              selectedContacts.length > 0
                ? `Filter by ${formatPeopleCount(selectedContacts.length)}`
                : "Show everyone"
            }
            onPress={handleApply}
          />
        )
      }
      onClose={onClose}
    >
      {resultContacts.length > 0 && (
        <RowGroup title="In these results">{resultContacts.map(renderContact)}</RowGroup>
      )}
      {hasDirectoryGroup && (
        <RowGroup title="Directory">
          {directoryStatus === "loading" && <RowListSkeleton label="Loading the directory" />}
          {(directoryStatus === "failed" || directoryStatus === "offline") && (
            <Banner
              message="Couldn't load the directory."
              action={{ label: "Retry", onPress: picker.retry }}
            />
          )}
          {directoryContacts.map(renderContact)}
        </RowGroup>
      )}
      {resultContacts.length === 0 && !hasDirectoryGroup && (
        <Hint icon="info">Nobody matches. Check the spelling, or try their email.</Hint>
      )}
    </SheetForm>
  );
}
