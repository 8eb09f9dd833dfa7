import { dice } from "@testing/dice";
import { route } from "@uno/routing/route";
import { audit } from "@uno/routing/testing/audit";
import { moveBody, randomScene, withPaths } from "@uno/routing/testing/scenes";
import { expect, it } from "vitest";

// A wire may still touch a part's edge here: some gaps have fewer lanes than pins facing them.
const SOUND = { broken: 0, throughParts: 0, overPins: 0, overlaps: 0 };
const seeds = (count: number): number[] => Array.from({ length: count }, (_, seed) => seed);

const sceneFor = (seed: number, gap = 40) =>
  randomScene(seed, {
    parts: 3 + (seed % 6),
    wires: 2 + (seed % 13),
    gap,
    withBreadboard: seed % 3 === 0,
  });

it("routes 1,000 scenes at right angles, around parts and pins, with no overlap between nets", () => {
  for (const seed of seeds(1000)) {
    const scene = sceneFor(seed);
    const paths = route(scene);
    expect(audit(scene, paths), `seed ${seed}`).toMatchObject(SOUND);
    const again = route(withPaths(scene, paths));
    expect(
      again.every((path, i) => path === paths[i]),
      `seed ${seed}`,
    ).toBe(true);
  }
});

it("gives the same routes whatever was routed before", () => {
  const first = seeds(40).map((seed) => route(sceneFor(seed)));
  const second = seeds(40)
    .reverse()
    .map((seed) => route(sceneFor(seed)));
  expect(second.reverse()).toEqual(first);
});

it("adds wires one by one and seldom has to move another", () => {
  let added = 0;
  let disturbed = 0;
  for (const seed of seeds(150)) {
    const whole = sceneFor(seed);
    let paths = route({ ...whole, connections: [] });
    for (let count = 1; count <= whole.connections.length; count++, added++) {
      const next = route(
        withPaths({ ...whole, connections: whole.connections.slice(0, count) }, paths),
      );
      disturbed += paths.filter((path, i) => path !== next[i]).length;
      paths = next;
    }
    expect(audit(whole, paths), `seed ${seed}`).toMatchObject(SOUND);
  }
  expect(disturbed / added).toBeLessThan(0.1);
});

it("moves only a dragged part's wires, and is sound after the release", () => {
  for (const seed of seeds(150)) {
    const roll = dice(seed);
    const [dx, dy] = [roll(3) * 10 - 10, roll(3) * 10 - 10];
    let scene = sceneFor(seed, 90);
    scene = withPaths(scene, route(scene));
    for (let step = 0; step < 5; step++) {
      const moved = moveBody(scene, 2, dx, dy);
      const paths = route(moved, { live: true });
      expect(audit(moved, paths).broken).toBe(0);
      moved.connections.forEach(({ from, to, path }, i) => {
        const before = scene.connections[i];
        if (from === before.from && to === before.to) expect(paths[i]).toBe(path);
      });
      scene = withPaths(moved, paths);
    }
    expect(audit(scene, route(scene)), `seed ${seed}`).toMatchObject(SOUND);
  }
});

it("connects every pin of parts that are piled on each other", () => {
  for (const seed of seeds(100)) {
    const scene = moveBody(sceneFor(seed, -60), 2, 0.5, -3);
    for (const live of [false, true]) {
      expect(audit(scene, route(scene, { live })).broken, `seed ${seed}`).toBe(0);
    }
  }
});
