import { spawnSync } from "node:child_process";

import { getServerEnvironment, REPOSITORY_DIRECTORY } from "./server-environment";

/** Runs a command with the server's packages, and leaves the working directory unchanged. */
export const POETRY_RUN_ARGUMENTS = ["--project", "server", "run"];

export const POETRY_RUN_COMMAND = `poetry ${POETRY_RUN_ARGUMENTS.join(" ")}`;

/** Runs `command` with the development settings, and exits this process if it fails. */
export function runServerCommand(command: string[]): void {
  const { error, status } = spawnSync("poetry", [...POETRY_RUN_ARGUMENTS, ...command], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, ...getServerEnvironment() },
    stdio: "inherit",
  });
  if (error) {
    console.error(`Error: cannot run Poetry (${error.message}). Install it: pipx install poetry`);
  }
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}
