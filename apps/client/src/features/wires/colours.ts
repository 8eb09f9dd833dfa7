import type { Circuit } from "@uno/circuit/model";
import { GROUND_REF, IO_REFS, RAILS } from "@uno/circuit/uno";
import { netsOf } from "@uno/simulator/electronics/nets";
import { definitionOf } from "@uno/simulator/parts/registry";
import { WIRE_COLOURS, type WireColour } from "@/features/wires/palette";

const GROUND: WireColour = "black";
const SUPPLY: WireColour = "orange";
const SIGNALS = WIRE_COLOURS.filter((colour) => colour !== GROUND && colour !== SUPPLY);

const signal = (index: number): WireColour => SIGNALS[index % SIGNALS.length];

/** Each net's colour. The first claim wins, so what the board says goes before what a part says. */
function netColours(circuit: Circuit): Map<number, WireColour> {
  const nets = netsOf(circuit);
  const colours = new Map<number, WireColour>();
  const claim = (ref: string, colour: WireColour | undefined): void => {
    if (colour && !colours.has(nets.netOf(ref))) colours.set(nets.netOf(ref), colour);
  };
  for (const { ref } of RAILS) claim(ref, ref === GROUND_REF ? GROUND : SUPPLY);
  // Neighbouring pins differ, and a pin has the same colour in every circuit.
  IO_REFS.forEach((ref, pin) => {
    claim(ref, signal(pin + SIGNALS.length - 1));
  });
  for (const { uid, defId } of circuit.components) {
    for (const { id, type } of definitionOf(defId)?.shape.pins ?? []) {
      if (type === "ground") claim(`${uid}.${id}`, GROUND);
      if (type === "power") claim(`${uid}.${id}`, SUPPLY);
    }
  }
  // A signal keeps its colour through a resistor, so the eye can follow it to the LED.
  for (const { uid, defId } of circuit.components) {
    if (defId !== "resistor") continue;
    const legs = [`${uid}.1`, `${uid}.2`];
    const known = legs.map((leg) => colours.get(nets.netOf(leg)));
    for (const leg of legs)
      claim(
        leg,
        SIGNALS.find((colour) => known.includes(colour)),
      );
  }
  for (const { id, fromPin } of circuit.wires) {
    claim(fromPin, signal([...id].reduce((sum, letter) => sum + letter.charCodeAt(0), 0)));
  }
  return colours;
}

/** By wire id: the colour that the learner chose, or else that of the wire's net. */
export function wireColours(circuit: Circuit): Map<string, WireColour> {
  const nets = netsOf(circuit);
  const ofNet = netColours(circuit);
  return new Map(
    circuit.wires.map(({ id, fromPin, colour }) => [
      id,
      WIRE_COLOURS.find((name) => name === colour) ?? ofNet.get(nets.netOf(fromPin)) ?? signal(0),
    ]),
  );
}
