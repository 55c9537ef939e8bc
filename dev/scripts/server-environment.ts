import { randomBytes } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, "../..");

/** Git-ignored. Holds the secret key and the media files. */
export const LOCAL_DATA_DIRECTORY = path.join(REPOSITORY_DIRECTORY, "dev/.local");

const DEFAULT_DATABASE_URL = "postgresql:///ninefold_dev";

export const DATABASE_URL = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

/** Returns the variables that the server and its command line need in development. */
export function getServerEnvironment(): Record<string, string> {
  return {
    DATABASE_URL,
    NINEFOLD_MEDIA_DIRECTORY: path.join(LOCAL_DATA_DIRECTORY, "media"),
    NINEFOLD_SECRET_KEY: loadSecretKey(),
  };
}

/** The key is generated once and stored, so that tokens stay valid across restarts. */
function loadSecretKey(): string {
  const keyPath = path.join(LOCAL_DATA_DIRECTORY, "secret-key");
  if (!existsSync(keyPath)) {
    mkdirSync(LOCAL_DATA_DIRECTORY, { recursive: true });
    writeFileSync(keyPath, randomBytes(32).toString("hex"), { mode: 0o600 });
  }
  return readFileSync(keyPath, "utf8");
}
