/** `npm run dev`: prepares the database, then runs the API, the identity provider and Expo. */
import concurrently from "concurrently";
import { networkInterfaces } from "node:os";

import testLogins from "../test-logins.json";
import { POETRY_RUN_COMMAND, runServerCommand } from "./poetry";
import { getServerEnvironment } from "./server-environment";

// On a phone, localhost is the phone. Every URL therefore has this computer's network address.
const host = process.env.NINEFOLD_DEV_HOST || findNetworkAddress() || "127.0.0.1";
const listenHost = process.env.NINEFOLD_DEV_HOST || "0.0.0.0";
const apiPort = Number(process.env.NINEFOLD_DEV_API_PORT || 8000);
const expoPort = Number(process.env.NINEFOLD_DEV_EXPO_PORT || 8081);

const apiUrl = `http://${host}:${apiPort}`;
const issuerUrl = `http://${host}:${apiPort + 1}`;
const previewUrl = `http://localhost:${expoPort}`;

function findNetworkAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return addresses.find(({ family, internal }) => family === "IPv4" && !internal)?.address;
}

function printTestLogins(): void {
  console.log(`\nAPI: ${apiUrl}\nTest logins, with the password ${testLogins.password}:`);
  for (const { description, email } of Object.values(testLogins.accounts)) {
    console.log(`  ${description.padEnd(18)}${email}`);
  }
  console.log();
}

console.log("Preparing the database and the demo organisation...");
runServerCommand(["python", "-m", "dev.server", "prepare", "--issuer", issuerUrl]);
printTestLogins();

const { result } = concurrently(
  [
    {
      command: [
        `${POETRY_RUN_COMMAND} python -m dev.server serve --host ${listenHost} --port ${apiPort}`,
        `--preview-url ${previewUrl} --expo-url exp://${host}:${expoPort}`,
      ].join(" "),
      env: getServerEnvironment(),
    },
    {
      command: [
        `node --import tsx dev/identity-provider/main.ts --host ${listenHost}`,
        `--issuer ${issuerUrl} --redirect-uri ${apiUrl}/auth/sso/callback`,
      ].join(" "),
    },
    {
      command: `expo start dev --port ${expoPort}`,
      env: { EXPO_PUBLIC_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    },
  ],
  // In raw mode Expo keeps the terminal, so that its QR code and keys work.
  { raw: true, killOthersOn: ["failure", "success"], successCondition: "first" },
);
result.catch(() => {
  process.exitCode = 1;
});
