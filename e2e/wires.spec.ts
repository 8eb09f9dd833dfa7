import { expect, type Locator, type Page } from "@playwright/test";
import { test } from "./support/app";

const LAMP = {
  parts: [
    { uid: "r", defId: "resistor", x: 340, y: -80 },
    { uid: "led", defId: "led", x: 440, y: -150 },
    { uid: "button", defId: "button", x: 340, y: 60 },
  ],
  wires: [
    ["board.D13", "r.1"],
    ["r.2", "led.A"],
    ["led.K", "board.GND3"],
  ],
};

const wire = (page: Page, id: string) => page.getByTestId(`wire:${id}`);

const cornersOf = (page: Page, id: string) => cornersAlong(wire(page, id));

async function cornersAlong(line: Locator) {
  const numbers = (await line.getAttribute("d"))?.match(/-?[\d.]+/g)?.map(Number) ?? [];
  return numbers.flatMap((x, i) => (i % 2 ? [] : [{ x, y: numbers[i + 1] }]));
}

test("wires follow a dragged part and stay as they are on release", async ({ app, page }) => {
  await app.openProject(LAMP);
  const start = await app.canvas.spotOf(app.canvas.part("r"));
  const [before, untouched] = [await cornersOf(page, "w0"), await cornersOf(page, "w2")];
  await app.canvas.down(start);
  await app.canvas.glide(start, { x: start.x - 30, y: start.y + 30 });
  await app.canvas.boxOf(app.canvas.part("r"));
  await expect(wire(page, "w0").locator("..")).toHaveCSS("opacity", "0");
  // Both wires of the resistor are green, so one path draws them.
  const live = await cornersAlong(page.getByTestId("dragged:green"));
  expect(live.slice(0, before.length)).not.toEqual(before);
  await app.canvas.up();
  await expect(app.button("Undo")).toBeEnabled();
  const [first, second] = [await cornersOf(page, "w0"), await cornersOf(page, "w1")];
  expect([...first, ...second]).toEqual(live);
  expect(first.slice(1).every(({ x, y }, i) => x === first[i].x || y === first[i].y)).toBe(true);
  await expect(wire(page, "w0").locator("..")).toHaveCSS("opacity", "1");
  await expect(page.getByTestId("dragged:green")).toHaveAttribute("d", "");
  expect(await cornersOf(page, "w2")).toEqual(untouched);
});

test("a wire moves aside when a part lands on it", async ({ app, page }) => {
  await app.openProject(LAMP);
  const start = await app.canvas.spotOf(app.canvas.part("button"));
  const { x } = await app.canvas.spotOf(app.canvas.pin("led.K"));
  const before = await cornersOf(page, "w2");
  await app.canvas.down(start);
  await app.canvas.glide(start, { x, y: start.y });
  expect(await cornersOf(page, "w2")).toEqual(before);
  await app.canvas.up();
  await expect.poll(() => cornersOf(page, "w2")).not.toEqual(before);
});

test("a selected wire lights up and takes another colour", async ({ app, page }) => {
  await app.openProject(LAMP);
  const { x } = await app.canvas.spotOf(app.canvas.pin("led.K"));
  const { y } = await app.canvas.spotOf(app.canvas.part("button"));
  await app.canvas.tap({ x, y });
  await expect(page.getByTestId("net-glow")).toBeAttached();
  await expect(wire(page, "w2")).toHaveAttribute("stroke", "#161616");
  await app.press(page.getByRole("radio", { name: "Purple" }));
  await expect(wire(page, "w2")).toHaveAttribute("stroke", "#ac72ee");
});
