import { type PinRef, type PlacedComponent, pinRef, splitPinRef, uidOf } from "@uno/circuit/model";
import { propsOf } from "@uno/simulator/parts/registry";

/** A part that a lesson needs. Any placed part of the kind can play it. */
export interface Role {
  defId: string;
  /** The sensible values of a resistor. */
  ohms?: [min: number, max: number];
  colour?: string;
}

/** By a name of the lesson's own, which wiring rules use in place of a uid. */
export type Roles = Record<string, Role>;

/** Two pins that must be one conductor, each as "role.pin" or "board.pin". */
export interface WiringRule {
  from: PinRef;
  to: PinRef;
}

const EITHER_WAY = { "1": "2", "2": "1" };

/** Parts that work just the same when turned round, and which leg then stands for which. */
const TURNED: Record<string, Record<string, string>> = {
  resistor: EITHER_WAY,
  photoresistor: EITHER_WAY,
  thermistor: EITHER_WAY,
  force: EITHER_WAY,
  "tilt-switch": EITHER_WAY,
  "reed-switch": EITHER_WAY,
  button: { "1a": "2a", "1b": "2b", "2a": "1a", "2b": "1b" },
};

/** Two-legged parts whose series resistor may stand on either side. */
const OTHER_LEG: Record<string, Record<string, string>> = {
  led: { A: "K", K: "A" },
  "active-buzzer": { PLUS: "MINUS", MINUS: "PLUS" },
  "passive-buzzer": { PLUS: "MINUS", MINUS: "PLUS" },
};

export const turnsRound = (defId: string): boolean => defId in TURNED;

export const turnedLeg = (defId: string, pin: string): string => TURNED[defId]?.[pin] ?? pin;

export function fitsRole(part: PlacedComponent, { ohms, colour }: Role): boolean {
  const props = propsOf(part);
  const ohm = Number(props.resistanceOhm);
  if (ohms && (ohm < ohms[0] || ohm > ohms[1])) return false;
  return !colour || props.colour === colour;
}

/** Roles that are matched together: one part, or a resistor and the part in series with it. */
export interface Team {
  roles: string[];
  /** For a series pair: which leg takes the place of which when the two change sides. */
  exchange?: Record<PinRef, PinRef>;
}

export function teamsOf(roles: Roles, rules: WiringRule[]): Team[] {
  const ends = rules.flatMap(({ from, to }) => [from, to]);
  const isAlone = (ref: PinRef) => ends.indexOf(ref) === ends.lastIndexOf(ref);
  const single = new Set(Object.keys(roles));
  const pairs: Team[] = [];
  for (const { from, to } of rules) {
    if (!isAlone(from) || !isAlone(to)) continue;
    const isResistorFirst = roles[uidOf(from)]?.defId === "resistor";
    const [inner, fed] = isResistorFirst ? [from, to] : [to, from];
    const resistor = splitPinRef(inner);
    const load = splitPinRef(fed);
    const farLeg = OTHER_LEG[roles[load.uid]?.defId]?.[load.pin];
    if (!farLeg || roles[resistor.uid]?.defId !== "resistor") continue;
    if (!single.has(resistor.uid) || !single.has(load.uid)) continue;
    const outer = pinRef(resistor.uid, turnedLeg("resistor", resistor.pin));
    const far = pinRef(load.uid, farLeg);
    const exchange = { [outer]: fed, [fed]: outer, [inner]: far, [far]: inner };
    pairs.push({ roles: [resistor.uid, load.uid], exchange });
    single.delete(resistor.uid);
    single.delete(load.uid);
  }
  return [...pairs, ...[...single].map((role) => ({ roles: [role] }))];
}
