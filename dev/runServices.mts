import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import concurrently from "concurrently";
import {
  API_URL,
  MAIL_SINK_URL,
  PREVIEW_URL,
  SSO_ISSUER_URL,
} from "./addresses.mts";

if (!existsSync("server/.venv")) {
  console.error("server/.venv is missing: run `poetry install` in server/");
  process.exit(1);
}

const check = spawnSync(
  ".venv/bin/python",
  ["-m", "dev.stack", "check-environment"],
  { cwd: "server", stdio: "inherit" },
);
if (check.status !== 0) {
  process.exit(1);
}

console.log(`Browser preview  ${PREVIEW_URL}
API              ${API_URL}
Metro            http://127.0.0.1:${process.env.RCT_METRO_PORT ?? 8081}
Received mail    ${MAIL_SINK_URL}/messages
SSO link         ${SSO_ISSUER_URL}/link?email=director@huntdesk.example
`);

// Metro serves any project file, so it leaves loopback only for a physical phone.
const metroHost = process.env.DEV_LAN_HOST ? "0.0.0.0" : "127.0.0.1";

const { result } = concurrently(
  [
    {
      name: "server",
      cwd: "server",
      command: ".venv/bin/python -u -m dev.stack run-services",
    },
    {
      name: "metro",
      command: `npx react-native start --no-interactive --host ${metroHost}`,
    },
    { name: "preview", command: "node dev/preview/serve.mts" },
  ],
  { killOthersOn: ["failure", "success"] },
);
await result.catch(() => process.exit(1));
