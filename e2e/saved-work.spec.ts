import { readFileSync } from "node:fs";
import { expect } from "@playwright/test";
import { App, test } from "./support/app";

const format1 = JSON.parse(
  readFileSync("apps/client/src/lib/storage/testing/format-1.json", "utf8"),
);
const LAST = `project:${format1["resume:last"].projectId}`;
const saved = { ...format1, settings: { ...format1.settings, language: "en" } };
const storedCodes = (page) =>
  page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith("project:"))
      .map((key) => JSON.parse(localStorage[key]).code),
  );

test("closing the page right after an edit loses nothing", async ({ app, page, context }) => {
  await page.goto("/workbench");
  await app.setCode("// last words");
  await page.close({ runBeforeUnload: true });
  const again = new App(await context.newPage(), app.touch);
  await expect(async () => {
    await again.page.goto("/workbench");
    await again.showPanel("Code");
    await expect(again.page.getByTestId("code-input")).toHaveValue("// last words", {
      timeout: 2000,
    });
  }).toPass();
});

test("damaged records are dropped with a notice, and the good ones open", async ({ app, page }) => {
  await app.seed({
    ...saved,
    "progress:1.1": '{"taskId":"1.1","sta',
    "progress:1.2": { state: 7 },
    "project:x": "[]",
  });
  await page.goto("/workbench");
  await expect(page.getByRole("alert")).toContainText("has been dropped");
  await expect(page.getByTestId("part:led:led1")).toBeVisible();
  expect(await page.evaluate(() => localStorage["dropped:progress:1.1"])).toBe(
    '{"taskId":"1.1","sta',
  );
});

test("a project from a newer version is left alone", async ({ app, page }) => {
  await app.seed({ ...saved, [LAST]: '{"version":2}' });
  await page.goto("/workbench");
  await expect(page.getByRole("alert")).toContainText("newer version");
  expect(await page.evaluate((key) => localStorage[key], LAST)).toBe('{"version":2}');
});

test("a project with an unknown part opens, and says so", async ({ app, page }) => {
  await app.openProject({
    parts: [
      { uid: "x", defId: "laser", x: 400, y: 0 },
      { uid: "led1", defId: "led", x: 340, y: 0 },
    ],
    wires: [["x.IN", "board.D2"]],
  });
  await expect(page.getByRole("alert")).toContainText("does not know");
  await expect(page.getByTestId("part:led:led1")).toBeVisible();
});

test("a full store is shown, and the work is saved once there is room", async ({ app, page }) => {
  await page.goto("/workbench");
  await page.evaluate(() => {
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage[`filler${size}`] = "x".repeat(size);
      } catch {}
    }
  });
  await app.setCode("// no room");
  await expect(page.getByRole("alert")).toContainText("could not be saved");
  await expect(page.getByText("Not saved")).toBeVisible();
  await page.evaluate(() => localStorage.clear());
  await expect(page.getByText("Not saved")).toBeHidden();
  expect(await storedCodes(page)).toEqual(["// no room"]);
});

test("two windows on one project keep both versions", async ({ app, page }) => {
  await app.seed(saved);
  await page.goto("/workbench");
  await app.showPanel("Code");
  await page.getByTestId("code-input").focus();
  const other = await page.context().newPage();
  await other.goto("/metadata.json");
  await other.evaluate(
    ([key, project]) => localStorage.setItem(key, JSON.stringify(project)),
    [LAST, { ...saved[LAST], code: "// theirs" }],
  );
  await expect.poll(() => storedCodes(page)).toContain("// theirs");
  await app.setCode("// mine");
  await expect(page.getByRole("alert")).toContainText("another window");
  expect((await storedCodes(page)).sort()).toEqual(["// mine", "// theirs", "int unfinished"]);
});

test("projects can be named, copied, deleted and brought back", async ({ app, page }) => {
  await app.seed(saved);
  await page.goto("/workbench");
  await app.pressButton(/Projects/);
  await page.getByLabel("Name of this project").fill("<b>Lamp</b>");
  await app.pressButton("Copy <b>Lamp</b>");
  await app.pressButton("Delete <b>Lamp</b>");
  await app.press(page.getByRole("dialog").getByRole("button", { name: "Undo" }));
  await app.pressButton("Delete 1.3");
  await app.pressButton(/^<b>Lamp<\/b> \(copy\)/);
  await expect(page.getByTestId("part:knob:knob1")).toBeVisible();
  await expect.poll(() => storedCodes(page)).toEqual([saved[LAST].code, saved[LAST].code]);
});

test("Reset all progress removes the progress and keeps every project", async ({ app, page }) => {
  await app.seed(saved);
  await page.goto("/tools/settings");
  await app.pressButton("Reset all progress");
  await app.pressButton("Yes, reset");
  await expect(page.getByRole("alert")).toContainText("has been reset");
  const kept = Object.keys(saved).filter((key) => !/^(progress|exercise):/.test(key));
  expect(await page.evaluate(() => Object.keys(localStorage).sort())).toEqual(kept.sort());
});

test("a screen that crashes shows a way back, and the work is still there", async ({
  app,
  page,
}) => {
  await app.seed(saved);
  await page.goto("/workbench");
  await app.setCode("// before the crash");
  // The project list formats dates, so this breaks it.
  await page.evaluate(() => {
    Date.prototype.toLocaleDateString = undefined;
  });
  await app.pressButton(/Projects/);
  await expect(page.getByText("Something went wrong")).toBeVisible();
  await app.pressButton("Try again");
  await expect(page.getByTestId("code-input")).toHaveValue("// before the crash");
});

test("Build it for real lists the parts and connections, and copies the sketch", async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await app.seed(saved);
  await page.goto("/workbench");
  await app.pressButton(/Projects/);
  await app.pressButton("Build it for real");
  await expect(page.getByText("1 × Resistor (4.7 kΩ: yellow, violet, red, gold)")).toBeVisible();
  await expect(page.getByRole("row", { name: /short leg.*pin GND/ })).toBeVisible();
  await app.pressButton("Copy the sketch");
  await expect(app.button("Copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(saved[LAST].code);
});
