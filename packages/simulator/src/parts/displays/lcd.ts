import { clamp } from "@uno/simulator/clamp";
import { definePart, type Part } from "@uno/simulator/parts/definition";
import {
  BLANK_PICTURE,
  createHd44780,
  type Hd44780,
  type LcdPicture,
  lcdHints,
  pictureOf,
} from "@uno/simulator/parts/displays/hd44780";
import { moduleSupply } from "@uno/simulator/parts/module";
import { type PinSpec, pinRow } from "@uno/simulator/parts/pins";

/** The text starts to fade, and is gone, at these voltages on V0. */
const FADING_VOLTS = 1.2;
const INVISIBLE_VOLTS = 2.2;

export interface LcdView extends LcdPicture {
  /** Both from 0 to 1. */
  contrast: number;
  backlight: number;
}

export const LCD_SIZE = { width: 260, height: 120 };

function contrastOf(part: Part): number {
  const volts = part.powered ? (part.volts("V0") ?? INVISIBLE_VOLTS) : INVISIBLE_VOLTS;
  return clamp((INVISIBLE_VOLTS - volts) / (INVISIBLE_VOLTS - FADING_VOLTS), 0, 1);
}

const DATA_PINS = Array.from({ length: 8 }, (_, bit): PinSpec => [`D${bit}`, "digital"]);

export const lcd = definePart<Hd44780, LcdView>({
  id: "lcd",
  shape: {
    ...LCD_SIZE,
    pins: pinRow({ x: 20, y: 0 }, "up", [
      ["VSS", "ground"],
      ["VDD", "power"],
      ["V0", "analog"],
      ["RS", "digital"],
      ["RW", "digital"],
      ["E", "digital"],
      ...DATA_PINS,
      ["A", "passive"],
      ["K", "passive"],
    ]),
  },
  model: {
    supply: { ...moduleSupply(4.2, 1.5), plus: "VDD", minus: "VSS" },
    elements: [
      { kind: "resistor", from: "VDD", to: "V0", ohm: 11_000 },
      { kind: "resistor", from: "A", to: "lamp", ohm: 100 },
      { kind: "led", id: "backlight", from: "lamp", to: "K", volts: 3 },
    ],
    initialState: createHd44780,
    view(part) {
      const contrast = contrastOf(part);
      const picture = contrast > 0 ? pictureOf(part.state, part.now) : BLANK_PICTURE;
      return { ...picture, contrast, backlight: part.brightness("backlight") };
    },
    hints(part) {
      if (!part.powered) return [];
      const reading = part.level("RW") !== 0 && part.boardPin("RW") === null;
      const faded = contrastOf(part) === 0 && part.boardPin("V0") === null;
      return [
        ...(reading ? [{ code: "lcdReadMode", pins: ["RW"] }] : []),
        ...(faded ? [{ code: "lcdContrast", pins: ["V0"] }] : []),
        ...lcdHints(part.state),
      ];
    },
  },
});
