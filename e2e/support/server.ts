/** Arranges server state as an operator, a suite app or another phone would. */
import { expect, type APIRequestContext } from "@playwright/test";
import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";

import { POETRY_RUN_ARGUMENTS } from "@/dev/scripts/poetry";
import { REPOSITORY_DIRECTORY } from "@/dev/scripts/server-environment";
import testLogins from "@/dev/test-logins.json";
import type { components } from "@/lib/api/schema";

import { API_URL, SERVER_ENVIRONMENT } from "./environment";

export type Account = { email: string };

type IngestItem = components["schemas"]["IngestItem"];

const EXTRACTION_TIMEOUT_MS = 60_000;

/** Runs `command` with this run's settings and returns its standard output. */
export function captureServerCommand(command: string[], input?: string): string {
  return execFileSync("poetry", [...POETRY_RUN_ARGUMENTS, ...command], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, ...SERVER_ENVIRONMENT },
    encoding: "utf8",
    input,
  }).trim();
}

/** Runs `ninefold` with `cliArguments`. */
export function runCli(cliArguments: string[], input?: string): string {
  return captureServerCommand(["python", "-m", "dev.cli", ...cliArguments], input);
}

/** Adds a member with the test password. They can read the items shared with the organisation. */
export function addMember(): Account {
  const email = `robin.${randomUUID().slice(0, 8)}@harbourline.example`;
  const name = "Robin Ashworth";
  runCli(
    ["member", "add", "--email", email, "--name", name, "--password-stdin"],
    testLogins.password,
  );
  return { email };
}

export function suspendMember({ email }: Account): void {
  runCli(["member", "suspend", "--email", email]);
}

/** Pushes a PDF from a new source, and shares it with the organisation. */
export async function pushPdf(
  request: APIRequestContext,
  content: Buffer,
  fields: Pick<IngestItem, "title" | "owner" | "modifiedAt">,
): Promise<void> {
  const key = runCli(["source", "create", "--name", randomUUID()]);
  const item = {
    ...fields,
    externalId: fields.title,
    appId: "files",
    type: "file",
    acl: { organisation: true },
  };
  const response = await request.put(`${API_URL}/ingest/files`, {
    headers: { Authorization: `Bearer ${key}` },
    multipart: {
      item: JSON.stringify(item),
      file: { name: fields.title, mimeType: "application/pdf", buffer: content },
    },
  });
  await expect(response).toBeOK();
}

export async function waitUntilSearchable(
  request: APIRequestContext,
  account: Account,
  query: string,
): Promise<void> {
  const headers = await getAuthorizationHeaders(request, account);
  const fetchGroups = async () => {
    const response = await request.get(`${API_URL}/search`, { headers, params: { q: query } });
    return (await response.json()).groups;
  };
  await expect.poll(fetchGroups, { timeout: EXTRACTION_TIMEOUT_MS }).not.toHaveLength(0);
}

export async function createSavedSearch(
  request: APIRequestContext,
  account: Account,
  savedSearch: { name: string; query: string },
): Promise<void> {
  const response = await request.post(`${API_URL}/saved-searches`, {
    headers: await getAuthorizationHeaders(request, account),
    data: { ...savedSearch, filters: {} },
  });
  await expect(response).toBeOK();
}

async function getAuthorizationHeaders(request: APIRequestContext, { email }: Account) {
  const response = await request.post(`${API_URL}/auth/login`, {
    data: { email, password: testLogins.password },
  });
  await expect(response).toBeOK();
  return { Authorization: `Bearer ${(await response.json()).accessToken}` };
}
