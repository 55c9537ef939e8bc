import { useState, type ComponentType, type ReactElement } from "react";
import { Button, Modal, Pressable, ScrollView, StyleSheet, Text, View } from "react-native";

import type { FakeConfig, FakeServer } from "@/dev/fakes/server";
import testLogins from "@/dev/test-logins.json";

const OPTIONS: { [Key in keyof FakeConfig]: FakeConfig[Key][] } = {
  role: ["member", "admin"],
  membershipStatus: ["active", "suspended", "missing"],
  delayMs: [0, 1_000, 10_000, 60_000],
  failure: ["none", "serverError", "network", "lostResponse", "captivePortal"],
};

/** Adds a tab at the screen's edge that opens the fake server's settings. */
export function withFakeControls(App: ComponentType, server: FakeServer): ComponentType {
  return function AppWithFakeControls(): ReactElement {
    return (
      <>
        <App />
        <FakeControls server={server} />
      </>
    );
  };
}

function FakeControls({ server }: { server: FakeServer }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [config, setConfig] = useState(server.config);

  function configure(changes: Partial<FakeConfig>): void {
    server.configure(changes);
    setConfig(server.config);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label="Fake server"
        hitSlop={12}
        style={styles.tab}
        onPress={() => setIsOpen(true)}
      >
        <Text style={styles.tabText}>F</Text>
      </Pressable>
      <Modal visible={isOpen} animationType="slide" onRequestClose={() => setIsOpen(false)}>
        <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
          <Text style={styles.text}>
            Sign in as {testLogins.accounts.member.email} with the password {testLogins.password}.
            After a change of role or status, pull Home down or leave the app and return.
          </Text>
          {(Object.keys(OPTIONS) as (keyof FakeConfig)[]).map((key) => (
            <View key={key} style={styles.options}>
              <Text style={styles.text}>{key}</Text>
              {OPTIONS[key].map((value) => (
                <Button
                  key={value}
                  title={config[key] === value ? `✓ ${value}` : String(value)}
                  onPress={() => configure({ [key]: value })}
                />
              ))}
            </View>
          ))}
          <Button title="Expire the session" onPress={() => server.expireSessions()} />
          <Button title="Close" onPress={() => setIsOpen(false)} />
        </ScrollView>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: "absolute",
    top: "45%",
    right: 0,
    paddingHorizontal: 4,
    paddingVertical: 14,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: "rebeccapurple",
  },
  tabText: { color: "white", fontWeight: "bold" },
  panel: { backgroundColor: "white" },
  content: { gap: 20, paddingHorizontal: 16, paddingVertical: 64 },
  options: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  text: { width: "100%", color: "black", fontSize: 16 },
});
