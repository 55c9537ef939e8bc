import { type ReactElement, useRef } from "react";
import { Keyboard, StyleSheet, type TextInput, View } from "react-native";

import { Button } from "@/components/atoms/button";
import { ScreenBanner } from "@/components/molecules/banner";
import { FeedbackEntryRow } from "@/components/molecules/feedback-entry-row";
import { PreferenceSwitch } from "@/components/molecules/preference-item";
import { RowGroup } from "@/components/molecules/row-group";
import { SegmentedControl } from "@/components/molecules/segmented-control";
import { TextField } from "@/components/molecules/text-field";
import { ScreenScrollView } from "@/components/organisms/screen-layout";
import { showConfirmationToast, showErrorToast } from "@/components/organisms/toast-host";
import { FEEDBACK_LENGTH } from "@/constants/limits";
import { spacing } from "@/constants/theme";
import { useFeedback } from "@/hooks/use-feedback";
import { useKeyboardHeight } from "@/hooks/use-keyboard-height";
import { formatCounter, formatNumber } from "@/lib/format/counts";
import { FEEDBACK_CATEGORY_LABELS } from "@/lib/format/labels";
import type { FeedbackEntry } from "@/lib/types";
import { PushedScreen } from "@/screens/shared/pushed-screen";

const CATEGORY_OPTIONS = (["bug", "idea", "other"] as const).map((value) => ({
  value,
  label: FEEDBACK_CATEGORY_LABELS[value],
}));

const MESSAGE_ERRORS = {
  required: "Write a message first.",
  tooShort: `Write at least ${FEEDBACK_LENGTH.min} characters.`,
  tooLong: `Shorten your message to ${formatNumber(FEEDBACK_LENGTH.max)} characters or fewer.`,
};

export function FeedbackScreen(): ReactElement {
  const {
    draft,
    updateDraft,
    characterCount,
    messageError,
    entries,
    isStorageFull,
    submit,
    edit,
    remove,
  } = useFeedback();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const messageRef = useRef<TextInput>(null);

  async function handleSubmit(): Promise<void> {
    Keyboard.dismiss();
    const status = await submit();
    if (status === "sent") showConfirmationToast("Thanks for your feedback");
    if (status === "queued") showConfirmationToast("Saved. We'll send it as soon as we can.");
    if (status === "failed") showErrorToast("Couldn't send your feedback. Your text is kept.");
  }

  function handleEdit(entry: FeedbackEntry): void {
    edit(entry);
    messageRef.current?.focus();
  }

  // The button follows the form, and moves above the keyboard while the keyboard would cover it.
  const submitButton = (
    <Button
      label="Send feedback"
      onPress={handleSubmit}
      style={isKeyboardOpen ? styles.dockedButton : styles.inlineButton}
    />
  );

  return (
    <PushedScreen title="Feedback">
      {isStorageFull && (
        <ScreenBanner message="Your phone is out of space. Keep Ninefold open until this is sent." />
      )}
      <ScreenScrollView>
        <RowGroup title="What is it about?">
          <SegmentedControl
            label="Category"
            options={CATEGORY_OPTIONS}
            value={draft.category}
            onChange={(category) => updateDraft({ category })}
          />
        </RowGroup>
        <View style={styles.fields}>
          <TextField
            ref={messageRef}
            label="Message"
            placeholder="What happened, or what would help?"
            multiline
            value={draft.message}
            counter={formatCounter(characterCount, FEEDBACK_LENGTH.max)}
            error={messageError && MESSAGE_ERRORS[messageError]}
            onChangeText={(message) => updateDraft({ message })}
          />
          <PreferenceSwitch
            label="Include diagnostics"
            description="App and system version. Never your searches."
            isOn={draft.includeDiagnostics}
            onChange={(includeDiagnostics) => updateDraft({ includeDiagnostics })}
          />
        </View>
        {!isKeyboardOpen && submitButton}
        {entries.length > 0 && (
          <RowGroup title="Your feedback">
            {entries.map((entry) => (
              <FeedbackEntryRow
                key={entry.id}
                entry={entry}
                onEdit={() => handleEdit(entry)}
                onDiscard={() => remove(entry)}
              />
            ))}
          </RowGroup>
        )}
      </ScreenScrollView>
      {isKeyboardOpen && submitButton}
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm, paddingTop: spacing.xl },
  inlineButton: { marginTop: spacing.lg, marginBottom: spacing.sm },
  dockedButton: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
