import { ANALOG_MAX } from "@uno/circuit/uno";
import { potentiometer } from "@uno/simulator/parts/controls/potentiometer";
import { definePart } from "@uno/simulator/parts/definition";
import { pinRow } from "@uno/simulator/parts/pins";

export interface KnobView {
  value: number;
  /** At the wiper. Null while it floats. */
  volts: number | null;
}

export const knob = definePart<undefined, KnobView>({
  id: "knob",
  shape: {
    width: 100,
    height: 120,
    pins: pinRow(
      { x: 30, y: 120 },
      "down",
      [
        ["GND", "ground"],
        ["OUT", "analog"],
        ["VCC", "power"],
      ],
      20,
    ),
  },
  defaultProps: { knobValue: 0 },
  controls: [
    {
      id: "knobValue",
      kind: "dial",
      min: 0,
      max: ANALOG_MAX,
      step: 1,
      initial: 0,
      saved: true,
      area: { x: 10, y: 10, width: 80, height: 80 },
    },
  ],
  model: {
    elements: potentiometer("knobValue", "OUT"),
    view: (part) => ({ value: part.control("knobValue"), volts: part.volts("OUT") }),
  },
});
