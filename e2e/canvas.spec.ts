import AxeBuilder from "@axe-core/playwright";
import { expect, type Locator } from "@playwright/test";
import { type App, test } from "./support/app";

const LIGHT_UP = "void setup() { pinMode(13, OUTPUT); digitalWrite(13, HIGH); }\nvoid loop() {}";
const LAMP = {
  parts: [
    { uid: "r", defId: "resistor", x: 150, y: -70 },
    { uid: "led", defId: "led", x: 240, y: -140 },
  ],
  wires: [
    ["board.D13", "r.1"],
    ["r.2", "led.A"],
    ["led.K", "board.GND1"],
  ],
  code: LIGHT_UP,
};

/** Where one element lies from another, in canvas units, whatever the camera does. */
async function offset({ canvas }: App, target: Locator, from = canvas.pin("board.D13")) {
  const [a, b] = [await canvas.spotOf(target), await canvas.spotOf(from)];
  const unit = (await canvas.boxOf(from)).width / 10;
  return [a.x - b.x, a.y - b.y].map((pixels) => Math.round(pixels / unit) + 0);
}

/** Drags a part by its body until one leg is over a hole, give or take a few pixels. */
async function plug({ canvas }: App, leg: string, hole: string) {
  const body = await canvas.spotOf(canvas.part(leg.split(".")[0]));
  const [from, to] = [await canvas.spotOf(canvas.pin(leg)), await canvas.spotOf(canvas.pin(hole))];
  await canvas.drag(body, { x: body.x + to.x - from.x + 2, y: body.y + to.y - from.y - 2 });
}

const pinWidth = async ({ canvas }: App) => (await canvas.boxOf(canvas.pin("board.D13"))).width;

test("a breadboard circuit is built from an empty workbench, and moves as one", async ({ app }) => {
  const { canvas } = app;
  await app.openProject({ code: LIGHT_UP });
  await app.pressButton("Place a component");
  await app.press(canvas.tile("Breadboard"));
  await canvas.place("Resistor");
  await canvas.place("LED");
  await plug(app, "resistor1.1", "breadboard1.c5");
  await plug(app, "led1.A", "breadboard1.g11");
  await canvas.wire("board.D13", "breadboard1.a5");
  await canvas.drag(canvas.pin("breadboard1.e11"), canvas.pin("breadboard1.f11"));
  await canvas.wire("breadboard1.f13", "board.GND1");
  await expect(canvas.wires).toHaveCount(3);
  await app.pressButton("Run");
  await expect(canvas.part("led1")).toHaveAccessibleName("LED: on");

  const before = await offset(app, canvas.pin("breadboard1.a1"));
  const middle = await canvas.spotOf(canvas.part("breadboard1"));
  await canvas.drag(middle, { x: middle.x + 30, y: middle.y - 30 });
  expect(await offset(app, canvas.pin("breadboard1.a1"))).not.toEqual(before);
  expect(await offset(app, canvas.pin("led1.A"), canvas.pin("breadboard1.g11"))).toEqual([0, 0]);
  await expect(canvas.part("led1")).toHaveAccessibleName("LED: on");
});

test("4: Reset circuit keeps the board and the code, and can be undone", async ({ app, page }) => {
  const { canvas } = app;
  await app.openProject({ code: LIGHT_UP });
  await canvas.wire("board.D2", `${await canvas.place("Push button")}.1b`);
  await expect(canvas.wires).toHaveCount(1);
  await app.pressButton("Reset circuit");
  await app.press(page.getByRole("dialog").getByRole("button", { name: /reset/i }));
  await expect(canvas.wires).toHaveCount(0);
  await expect(canvas.parts).toHaveCount(1);
  await app.pressButton("Undo");
  await expect(canvas.wires).toHaveCount(1);
  await app.showPanel("Code");
  await expect(page.getByTestId("code-input")).toHaveValue(LIGHT_UP);
});

