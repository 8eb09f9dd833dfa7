import { expect } from "@playwright/test";
import { test } from "./support/app";

test("the five tabs lead to their routes", async ({ app, page }) => {
  await page.goto("/");
  await expect(page).toHaveURL("/learn");
  for (const tab of ["Workbench", "Tasks", "Catalogue", "Tools", "Learn"]) {
    await app.openTab(tab);
    await expect(page).toHaveURL(`/${tab.toLowerCase()}`);
  }
});

test("the Tab key reaches nothing on the tabs behind", async ({ app, page }) => {
  await page.goto("/workbench");
  await app.openTab("Learn");
  await app.openTab("Tools");
  for (let count = 0; count < 20; count++) {
    await page.keyboard.press("Tab");
    await expect(page.locator('[aria-hidden="true"] :focus')).toHaveCount(0);
  }
});

test("a saved fault waits until the workbench is in front", async ({ app, page }) => {
  await app.openProject({ wires: [["board.5V", "board.GND1"]] });
  await page.goto("/learn");
  await expect(app.canvas.wires).toHaveCount(1);
  await expect(page.getByRole("dialog")).toBeHidden();
  await app.openTab("Workbench");
  await expect(app.button("Understood")).toBeVisible();
});

test("a sheet closes when the browser's Back leaves its screen", async ({ app, page }) => {
  await page.goto("/");
  await app.openTab("Workbench");
  await app.pressButton("Reset circuit");
  await expect(page.getByRole("dialog")).toBeVisible();
  await page.goBack();
  await expect(page.getByRole("dialog")).toBeHidden();
  await app.openTab("Workbench");
  await app.pressButton("Add component");
  await expect(app.canvas.tile("LED")).toBeVisible();
});

test("a notice from another tab moves clear of the workbench's buttons", async ({ app, page }) => {
  await app.seed({ "resume:last": "{damaged" });
  await page.goto("/");
  const notice = page.getByRole("alert");
  await expect(notice).toBeVisible();
  await app.openTab("Workbench");
  const { y: buttonTop } = await app.canvas.boxOf(app.button("Add component"));
  const { y, height } = await app.canvas.boxOf(notice);
  expect(y + height).toBeLessThan(buttonTop / 2);
});

test("Back works after a deep link, and an unknown address has a way out", async ({
  app,
  page,
}) => {
  await page.goto("/tools/settings");
  await app.pressButton("Back");
  await expect(page).toHaveURL("/tools");
  await page.goto("/no/such/page");
  await app.pressButton("Back to the start");
  await expect(page).toHaveURL("/learn");
});

test("a change of language applies at once and is kept", async ({ app, page }) => {
  await page.goto("/tools/settings");
  await app.press(page.getByRole("radio", { name: "Deutsch" }));
  await expect(page.getByRole("tab", { name: "Werkbank" })).toBeVisible();
  await page.reload();
  await expect(page.getByRole("heading", { name: "Einstellungen" })).toBeVisible();
});

test.describe("on a German device", () => {
  test.use({ locale: "de-AT" });
  test("the app starts in German", async ({ page }) => {
    await page.goto("/tools");
    await expect(page.getByRole("heading", { name: "Werkzeuge" })).toBeVisible();
  });
});

test.describe("on the smallest phone, in German", () => {
  test.use({ locale: "de-DE", viewport: { width: 320, height: 568 } });
  test("no tab is wider than the window", async ({ app, page }) => {
    await page.goto("/learn");
    for (const tab of ["Werkbank", "Aufgaben", "Katalog", "Werkzeuge", "Lernen"]) {
      await app.openTab(tab);
      await expect(page.getByRole("tab", { name: tab, selected: true })).toBeVisible();
      await expect.poll(() => page.evaluate(() => document.body.scrollWidth), tab).toBe(320);
    }
  });

  test("a halt leaves room for the code, or else for the circuit", async ({ app, page }) => {
    await app.openProject({
      code: "void setup() { Serial.begin(9600); }\nvoid loop() {\n  while (true) {}\n}\n",
    });
    await app.showPanel("Code");
    await app.pressButton("Start");
    await expect(page.getByText(/^Zeile 3: Diese Schleife/)).toBeInViewport();
    await expect(page.getByTestId("error-line:3")).toBeInViewport();
    await expect(app.canvas.area).toBeHidden();
    await app.showPanel("Code", false);
    expect((await app.canvas.boxOf(app.canvas.area)).height).toBeGreaterThan(568 / 4);
  });
});
