import { z } from "zod/v3";

import { createAsyncStorageRecord } from "@/lib/storage/record";
import type { Appearance } from "@/lib/types";

export const appearanceRecord = createAsyncStorageRecord<Appearance>(
  "appearance",
  z.enum(["system", "light", "dark"]),
);

export const serverUrlRecord = createAsyncStorageRecord("server-url", z.string().url());
