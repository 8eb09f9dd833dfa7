import { expect } from "@playwright/test";
import { EXERCISES } from "../packages/content/src/tutorial/course";
import { test } from "./support/app";
import { Learner } from "./support/learner";
import { buildHasPhoto, expectBoardPicture } from "./support/photo";

test("hotspots name the parts, on the photo and on the drawing", async ({ app, page }) => {
  await page.goto("/");
  await expectBoardPicture(page);
  const note = page.getByTestId("hotspot-note").getByRole("heading");
  const tapEach = async () => {
    for (const hotspot of await page.getByTestId(/^hotspot:/).all()) {
      await app.press(hotspot);
      await expect(note).toHaveText((await hotspot.getAttribute("aria-label")) ?? "");
    }
  };
  await expect(page.getByTestId(/^hotspot:/)).toHaveCount(17);
  await tapEach();
  if (!buildHasPhoto()) return;
  await app.pressButton("Drawing");
  await expect(page.getByText("A drawing, seen from above")).toBeVisible();
  await tapEach();
});

test("from the first screen, through the tour, to a blinking LED", async ({ app, page }) => {
  await page.goto("/");
  await app.pressButton("Start");
  const tour = page.getByRole("dialog");
  const hotspot = (name: string) =>
    tour.getByRole("button", { name: new RegExp(`^${name}$`, "i") }).first();
  await app.press(hotspot("Crystal"));
  await expect(tour).toContainText("Not yet. That is: Crystal");
  await app.press(hotspot("Capacitors"));
  await expect(tour.getByTestId("mark:usb")).toBeVisible();
  for (let found = 0; found < 5; found++) {
    await expect(tour.getByRole("progressbar")).toHaveAccessibleName(`${found} of 5 done`);
    const riddle = await page.getByTestId("riddle").innerText();
    await app.press(hotspot(riddle.match(/Tap the (.+?)\./)?.[1] ?? ""));
  }
  await app.pressButton("Next: Your first LED");
  await new Learner(app).followUntil();
  await expect(page.getByTestId(/^part:led:/)).toHaveAccessibleName("LED: on");

  await app.pressButton("Next: setup() and loop()");
  await expect(page.getByTestId("guide-text")).toHaveText("Tap Step.");
  await app.openTab("Learn");
  await page.reload();
  await expect(page.getByRole("img", { name: "Done" })).toHaveCount(2);
  await expect(page.getByText("Up next: setup() and loop()")).toBeVisible();
});

// The others are played to their end by the tests around this one.
for (const { id, title } of EXERCISES.filter(
  ({ id }) => !["first-led", "blink", "button"].includes(id),
)) {
  test(`the exercise ${id} can be done by following the guide`, async ({ app }) => {
    const learner = new Learner(app);
    await learner.open(title.en);
    await learner.followUntil();
    await app.openTab("Learn");
    await expect(
      app.page.getByTestId(`exercise:${id}`).getByRole("img", { name: "Done" }),
    ).toBeVisible();
  });
}

test("Blink toggles every second once both delays are 1000, and Repeat resets it", async ({
  app,
  page,
}) => {
  const learner = new Learner(app);
  await learner.open("Blink");
  await learner.followUntil();
  // The board's own clock shows whole seconds, so a busy machine cannot upset this.
  const seen = new Map<number, string | null>();
  const look = () =>
    page.evaluate(() => ({
      second: Number.parseInt(
        document.querySelector("[data-testid=board-time]")?.textContent ?? "",
        10,
      ),
      led: document.querySelector("[data-testid^='part:led:']")?.getAttribute("aria-label") ?? null,
    }));
  await expect
    .poll(
      async () => {
        const { second, led } = await look();
        return seen.set(second, led).size;
      },
      { intervals: [100] },
    )
    .toBeGreaterThan(5);
  for (const [second, led] of [...seen].slice(0, -1))
    expect(led).toBe(second % 2 === 0 ? "LED: on" : "LED: off");

  await app.openTab("Learn");
  await app.pressButton("Repeat: Blink");
  await expect(learner.instruction).toHaveText(/^Tap Run/);
  await expect(page.getByTestId("code-input")).not.toHaveValue(/1000/);
  await app.pressButton("Bring back");
  await expect(page.getByTestId("code-input")).toHaveValue(/1000/);
  await expect(learner.instruction).toHaveText("Well done!");
});

test("a button pressed while stepping turns its pin blue and the LED's red", async ({ app }) => {
  const learner = new Learner(app);
  await learner.open("The button");
  await learner.followUntil(/^Tap the middle/);
  await expect(app.canvas.pin("board.D2")).toHaveAccessibleName(/HIGH$/);
  await learner.followUntil(/^Tap Run/);
  await expect(app.canvas.pin("board.D2")).toHaveAccessibleName(/LOW$/);
  await expect(app.canvas.pin("board.D13")).toHaveAccessibleName(/HIGH$/);
  await expect(app.canvas.part("led")).toHaveAccessibleName("LED: on");
  await learner.followUntil();
});

test("the assistant copes with a wrong wire, another order and an undone wire", async ({ app }) => {
  const learner = new Learner(app);
  await learner.open("Your first LED");
  await learner.followUntil(/^Make a wire/);
  await app.canvas.wire("board.D7", "resistor1.1");
  await app.pressButton("Remove wire");
  await app.canvas.wire("led1.K", "board.GND2");
  await app.canvas.wire("board.D13", "resistor1.2");
  await expect(learner.instruction).toHaveText("Make a wire: tap Resistor leg 1, then LED +.");
  await app.pressButton("Undo");
  await expect(learner.instruction).toHaveText("Make a wire: tap Pin 13, then Resistor leg 1.");
  await learner.followUntil();
});

test("with the tutorial off, the workbench shows no assistant hint", async ({ app, page }) => {
  const learner = new Learner(app);
  await learner.open("The knob");
  await expect(learner.rings).toHaveCount(2);
  await app.openTab("Tools");
  await app.pressButton(/^Settings/);
  await app.press(page.getByRole("switch", { name: "Tutorial" }));
  await app.openTab("Workbench");
  await expect(app.canvas.area).toBeVisible();
  await expect(learner.guide).toHaveCount(0);
  await expect(learner.rings).toHaveCount(0);

  await app.openTab("Learn");
  await expect(page.getByText(/^The tutorial is off/)).toBeVisible();
  await app.press(page.getByRole("switch", { name: "Tutorial" }));
  await app.openTab("Workbench");
  await expect(learner.rings).toHaveCount(2);
});

test("an exercise goes on at its step after a restart, and after Repeat is taken back", async ({
  app,
  page,
}) => {
  const learner = new Learner(app);
  await learner.open("The button");
  await learner.followUntil(/^Tap Run/);
  const reason = page.getByTestId("guide-reason");
  const step = await reason.innerText();
  await page.reload();
  await expect(reason).toHaveText(step);

  await app.openTab("Learn");
  await app.pressButton("Repeat: The button");
  await expect(learner.instruction).toHaveText(/^Make a wire/);
  await app.pressButton("Bring back");
  await expect(reason).toHaveText(step);
  await learner.followUntil();
});

test("an exercise that was saved without its step catches up with its wires", async ({
  app,
  page,
}) => {
  const learner = new Learner(app);
  await learner.open("The button");
  await learner.followUntil(/Tap Step/);
  await app.seed({ "exercise:button": { version: 1, exerciseId: "button", done: false } });
  await page.goto("/workbench");
  await expect(learner.instruction).toHaveText(/Tap Step/);
});
