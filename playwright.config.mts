import { execSync } from "node:child_process";
import { defineConfig } from "@playwright/test";
import { API_PORT, API_URL, PREVIEW_URL } from "./dev/addresses.mts";

// Workers and servers inherit this address: the same MySQL server, and a database of their own.
const databaseUrl = new URL(
  process.env.DATABASE_URL ?? "mysql://root@127.0.0.1:3306",
);
databaseUrl.pathname = `huntdesk_e2e_${API_PORT}`;
process.env.DATABASE_URL = databaseUrl.href;

const executablePath =
  process.env.CHROMIUM_PATH ??
  execSync("command -v chromium || command -v chromium-browser", {
    encoding: "utf8",
  }).trim();

const serverOptions = {
  timeout: 300_000,
  reuseExistingServer: Boolean(process.env.REUSE_SERVERS),
  gracefulShutdown: { signal: "SIGTERM", timeout: 30_000 },
} as const;

export default defineConfig({
  projects: [
    {
      name: "tests",
      testDir: "e2e",
      testIgnore: ["**/e2e/{benchmarks,screenshots}/*"],
    },
    {
      name: "benchmarks",
      testDir: "e2e/benchmarks",
      workers: 1,
      timeout: 300_000,
    },
    { name: "screenshots", testDir: "e2e/screenshots", workers: 1 },
  ],
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath },
  },
  webServer: [
    {
      ...serverOptions,
      cwd: "server",
      command: ".venv/bin/python -m dev.stack run-services --disposable",
      url: `${API_URL}/health/ready`,
    },
    {
      ...serverOptions,
      command: "node dev/preview/serve.mts --production",
      // Waiting for the bundle keeps its build time out of the first test.
      url: `${PREVIEW_URL}/dev/preview/index.bundle?platform=web&dev=false&minify=false`,
    },
  ],
});