test("a part is dragged out of the picker to where it is let go", async ({ app }) => {
  const { canvas } = app;
  await app.openProject({});
  const pin = await canvas.spotOf(canvas.pin("board.D2"));
  const goal = { x: pin.x, y: pin.y - 90 };
  await app.pressButton("Add component");
  await canvas.drag(canvas.tile("LED"), goal);
  await expect(canvas.parts).toHaveCount(2);
  await expect(canvas.tile("LED")).toBeHidden();
  const landed = await canvas.spotOf(canvas.part("led1"));
  expect(Math.hypot(landed.x - goal.x, landed.y - goal.y)).toBeLessThan(30);
});

test("a part held at the edge travels on, and stays under the pointer", async ({ app }) => {
  const { canvas } = app;
  await app.openProject(LAMP);
  const [view, start] = [await canvas.boxOf(canvas.area), await canvas.spotOf(canvas.part("r"))];
  const board = await canvas.boxOf(canvas.part("board"));
  const edge = { x: view.x + view.width - 4, y: start.y };
  await canvas.down(start);
  await canvas.glide(start, edge);
  await expect
    .poll(async () => (await canvas.part("board").boundingBox())?.x)
    .toBeLessThan(board.x - 100);
  await canvas.glide(edge, start);
  await canvas.up();
  const landed = await canvas.spotOf(canvas.part("r"));
  expect(Math.abs(landed.x - start.x)).toBeLessThan(await pinWidth(app));
  expect((await offset(app, canvas.part("r")))[0]).toBeGreaterThan(60);
});

test("a long press deletes a part or a wire, but never the board", async ({ app, page }) => {
  const { canvas } = app;
  await app.openProject(LAMP);
  await canvas.longPress(canvas.part("board"));
  await canvas.down(canvas.part("led"));
  await expect(page.getByText("Let go to delete")).toBeVisible();
  await canvas.up();
  await expect(canvas.parts).toHaveCount(2);
  await expect(canvas.wires).toHaveCount(1);
  await app.pressButton("Bring back");
  await expect(canvas.wires).toHaveCount(3);

  const pin = await canvas.boxOf(canvas.pin("board.D13"));
  await canvas.longPress({ x: pin.x + pin.width / 2, y: pin.y - 2.5 * pin.height });
  await expect(canvas.wires).toHaveCount(2);
  await expect(canvas.parts).toHaveCount(3);
});

test("the inspector changes a resistor without covering it", async ({ app, page }) => {
  const { canvas } = app;
  await app.openProject(LAMP);
  await app.press(canvas.part("r"));
  const field = page.getByRole("textbox", { name: "Resistance" });
  for (const typed of ["4k7", "4,7k", "4700"]) {
    await app.press(page.getByRole("radio", { name: "220 Ω" }));
    await field.fill(typed);
    await field.press("Enter");
    await expect(canvas.part("r")).toContainText("4.7 kΩ");
  }
  await field.fill("lots");
  await field.press("Enter");
  await expect(page.getByRole("alert")).toContainText("not a number");
  await app.pressButton("Rotate");
  expect(await offset(app, canvas.pin("r.2"), canvas.pin("r.1"))).toEqual([0, 60]);
  const part = await canvas.boxOf(canvas.part("r"));
  expect(part.y + part.height).toBeLessThan((await canvas.boxOf(page.getByTestId("inspector"))).y);

  await field.fill("330");
  await canvas.tap(canvas.part("board"));
  await expect(canvas.part("r")).toContainText("330 Ω");
});

test("a pending wire is named, and is cancelled by its button or an empty spot", async ({
  app,
  page,
}) => {
  const { canvas } = app;
  await app.openProject(LAMP);
  for (const cancel of [app.button("Cancel wire"), canvas.part("board")]) {
    await app.press(canvas.pin("board.D7"));
    await expect(page.getByText("Wire from Pin 7")).toBeVisible();
    await app.press(cancel);
    await expect(page.getByText("Wire from")).toBeHidden();
  }
  await expect(canvas.wires).toHaveCount(3);
});

