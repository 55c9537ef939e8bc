/** Fails when a production bundle, exported with source maps, has a module from dev/. */
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import testLogins from "../test-logins.json";

const exportDirectory = process.argv[2] ?? "dist";

function checkBundle(platform: string): void {
  const bundleDirectory = path.join(exportDirectory, "_expo/static/js", platform);
  const mapName = readdirSync(bundleDirectory).find((fileName) => fileName.endsWith(".map"));
  if (!mapName) {
    throw new Error(`${bundleDirectory} has no source map. Export with --source-maps.`);
  }

  const mapPath = path.join(bundleDirectory, mapName);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(mapPath, "utf8"));
  // Paths start at the project root. If that format changed, the next check would always pass.
  if (!sources.includes("/index.ts")) {
    throw new Error(`${mapPath} does not list the entry point as /index.ts.`);
  }
  const devSources = sources.filter((source) => source.startsWith("/dev/"));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${devSources.join(", ")}.`);
  }

  // A Hermes source map omits JSON modules, so the test logins are found by their content.
  const bundle = readFileSync(mapPath.replace(/\.map$/, ""));
  if (bundle.includes(testLogins.password)) {
    throw new Error(`The ${platform} bundle contains the password from dev/test-logins.json.`);
  }

  const megabytes = bundle.length / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB, ${sources.length} modules, none from dev/`);
}

checkBundle("ios");
checkBundle("android");
