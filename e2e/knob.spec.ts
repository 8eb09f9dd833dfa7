import { expect, type Page } from "@playwright/test";
import { type App, test } from "./support/app";

const supplied = (uid: string, pin: string): string[][] => [
  [`${uid}.OUT`, `board.${pin}`],
  [`${uid}.VCC`, "board.5V"],
  [`${uid}.GND`, "board.GND2"],
];

const DESK = {
  parts: [
    { uid: "left", defId: "knob", x: 40, y: 260 },
    { uid: "right", defId: "knob", x: 190, y: 260 },
    { uid: "button", defId: "button", x: 240, y: -70 },
  ],
  wires: [
    ...supplied("left", "A0"),
    ...supplied("right", "A1"),
    ["button.2b", "board.D2"],
    ["button.1b", "board.GND1"],
  ],
  code: `void setup() { Serial.begin(9600); Serial.println("start"); pinMode(2, INPUT_PULLUP); }
void loop() { analogRead(A0); analogRead(A1); digitalRead(2); }`,
};

const expectPin = ({ canvas }: App, pin: string, ending: string) =>
  expect(canvas.pin(`board.${pin}`)).toHaveAccessibleName(new RegExp(`: ${ending}$`));

const position = async ({ canvas }: App, uid: string) =>
  Number(await canvas.dial(uid).getAttribute("aria-valuenow"));

const serialLog = (page: Page) => page.getByTestId("serial-log");

test("7: a knob on A0, turned to its stop, prints 1023", async ({ app, page }) => {
  const { canvas } = app;
  await app.openProject({
    code: "void setup() { Serial.begin(9600); }\nvoid loop() { Serial.println(analogRead(A0)); delay(100); }",
  });
  const knob = await canvas.place("Rotary knob");
  await canvas.wire(`${knob}.OUT`, "board.A0");
  await canvas.turn(knob, 30);
  // The first turn adds the two supply wires.
  await expect(canvas.wires).toHaveCount(3);
  await app.showPanel("Serial");
  await app.pressButton("Run");
  await canvas.turn(knob, 400);
  await expect(serialLog(page)).toContainText("1023");
  await canvas.turn(knob, -400);
  await expectPin(app, "A0", "0");
});

test("the pointer, the marker and the LED follow the finger before it lets go", async ({
  app,
  page,
}) => {
  const { canvas } = app;
  await app.openProject({
    parts: [
      { uid: "knob", defId: "knob", x: 360, y: 120 },
      { uid: "r", defId: "resistor", x: 140, y: -70 },
      { uid: "led", defId: "led", x: 60, y: -120 },
    ],
    wires: [
      ["knob.OUT", "board.A0"],
      ["board.D9", "r.2"],
      ["r.1", "led.A"],
      ["led.K", "board.GND1"],
    ],
    code: "void setup() {}\nvoid loop() { analogWrite(9, analogRead(A0) / 4); }",
  });
  await app.pressButton("Run");
  const { x, y, width } = await canvas.boxOf(canvas.dial("knob"));
  const onRim = (across: number, down: number) => ({ x: x + across * width, y: y + down * width });
  const pointer = canvas.part("knob").locator("polyline").last();
  const shine = canvas.part("led").locator("g[stroke-opacity]");
  await expect(shine).toHaveAttribute("fill-opacity", "0");

  // Half of the dial's sweep, so the pointer stands upright.
  await canvas.down(onRim(0.2, 0.8));
  for (const spot of [onRim(0.1, 0.5), onRim(0.2, 0.2), onRim(0.5, 0.1)]) await canvas.move(spot);
  await expectPin(app, "D9", "PWM (49|50|51)%");
  const [base, , tip] = (await pointer.getAttribute("points"))?.match(/[\d.]+/g)?.map(Number) ?? [];
  expect(Math.abs(tip - base)).toBeLessThan(0.5);
  expect(Number(await shine.getAttribute("fill-opacity"))).toBeGreaterThan(0.5);
  const share = page.getByTestId("marker:board.D9").locator("path[fill='#d81f26']");
  await expect(share).toHaveAttribute("d", / 0\.00 8\.80Z$/);
});

test("a dial's value floats above it only while it is held", async ({ app, page }) => {
  const { canvas } = app;
  await app.openProject(DESK);
  await app.pressButton("Run");
  await canvas.turn("right", 400);
  const [left, right] = ["0 = 0.00 V", "1023 = 5.00 V"].map((hasText) =>
    page.getByTestId("tag").filter({ hasText }),
  );
  await expect(right).toHaveCSS("opacity", "0");

  const dial = await canvas.boxOf(canvas.dial("right"));
  await canvas.down({ x: dial.x + dial.width / 2, y: dial.y + dial.height / 4 });
  await expect(right).toHaveCSS("opacity", "1");
  await expect(left).toHaveCSS("opacity", "0");
  const tag = await canvas.boxOf(right);
  expect(tag.y + tag.height).toBeLessThan(dial.y);
  expect(tag.x + tag.width / 2).toBeCloseTo(dial.x + dial.width / 2, -1);

  await canvas.up();
  await expect(right).toHaveCSS("opacity", "0");
});