test("panning and zooming edit nothing, and Zoom to fit comes back", async ({ app, page }) => {
  const { canvas } = app;
  await app.openProject(LAMP);
  const [home, width] = [await canvas.spotOf(canvas.part("led")), await pinWidth(app)];
  const board = await canvas.spotOf(canvas.part("board"));
  await canvas.drag(board, { x: board.x - 40, y: board.y + 50 });
  const led = await canvas.spotOf(canvas.part("led"));
  expect([led.x - home.x, led.y - home.y].map(Math.round)).toEqual([-40, 50]);

  if (app.touch) {
    // One finger starts on a part and the other on a pin, and both linger.
    const pin = await canvas.spotOf(canvas.pin("board.D13"));
    await canvas.down(led, 0);
    await canvas.down(pin, 1);
    await page.waitForTimeout(800);
    await canvas.glide(led, { x: led.x + 30, y: led.y - 50 }, 0);
    await canvas.glide(pin, { x: pin.x - 30, y: pin.y + 50 }, 1);
    await canvas.up(0);
    await canvas.up(1);
  } else {
    await page.mouse.wheel(0, -200);
  }
  expect(await pinWidth(app)).toBeGreaterThan(width * 1.3);
  await expect(app.button("Undo")).toBeDisabled();
  await app.pressButton("Zoom to fit");
  await expect.poll(() => canvas.spotOf(canvas.part("led"))).toEqual(home);
});

test("a finger between two pins zooms in, and the view returns once it has chosen", async ({
  app,
  page,
}) => {
  test.skip(!app.touch, "A mouse is precise.");
  const { canvas } = app;
  await app.openProject(LAMP);
  const width = await pinWidth(app);
  const pin = await canvas.spotOf(canvas.pin("board.D5"));
  await canvas.tap({ x: pin.x + width * 0.45, y: pin.y });
  await expect.poll(() => pinWidth(app)).toBeGreaterThan(28);
  await expect(page.getByText("Wire from")).toBeHidden();
  const larger = await canvas.spotOf(canvas.pin("board.D5"));
  await canvas.tap({ x: larger.x + 12, y: larger.y });
  await expect(page.getByText("Wire from Pin 5")).toBeVisible();
  await expect.poll(() => pinWidth(app)).toBeCloseTo(width);
});

