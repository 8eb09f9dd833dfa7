import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";
import { test } from "./support/app";

const SCREENS = [
  "/learn",
  "/tasks",
  "/tasks/1",
  "/tasks/1.3",
  "/catalogue",
  "/catalogue/breadboard",
  "/catalogue/lcd",
  "/tools",
  "/tools/legend",
  "/tools/calculator",
  "/tools/settings",
];

async function expectAccessible(page, name) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
      name,
    )
    .toEqual([]);
}

for (const colorScheme of ["light", "dark"] as const) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });

    test("axe finds nothing serious on any screen", async ({ page }) => {
      for (const screen of SCREENS) {
        await page.goto(screen);
        await page.getByRole("heading", { level: 1 }).waitFor();
        await expectAccessible(page, screen);
      }
    });

    test("axe finds nothing serious on the workbench and its sheets", async ({ app, page }) => {
      await app.openProject({
        parts: [
          { uid: "knob1", defId: "knob", x: 360, y: 60 },
          { uid: "led1", defId: "led", x: 200, y: -100 },
        ],
        wires: [
          ["knob1.OUT", "board.A0"],
          ["led1.K", "board.GND1"],
        ],
        code: "int turn;\nvoid setup() { Serial.begin(9600); }\nvoid loop() {\n  turn = analogRead(A0);\n  Serial.println(turn);\n}\n",
      });
      await app.showPanel("Code");
      await app.pressButton("Run");
      await app.pressButton("Pause");
      await expectAccessible(page, "paused");
      await app.showPanel("Serial");
      await app.pressButton("Add component");
      await expectAccessible(page, "picker and serial monitor");
      await page.reload();
      await app.pressButton(/Projects/);
      await expectAccessible(page, "projects");
      await app.pressButton("Build it for real");
      await expectAccessible(page, "build it for real");
      await app.pressButton("Close");
      await app.canvas.wire("board.D13", "led1.A");
      await app.button("Understood").waitFor();
      await expectAccessible(page, "fault");
    });
  });
}
