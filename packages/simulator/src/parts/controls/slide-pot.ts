import { ANALOG_MAX } from "@uno/circuit/uno";
import { potentiometer } from "@uno/simulator/parts/controls/potentiometer";
import { definePart } from "@uno/simulator/parts/definition";
import { pinRow } from "@uno/simulator/parts/pins";

export interface SlidePotView {
  value: number;
}

/** Where the handle travels. */
export const SLIDE_TRACK = { x: 20, y: 5, width: 160, height: 40 };

export const slidePot = definePart<undefined, SlidePotView>({
  id: "slide-pot",
  shape: {
    width: 200,
    height: 80,
    pins: pinRow({ x: 20, y: 80 }, "down", [
      ["OUT", "analog"],
      ["VCC", "power"],
      ["GND", "ground"],
    ]),
  },
  controls: [
    {
      id: "position",
      kind: "slider",
      min: 0,
      max: ANALOG_MAX,
      step: 1,
      initial: 0,
      saved: true,
      area: SLIDE_TRACK,
    },
  ],
  model: {
    elements: potentiometer("position", "OUT"),
    view: (part) => ({ value: part.control("position") }),
  },
});