test("a circuit is built and changed with the keyboard alone", async ({ app, page }) => {
  test.skip(app.touch, "A phone has no keys.");
  const { canvas } = app;
  const { keyboard } = page;
  async function reach(target: Locator, key = "Tab") {
    for (let presses = 0; presses < 60; presses++) {
      if (await target.evaluate((element) => element === document.activeElement)) return;
      await keyboard.press(key);
    }
    throw new Error(`${key} never reached ${target}`);
  }
  async function take(tabStop: string, tab: string, pin = tabStop, arrow = "ArrowRight") {
    await reach(canvas.pin(tabStop), tab);
    await reach(canvas.pin(pin), arrow);
    await keyboard.press("Enter");
  }

  await app.openProject({ code: LIGHT_UP });
  await canvas.part("board").waitFor();
  for (const name of ["Resistor", "LED"]) {
    await keyboard.press("a");
    await reach(canvas.tile(name));
    await keyboard.press("Enter");
  }
  await take("board.SCL", "Shift+Tab", "board.D13");
  await take("resistor1.1", "Tab");
  await take("resistor1.1", "Tab", "resistor1.2");
  await take("led1.A", "Tab");
  await take("led1.A", "Tab", "led1.K");
  await take("board.D13", "Shift+Tab", "board.GND1", "ArrowLeft");
  await reach(app.button("Run"), "Shift+Tab");
  await keyboard.press("Enter");
  await expect(canvas.part("led1")).toHaveAccessibleName("LED: on");

  await reach(canvas.part("led1"));
  const [x, y] = await offset(app, canvas.part("led1"));
  await keyboard.press("ArrowUp");
  expect(await offset(app, canvas.part("led1"))).toEqual([x, y - 10]);
  await keyboard.press("Delete");
  await expect(canvas.parts).toHaveCount(2);
  await keyboard.press("Control+z");
  await expect(canvas.wires).toHaveCount(3);

  await reach(canvas.part("resistor1"), "Shift+Tab");
  await keyboard.press("e");
  await expect(page.getByTestId("inspector")).toBeFocused();
  await reach(page.getByRole("textbox", { name: "Resistance" }));
  await keyboard.press("Control+a");
  await keyboard.type("4k7\n");
  await expect(canvas.part("resistor1")).toContainText("4.7 kΩ");
  await reach(canvas.pin("led1.A"), "Shift+Tab");
  await keyboard.press("e");
  await expect(page.getByTestId("inspector")).toBeFocused();
  await reach(page.getByRole("radio", { name: "Black" }));
  await keyboard.press("Enter");
  await expect(page.getByTestId("wire:w2")).toHaveAttribute("stroke", "#161616");

  // Keys belong to the editor while it has the focus, and to no one on another tab.
  await canvas.part("led1").click();
  await page.getByTestId("code-input").press("Backspace");
  await app.openTab("Tools");
  await keyboard.press("Delete");
  await expect(canvas.parts).toHaveCount(3);
});

test("axe finds nothing serious on the canvas, its inspector or its picker", async ({
  app,
  page,
}) => {
  const extras = ["breadboard", "knob", "dht11", "joystick"].map((defId, index) => ({
    uid: defId,
    defId,
    x: index === 0 ? 0 : index * 130 - 130,
    y: index === 0 ? 250 : 500,
  }));
  await app.openProject({ ...LAMP, parts: [...LAMP.parts, ...extras] });
  await app.showPanel("Serial", false);
  for (const next of [app.button("Run"), app.canvas.part("r"), app.button("Add component")]) {
    await app.press(next);
    const { violations } = await new AxeBuilder({ page }).analyze();
    const serious = violations.filter(
      ({ impact }) => impact === "serious" || impact === "critical",
    );
    expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
  }
});

test("the tap that opens the inspector presses none of its buttons", async ({ app, page }) => {
  const { canvas } = app;
  await app.openProject(LAMP);
  await app.press(canvas.part("led"));
  const bin = await canvas.spotOf(app.button("Delete"));
  await app.pressButton("Close");
  await canvas.drag(canvas.part("led"), bin);
  await canvas.tap(bin);
  const led = await canvas.boxOf(canvas.part("led"));
  expect(led.y + led.height).toBeLessThan((await canvas.boxOf(page.getByTestId("inspector"))).y);
  await expect(canvas.parts).toHaveCount(3);
});

test("a pin that the browser scrolls into view is the one that is taken", async ({ app, page }) => {
  await app.openProject(LAMP);
  for (let step = 0; step < 3; step++) await app.pressButton("Zoom in");
  await pinWidth(app);
  await app.press(app.canvas.pin("board.A5"));
  await expect(page.getByText("Wire from Pin A5")).toBeVisible();
});

test("Undo keeps a part in view that it moves back", async ({ app }) => {
  const { canvas } = app;
  await app.openProject({ parts: [{ uid: "led", defId: "led", x: 240, y: -400 }] });
  const board = await canvas.boxOf(canvas.part("board"));
  await canvas.drag(canvas.part("led"), { x: board.x + board.width / 2, y: board.y - 50 });
  await app.pressButton("Zoom to fit");
  await canvas.boxOf(canvas.part("led"));
  await app.pressButton("Undo");
  await expect(canvas.part("led")).toBeInViewport({ ratio: 0.99 });
});
