import { definePart } from "@uno/simulator/parts/definition";
import {
  BLANK_PICTURE,
  createHd44780,
  type Hd44780,
  lcdHints,
  pictureOf,
  runInstruction,
  writeData,
} from "@uno/simulator/parts/displays/hd44780";
import { I2C_PULLUPS, type I2cDevice } from "@uno/simulator/parts/displays/i2c";
import { LCD_SIZE, type LcdView } from "@uno/simulator/parts/displays/lcd";
import { GND, moduleSupply, VCC } from "@uno/simulator/parts/module";
import { pinRow } from "@uno/simulator/parts/pins";

/** What the backpack's port pins are wired to. The upper four carry data. */
export const PORT = { registerSelect: 0x01, enable: 0x04, backlight: 0x08 };

interface BackpackState {
  chip: Hd44780;
  port: number;
  /** The first half of a byte, while the second is awaited. */
  upperHalf: number | null;
}

export const lcdI2c = definePart<BackpackState, LcdView>({
  id: "lcd-i2c",
  shape: {
    ...LCD_SIZE,
    pins: pinRow({ x: 20, y: 0 }, "up", [GND, VCC, ["SDA", "digital"], ["SCL", "digital"]]),
  },
  model: {
    supply: moduleSupply(4.2, 25),
    elements: I2C_PULLUPS,
    initialState: () => ({
      chip: createHd44780(),
      port: PORT.backlight,
      upperHalf: null,
    }),
    view: ({ powered, state, now }) => ({
      ...(powered ? pictureOf(state.chip, now) : BLANK_PICTURE),
      contrast: Number(powered),
      backlight: powered && state.port & PORT.backlight ? 1 : 0,
    }),
    hints: ({ state }) => lcdHints(state.chip),
  },
});

/** The LCD takes half a byte each time that its enable line falls. */
function setPort(state: BackpackState, port: number): void {
  const taken = state.port & PORT.enable && !(port & PORT.enable);
  state.port = port;
  if (!taken) return;
  const half = port & 0xf0;
  if (!state.chip.eightBits && state.upperHalf === null) {
    state.upperHalf = half;
    return;
  }
  const byte = state.upperHalf === null ? half : state.upperHalf | (half >> 4);
  state.upperHalf = null;
  if (port & PORT.registerSelect) writeData(state.chip, byte);
  else runInstruction(state.chip, byte);
}

export const LCD_BACKPACK: I2cDevice<BackpackState> = {
  definition: lcdI2c,
  address: 0x27,
  receive({ state }, bytes) {
    for (let index = 0; index < bytes.length; index++) setPort(state, bytes.charCodeAt(index));
  },
};
