// node scripts/run.mjs scripts/check-solver.ts [COUNT]: solves seeded random networks of resistors,
// diodes and LEDs here and in ngspice, which must be on PATH, and compares the voltages.
import { execFileSync } from "node:child_process";
import { dice } from "@testing/dice";
import type { Circuit } from "@uno/circuit/model";
import { JUNCTIONS, type Junction, RATED_AMPS } from "@uno/circuit/solver/junction";
import { OUTPUT_OHM, PULLUP_OHM, SUPPLY_VOLTS } from "@uno/circuit/uno";
import { createElectronics } from "@uno/simulator/electronics/create";
import { Drive } from "@uno/simulator/electronics/electronics";
import { desk, part } from "@uno/simulator/electronics/testing/desk";
import { LED_VOLTS } from "@uno/simulator/parts/light/led";

const ALLOWED_VOLTS = 0.02 * SUPPLY_VOLTS;
const THERMAL_VOLTS = 0.025865;
const OHMS = [100, 220, 470, 1000, 4700, 10_000, 100_000];
const COLOURS = Object.keys(LED_VOLTS);
/** Ground and the two supplies, then the I/O pins that serve as the other nodes. */
const NODES = ["GND1", "5V", "3V3", ...Array.from({ length: 8 }, (_, at) => `D${at + 2}`)];

function diodeModel(name: string, { slope, ohm }: Junction, rated: number): string {
  const saturation = RATED_AMPS * Math.exp((ohm * RATED_AMPS - rated) / slope);
  return `.model ${name} D(IS=${saturation} N=${slope / THERMAL_VOLTS} RS=${ohm})`;
}

/** The same network for both. Node n is pin n - 1. */
function network(seed: number): { circuit: Circuit; drives: Drive[]; cards: string[] } {
  const roll = dice(seed);
  const cards = ["V1 1 0 5", "V2 2 0 3.3", diodeModel("diode", JUNCTIONS.diode, 0.7)];
  cards.push(...COLOURS.map((colour) => diodeModel(colour, JUNCTIONS.led, LED_VOLTS[colour])));
  const wires: string[] = [];
  const parts = Array.from({ length: 8 + roll(12) }, (_, at) => {
    const from = roll(NODES.length);
    const to = 3 + ((from + 5 + 1 + roll(7)) % 8);
    const [a, b] = roll(2) ? [from, to] : [to, from];
    const [ohm, colour] = [OHMS[roll(OHMS.length)], COLOURS[roll(COLOURS.length)]];
    const defId = ["resistor", "resistor", "diode", "led"][roll(4)];
    const legs = defId === "resistor" ? "12" : "AK";
    wires.push(`p${at}.${legs[0]} ${NODES[a]}`, `p${at}.${legs[1]} ${NODES[b]}`);
    cards.push(
      defId === "resistor"
        ? `R${at} ${a} ${b} ${ohm}`
        : `D${at} ${a} ${b} ${defId === "led" ? colour : defId}`,
    );
    return part(`p${at}`, defId, { resistanceOhm: ohm, colour });
  });
  const drives = NODES.slice(3).map((_, at) => {
    const drive: Drive = roll(2) ? Drive.Input : roll(4);
    const ohm = drive === Drive.Pullup ? PULLUP_OHM : OUTPUT_OHM;
    if (drive !== Drive.Input)
      cards.push(`RP${at} ${at + 3} ${drive === Drive.Low ? 0 : 1} ${ohm}`);
    return drive;
  });
  return { circuit: desk(parts, ...wires), drives, cards };
}

function spiceVolts(cards: string[]): Map<number, number> {
  const options = ".options rshunt=1e11 gmin=1e-16 reltol=1e-5 epsmin=1e-40";
  const input = ["network", ...cards, options, ".op", ".end"].join("\n");
  const output = execFileSync("ngspice", ["-b"], { input, encoding: "utf8", stdio: "pipe" });
  return new Map(
    [...output.matchAll(/^\s*V\((\d+)\)\s+(\S+)/gm)].map(([, node, volts]) => [
      Number(node),
      Number(volts),
    ]),
  );
}

const count = Number(process.argv[2] ?? 300);
let [compared, worst, worstSeed] = [0, 0, 0];
for (let seed = 0; seed < count; seed++) {
  const { circuit, drives, cards } = network(seed);
  const electronics = createElectronics(circuit);
  for (const [at, drive] of drives.entries()) electronics.drive(at + 2, drive, 0, 1);
  for (const [node, expected] of spiceVolts(cards)) {
    const volts = electronics.voltsAt(`board.${NODES[node]}`);
    // A floating node has no voltage to agree on.
    if (volts === null || node < 3) continue;
    compared++;
    if (Math.abs(volts - expected) > worst) [worst, worstSeed] = [Math.abs(volts - expected), seed];
  }
}
console.log(
  `${count} networks, ${compared} nodes: at most ${(worst * 1000).toFixed(2)} mV from ngspice (seed ${worstSeed})`,
);
if (compared === 0 || worst > ALLOWED_VOLTS) process.exitCode = 1;
