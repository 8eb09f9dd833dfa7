import { type Circuit, type PinRef, pinRef, splitPinRef } from "@uno/circuit/model";
import { buildCircuit, type Connection, type PlannedPart } from "@uno/content/circuit-plan";
import { type Role, teamsOf, turnedLeg, type WiringRule } from "@uno/simulator/checking/roles";
import type { TaskCheck } from "@uno/simulator/checking/rules";

const USUAL_OHMS = [220, 10_000];
const OTHER_OHMS = [1000, 9100];

function placed(
  uid: string,
  { defId, ohms, colour }: Role,
  at: number,
  values: number[],
): PlannedPart {
  const resistanceOhm = ohms && values.find((ohm) => ohm >= ohms[0] && ohm <= ohms[1]);
  const props = { ...(resistanceOhm && { resistanceOhm }), ...(colour && { colour }) };
  return { uid, defId, x: 400 + (at % 3) * 320, y: Math.floor(at / 3) * 280, props };
}

/** One wire for each rule, as the brief lists them. A role is its part's uid. */
export function plainCircuit({ roles }: TaskCheck, rules: WiringRule[]): Circuit {
  return buildCircuit({
    parts: Object.entries(roles).map(([uid, role], at) => placed(uid, role, at, USUAL_OHMS)),
    connections: rules.map(({ from, to }) => [from, to]),
  });
}

/**
 * As unlike the brief as it may be: through a breadboard, to another GND pin, with other resistors
 * on the far side of their LEDs, each part turned round, in the opposite order, among spare parts.
 */
export function roundaboutCircuit({ roles, wiringRules }: TaskCheck): Circuit {
  const names = Object.keys(roles).reverse();
  const exchange: Record<PinRef, PinRef> = Object.assign(
    {},
    ...teamsOf(roles, wiringRules).map((team) => team.exchange),
  );
  const rebuilt = (ref: PinRef): PinRef => {
    const { uid, pin } = splitPinRef(exchange[ref] ?? ref);
    if (!(uid in roles)) return ref.replace("GND1", "GND3");
    return pinRef(`p${names.indexOf(uid)}`, turnedLeg(roles[uid].defId, pin).replace(/a$/, "b"));
  };
  return buildCircuit({
    parts: [
      { uid: "bb", defId: "breadboard", x: 0, y: -400 },
      { uid: "spare", defId: "resistor", x: -200, y: 0 },
      ...names.map((name, at) => placed(`p${at}`, roles[name], at, OTHER_OHMS)),
    ],
    connections: wiringRules.flatMap(({ from, to }, at): Connection[] => [
      [rebuilt(to), `bb.a${at + 1}`],
      [`bb.e${at + 1}`, rebuilt(from)],
    ]),
  });
}
