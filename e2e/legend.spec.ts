import { expect } from "@playwright/test";
import { test } from "./support/app";
import { buildHasPhoto, expectBoardPicture } from "./support/photo";

test.beforeEach(({ page }) => page.goto("/tools/legend"));

test("searching AREF marks it on the picture, with an example", async ({ app, page }) => {
  await page.getByRole("textbox").fill("AREF");
  await app.press(page.getByTestId("legend-item:AREF"));
  await expectBoardPicture(page);
  await expect(page.getByTestId(/^mark:/)).toHaveCount(1);
  await expect(page.getByTestId("mark:AREF")).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByTestId("legend-detail")).toContainText("analogReference(EXTERNAL);");

  if (buildHasPhoto()) await app.pressButton("Drawing");
  await expect(
    page.getByRole("group", { name: "Drawing of the Uno" }).getByTestId("mark:AREF"),
  ).toBeVisible();
  await app.pressButton("Open on workbench");
  await app.showPanel("Code");
  await expect(page.getByTestId("code-input")).toHaveValue(/analogReference/);
});

test("either language and any letter case find an entry", async ({ app, page }) => {
  for (const [query, name, marks] of [
    ["pwm", "PWM pins (~)", 6],
    ["Masse", "GND (ground)", 3],
    ["13", "Pin 13", 1],
  ] as const) {
    await page.getByRole("textbox").fill(query);
    await expect(page.getByRole("heading", { name })).toBeVisible();
    await expect(page.getByTestId(/^mark:/)).toHaveCount(marks);
  }
  await page.getByRole("textbox").fill("xqzzjk");
  await app.pressButton("Show everything");
  await app.pressButton("Crystal");
  await expect(page.getByTestId("mark:crystal")).toBeVisible();
});
