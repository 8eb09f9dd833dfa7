import { spawn } from "node:child_process";
import { once } from "node:events";
import { type Browser, chromium } from "@playwright/test";
import { buildApp } from "./build-app";
import { chromiumOptions } from "./chromium";

/** Serves the production build on loopback and opens Chromium for as long as `work` takes. */
export async function withBrowser(
  work: (browser: Browser, url: string) => Promise<void>,
): Promise<void> {
  await buildApp();
  const port = process.env.TEST_PORT ?? "4282";
  const server = spawn(process.execPath, ["dist/cli.mjs", "--port", port], {
    env: { ...process.env, BROWSER: "none" },
    stdio: ["ignore", "pipe", "inherit"],
  });
  try {
    await once(server.stdout, "readable");
    const browser = await chromium.launch(chromiumOptions());
    await work(browser, `http://127.0.0.1:${port}`).finally(() => browser.close());
  } finally {
    server.kill();
  }
}
