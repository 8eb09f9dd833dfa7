import { execFileSync } from "node:child_process";
import { COUPLER_VOLTS } from "@uno/circuit/branch";
import type { PartProps } from "@uno/circuit/model";
import { JUNCTIONS, type Junction, RATED_AMPS } from "@uno/circuit/solver/junction";
import { LED_VOLTS } from "@uno/simulator/parts/light/led";

const THERMAL_VOLTS = 0.025865;

function diodeModel(name: string, { slope, ohm }: Junction, rated: number): string {
  const saturation = RATED_AMPS * Math.exp((ohm * RATED_AMPS - rated) / slope);
  return `.model ${name} D(IS=${saturation} N=${slope / THERMAL_VOLTS} RS=${ohm})`;
}

/** ngspice's own device equations, with the figures that our parts are meant to have. */
const MODELS = [
  diodeModel("diode", JUNCTIONS.diode, 0.7),
  diodeModel("infrared", JUNCTIONS.led, COUPLER_VOLTS),
  ...Object.entries(LED_VOLTS).map(([colour, volts]) => diodeModel(colour, JUNCTIONS.led, volts)),
  ".model pn2222 NPN(IS=1.4e-14 NF=1.005 NR=1.005 BF=150 BR=3 RE=0.5 RB=1.5)",
  ".model photo NPN(IS=1.4e-14 NF=1.005 NR=1.005 BF=600 BR=6)",
  ".model channel NMOS(LEVEL=1 VTO=2 KP=10 IS=0)",
  ".subckt irlz44n d g s\nM1 d g s s channel\nD1 s d diode\n.ends",
  ".subckt pc817 a k c e\nD1 a m infrared\nV1 m k 0\nF1 c b V1 {1/601}\nQ1 c b e photo\n.ends",
];

interface Twin {
  /** Our pins, in the order of the card's nodes. */
  legs: string[];
  /** `head` is the card's number and its nodes. */
  card(head: string, props: PartProps): string;
}

export const SPICE_PARTS = {
  resistor: { legs: ["1", "2"], card: (head, props) => `R${head} ${props.resistanceOhm}` },
  diode: { legs: ["A", "K"], card: (head) => `D${head} diode` },
  led: { legs: ["A", "K"], card: (head, props) => `D${head} ${props.colour}` },
  npn: { legs: ["C", "B", "E"], card: (head) => `Q${head} pn2222` },
  mosfet: { legs: ["D", "G", "S"], card: (head) => `X${head} irlz44n` },
  optocoupler: { legs: ["A", "K", "C", "E"], card: (head) => `X${head} pc817` },
} satisfies Record<string, Twin>;

export type SpicePart = keyof typeof SPICE_PARTS;

/** The operating point, by node. */
export function spiceVolts(cards: string[]): Map<number, number> {
  const options = ".options rshunt=1e11 gmin=1e-16 reltol=1e-5 epsmin=1e-40";
  const input = ["network", ...MODELS, ...cards, options, ".op", ".end"].join("\n");
  const output = execFileSync("ngspice", ["-b"], { input, encoding: "utf8", stdio: "pipe" });
  const rows = [...output.matchAll(/^\s*V\((\d+)\)\s+(\S+)/gm)];
  return new Map(rows.map(([, node, volts]) => [Number(node), Number(volts)]));
}
