import type { Element } from "@uno/circuit/element";
import { contact } from "@uno/simulator/parts/controls/switches";
import { definePart, type Part } from "@uno/simulator/parts/definition";
import { pinRow } from "@uno/simulator/parts/pins";

/** Each click passes through all four states of the two contacts. */
const PHASES = 4;
const PHASE_MICROS = 8000;
const TURNS: Record<string, number> = { right: PHASES, left: -PHASES };

interface EncoderState {
  /** In phases, clockwise. */
  position: number;
  target: number;
  moving: boolean;
}

export interface EncoderView {
  clicks: number;
  pressed: boolean;
}

/** A contact to ground under a pull-up, closed in two phases of the four. */
const track = (pin: string, closedIn: number[]): Element<Part<EncoderState>>[] => [
  { kind: "resistor", from: "VCC", to: pin, ohm: 10_000 },
  {
    kind: "switch",
    from: pin,
    to: "GND",
    closed: ({ state }) => closedIn.includes(state.position & (PHASES - 1)),
  },
];

function moveOn(part: Part<EncoderState>): void {
  const { state } = part;
  state.moving = state.position !== state.target;
  if (!state.moving) return;
  state.position += Math.sign(state.target - state.position);
  part.schedule(PHASE_MICROS, 0);
}

/** A KY-040. Turning clockwise, CLK falls before DT. */
export const encoder = definePart<EncoderState, EncoderView>({
  id: "encoder",
  shape: {
    width: 120,
    height: 110,
    pins: pinRow({ x: 40, y: 110 }, "down", [
      ["CLK", "digital"],
      ["DT", "digital"],
      ["SW", "digital"],
      ["VCC", "power", "+"],
      ["GND", "ground"],
    ]),
  },
  controls: [
    { id: "left", kind: "press", initial: 0, area: { x: 2, y: 20, width: 36, height: 40 } },
    { id: "right", kind: "press", initial: 0, area: { x: 82, y: 20, width: 36, height: 40 } },
    { id: "pressed", kind: "press", initial: 0, area: { x: 42, y: 22, width: 36, height: 36 } },
  ],
  model: {
    initialState: () => ({ position: 0, target: 0, moving: false }),
    elements: [...track("CLK", [1, 2]), ...track("DT", [2, 3]), contact("SW", "GND", "pressed")],
    onControl(part, id) {
      if (!(id in TURNS) || part.control(id) === 0) return;
      part.state.target += TURNS[id];
      if (!part.state.moving) moveOn(part);
    },
    onTimer: moveOn,
    view: (part) => ({
      clicks: part.state.target / PHASES,
      pressed: part.control("pressed") === 1,
    }),
  },
});
