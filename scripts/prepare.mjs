// npm runs this before it packs the project or installs it from git. pnpm runs it on every install.
import { spawnSync } from "node:child_process";

if (!process.env.npm_config_user_agent?.startsWith("pnpm")) {
  const { status } = spawnSync(process.execPath, ["scripts/run.mjs", "scripts/build.ts"], {
    stdio: "inherit",
  });
  process.exit(status ?? 1);
}
