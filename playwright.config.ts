import { defineConfig, type Config } from "@playwright/test";

import { POETRY_RUN_COMMAND } from "./dev/scripts/poetry";
import { REPOSITORY_DIRECTORY } from "./dev/scripts/server-environment";
import {
  API_PORT,
  API_URL,
  findChromium,
  ISSUER_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
  SERVER_ENVIRONMENT,
} from "./e2e/support/environment";

type ProcessConfig = Extract<Config["webServer"], { command: string }>;

const PREVIEW_DIRECTORY = process.env.E2E_PREVIEW_DIRECTORY || "dev/dist";
const DEV_SERVER_COMMAND = `${POETRY_RUN_COMMAND} python -m dev.server`;

const processes: ProcessConfig[] = [
  {
    name: "Preview",
    command: `npx sirv ${PREVIEW_DIRECTORY} --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
    url: PREVIEW_URL,
  },
  {
    name: "Identity provider",
    command: [
      "node --import tsx dev/identity-provider/main.ts",
      `--issuer ${ISSUER_URL} --redirect-uri ${API_URL}/auth/sso/callback`,
    ].join(" "),
    url: `${ISSUER_URL}/.well-known/openid-configuration`,
  },
  {
    name: "API",
    command: [
      // An interrupted run leaves its database behind.
      `${DEV_SERVER_COMMAND} drop-database`,
      `${DEV_SERVER_COMMAND} prepare --issuer ${ISSUER_URL}`,
      `${DEV_SERVER_COMMAND} serve --job-queue celery --port ${API_PORT} --preview-url ${PREVIEW_URL}`,
    ].join(" && "),
    url: `${API_URL}/health`,
    // Tests cause refusals on purpose, which the server logs as warnings.
    env: { NINEFOLD_DEV_LOG_LEVEL: "error" },
  },
  {
    name: "Worker",
    command: `${POETRY_RUN_COMMAND} python -m dev.cli worker --concurrency 1`,
    wait: { stderr: /Worker started/ },
    // CI runs as root, and this worker reads only the tests' own files.
    env: { PYTHONWARNINGS: "ignore:You're running the worker with superuser privileges" },
  },
];

export default defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.ts",
  forbidOnly: true,
  reporter: "list",
  // The browser shares the processor with four servers, and gestures depend on timing.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  globalTeardown: require.resolve("./e2e/support/global-teardown"),
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  webServer: processes.map((processConfig) => ({
    ...processConfig,
    cwd: REPOSITORY_DIRECTORY,
    env: { ...SERVER_ENVIRONMENT, ...processConfig.env },
    timeout: 180_000,
  })),
});
