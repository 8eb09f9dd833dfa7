import { definePart } from "@uno/simulator/parts/definition";
import { I2C_PULLUPS, type I2cDevice } from "@uno/simulator/parts/displays/i2c";
import {
  createSsd1306,
  pixelRows,
  type Ssd1306,
  takeCommandByte,
  takeDataByte,
} from "@uno/simulator/parts/displays/ssd1306";
import { GND, moduleSupply, VCC } from "@uno/simulator/parts/module";
import { pinRow } from "@uno/simulator/parts/pins";

/** In a transmission's first byte: pixels follow, not commands. */
export const PIXEL_DATA = 0x40;

interface OledState {
  chip: Ssd1306;
  /** What the library has printed into the picture, for those who cannot see it. */
  text: string;
  /** The picture as last viewed, or empty after a change. Most frames show the same one. */
  rows: string[];
}

export interface OledView {
  /** 64 rows, or 32 that are shown twice as tall, of 128 times "0" or "1". None while it is off. */
  rows: string[];
  text: string;
  brightness: number;
}

export const oled = definePart<OledState, OledView>({
  id: "oled",
  shape: {
    width: 150,
    height: 120,
    pins: pinRow({ x: 60, y: 0 }, "up", [GND, VCC, ["SCL", "digital"], ["SDA", "digital"]]),
  },
  model: {
    supply: moduleSupply(3, 15),
    elements: I2C_PULLUPS,
    initialState: () => ({
      chip: createSsd1306(),
      text: "",
      rows: [],
    }),
    view({ state, now }) {
      const { chip } = state;
      if (!chip.on) return { rows: [], text: "", brightness: 0 };
      if (state.rows.length === 0 || chip.scroll.since !== null) state.rows = pixelRows(chip, now);
      return { rows: state.rows, text: state.text, brightness: 0.4 + (0.6 * chip.contrast) / 0xff };
    },
  },
});

export const OLED_CONTROLLER: I2cDevice<OledState> = {
  definition: oled,
  address: 0x3c,
  receive({ state, now }, bytes) {
    const pixels = bytes.charCodeAt(0) & PIXEL_DATA;
    for (let index = 1; index < bytes.length; index++) {
      if (pixels) takeDataByte(state.chip, bytes.charCodeAt(index));
      else takeCommandByte(state.chip, bytes.charCodeAt(index), now);
    }
    state.rows = [];
  },
};
