import { route } from "@uno/routing/route";
import type { End, Point, Scene } from "@uno/routing/scene";
import { audit } from "@uno/routing/testing/audit";
import {
  board,
  breadboard,
  moveBody,
  type Part,
  part,
  randomScene,
  row,
  sceneOf,
  withPaths,
} from "@uno/routing/testing/scenes";
import { describe, expect, it } from "vitest";

const SOUND = { broken: 0, throughParts: 0, tooClose: 0, overPins: 0, overlaps: 0 };
const text = (path: Point[]): string => path.map(({ x, y }) => `${x},${y}`).join(" ");
const routed = (scene: Scene): Scene => withPaths(scene, route(scene));
const check = (scene: Scene) => audit(scene, route(scene));

const uno = board();
const resistor = (x: number, y: number): Part =>
  part(x, y, 60, 20, [
    [0, 10, "left"],
    [60, 10, "right"],
  ]);
const holeAt = ({ ends }: Part, x: number, y: number): End =>
  ends.filter((end) => end.x === x && end.y === y)[0];

describe("one wire", () => {
  it("leaves the header outward and takes one bend", () => {
    const r = resistor(360, -60);
    expect(route(sceneOf([uno, r], [[uno.ends[4], r.ends[0]]])).map(text)).toEqual([
      "140,10 140,-50 360,-50",
    ]);
  });

  it("goes around the board", () => {
    expect(check(sceneOf([uno], [[uno.ends[17], uno.ends[31]]]))).toMatchObject({
      ...SOUND,
      bends: 4,
    });
  });

  it("steps over halfway between two parts", () => {
    const [a, b] = [resistor(0, 0), resistor(160, 40)];
    expect(route(sceneOf([a, b], [[a.ends[1], b.ends[0]]])).map(text)).toEqual([
      "60,10 110,10 110,50 160,50",
    ]);
  });

  it("can be seen when it joins a pin to itself", () => {
    expect(route(sceneOf([uno], [[uno.ends[4], uno.ends[4]]])).map(text)).toEqual([
      "140,10 140,-20 140,10",
    ]);
  });

  it("reaches pins that are off the lanes", () => {
    const r = resistor(363.5, -57.25);
    expect(check(sceneOf([uno, r], [[uno.ends[4], r.ends[0]]]))).toMatchObject({
      ...SOUND,
      bends: 1,
    });
  });

  it.each([5_000, 1e6, 1e12])("reaches a part %d units away", (far) => {
    const [near, r] = [resistor(360, -60), resistor(far, far)];
    const scene = sceneOf(
      [uno, near, r],
      [
        [uno.ends[4], r.ends[1]],
        [uno.ends[5], near.ends[0]],
      ],
    );
    expect(check(scene).broken).toBe(0);
  });

  it("connects a walled-in pin through the thinnest wall", () => {
    const r = resistor(600, 100);
    const walls = [
      part(570, 0, 190, 80),
      part(570, 140, 190, 80),
      part(700, 20, 60, 180),
      part(560, 20, 20, 180),
    ];
    const scene = sceneOf([uno, r, ...walls], [[uno.ends[4], r.ends[0]]]);
    expect(check(scene)).toMatchObject({ broken: 0, throughParts: 1, overPins: 0 });
  });
});

describe("wires side by side", () => {
  it.each([
    ["above", 360, -200, "down", 1],
    ["beside", 400, 40, "up", -1],
    ["below", 400, 300, "up", -1],
  ] as const)("run in even lanes to a module %s the board", (_, x, y, exit, order) => {
    const module = part(x, y, 100, 60, row(10, exit === "up" ? 0 : 60, 8, exit));
    const wires = module.ends.map((end, i): [End, End] => [
      uno.ends[order > 0 ? 10 + i : 17 - i],
      end,
    ]);
    const scene = sceneOf([uno, module], wires);
    const paths = route(scene);
    expect(audit(scene, paths)).toMatchObject({ ...SOUND, crossings: 0, bends: 16 });
    const lanes = paths.map((path) => path[1].y);
    expect(lanes.slice(1).map((lane, i) => Math.abs(lane - lanes[i]))).toEqual(Array(7).fill(10));
  });
});

