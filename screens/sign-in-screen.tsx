import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useRef } from "react";
import { StyleSheet, type TextInput, View } from "react-native";

import { AppText } from "@/components/atoms/app-text";
import { Button } from "@/components/atoms/button";
import { TextButton } from "@/components/atoms/text-button";
import { Banner } from "@/components/molecules/banner";
import { PasswordField } from "@/components/molecules/password-field";
import { TextField } from "@/components/molecules/text-field";
import { AuthLayout } from "@/components/organisms/auth-layout";
import { spacing } from "@/constants/theme";
import { useServerAddress } from "@/hooks/use-server-address";
import { useSignIn } from "@/hooks/use-sign-in";
import { formatError } from "@/lib/format/errors";
import { formatServerUrl } from "@/lib/format/labels";

const EMAIL_ERROR_MESSAGES = {
  required: "Enter your work email.",
  invalid: "That doesn't look like an email address.",
};

export function SignInScreen(): ReactElement {
  const form = useSignIn();
  const passwordRef = useRef<TextInput>(null);
  const requestError = formatError(form.error);
  const isPasswordRefused = form.error?.code === "invalid_credentials";
  const refusalMessage = isPasswordRefused ? requestError : null;

  return (
    <AuthLayout
      title="Sign in to Ninefold"
      subtitle="Nine work apps. One search."
      footer={<ServerFooter />}
    >
      {form.notice === "expired" && (
        <Banner icon="slow" message="Your session has expired. Sign in again to carry on." />
      )}
      {form.notice === "suspended" && (
        <Banner
          tone="error"
          icon="alert"
          message="Your account has been suspended. Contact your administrator."
        />
      )}
      <TextField
        label="Work email"
        placeholder="name@company.com"
        value={form.email}
        error={form.emailError && EMAIL_ERROR_MESSAGES[form.emailError]}
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={form.setEmail}
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField
        ref={passwordRef}
        label="Password"
        value={form.password}
        error={form.passwordError ? "Enter your password." : refusalMessage}
        autoComplete="current-password"
        enterKeyHint="go"
        onChangeText={form.setPassword}
        onSubmitEditing={form.signInWithPassword}
      />
      {requestError !== null && !isPasswordRefused && (
        <Banner tone="error" icon="alert" message={requestError} />
      )}
      <View style={styles.actions}>
        <Button
          label="Sign in"
          isBusy={form.pendingMethod === "password"}
          isDisabled={form.pendingMethod === "sso"}
          onPress={form.signInWithPassword}
        />
        <AppText variant="overline" color="textSecondary" style={styles.separator}>
          or
        </AppText>
        <Button
          label="Use single sign-on"
          tone="neutral"
          leadingIcon="key"
          isBusy={form.pendingMethod === "sso"}
          isDisabled={form.pendingMethod === "password"}
          onPress={form.signInWithSso}
        />
      </View>
    </AuthLayout>
  );
}

function ServerFooter(): ReactElement | null {
  const navigation = useNavigation();
  const { serverUrl, isEditable } = useServerAddress();

  if (!isEditable || serverUrl === null) return null;

  return (
    <View style={styles.footer}>
      <AppText variant="numeric" color="textSecondary" numberOfLines={1} style={styles.serverUrl}>
        {formatServerUrl(serverUrl)}
      </AppText>
      <TextButton
        label="Change"
        accessibilityLabel="Change server"
        onPress={() => navigation.navigate("ChangeServer")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.lg, paddingTop: spacing.xs },
  separator: { textAlign: "center" },
  footer: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    marginTop: spacing.sm,
    paddingVertical: spacing.md,
  },
  serverUrl: { flexShrink: 1 },
});
