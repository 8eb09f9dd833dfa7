import { dice } from "@testing/dice";
import { findFault } from "@uno/simulator/electronics/check";
import { createElectronics } from "@uno/simulator/electronics/create";
import { tangle } from "@uno/simulator/electronics/testing/tangle";
import { PARTS } from "@uno/simulator/parts/registry";
import { expect, it } from "vitest";

const KINDS = PARTS.filter(({ id, shape }) => id !== "board" && !shape.sockets);

function numbersIn(data: unknown): number[] {
  if (typeof data === "number") return [data];
  return typeof data === "object" && data !== null ? Object.values(data).flatMap(numbersIn) : [];
}

it("gives finite numbers and a wire to blame, however any parts are wired", () => {
  for (let seed = 0; seed < 150; seed++) {
    const circuit = tangle(seed, KINDS, 8, 30);
    const roll = dice(seed);
    const electronics = createElectronics(circuit);
    for (let now = 0; now < 20; now++) {
      if (roll(4) === 0) electronics.pwm(roll(20), roll(256) / 255, now * 1000, 1);
      else electronics.drive(roll(20), roll(4), now * 1000, 1);
    }
    const fault = findFault(circuit, electronics.pinUse);
    const seen = [electronics.views(1e6, false), electronics.hints(true), electronics.fault, fault];
    expect(
      numbersIn(seen).filter((value) => !Number.isFinite(value)),
      `seed ${seed}`,
    ).toEqual([]);
    if (fault) expect(fault.blame, `seed ${seed}`).toHaveProperty("wireId");
  }
});
