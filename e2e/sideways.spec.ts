import { expect } from "@playwright/test";
import { test } from "./support/app";
import { Learner } from "./support/learner";

test.use({ viewport: { width: 667, height: 375 } });
test.skip(({ hasTouch }) => !hasTouch, "only a phone is held on its side");

const HALF_THE_WINDOW = 375 / 2;

test("on its side, a phone shows the circuit, the code and why the sketch halted", async ({
  app,
  page,
}) => {
  await app.openProject({ code: "void setup() {}\nvoid loop() {\n  while (true) {}\n}\n" });
  await app.showPanel("Code");
  await app.pressButton("Run");
  await expect(page.getByText(/^Line 3: This loop/)).toBeInViewport();
  await expect(page.getByTestId("error-line:3")).toBeInViewport();
  expect((await app.canvas.boxOf(app.canvas.area)).height).toBeGreaterThan(HALF_THE_WINDOW);
});

test("on its side, a phone leaves an exercise room to be wired", async ({ app }) => {
  const learner = new Learner(app);
  await learner.open("Your first LED");
  await app.pressButton("Add LED");
  await expect(learner.instruction).toBeInViewport({ ratio: 1 });
  expect((await app.canvas.boxOf(app.canvas.area)).height).toBeGreaterThan(HALF_THE_WINDOW);
});

test("on its side, a phone shows two parts in each row of the picker", async ({ app, page }) => {
  await page.goto("/tasks/1.3");
  await app.pressButton("Open on workbench");
  await app.pressButton("Add component");
  const { canvas } = app;
  expect((await canvas.boxOf(canvas.tile("Resistor"))).y).toBe(
    (await canvas.boxOf(canvas.tile("LED"))).y,
  );
});

test("the editor keeps its focus while the keyboard changes the layout", async ({ app, page }) => {
  await page.setViewportSize({ width: 960, height: 600 });
  await page.goto("/workbench");
  await app.setCode("// typing");
  await page.setViewportSize({ width: 960, height: 300 });
  await expect(app.canvas.area).toBeHidden();
  await expect(page.getByRole("tablist")).toHaveCount(0);
  await expect(page.getByTestId("code-input")).toBeFocused();
  await page.setViewportSize({ width: 960, height: 600 });
  await expect(app.canvas.area).toBeVisible();
});
