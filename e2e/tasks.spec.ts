import { expect } from "@playwright/test";
import { findTask } from "@uno/content/tasks/course";
import { plainCircuit } from "@uno/content/tasks/testing/circuits";
import { solutionOf } from "@uno/content/tasks/testing/solutions";
import { type App, test } from "./support/app";

const sheet = (app: App, name: string | RegExp) => app.page.getByRole("dialog", { name });

const progressOf = (app: App, id: string) =>
  app.page.evaluate((key) => JSON.parse(localStorage.getItem(key) ?? "null"), `progress:${id}`);

async function openTask(app: App, id: string) {
  await app.page.goto(`/tasks/${id}`);
  await app.pressButton("Open on workbench");
  await expect(app.button("Verify")).toBeVisible();
}

async function wireLamp(app: App, pin: string) {
  await app.canvas.place("LED");
  await app.canvas.place("Resistor");
  await app.canvas.wire(`board.${pin}`, "resistor1.1");
  await app.canvas.wire("resistor1.2", "led1.A");
  await app.canvas.wire("led1.K", "board.GND1");
  await expect(app.canvas.wires).toHaveCount(3);
}

/** Saves the task's circuit, ready wired, with its starter code. Returns a sketch that solves it. */
async function seedCircuit(app: App, id: string) {
  const task = findTask(id);
  if (!task) throw new Error(`There is no task ${id}`);
  await app.seed({
    [`resume:task:${id}`]: { version: 1, projectId: "seeded" },
    "project:seeded": {
      version: 1,
      id: "seeded",
      kind: "task",
      taskId: id,
      ...plainCircuit(task, task.wiringRules),
      code: task.starterCode.en,
      updatedAt: "2027-01-01T00:00:00.000Z",
    },
  });
  return solutionOf(task).reference;
}

test("a fresh install has five levels of ten tasks, none started", async ({ app, page }) => {
  await page.goto("/learn");
  await app.openTab("Tasks");
  await expect(page.getByTestId(/^level:/)).toHaveCount(5);
  for (let level = 1; level <= 5; level++) {
    await expect(page.getByTestId(`level:${level}`)).toContainText("0/10 solved");
    await app.press(page.getByTestId(`level:${level}`));
    await expect(app.button(new RegExp(`^${level}\\.\\d+ .* not started$`))).toHaveCount(10);
    await app.pressButton("Back");
  }
});

test("a partly wired task comes back with its wires and code", async ({ app, page }) => {
  await openTask(app, "1.3");
  await app.canvas.place("Resistor");
  await app.canvas.wire("board.D8", "resistor1.1");
  await app.setCode("// half done");
  await openTask(app, "1.4");
  await expect(app.canvas.wires).toHaveCount(0);

  await page.goto("/tasks/1");
  await app.pressButton(/^1\.3 Lighthouse .* in progress$/);
  await app.pressButton("Open on workbench");
  await expect(app.canvas.wires).toHaveCount(1);
  await expect(app.canvas.part("resistor1")).toBeVisible();
  await app.showPanel("Code");
  await expect(page.getByTestId("code-input")).toHaveValue("// half done");
});

test("the first task, from an empty workbench through a failure to the next task", async ({
  app,
  page,
}) => {
  await openTask(app, "1.1");
  await expect(page.getByTestId("task-to-do")).toHaveText("You need: LED");
  await wireLamp(app, "D13");
  await app.pressButton("Verify");
  const failed = page
    .getByRole("listitem")
    .filter({ has: page.getByRole("img", { name: "failed" }) });
  await expect(failed).toHaveText(["Pin 13 is HIGHIt was LOW."]);
  await expect
    .poll(() => progressOf(app, "1.1"))
    .toMatchObject({ state: "inProgress", attempts: 1 });

  await app.pressButton("Get a hint");
  await expect(sheet(app, "1.1 First light").getByTestId("task-hint")).toHaveCount(1);
  await app.pressButton("Show hint 2 of 3");
  await expect(sheet(app, "1.1 First light").getByTestId("task-hint")).toHaveCount(2);
  await app.pressButton("Close");

  await app.setCode("void setup() { pinMode(13, OUTPUT) }\nvoid loop() {}");
  await app.pressButton("Verify");
  await expect(sheet(app, /^Not yet/).getByTestId("rule:runs")).toContainText("Line 1:");
  await app.pressButton("Show me");
  await expect(page.getByTestId("error-line:1")).toBeVisible();

  await app.setCode(
    "void setup() { pinMode(13, OUTPUT); }\nvoid loop() { digitalWrite(13, HIGH); }",
  );
  await app.pressButton("Verify");
  await expect(sheet(app, "Solved!")).toBeVisible();
  await app.pressButton("Next task");
  await expect(page.getByRole("heading", { name: "Firefly" })).toBeVisible();
  await app.pressButton("Back");
  await expect(app.button(/^1\.1 First light .* solved$/)).toBeVisible();
  await app.pressButton("Back");
  await expect(page.getByTestId("level:1")).toContainText("1/10 solved");
});

for (const id of ["2.8", "3.6", "4.9", "5.10"]) {
  test(`task ${id} fails with its starter and passes with a solution`, async ({ app }) => {
    const solution = await seedCircuit(app, id);
    await openTask(app, id);
    await app.pressButton("Verify");
    await app.pressButton("Keep trying");
    await app.setCode(solution);
    await app.pressButton("Verify");
    await expect(sheet(app, "Solved!")).toBeVisible();
    await expect.poll(() => progressOf(app, id)).toMatchObject({ state: "solved", attempts: 1 });
  });
}

test("a repeat starts afresh, and compares the earlier solution with the new one", async ({
  app,
  page,
}) => {
  const solution = await seedCircuit(app, "1.2");
  await openTask(app, "1.2");
  await app.setCode(`// first go\n${solution}`);
  await app.pressButton("Verify");
  await expect(sheet(app, "Solved!")).toBeVisible();

  await page.goto("/tasks/1.2");
  await app.pressButton("Repeat");
  await expect(app.canvas.parts).toHaveCount(1);
  await wireLamp(app, "D13");
  await app.setCode(`// second go\n${solution}`);
  await app.pressButton("Verify");
  await app.pressButton("Compare");
  await expect(page.getByTestId("earlier-solution")).toContainText("// first go");
  await expect(page.getByTestId("new-solution")).toContainText("// second go");
  await expect(page.getByRole("img", { name: /: the circuit$/ })).toHaveCount(2);
});

test("the picker offers a task's own parts first", async ({ app, page }) => {
  await page.goto("/tasks/2.3");
  await app.pressButton("Open on workbench");
  await app.pressButton("Add component");
  await expect(app.canvas.tile("Passive buzzer")).toBeInViewport();
});
