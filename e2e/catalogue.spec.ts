import { expect } from "@playwright/test";
import { test } from "./support/app";

test("11: the breadboard shows its picture and which holes are joined", async ({ app, page }) => {
  await page.goto("/learn");
  await app.openTab("Catalogue");
  await app.press(page.getByTestId("catalogue-item:breadboard"));
  await expect(page).toHaveURL(/\/catalogue\/breadboard$/);

  // A build without the photo pack shows our drawing, and calls it one.
  const first = page.getByRole("img", { name: /^(A real one|Drawing): Breadboard$/ });
  await expect(first).toBeVisible();
  if ((await first.getAttribute("aria-label"))?.startsWith("A real one")) {
    await expect(page.getByText(/^Photo: oomlout/)).toBeVisible();
    await expect
      .poll(() =>
        first
          .locator("img")
          .last()
          .evaluate((img: HTMLImageElement) => img.naturalWidth),
      )
      .toBeGreaterThan(0);
  } else {
    await expect(page.getByText(/Photo:/)).toHaveCount(0);
  }
  await expect(
    page.getByRole("img", { name: "Which holes are joined" }).locator("svg"),
  ).toBeVisible();
});

test("finds parts by kind and by everyday, German or chip name", async ({ app, page }) => {
  await page.goto("/catalogue");
  const tiles = page.getByTestId(/^catalogue-item:/);
  await expect(tiles).toHaveCount(54);
  for (const [index, name] of ["LED", "Resistor", "Push button", "Rotary knob"].entries()) {
    await expect(tiles.nth(index)).toHaveAccessibleName(name);
  }
  await app.press(page.getByRole("radio", { name: "Light" }));
  await expect(tiles).toHaveCount(7);

  const search = page.getByRole("textbox", { name: "Search parts" });
  for (const [query, defId] of Object.entries({ poti: "knob", Taster: "button", DHT11: "dht11" })) {
    await search.fill(query);
    await expect(tiles.first()).toHaveAttribute("data-testid", `catalogue-item:${defId}`);
  }
  await search.fill("qqqq");
  await app.pressButton("Show all parts");
  await expect(tiles).toHaveCount(54);
});

test("opens an example with changed starter code, ready to run", async ({ app, page }) => {
  await page.goto("/catalogue/led");
  await app.pressButton("Next picture");
  await expect(page.getByRole("img", { name: "Its pins: LED" })).toBeInViewport({ ratio: 0.9 });
  await app.pressButton("Next picture");
  await expect(page.getByRole("img", { name: "Example wiring: LED" })).toBeInViewport({
    ratio: 0.9,
  });

  const editor = page.getByTestId("starter-code");
  const changed = (await editor.inputValue()).replace("delay(500)", "delay(60000)");
  await editor.fill(changed);
  await app.pressButton("Back");
  await app.press(page.getByTestId("catalogue-item:led"));
  await expect(editor).toHaveValue(changed);
  await page.reload();
  await expect(editor).toHaveValue(changed);

  await app.pressButton("Open on workbench");
  await expect(page).toHaveURL(/\/workbench$/);
  await app.pressButton("Run");
  await expect(page.getByTestId("part:led:led")).toHaveAccessibleName("LED: on");
  await app.showPanel("Code");
  await expect(page.getByTestId("code-input")).toHaveValue(changed);
});

test("the RFID example answers its Present card button, also with the monitor closed", async ({
  app,
  page,
}) => {
  await page.goto("/catalogue/rfid");
  await app.pressButton("Open on workbench");
  await app.showPanel("Serial", false);
  await app.pressButton("Run");
  const latest = page.getByTestId("latest-line");
  await expect(latest).toContainText("card");
  const prompt = await latest.innerText();
  await app.pressButton("Present card");
  await expect(latest).not.toHaveText(prompt);
  await app.press(latest);
  await expect(page.getByTestId("serial-log")).toContainText("A3");
  await expect(latest).toBeHidden();
});
