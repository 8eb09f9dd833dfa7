import type { Element } from "@uno/circuit/element";
import type { PartShape } from "@uno/circuit/shape";
import { type Control, definePart, type Part } from "@uno/simulator/parts/definition";
import { GND, moduleShape, moduleSupply, VCC } from "@uno/simulator/parts/module";
import { type SensorView, sensed, sliders } from "@uno/simulator/parts/sensors/sensed";

export interface SensorModuleView extends SensorView {
  powered: boolean;
  /** The module's signal light. */
  triggered: boolean;
}

interface SensorModule {
  id: string;
  shape: PartShape;
  control: Control;
  /** An output that is this share of the supply. */
  analog?: { pin: string; share(value: number): number };
  /** An output that has the level `active` while triggered. */
  digital?: { pin: string; active: 0 | 1; triggered(value: number): boolean };
}

function sensorModule({ id, shape, control, analog, digital }: SensorModule) {
  const value = (part: Part): number => part.control(control.id);
  const triggered = (part: Part): boolean => digital?.triggered(value(part)) ?? false;
  const elements: Element<Part>[] = [];
  if (analog) {
    const level = (part: Part): number => analog.share(value(part));
    elements.push({ kind: "output", pin: analog.pin, level });
  }
  if (digital) {
    const level = (part: Part): number => (triggered(part) ? digital.active : 1 - digital.active);
    elements.push({ kind: "output", pin: digital.pin, level });
  }
  return definePart<undefined, SensorModuleView>({
    id,
    shape,
    ...sliders(control),
    model: {
      elements,
      // Little enough that a pin can power it, as sketches do to spare the probes.
      supply: moduleSupply(3, 5),
      view: (part) => ({
        value: value(part),
        powered: part.powered,
        triggered: part.powered && triggered(part),
      }),
    },
  });
}

export const sound = sensorModule({
  id: "sound",
  shape: moduleShape(50, 120, [["AO", "analog"], GND, VCC, ["DO", "digital"]]),
  control: sensed("loudness", [0, 100], 10, "%"),
  analog: { pin: "AO", share: (loudness) => 0.03 + 0.0075 * loudness },
  digital: { pin: "DO", active: 1, triggered: (loudness) => loudness > 60 },
});

/** Wet soil conducts, and so pulls both outputs down. */
export const soil = sensorModule({
  id: "soil",
  shape: moduleShape(50, 160, [VCC, GND, ["DO", "digital"], ["AO", "analog"]]),
  control: sensed("moisture", [0, 100], 20, "%"),
  analog: { pin: "AO", share: (moisture) => 0.999 - 0.007 * moisture },
  digital: { pin: "DO", active: 0, triggered: (moisture) => moisture >= 50 },
});

/** The reading rises fast over the first millimetres, and then ever more slowly. */
export const water = sensorModule({
  id: "water",
  shape: moduleShape(60, 150, [
    ["S", "analog"],
    ["VCC", "power", "+"],
    ["GND", "ground", "−"],
  ]),
  control: sensed("depth", [0, 40], 0, "mm"),
  analog: { pin: "S", share: (depth) => (0.72 * depth) / (depth + 8) },
});

export const irObstacle = sensorModule({
  id: "ir-obstacle",
  shape: moduleShape(60, 120, [["OUT", "digital"], GND, VCC]),
  control: sensed("distance", [2, 40], 30, "cm"),
  digital: { pin: "OUT", active: 0, triggered: (distance) => distance <= 10 },
});