it("runs two wires of a net as one trunk as far as they go the same way", () => {
  const [near, far] = [resistor(400, 300), resistor(400, 360)];
  const scene = sceneOf(
    [uno, near, far],
    [near, far].map(({ ends }): [End, End] => [ends[0], uno.ends[4]]),
  );
  expect(check(scene)).toMatchObject({ ...SOUND, bends: 4 });
});

describe("on a breadboard", () => {
  const holes = breadboard(0, 0);
  const across: [End, End] = [holeAt(holes, 20, 70), holeAt(holes, 200, 70)];

  it("crosses the body in a straight line", () => {
    expect(route(sceneOf([holes], [across])).map(text)).toEqual(["20,70 200,70"]);
  });

  it("stays off it when it ends elsewhere", () => {
    const [a, b] = [resistor(-120, 20), resistor(390, 20)];
    const [path] = route(sceneOf([holes, a, b], [[a.ends[1], b.ends[0]]]));
    expect(Math.min(...path.map(({ y }) => y))).toBe(-10);
  });

  it("goes around a plugged part", () => {
    expect(check(sceneOf([holes, resistor(80, 60)], [across]))).toMatchObject({
      ...SOUND,
      bends: 2,
    });
  });

  it("moves aside when a new wire ends in a hole that it covers", () => {
    const before = route(sceneOf([holes], [across]));
    const scene = sceneOf([holes], [across, [holeAt(holes, 100, 70), holeAt(holes, 100, 140)]]);
    expect(check(withPaths(scene, before))).toMatchObject(SOUND);
  });
});

describe("saved paths", () => {
  const r = resistor(360, -60);
  const scene = sceneOf([uno, r], [[uno.ends[4], r.ends[0]]]);
  const pathOf = (...values: number[][]): Point[] => values.map(([x, y]) => ({ x, y }));

  it("come back unchanged, detours too", () => {
    const detour = pathOf([140, 10], [140, -120], [300, -120], [300, -50], [360, -50]);
    expect(route(withPaths(scene, [detour]))[0]).toBe(detour);
  });

  it.each([
    ["slanted", pathOf([140, 10], [360, -50])],
    ["through the board", pathOf([140, 10], [140, 100], [330, 100], [330, -50], [360, -50])],
    ["a single point", pathOf([140, 10])],
    ["not a number", pathOf([140, 10], [140, Number.NaN], [360, -50])],
    ["from elsewhere", pathOf([0, 0], [1e9, 0])],
  ])("are replaced when %s", (_, path) => {
    expect(route(withPaths(scene, [path])).map(text)).toEqual(["140,10 140,-50 360,-50"]);
  });
});

describe("a drag", () => {
  const [a, b, loose] = [resistor(0, 0), resistor(300, 40), resistor(40, -40)];
  const scene = routed(sceneOf([a, b, loose], [[a.ends[1], b.ends[0]]]));

  it("stretches a wire and keeps its lane", () => {
    expect(route(moveBody(scene, 1, 50, 30), { live: true }).map(text)).toEqual([
      "60,10 180,10 180,80 350,80",
    ]);
  });

  it("carries a wire whose two ends move together", () => {
    const both = moveBody(moveBody(scene, 0, 0, 100), 1, 0, 100);
    expect(route(both, { live: true }).map(text)).toEqual(["60,110 180,110 180,150 300,150"]);
  });

  it("leaves a wire under the part alone until the release", () => {
    const landed = moveBody(scene, 2, 60, 40);
    expect(route(landed, { live: true })[0]).toBe(scene.connections[0].path);
    expect(check(landed)).toMatchObject(SOUND);
  });
});

it("connects 200 parts with 600 wires", () => {
  const scene = randomScene(1, { parts: 200, wires: 600, gap: 80 });
  expect(check(scene)).toMatchObject({ broken: 0, throughParts: 0, overPins: 0, overlaps: 0 });
});
