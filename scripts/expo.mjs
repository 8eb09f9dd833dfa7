// Runs the Expo CLI for the app, offline and without telemetry.
import "./install.mjs";
import { spawnSync } from "node:child_process";
import { fileURLToPath } from "node:url";

const at = (path) => fileURLToPath(new URL(path, import.meta.url));
const { status } = spawnSync(
  process.execPath,
  [at("../node_modules/expo/bin/cli"), ...process.argv.slice(2)],
  {
    cwd: at("../apps/client"),
    stdio: "inherit",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  },
);
process.exit(status ?? 1);
