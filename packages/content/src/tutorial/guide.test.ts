import type { Circuit } from "@uno/circuit/model";
import { buildCircuit, type Connection, type PlannedPart } from "@uno/content/circuit-plan";
import { LANGUAGES } from "@uno/content/language";
import { BOARD_PARTS } from "@uno/content/legend/parts";
import { COURSE, EXERCISES, nextInCourse } from "@uno/content/tutorial/course";
import type { Exercise, Scene } from "@uno/content/tutorial/exercise";
import { blink, firstLed } from "@uno/content/tutorial/exercises/blinking";
import { breadboard } from "@uno/content/tutorial/exercises/circuits";
import { mistakes } from "@uno/content/tutorial/exercises/sketches";
import {
  advance,
  adviceFor,
  BEGINNING,
  DETOURS,
  isFinished,
  stepCount,
} from "@uno/content/tutorial/guide";
import { BOARD_TOUR } from "@uno/content/tutorial/tour";
import { findFault } from "@uno/simulator/electronics/check";
import { checkSketch } from "@uno/simulator/running/check-sketch";
import { run, STILL_CLOCK } from "@uno/simulator/running/run";
import { STOPPED } from "@uno/simulator/snapshot";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

const LED: PlannedPart = { uid: "l", defId: "led", x: 400, y: 0 };
const RESISTOR: PlannedPart = {
  uid: "r",
  defId: "resistor",
  x: 400,
  y: 100,
  props: { resistanceOhm: 220 },
};

const wired = (...wires: string[]): Circuit =>
  buildCircuit({
    parts: [LED, RESISTOR],
    connections: wires.map((wire) => wire.split(" ") as Connection),
  });

/** A learner at the workbench, with the guide watching. */
class Desk {
  progress = BEGINNING;
  scene: Scene;

  constructor(
    readonly exercise: Exercise,
    circuit = buildCircuit(exercise.start),
  ) {
    this.scene = {
      circuit,
      code: exercise.code.en,
      snapshot: STOPPED,
      mistakes: null,
      isTyping: false,
    };
    this.show({});
  }

  get advice() {
    return adviceFor(this.exercise, this.progress, {
      ...this.scene,
      status: this.scene.snapshot.status,
    });
  }

  show(change: Partial<Scene>): this {
    this.scene = { ...this.scene, ...change };
    this.progress = advance(this.exercise, this.progress, this.scene);
    return this;
  }

  runFor(ms: number): this {
    const simulation = run(this.scene.code, this.scene.circuit, STILL_CLOCK);
    for (let at = 50; at <= ms; at += 50) {
      simulation.advanceTo(at);
      this.show({ snapshot: { ...simulation.snapshot(), status: "running" } });
    }
    return this;
  }

  /** Adds, removes and wires as advised, until the advice is about something else. */
  build(): this {
    for (let moves = 0; moves < 30; moves++) {
      const { adds, removes, pins } = this.advice;
      const { components, wires } = this.scene.circuit;
      const id = `new${moves}`;
      const part = {
        ...(adds === "led" ? LED : RESISTOR),
        uid: id,
        defId: adds ?? "",
        x: 400 * (moves + 2),
      };
      const wire = { id, fromPin: pins[0], toPin: pins[1], path: [] };
      if (adds)
        this.show({ circuit: { components: [...components, { props: {}, ...part }], wires } });
      else if (removes)
        this.show({ circuit: { components, wires: wires.filter((it) => it.id !== removes) } });
      else if (pins.length === 2) this.show({ circuit: { components, wires: [...wires, wire] } });
      else return this;
    }
    throw new Error("The advice goes round in circles");
  }
}

function linesOf(text: string, columns: number): number {
  return text.match(new RegExp(`\\S.{0,${columns - 1}}(?= |$)`, "g"))?.length ?? 0;
}

describe.each(EXERCISES)("$id", (exercise) => {
  test("starts sound, with nothing done but what is prepared", () => {
    const desk = new Desk(exercise);
    expect(findFault(desk.scene.circuit)).toBeNull();
    expect(desk.progress.passed).toBe(exercise.steps.filter(({ prepared }) => prepared).length);
    expect(stepCount(exercise, desk.progress).done).toBe(0);
    for (const language of LANGUAGES) {
      const { errors, warnings } = checkSketch(exercise.code[language]);
      expect(errors.length + warnings.length > 0).toBe(exercise === mistakes);
    }
  });

  test("can be built again after Reset circuit", () => {
    const desk = new Desk(exercise, buildCircuit({ parts: [], connections: [] })).build();
    expect(exercise.steps[desk.progress.passed].until).toBeDefined();
    expect(findFault(desk.scene.circuit)).toBeNull();
  });

  test("has words that fit the guide on a phone", () => {
    for (const lesson of Object.values(exercise.lesson))
      expect.soft(linesOf(lesson, 21), lesson).toBeLessThan(4);
    for (const { text, reason, part } of exercise.steps) {
      // A button stands beside the words of a step that adds a part.
      const [wide, narrow] = part ? [32, 37] : [40, 46];
      for (const language of LANGUAGES) {
        expect.soft(linesOf(text[language], wide), text[language]).toBeLessThan(3);
        expect.soft(linesOf(reason[language], narrow), reason[language]).toBeLessThan(3);
      }
    }
  });
});

