import { emptyCircuit } from "@uno/circuit/model";
import fc from "fast-check";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { appWindow, startApp } from "@/features/projects/testing/appWindow";
import format1 from "@/lib/storage/testing/format-1.json";
import { memoryStore } from "@/lib/storage/testing/memoryStore";

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const LAST = `project:${format1["resume:last"].projectId}`;
const good = format1[LAST];
const codes = async (store) => (await appWindow(store).list()).map(({ code }) => code).sort();
const withPart =
  (uid, defId = "led") =>
  (circuit) => ({
    ...circuit,
    components: [...circuit.components, { uid, defId, x: 400, y: 0, props: {} }],
  });

describe("saving", () => {
  test("an empty start has no projects, and saves none", async () => {
    const store = memoryStore();
    await startApp(store);
    await vi.advanceTimersByTimeAsync(5000);
    expect(store.data.size).toBe(0);
  });

  test("a change is saved a second later, also under steady typing", async () => {
    const store = memoryStore();
    const app = await startApp(store);
    app.setCode("a");
    await vi.advanceTimersByTimeAsync(900);
    app.setCode("ab");
    expect(store.data.size).toBe(0);
    await vi.advanceTimersByTimeAsync(100);
    expect((await startApp(store)).project().code).toBe("ab");
  });

  test("a full store is reported once, loses nothing, and is tried again", async () => {
    const store = memoryStore(format1);
    const app = await startApp(store);
    store.faults.capacity = 3000;
    const long = "x".repeat(4000);
    app.setCode(long);
    const { id } = app.project();
    await vi.advanceTimersByTimeAsync(20_000);
    expect(app.told).toEqual(["saveFailed"]);
    app.create();
    await app.open(id);
    expect(app.project().code).toBe(long);
    store.faults.capacity = Infinity;
    await vi.advanceTimersByTimeAsync(5000);
    expect(app.archive.status.getState().failing).toBe(false);
    expect((await startApp(store)).project().code).toBe(long);
  });

  test("start-up reads the same two records however many projects there are", async () => {
    const many = Object.fromEntries(Array.from({ length: 500 }, (_, i) => [`project:${i}`, good]));
    const store = memoryStore({ ...format1, ...many });
    await startApp(store);
    expect(store.reads).toBe(2);
  });

  test("an edit made before a slow read finishes is kept, and so is the old project", async () => {
    const store = memoryStore(format1);
    let finishRead = () => {};
    store.faults.readGate = new Promise((resolve) => {
      finishRead = resolve;
    });
    const app = appWindow(store);
    const restoring = app.restore();
    app.setCode("early");
    finishRead();
    await restoring;
    await app.archive.saveNow();
    expect(app.project().code).toBe("early");
    expect(await codes(store)).toEqual([good.code, "early", "int unfinished"]);
  });
});

describe("bad records", () => {
  test.each([
    ["truncated", JSON.stringify(good).slice(0, 80)],
    ["mistyped", JSON.stringify({ ...good, wires: "none" })],
    ["foreign", '{"hello":"world"}'],
    ["null", "null"],
    ["empty", ""],
  ])("a %s record is set aside, alone", async (_kind, text) => {
    const store = memoryStore({ ...format1, [LAST]: text, "another-app": "???" });
    const app = await startApp(store);
    expect(app.told).toEqual(["dropped"]);
    expect(app.project().circuit).toEqual(emptyCircuit());
    expect(store.data.get(`dropped:${LAST}`)).toBe(text);
    expect(store.data.get("another-app")).toBe("???");
    expect(await codes(store)).toEqual(["int unfinished"]);
  });

  test("a record from a newer version stays untouched", async () => {
    const text = JSON.stringify({ version: 2, sheets: [] });
    const store = memoryStore({ ...format1, [LAST]: text });
    const app = await startApp(store);
    app.setCode("new work");
    await app.archive.saveNow();
    expect(app.told).toEqual(["newer"]);
    expect(store.data.get(LAST)).toBe(text);
  });

  test("an unknown part is hidden with its wires, and saved again", async () => {
    const part = { uid: "laser1", defId: "laser", x: 0, y: 0, props: { power: 9 } };
    const wire = { id: "w9", fromPin: "laser1.IN", toPin: "board.D2", path: [] };
    const store = memoryStore({
      ...format1,
      [LAST]: { ...good, components: [...good.components, part], wires: [...good.wires, wire] },
    });
    const app = await startApp(store);
    expect(app.told).toEqual(["unknownParts"]);
    expect(app.project().circuit).toEqual({ components: good.components, wires: good.wires });
    app.setCode("edited");
    await app.archive.saveNow();
    const saved = JSON.parse(store.data.get(LAST));
    expect([saved.code, saved.components.at(-1), saved.wires.at(-1)]).toEqual([
      "edited",
      part,
      wire,
    ]);
  });
});

