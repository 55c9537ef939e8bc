import { type ReactElement, useRef, useState } from "react";
import type { TextInput } from "react-native";

import { TextField } from "@/components/molecules/text-field";
import { Dialog } from "@/components/organisms/dialog";
import { SAVED_SEARCH_NAME_LENGTH } from "@/constants/limits";
import { formatCounter } from "@/lib/format/counts";
import { formatError } from "@/lib/format/errors";
import { countCodePoints, validateLength } from "@/lib/text";

type RenameDialogProps = {
  initialName: string;
  /** A rejection is shown below the field, and the typed name stays. */
  onSave: (name: string) => Promise<void>;
  onCancel: () => void;
};

export function RenameDialog({ initialName, onSave, onCancel }: RenameDialogProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState(initialName);
  const [error, setError] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const name = text.trim();

  function handleChangeText(nextText: string): void {
    setText(nextText);
    setError(null);
  }

  async function handleSave(): Promise<void> {
    const lengthError = validateLength(name, SAVED_SEARCH_NAME_LENGTH);
    if (lengthError) {
      setError(
        lengthError === "tooLong"
          ? `Use ${SAVED_SEARCH_NAME_LENGTH.max} characters or fewer.`
          : "Enter a name.",
      );
      return;
    }
    setIsSaving(true);
    await onSave(name).catch((saveError) => setError(formatError(saveError)));
    setIsSaving(false);
  }

  return (
    <Dialog
      title="Rename search"
      confirmAction={{ label: "Save", onPress: handleSave }}
      isBusy={isSaving}
      onCancel={onCancel}
      onShow={() => inputRef.current?.focus()}
    >
      <TextField
        ref={inputRef}
        label="Name"
        value={text}
        error={error}
        counter={formatCounter(countCodePoints(name), SAVED_SEARCH_NAME_LENGTH.max)}
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={handleChangeText}
        onSubmitEditing={handleSave}
      />
    </Dialog>
  );
}
