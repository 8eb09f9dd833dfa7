import { Bench } from "@uno/simulator/testing/bench";

/** Connections from a part's pins, written as "VCC:5V SIG:D9". */
export const wiresOf = (uid: string, wiring: string): string[] =>
  wiring.split(" ").map((pair) => `${uid}.${pair.replace(":", " ")}`);

export const SUPPLY = "VCC:5V GND:GND1";

/** One module, whose uid is "m". */
export const moduleBench = (defId: string, wiring: string, code: string): Bench =>
  new Bench(code, { m: defId }, wiresOf("m", wiring));

export const sketchOf = (globals: string, setup: string, loop = ""): string =>
  `${globals}\nvoid setup() {\n${setup}\n}\nvoid loop() {\n${loop}\n}\n`;

export const hintsOf = (bench: Bench): string[] => bench.snapshot.hints.map(({ code }) => code);

export const linesOf = (bench: Bench): string[] => bench.serial.filter((line) => line !== "");