test("turning moves nothing else, restarts nothing, and is saved", async ({ app, page }) => {
  const { canvas } = app;
  await app.openProject(DESK);
  await app.showPanel("Serial");
  await app.pressButton("Run");
  await expect(serialLog(page)).toContainText("start");
  const box = await canvas.boxOf(canvas.part("left"));
  await canvas.longPress({ x: box.x + box.width * 0.7, y: box.y + box.height * 0.4 });
  expect(await position(app, "left")).toBe(0);
  await canvas.turn("left", 90);
  await expect.poll(async () => Math.abs((await position(app, "left")) - 341)).toBeLessThan(15);
  const value = await position(app, "left");
  await expectPin(app, "A0", `${value}`);
  await expectPin(app, "A1", "0");
  expect(await canvas.boxOf(canvas.part("left"))).toEqual(box);
  expect((await serialLog(page).innerText()).match(/start/g)).toHaveLength(1);
  await expect(app.button("Undo")).toBeDisabled();

  await app.pressButton("Pause");
  await canvas.turn("right", 300);
  await expectPin(app, "A1", "1023");
  await page.reload();
  expect([await position(app, "left"), await position(app, "right")]).toEqual([value, 1023]);
});

test("the wheel and the keys turn it", async ({ app, page }) => {
  test.skip(app.touch, "A phone has neither.");
  await app.openProject(DESK);
  await app.pressButton("Run");
  const dial = app.canvas.dial("left");
  await dial.click();
  const box = await app.canvas.boxOf(dial);
  await page.mouse.wheel(0, -100);
  await expectPin(app, "A0", "20");
  const keys = { ArrowUp: 30, "Shift+ArrowLeft": 29, End: 1023, PageDown: 923, Home: 0 };
  for (const [key, value] of Object.entries(keys)) {
    await page.keyboard.press(key);
    await expectPin(app, "A0", `${value}`);
  }
  expect(await app.canvas.boxOf(dial)).toEqual(box);
});

test("one finger holds a button while another turns a knob", async ({ app }) => {
  test.skip(!app.touch, "A mouse is one finger.");
  const { canvas } = app;
  await app.openProject(DESK);
  await app.pressButton("Run");
  await canvas.down(canvas.control("button.pressed"), 0);
  await canvas.turn("left", 300, 1);
  await expectPin(app, "A0", "1023");
  await expectPin(app, "D2", "LOW");
  await canvas.up(0);
  await expectPin(app, "D2", "HIGH");
});

test("a button is held while running, latches while paused, and is never deleted", async ({
  app,
}) => {
  const { canvas } = app;
  const cap = canvas.control("button.pressed");
  await app.openProject(DESK);
  await canvas.longPress(cap);
  await app.pressButton("Run");
  await canvas.longPress(cap);
  await expectPin(app, "D2", "HIGH");
  await app.pressButton("Pause");
  await app.press(canvas.part("button"));
  await app.pressButton("Step");
  await expectPin(app, "D2", "LOW");
  await app.pressButton("Run");
  await expectPin(app, "D2", "HIGH");
  await expect(canvas.parts).toHaveCount(4);
});

test("a sensor's sliders appear while its sketch runs", async ({ app, page }) => {
  await page.goto("/catalogue/dht11");
  await app.pressButton("Open on workbench");
  await app.showPanel("Serial");
  await app.pressButton("Run");
  const slider = page.getByRole("slider", { name: "Temperature" });
  const { x, y, width, height } = await app.canvas.boxOf(slider);
  await app.canvas.drag(slider, { x: x + width - 2, y: y + height / 2 });
  await expect(slider).toHaveAttribute("aria-valuenow", "50");
  await expect(serialLog(page)).toContainText("50");
});

test("sensors of one kind carry the numbers of their sliders", async ({ app, page }) => {
  await app.openProject({
    parts: [
      { uid: "first", defId: "tmp36", x: 60, y: 260 },
      { uid: "alone", defId: "dht11", x: 140, y: 260 },
      { uid: "second", defId: "tmp36", x: 240, y: 260 },
    ],
    code: "void setup() {}\nvoid loop() {}",
  });
  const numbers = page.getByTestId(/^number:/);
  await app.pressButton("Run");
  await expect(numbers).toHaveCount(2);
  await expect(page.getByTestId("number:second")).toHaveText("2");
  await expect(page.getByTestId("part:tmp36:second")).toHaveAccessibleName(/ \(2\)/);
  await expect(page.getByTestId("part:dht11:alone")).not.toHaveAccessibleName(/\(\d\)/);
  const tray = page.getByRole("group", { name: /\(2\)$/ });
  await expect(tray.getByTestId(/^control:second/)).toBeVisible();
  await app.pressButton("Stop");
  await expect(numbers).toHaveCount(0);
});

test("the remote's keys come at a finger's size while its sketch runs", async ({ app, page }) => {
  await page.goto("/catalogue/ir-receiver");
  await app.pressButton("Open on workbench");
  await app.pressButton("Run");
  const { width, height } = await app.canvas.boxOf(app.button("Key 1"));
  expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
  await app.pressButton("Key 1");
  await expectPin(app, "D13", "HIGH");
});
