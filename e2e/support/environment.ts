import { existsSync } from "node:fs";
import path from "node:path";

import {
  DATABASE_URL,
  getServerEnvironment,
  LOCAL_DATA_DIRECTORY,
} from "@/dev/scripts/server-environment";

/** A run takes this port and the next two. Runs on different ports share no state. */
export const PREVIEW_PORT = Number(process.env.E2E_PORT || 8610);
export const API_PORT = PREVIEW_PORT + 1;

export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const ISSUER_URL = `http://127.0.0.1:${PREVIEW_PORT + 2}`;

const RUN_NAME = `ninefold_e2e_${PREVIEW_PORT}`;

export const SERVER_ENVIRONMENT = {
  ...getServerEnvironment(),
  DATABASE_URL: replaceDatabaseName(DATABASE_URL, RUN_NAME),
  NINEFOLD_MEDIA_DIRECTORY: path.join(LOCAL_DATA_DIRECTORY, RUN_NAME),
  NINEFOLD_REDIS_KEY_PREFIX: `${RUN_NAME}:`,
};

export function findChromium(): string {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidatePaths = ["chromium", "chromium-browser"].flatMap((fileName) =>
    directories.map((directory) => path.join(directory, fileName)),
  );
  const executablePath = process.env.CHROMIUM_PATH || candidatePaths.find(existsSync);
  if (!executablePath) {
    throw new Error("chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.");
  }
  return executablePath;
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}