describe("two windows", () => {
  test("the later save becomes a copy, and goes on as that copy", async () => {
    const store = memoryStore(format1);
    const [first, second] = [await startApp(store), await startApp(store)];
    first.setCode("first");
    second.setCode("second");
    await first.archive.saveNow();
    await second.archive.saveNow();
    second.setCode("second again");
    await second.archive.saveNow();
    expect(second.told).toEqual(["copied"]);
    expect(await codes(store)).toEqual(["first", "int unfinished", "second again"]);
  });

  test("a window without changes takes over the other's work", async () => {
    const store = memoryStore(format1);
    const [first, second] = [await startApp(store), await startApp(store)];
    first.setCode("first");
    await first.archive.saveNow();
    await second.refresh();
    second.setCode(`${second.project().code}, then second`);
    await second.archive.saveNow();
    expect(await codes(store)).toEqual(["first, then second", "int unfinished"]);
  });
});

describe("editing", () => {
  test("undo and redo cover Reset circuit, and leave the code and a knob where they are", async () => {
    const app = await startApp(memoryStore());
    app.editCircuit(withPart("knob1", "knob"));
    app.editCircuit(withPart("led1"));
    app.saveControl("knob1", { knobValue: 900 });
    app.setCode("kept");
    app.editCircuit(emptyCircuit);
    app.undo();
    app.undo();
    expect(app.project().circuit.components.map(({ props }) => props)).toEqual([
      {},
      { knobValue: 900 },
    ]);
    app.redo();
    expect([app.project().code, app.project().circuit.components.length]).toEqual(["kept", 3]);
  });

  test("part 201 is refused", async () => {
    const app = await startApp(memoryStore());
    const taken = Array.from({ length: 201 }, (_, i) => app.editCircuit(withPart(`led${i}`)));
    expect([taken.indexOf(false), app.told]).toEqual([200, ["parts"]]);
  });

  test("a deleted project can be put back", async () => {
    const store = memoryStore(format1);
    const app = await startApp(store);
    const project = app.project();
    await app.remove(project.id);
    expect(await codes(store)).toEqual(["int unfinished"]);
    app.putBack(project);
    await app.archive.saveNow();
    expect(await codes(store)).toEqual([good.code, "int unfinished"]);
  });
});

test("1,000 sequences of edits, failures and restarts in two windows lose no finished save", async () => {
  const action = fc.record({
    window: fc.nat(1),
    does: fc.constantFrom(
      "edit",
      "edit",
      "edit",
      "save",
      "save",
      "fail",
      "mend",
      "restart",
      "new",
      "lesson",
      "open",
      "refresh",
    ),
    pick: fc.nat(5),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(action, { minLength: 10, maxLength: 60 }), async (actions) => {
      const store = memoryStore();
      const start = async () => ({ app: await startApp(store), unsaved: [] });
      const windows = [await start(), await start()];
      const finished = [];
      for (const [turn, { window, does, pick }] of actions.entries()) {
        const { app, unsaved } = windows[window];
        if (does === "edit") {
          unsaved.push(`<${turn}>`);
          app.setCode(`${app.project().code}<${turn}>`);
        } else if (does === "save") {
          await app.archive.saveNow();
          if (!app.archive.status.getState().failing) finished.push(...unsaved.splice(0));
        } else if (does === "fail")
          store.faults.failWrite = (key) =>
            pick % 3 === 0 || key.startsWith(pick % 3 === 1 ? "project" : "resume");
        else if (does === "mend") store.faults.failWrite = () => false;
        else if (does === "restart") windows[window] = await start();
        else if (does === "new") app.create();
        else if (does === "lesson")
          await app.openLesson({ kind: "task", taskId: `1.${pick % 2}` }, { code: "starter" });
        else if (does === "refresh") await app.refresh();
        else await app.open((await app.list())[pick]?.id ?? "missing");
      }
      vi.clearAllTimers();
      const everything = (await codes(store)).join();
      expect(finished.filter((mark) => !everything.includes(mark))).toEqual([]);
    }),
    { seed: 8, numRuns: 1000 },
  );
});
