import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useRef } from "react";
import { StyleSheet, type TextInput } from "react-native";

import { Button } from "@/components/atoms/button";
import { Banner, ScreenBanner } from "@/components/molecules/banner";
import { PasswordField } from "@/components/molecules/password-field";
import { ScreenScrollView } from "@/components/organisms/screen-layout";
import { showConfirmationToast } from "@/components/organisms/toast-host";
import { PASSWORD_LENGTH } from "@/constants/limits";
import { spacing } from "@/constants/theme";
import { useChangePassword } from "@/hooks/use-change-password";
import { useIsOnline } from "@/hooks/use-is-online";
import { formatError } from "@/lib/format/errors";
import { PushedScreen } from "@/screens/shared/pushed-screen";

const CURRENT_PASSWORD_ERROR_MESSAGES = {
  required: "Enter your current password.",
  incorrect: "That isn't your current password.",
};

const NEW_PASSWORD_ERROR_MESSAGES = {
  required: "Enter a new password.",
  tooShort: `Use at least ${PASSWORD_LENGTH.min} characters.`,
  tooLong: `Use ${PASSWORD_LENGTH.max} characters or fewer.`,
};

export function ChangePasswordScreen(): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const form = useChangePassword();
  const newPasswordRef = useRef<TextInput>(null);
  const requestError = formatError(form.error);

  async function handleSubmit(): Promise<void> {
    const isChanged = await form.submit();
    if (!isChanged) return;
    if (navigation.isFocused()) navigation.goBack();
    showConfirmationToast("Password changed");
  }

  return (
    <PushedScreen title="Change password">
      {!isOnline && (
        <ScreenBanner icon="offline" message="You're offline. Reconnect to change your password." />
      )}
      <ScreenScrollView contentContainerStyle={styles.form}>
        <PasswordField
          label="Current password"
          value={form.currentPassword}
          error={
            form.currentPasswordError && CURRENT_PASSWORD_ERROR_MESSAGES[form.currentPasswordError]
          }
          autoComplete="current-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onChangeText={form.setCurrentPassword}
          onSubmitEditing={() => newPasswordRef.current?.focus()}
        />
        <PasswordField
          ref={newPasswordRef}
          label="New password"
          hint={`At least ${PASSWORD_LENGTH.min} characters. Your other devices will be signed out.`}
          value={form.newPassword}
          error={form.newPasswordError && NEW_PASSWORD_ERROR_MESSAGES[form.newPasswordError]}
          autoComplete="new-password"
          passwordRules={`minlength: ${PASSWORD_LENGTH.min};`}
          enterKeyHint="done"
          onChangeText={form.setNewPassword}
          onSubmitEditing={handleSubmit}
        />
        {requestError !== null && <Banner tone="error" icon="alert" message={requestError} />}
        <Button
          label="Update password"
          isBusy={form.isSaving}
          isDisabled={!isOnline}
          onPress={handleSubmit}
        />
      </ScreenScrollView>
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.xl, paddingTop: spacing.lg },
});
