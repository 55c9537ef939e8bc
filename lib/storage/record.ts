import AsyncStorage from "@react-native-async-storage/async-storage";
import type { z } from "zod/v3";

import type { Services } from "@/lib/services";

/** One JSON value on the device. No method rejects, so damaged or full storage cannot stop the app. */
export type StoredRecord<T> = {
  /** Resolves to null when the value is absent, unreadable or does not match the schema. */
  read: () => Promise<T | null>;
  /** Resolves to whether the value was stored. */
  write: (value: T) => Promise<boolean>;
  /** Resolves to whether the value is gone. */
  remove: () => Promise<boolean>;
};

export function createRecord<T>(
  storage: Services["tokenStorage"],
  schema: z.ZodType<T>,
): StoredRecord<T> {
  return {
    read: async () => {
      try {
        const json = await storage.read();
        return json === null ? null : schema.parse(JSON.parse(json));
      } catch {
        return null;
      }
    },
    write: (value) => isFulfilled(storage.write(JSON.stringify(value))),
    remove: () => isFulfilled(storage.remove()),
  };
}

export function createAsyncStorageRecord<T>(name: string, schema: z.ZodType<T>): StoredRecord<T> {
  const key = `ninefold:${name}`;
  return createRecord(
    {
      read: () => AsyncStorage.getItem(key),
      write: (value) => AsyncStorage.setItem(key, value),
      remove: () => AsyncStorage.removeItem(key),
    },
    schema,
  );
}

function isFulfilled(promise: Promise<unknown>): Promise<boolean> {
  return promise.then(
    () => true,
    () => false,
  );
}
