import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod/v3";

import type { Services } from "@/lib/services";
import { profileSchema } from "@/lib/storage/api-schemas";
import { createRecord, type StoredRecord } from "@/lib/storage/record";
import { createTaskQueue } from "@/lib/task-queue";
import type { Profile, TokenPair } from "@/lib/types";

const INSTALL_MARKER_KEY = "ninefold:install-marker";

/** The profile is stored with the tokens, so that a launch needs no request to know the user. */
export type StoredSession = { serverUrl: string; tokens: TokenPair; profile: Profile };

const storedSessionSchema = z.object({
  serverUrl: z.string(),
  tokens: z.object({ accessToken: z.string(), refreshToken: z.string() }),
  profile: profileSchema,
});

export function createSessionRecord(
  tokenStorage: Services["tokenStorage"],
): StoredRecord<StoredSession> {
  // Writes run in order, so that a slow one cannot restore the tokens after a sign-out.
  const queue = createTaskQueue();
  return createRecord<StoredSession>(
    {
      read: tokenStorage.read,
      write: (value) => queue.enqueue(() => tokenStorage.write(value)),
      remove: () => queue.enqueue(tokenStorage.remove),
    },
    storedSessionSchema,
  );
}

/** iOS keeps secure storage across a reinstall, and does not keep AsyncStorage. */
export async function removeSessionOfEarlierInstall(
  sessionRecord: StoredRecord<StoredSession>,
): Promise<void> {
  try {
    const isNewInstall = (await AsyncStorage.getItem(INSTALL_MARKER_KEY)) === null;
    if (isNewInstall && (await sessionRecord.remove()))
      await AsyncStorage.setItem(INSTALL_MARKER_KEY, "true");
  } catch {
    // A storage failure does not show a reinstall, so it must not sign the user out.
  }
}