describe("the wiring assistant", () => {
  test.each([
    ["nothing wired", [], "board.D13 r.1"],
    ["the last wire first, to another GND", ["l.K board.GND3"], "board.D13 r.1"],
    ["the resistor turned round", ["board.D13 r.2"], "r.1 l.A"],
    ["the resistor behind the LED", ["board.D13 l.A"], "l.K r.1"],
    ["only GND missing", ["board.D13 r.1", "r.2 l.A"], "l.K board.GND1"],
  ])("with %s", (_, wires, next) => {
    expect(new Desk(firstLed, wired(...wires)).advice.pins.sort()).toEqual(next.split(" ").sort());
  });

  test("asks again for a deleted wire, and then goes on where it was", () => {
    const whole = wired("board.D13 r.1", "r.2 l.A", "l.K board.GND2");
    const desk = new Desk(blink, whole).runFor(2000);
    const before = desk.advice;
    expect(desk.show({ circuit: wired("board.D13 r.1", "l.K board.GND2") }).advice.pins).toEqual([
      "r.2",
      "l.A",
    ]);
    expect(desk.show({ circuit: whole }).advice).toEqual(before);
  });

  test.each([
    ["the wrong pin", ["board.D12 r.1"], "w1"],
    ["the wrong pin, then a right wire", ["board.D12 r.1", "board.D13 r.1"], "w1"],
    ["a reversed LED", ["board.D13 r.1", "r.2 l.K"], "w2"],
  ])("offers to remove a wire to %s", (_, wires, id) => {
    expect(new Desk(firstLed, wired(...wires)).advice.removes).toBe(id);
  });

  test("leads from any tangle to a blinking LED", () => {
    const pin = fc.constantFrom(
      "l.A",
      "l.K",
      "r.1",
      "r.2",
      "board.D13",
      "board.D12",
      "board.GND2",
      "board.5V",
    );
    const wire = fc.uniqueArray(pin, { minLength: 2, maxLength: 2 }).map((ends) => ends.join(" "));
    const finishes = (wires: string[]) =>
      isFinished(firstLed, new Desk(firstLed, wired(...wires)).build().runFor(2000).progress);
    fc.assert(fc.property(fc.array(wire, { maxLength: 6 }), finishes), { seed: 7, numRuns: 40 });
  });

  test("points at free holes once the parts are plugged in", () => {
    const parts = breadboard.start.parts.map((part) =>
      part.defId === "led" ? { ...part, x: 150, y: 320 } : part,
    );
    expect(new Desk(breadboard).advice.pins).toEqual(["led.A", "breadboard.e15"]);
    const desk = new Desk(breadboard, buildCircuit({ ...breadboard.start, parts }));
    expect(desk.advice.pins).toEqual(["board.5V", "breadboard.e9"]);
    expect(isFinished(breadboard, desk.build().runFor(100).progress)).toBe(true);
  });

  test("asks for a sensible resistor", () => {
    const parts = [LED, { ...RESISTOR, props: { resistanceOhm: 1e6 } }];
    expect(new Desk(firstLed, buildCircuit({ parts, connections: [] })).advice.text).toBe(
      DETOURS.wrongValue.text,
    );
  });
});

describe("Blink", () => {
  const slower = blink.code.en.replaceAll("500", "1000");

  test("needs both delays changed, and the slower blinking seen", () => {
    const desk = new Desk(blink).runFor(2000);
    desk.show({ code: `${blink.code.en.replace("500", " 1000 ")}// delay(1000)` }).runFor(9000);
    expect(stepCount(blink, desk.progress)).toEqual({ done: 2, total: 4 });
    expect(desk.show({ code: slower, snapshot: STOPPED }).advice.text).toBe(
      DETOURS.notRunning.text,
    );
    expect(isFinished(blink, desk.runFor(6000).progress)).toBe(true);
  });

  test("waits while the keyboard hides the LED", () => {
    const desk = new Desk(blink).runFor(2000).show({ code: slower, isTyping: true }).runFor(9000);
    expect(desk.advice.text).toBe(DETOURS.stillTyping.text);
    expect(isFinished(blink, desk.show({ isTyping: false }).runFor(6000).progress)).toBe(true);
  });
});

test("the tour asks for parts that have a hotspot", () => {
  const ids = BOARD_PARTS.map(({ id }) => id);
  expect(BOARD_TOUR.riddles.filter(({ part }) => !ids.includes(part))).toEqual([]);
});

test("the course goes on after the exercise just done, then with what was skipped", () => {
  expect(nextInCourse((id) => id === "blink", "blink")?.id).toBe("markers");
  expect(nextInCourse((id) => id !== "board", COURSE.at(-1)?.id)?.id).toBe("board");
  expect(nextInCourse(() => true)).toBeUndefined();
});
