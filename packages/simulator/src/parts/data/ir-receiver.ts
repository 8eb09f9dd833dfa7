import { necTimings, REMOTE_KEYS, REPEAT_MICROS } from "@uno/simulator/parts/data/remote";
import { definePart, type Part } from "@uno/simulator/parts/definition";
import { GND, moduleSupply, VCC } from "@uno/simulator/parts/module";
import { pinRow } from "@uno/simulator/parts/pins";

const PRESSES_KEPT = 8;

interface Press {
  /** An index into REMOTE_KEYS. */
  key: number;
  startedAt: number;
  /** The first frame and the repeats that have arrived whole. */
  frames: number;
}

export interface IrReceiverState {
  /** The newest is last. */
  presses: Press[];
  /** A key that was pressed while the remote was busy. */
  waiting: number | null;
  busy: boolean;
  /** What is left of the frame in the air. An odd count means that a flash is arriving. */
  timings: number[];
}

export interface IrReceiverView {
  /** The label of the last key that was received. */
  key: string | null;
  /** The id of the key that is being sent. */
  sending: string | null;
}

const lastPress = ({ presses }: IrReceiverState): Press => presses[presses.length - 1];

/** Starts the frame of a new key, or a repeat while the old one is held. */
function sendFrame(part: Part<IrReceiverState>): void {
  const { state } = part;
  if (state.waiting !== null) {
    const press = { key: state.waiting, startedAt: part.now, frames: 0 };
    state.presses = [...state.presses, press].slice(-PRESSES_KEPT);
    state.waiting = null;
  }
  const { key, frames } = lastPress(state);
  state.busy = frames === 0 || part.control(REMOTE_KEYS[key].id) === 1;
  if (!state.busy) return;
  state.timings = necTimings(REMOTE_KEYS[key].command, frames > 0);
  part.schedule(state.timings[0], 0);
}

/** A 38 kHz receiver, whose output is LOW during each flash, and its remote. */
export const irReceiver = definePart<IrReceiverState, IrReceiverView>({
  id: "ir-receiver",
  shape: {
    width: 150,
    height: 190,
    pins: pinRow({ x: 20, y: 190 }, "down", [["OUT", "digital"], GND, VCC]),
  },
  controls: REMOTE_KEYS.map(({ id, area, label }) => ({
    id,
    kind: "press",
    initial: 0,
    area,
    keycap: label,
  })),
  model: {
    supply: moduleSupply(2.7, 1),
    elements: [
      { kind: "output", pin: "OUT", level: ({ state }) => 1 - (state.timings.length % 2) },
    ],
    initialState: () => ({ presses: [], waiting: null, busy: false, timings: [] }),
    onControl(part, id) {
      if (!part.powered || part.control(id) === 0) return;
      part.state.waiting = REMOTE_KEYS.findIndex((key) => key.id === id);
      if (!part.state.busy) sendFrame(part);
    },
    onTimer(part) {
      const { state } = part;
      if (!state.busy) return;
      if (state.timings.shift() === undefined) return sendFrame(part);
      if (state.timings.length > 0) return part.schedule(state.timings[0], 0);
      const press = lastPress(state);
      press.frames++;
      part.schedule(press.startedAt + press.frames * REPEAT_MICROS - part.now, 0);
    },
    view({ state }) {
      const key = state.presses.length > 0 ? REMOTE_KEYS[lastPress(state).key] : null;
      return { key: key?.label ?? null, sending: key && state.busy ? key.id : null };
    },
  },
});
