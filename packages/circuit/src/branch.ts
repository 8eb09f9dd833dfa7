import type { Element, Supply, Varying } from "@uno/circuit/element";
import type { PinRef } from "@uno/circuit/model";
import { OUTPUT_OHM, SUPPLY_VOLTS } from "@uno/circuit/uno";

/** The value of a branch that has let go: an input pin, or an output without its supply. */
export const OFF = -1;
/** The value of an I/O pin with its pull-up on. An output's value is its duty, from 0 to 1. */
export const PULLUP = -2;
/** A closed switch, or a knob at its end. */
export const CONTACT_OHM = 0.1;

const DRIVER_OHM = 3;
/** From base to emitter, while the collector carries 20 mA. */
const BASE_VOLTS = 0.738;
/** A transistor's gain with its collector and emitter swapped. */
const REVERSE_GAIN = 3;
export const COUPLER_VOLTS = 1.25;

/** Besides the elements: a junction at a transistor's base, what a module draws, and an I/O pin. */
export type BranchKind = Element<never>["kind"] | "base" | "supply" | "pin";

/** What the solver needs. Current flows from the first node to the second; others control it. */
export interface Device {
  kind: BranchKind;
  nodes: number[];
  /** In series with a source or output. */
  ohm: number;
  /** A gain, or a MOSFET's threshold. */
  factor: number;
}

/** One element of one placed part. Everything about it that can change is a single number. */
export interface Branch<Part = never> extends Device {
  index: number;
  uid: string;
  defId: string;
  id?: string;
  /** The pins at its first two nodes, or only at the first where the other is implied. */
  ends: PinRef[];
  value: Varying<Part>;
  needsSupply: boolean;
  /** The number of an I/O pin. */
  pin?: number;
}

/** A branch whose nodes are still the names of its part's pins. */
export interface Blueprint<Part> extends Partial<Omit<Device, "nodes">> {
  kind: BranchKind;
  id?: string;
  pins: string[];
  value: Varying<Part>;
  needsSupply?: boolean;
}

function asNumber<Part, T extends boolean | number | null>(
  varying: Varying<Part, T>,
): Varying<Part> {
  const convert = (value: T): number => (value === null ? OFF : Number(value));
  return typeof varying === "function" ? (part) => convert(varying(part)) : convert(varying);
}

function outputBlueprint<Part>(
  element: Extract<Element<Part>, { pin: string }>,
  { plus, minus }: Supply,
): Blueprint<Part> {
  const { kind, id, pin } = element;
  if (element.kind === "driver") {
    const pins = [pin, minus, element.high, element.input, element.enable];
    return { kind, id, pins, value: 1, ohm: DRIVER_OHM, needsSupply: true };
  }
  const value = element.kind === "output" ? asNumber(element.level) : element.volts;
  const ohm = element.ohm ?? OUTPUT_OHM;
  return { kind, id, pins: [pin, minus, plus], value, ohm, needsSupply: true };
}

export function blueprintsOf<Part>(element: Element<Part>, supply?: Supply): Blueprint<Part>[] {
  if ("pin" in element) {
    if (!supply) throw new Error(`The output on ${element.pin} needs a supply`);
    return [outputBlueprint(element, supply)];
  }
  const { kind, id, from, to } = element;
  const pins = [from, to];
  switch (element.kind) {
    case "resistor":
    case "load":
      return [{ kind, id, pins, value: element.ohm }];
    case "switch":
      return [{ kind, id, pins, value: asNumber(element.closed) }];
    case "diode":
    case "led":
      return [{ kind, id, pins, value: element.volts }];
    case "source":
      return [{ kind, id, pins, value: element.volts, ohm: element.ohm }];
    case "mosfet":
      return [{ kind, id, pins: [...pins, element.gate], value: 1, factor: element.threshold }];
    case "npn":
      return [
        { kind, id, pins: [...pins, element.base], value: BASE_VOLTS },
        { kind: "base", pins: [element.base, to], value: BASE_VOLTS, factor: element.gain },
        { kind: "base", pins: [element.base, from], value: BASE_VOLTS, factor: REVERSE_GAIN },
      ];
    case "optocoupler": {
      const input = [element.anode, element.cathode];
      return [
        { kind, id, pins: [...pins, ...input], value: COUPLER_VOLTS, factor: element.gain },
        { kind: "led", pins: input, value: COUPLER_VOLTS },
      ];
    }
  }
}

export function supplyBlueprint<Part>({ plus, minus, milliamps }: Supply): Blueprint<Part> {
  const ohm = (SUPPLY_VOLTS * 1000) / Math.max(milliamps, 0.001);
  return { kind: "supply", pins: [plus, minus], value: ohm };
}

/** Whether a module drives this branch's pin. */
export const isModuleOutput = ({ kind }: Pick<Device, "kind">): boolean =>
  kind === "output" || kind === "voltage" || kind === "driver";

export const isJunction = (kind: BranchKind): kind is "led" | "diode" | "base" =>
  kind === "led" || kind === "diode" || kind === "base";

export const isTransistor = (kind: BranchKind): boolean =>
  kind === "npn" || kind === "mosfet" || kind === "optocoupler";
