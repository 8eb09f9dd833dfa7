import { spawn } from "node:child_process";
import { once } from "node:events";
import { appendFileSync, cpSync } from "node:fs";
import { expect } from "@playwright/test";
import { test } from "./support/app";

const port = Number(process.env.TEST_PORT ?? 4281) + 100;
test.use({ serviceWorkers: "allow", baseURL: `http://127.0.0.1:${port}` });
test.skip(({ hasTouch }) => hasTouch, "installing is for the desktop");

function startBin(folder, ...args) {
  return spawn(process.execPath, [`${folder}/cli.mjs`, ...args], {
    env: { ...process.env, BROWSER: "none" },
  });
}

async function serve(folder) {
  const server = startBin(folder, "--port", String(port));
  await once(server.stdout, "data");
  return async () => server.kill() && (await once(server, "exit"));
}

test("the app installs, runs with the server stopped, and updates without losing work", async ({
  app,
  page,
}, info) => {
  const folder = info.outputPath("dist");
  cpSync("dist", folder, { recursive: true });
  let stop = await serve(folder);
  try {
    const second = startBin(folder, "--port", String(port));
    expect(String(await once(second.stderr, "data"))).toContain(`Port ${port} is already in use`);

    await page.goto("/learn");
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    const browser = await page.context().newCDPSession(page);
    const { installabilityErrors } = await browser.send("Page.getInstallabilityErrors");
    expect(installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito")).toEqual([]);

    await stop();
    await page.goto("/tools/calculator");
    await expect(page.getByTestId("calculator-answer")).toBeVisible();
    await page.goto("/workbench");
    await app.setCode("// written offline");

    appendFileSync(`${folder}/web/sw.js`, "\n// a newer build");
    stop = await serve(folder);
    await page.reload();
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await app.setCode("// written just before the update");
    await Promise.all([page.waitForEvent("load"), app.pressButton("Update")]);
    await expect(page.getByTestId("code-input")).toHaveValue("// written just before the update");
  } finally {
    await stop();
  }
});
