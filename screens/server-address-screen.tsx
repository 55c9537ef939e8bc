import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/atoms/button";
import { TextField } from "@/components/molecules/text-field";
import { AuthLayout } from "@/components/organisms/auth-layout";
import { spacing } from "@/constants/theme";
import { useServerAddress } from "@/hooks/use-server-address";

const ERROR_MESSAGES = {
  required: "Enter your server's address.",
  invalid: "That doesn't look like a web address.",
  insecure: "Use a secure address that starts with https://.",
  unreachable: "No Ninefold server answered there. Check the address and your connection.",
};

export function ServerAddressScreen(): ReactElement {
  const navigation = useNavigation();
  const { serverUrl, isChecking, error, clearError, submit } = useServerAddress();
  const [address, setAddress] = useState(serverUrl ?? "");

  function handleChangeText(text: string): void {
    setAddress(text);
    clearError();
  }

  async function handleSubmit(): Promise<void> {
    const isAccepted = await submit(address);
    if (isAccepted && navigation.canGoBack()) navigation.goBack();
  }

  return (
    <AuthLayout title="Connect to your organisation" subtitle="Tell Ninefold where your server is.">
      <TextField
        label="Server address"
        placeholder="ninefold.example.com"
        hint="Your administrator can tell you the address."
        value={address}
        error={error && ERROR_MESSAGES[error]}
        autoCapitalize="none"
        autoComplete="url"
        autoCorrect={false}
        inputMode="url"
        enterKeyHint="go"
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
      />
      <View style={styles.actions}>
        <Button label="Continue" isBusy={isChecking} onPress={handleSubmit} />
        {serverUrl !== null && <Button label="Cancel" tone="neutral" onPress={navigation.goBack} />}
      </View>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
