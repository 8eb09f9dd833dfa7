import { definePart } from "@uno/simulator/parts/definition";
import { pinRow } from "@uno/simulator/parts/pins";

export const RING_PIXELS = 12;

export interface RingView {
  /** As 0xRRGGBB, clockwise from the top. */
  pixels: number[];
}

/** Twelve WS2812 LEDs, which keep their colours until new data comes or the supply goes. */
export const neopixelRing = definePart<RingView, RingView>({
  id: "neopixel-ring",
  shape: {
    width: 130,
    height: 160,
    pins: pinRow({ x: 50, y: 160 }, "down", [
      ["DI", "digital"],
      ["VCC", "power", "5V"],
      ["GND", "ground"],
      ["DO", "digital"],
    ]),
  },
  model: {
    supply: { plus: "VCC", minus: "GND", minVolts: 3.2, maxVolts: 5.5, milliamps: 100 },
    initialState: () => ({ pixels: new Array<number>(RING_PIXELS).fill(0) }),
    view: ({ state }) => state,
  },
});
