import {
  type Circuit,
  emptyCircuit,
  type PartProps,
  type PlacedComponent,
} from "@uno/circuit/model";

export const part = (
  uid: string,
  defId: string,
  props: PartProps = {},
  x = -500,
  y = -500,
): PlacedComponent => ({ uid, defId, x, y, props });

export const resistor = (uid: string, resistanceOhm: number): PlacedComponent =>
  part(uid, "resistor", { resistanceOhm });

/** Each wire is written "D13 r.1", where a name without a dot is a pin of the board. It is its id too. */
export function desk(parts: PlacedComponent[], ...wires: string[]): Circuit {
  return {
    components: [...emptyCircuit().components, ...parts],
    wires: wires.map((id) => {
      const [fromPin, toPin] = id
        .split(" ")
        .map((end) => (end.includes(".") ? end : `board.${end}`));
      return { id, fromPin, toPin, path: [] };
    }),
  };
}

export const BREADBOARD = part("bb", "breadboard", {}, 400, 0);

/** A part whose first pin, at this offset, lies in row a of the breadboard. */
export const pluggedIn = (
  placed: PlacedComponent,
  column: number,
  pinX: number,
  pinY: number,
): PlacedComponent => ({
  ...placed,
  x: BREADBOARD.x + 10 + column * 10 - pinX,
  y: 160 - pinY,
});

export const LED = part("led", "led");
export const BUTTON = part("btn", "button");

/** Pin 13, a resistor, an LED and ground. */
export const ledCircuit = (ohm: number): Circuit =>
  desk([resistor("r", ohm), LED], "D13 r.1", "r.2 led.A", "led.K GND1");
