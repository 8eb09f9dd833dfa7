// node scripts/run.mjs scripts/check-solver.ts [COUNT] [FIRST_SEED]: solves seeded random networks
// here and in ngspice, which must be on PATH, and compares the voltages.
import { dice } from "@testing/dice";
import type { Circuit } from "@uno/circuit/model";
import { OUTPUT_OHM, PULLUP_OHM, SUPPLY_VOLTS } from "@uno/circuit/uno";
import { createElectronics } from "@uno/simulator/electronics/create";
import { Drive } from "@uno/simulator/electronics/electronics";
import { desk, part } from "@uno/simulator/electronics/testing/desk";
import { LED_VOLTS } from "@uno/simulator/parts/light/led";
import { SPICE_PARTS, type SpicePart, spiceVolts } from "./lib/ngspice";

const ALLOWED_VOLTS = 0.02 * SUPPLY_VOLTS;
const OHMS = [100, 220, 470, 1000, 4700, 10_000, 100_000];
const COLOURS = Object.keys(LED_VOLTS);
const RAILS = ["GND1", "5V", "3V3"];
const FIRST_PIN = 2;
const PINS = Array.from({ length: 8 }, (_, at) => `D${FIRST_PIN + at}`);
/** By the number of their node in ngspice. */
const NODES = [...RAILS, ...PINS];
const PASSIVES: SpicePart[] = ["resistor", "resistor", "diode", "led"];
/** What each kind of network has besides passive parts. */
const KINDS: Record<string, SpicePart[]> = {
  "resistors, diodes and LEDs": [],
  "with an NPN": ["npn"],
  "with two NPNs": ["npn", "npn"],
  "with a MOSFET": ["mosfet"],
  "with an optocoupler": ["optocoupler"],
};

interface Network {
  circuit: Circuit;
  drives: Drive[];
  cards: string[];
}

function network(seed: number, actives: SpicePart[]): Network {
  const roll = dice(seed);
  const pick = <T>(list: T[]): T => list[roll(list.length)];
  const cards = ["V1 1 0 5", "V2 2 0 3.3"];
  const wires: string[] = [];
  const passives = Array.from({ length: 8 + roll(12) }, () => pick(PASSIVES));
  const parts = [...actives, ...passives].map((defId, at) => {
    const { legs, card } = SPICE_PARTS[defId];
    // No leg shares a node, and at most one is on a rail, so that no part shorts the supply.
    const nodes = new Set([roll(NODES.length)]);
    while (nodes.size < legs.length) nodes.add(RAILS.length + roll(PINS.length));
    const order = [...nodes];
    order.push(...order.splice(0, roll(legs.length)));
    const props = { resistanceOhm: pick(OHMS), colour: pick(COLOURS) };
    wires.push(...legs.map((leg, index) => `p${at}.${leg} ${NODES[order[index]]}`));
    cards.push(card(`${at} ${order.join(" ")}`, props));
    return part(`p${at}`, defId, props);
  });
  const drives = PINS.map((pin, at) => {
    const drive: Drive = roll(2) ? Drive.Input : roll(4);
    const ohm = drive === Drive.Pullup ? PULLUP_OHM : OUTPUT_OHM;
    const rail = drive === Drive.Low ? 0 : 1;
    if (drive !== Drive.Input) cards.push(`RP${at} ${NODES.indexOf(pin)} ${rail} ${ohm}`);
    return drive;
  });
  return { circuit: desk(parts, ...wires), drives, cards };
}

/** How far ngspice is from us at each node. One that floats has no voltage to agree on. */
function gapsIn({ circuit, drives, cards }: Network): number[] {
  const electronics = createElectronics(circuit);
  for (const [at, drive] of drives.entries()) electronics.drive(FIRST_PIN + at, drive, 0, 1);
  return [...spiceVolts(cards)].flatMap(([node, expected]) => {
    const volts = electronics.voltsAt(`board.${NODES[node]}`);
    return volts === null || node < RAILS.length ? [] : Math.abs(volts - expected);
  });
}

const [count = 300, firstSeed = 0] = process.argv.slice(2).map(Number);
for (const [name, actives] of Object.entries(KINDS)) {
  const gaps = Array.from({ length: count }, (_, at) => gapsIn(network(firstSeed + at, actives)));
  const widest = gaps.map((ofNodes) => Math.max(0, ...ofNodes));
  const worst = Math.max(...widest);
  const failed = widest.flatMap((gap, at) => (gap > ALLOWED_VOLTS ? firstSeed + at : []));
  const nodes = gaps.flat().length;
  console.log(
    `${count} networks ${name}, ${nodes} nodes: at most ${(worst * 1000).toFixed(1)} mV from ngspice`,
  );
  if (failed.length > 0) console.log(`  ${failed.length} too far, seeds ${failed.join(" ")}`);
  if (nodes === 0 || failed.length > 0) process.exitCode = 1;
}
