import type { ReactElement } from "react";

import { Button } from "@/components/atoms/button";
import { Banner } from "@/components/molecules/banner";
import { SearchField } from "@/components/molecules/search-field";
import { StatusView } from "@/components/molecules/status-view";
import { ContactList } from "@/components/organisms/contact-list";
import { SheetForm } from "@/components/organisms/sheet-form";
import { MAX_FILTER_CONTACT_COUNT } from "@/constants/limits";
import { useContactPicker } from "@/hooks/use-contact-picker";
import { formatPeopleCount } from "@/lib/format/people";

type PeopleFormProps = { onClose: () => void };

export function PeopleForm({ onClose }: PeopleFormProps): ReactElement {
  const picker = useContactPicker();
  const { resultContacts, directoryContacts, directoryStatus, selectedContacts } = picker;
  const hasNoMatch =
    directoryStatus === "ready" && resultContacts.length + directoryContacts.length === 0;

  function handleApply(): void {
    picker.apply();
    onClose();
  }

  return (
    <SheetForm
      title="People"
      resetAction={{ label: "Clear", onPress: picker.clear }}
      header={
        <SearchField label="Name or email" value={picker.text} onChangeText={picker.setText} />
      }
      footer={<ApplyControl selectedCount={selectedContacts.length} onApply={handleApply} />}
      onClose={onClose}
    >
      {hasNoMatch ? (
        <StatusView
          icon="people"
          title="Nobody matches"
          message="Check the spelling, or try their email."
        />
      ) : (
        <ContactList
          resultContacts={resultContacts}
          directoryContacts={directoryContacts}
          directoryStatus={directoryStatus}
          selectedContacts={selectedContacts}
          onToggle={picker.toggle}
          onRetry={picker.retry}
        />
      )}
    </SheetForm>
  );
}

type ApplyControlProps = { selectedCount: number; onApply: () => void };

function ApplyControl({ selectedCount, onApply }: ApplyControlProps): ReactElement {
  if (selectedCount > MAX_FILTER_CONTACT_COUNT) {
    return <Banner message={`Choose ${MAX_FILTER_CONTACT_COUNT} people or fewer.`} />;
  }

  return (
    <Button
      label={selectedCount > 0 ? `Filter by ${formatPeopleCount(selectedCount)}` : "Show everyone"}
      onPress={onApply}
    />
  );
}
