import { expect } from "@playwright/test";
import { test } from "./support/app";

test("acceptance 9: 5 V, 2 V and 20 mA suggest 150 Ω, with the working", async ({ app, page }) => {
  await page.goto("/tools");
  await app.pressButton(/Resistor calculator/);
  const answer = page.getByTestId("calculator-answer");
  await page.getByLabel("Supply voltage").fill("1");
  await expect(page.getByRole("alert")).toContainText("must be lower than the supply voltage");
  await expect(answer).toBeHidden();

  await page.getByLabel("Supply voltage").fill(" 5 ");
  await page.getByLabel("LED voltage").fill("2,0");
  await page.getByLabel("Current").fill("20 mA");
  await expect(answer.getByText("150 Ω", { exact: true })).toBeVisible();
  await expect(answer.getByText("≈ 20 mA", { exact: true })).toBeVisible();
  await expect(answer).toContainText("R = (Vs − Vf) / I = 3 V / 0.02 A = 150 Ω");
  await expect(answer).toContainText("brown, green, brown, gold");
});

test("Ohm's law solves for the empty field", async ({ app, page }) => {
  await page.goto("/tools/calculator");
  await app.press(page.getByRole("radio", { name: "Ohm's law" }));
  await page.getByLabel("Voltage V").fill("4,7");
  await expect(page.getByRole("status")).toContainText("exactly two");
  await page.getByLabel("Resistance R").fill("4k7");
  await expect(page.getByTestId("calculator-answer")).toContainText("I = 1 mA");
});
