import { PITCH } from "@uno/circuit/model";
import type { PinDef } from "@uno/circuit/shape";
import { definePart } from "@uno/simulator/parts/definition";

const FIRST_X = 20;
const HALVES = [
  { rows: [..."jihgf"], y: 50 },
  { rows: [..."edcba"], y: 120 },
];
const RAILS = [
  { name: "tp", label: "+", y: 10 },
  { name: "tn", label: "−", y: 20 },
  { name: "bp", label: "+", y: 190 },
  { name: "bn", label: "−", y: 200 },
];

const strips: PinDef[][] = HALVES.flatMap(({ rows, y }) =>
  Array.from({ length: 30 }, (_, column) =>
    rows.map((row, index): PinDef => {
      const id = `${row}${column + 1}`;
      return { id, label: id, type: "passive", x: FIRST_X + column * PITCH, y: y + index * PITCH };
    }),
  ),
);

const rails: PinDef[][] = RAILS.map(({ name, label, y }) =>
  Array.from({ length: 25 }, (_, hole): PinDef => {
    const x = FIRST_X + (hole + Math.floor(hole / 5)) * PITCH;
    return { id: `${name}${hole + 1}`, label, type: "passive", x, y };
  }),
);

const groups = [...strips, ...rails];

export const breadboard = definePart({
  id: "breadboard",
  shape: {
    width: 330,
    height: 210,
    pins: groups.flat(),
    joined: groups.map((holes) => holes.map(({ id }) => id)),
    sockets: true,
  },
  model: {},
});
