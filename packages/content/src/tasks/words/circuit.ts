import { BOARD_UID, type Circuit, type PinRef, splitPinRef, uidOf } from "@uno/circuit/model";
import { printedName } from "@uno/circuit/pin-name";
import { partName } from "@uno/content/components/catalogue";
import { COLOUR_NAMES } from "@uno/content/components/states";
import type { Language } from "@uno/content/language";
import { formatOhms } from "@uno/content/resistance";
import { checkStrings } from "@uno/content/tasks/words/strings";
import { capitalised } from "@uno/content/tasks/words/wording";
import type { RuleMatch } from "@uno/simulator/checking/match-wiring";
import { type Roles, turnsRound, type WiringRule } from "@uno/simulator/checking/roles";
import { netsOf } from "@uno/simulator/electronics/nets";
import { definitionOf, propsOf } from "@uno/simulator/parts/registry";

/** "LED", or "LED 2" where there are several. */
export function roleName(roles: Roles, role: string, language: Language): string {
  const { defId } = roles[role];
  const alike = Object.keys(roles).filter((other) => roles[other].defId === defId);
  const name = partName(defId, language);
  return alike.length > 1 ? `${name}\u00a0${alike.indexOf(role) + 1}` : name;
}

/** With the colour or the values that the task asks for. */
export function describeRole(roles: Roles, role: string, language: Language): string {
  const { ohms, colour } = roles[role];
  const part = roleName(roles, role, language);
  if (colour) return `${part}, ${COLOUR_NAMES[colour][language]}`;
  if (!ohms) return part;
  const [min, max] = ohms.map((ohm) => formatOhms(ohm, language).replace(" ", "\u00a0"));
  return checkStrings(language)("ohms", { part, min, max });
}

export function whyPartFails(circuit: Circuit, uid: string | null, language: Language): string {
  const t = checkStrings(language);
  const placed = circuit.components.find((part) => part.uid === uid);
  if (!placed) return t("part.missing");
  const props = propsOf(placed);
  if (props.resistanceOhm !== undefined)
    return t("part.ohms", { ohms: formatOhms(props.resistanceOhm, language) });
  const colour = String(props.colour);
  return t("part.colour", { colour: COLOUR_NAMES[colour]?.[language] ?? colour });
}

function boardPinName(ref: PinRef, language: Language): string {
  const name = printedName(definitionOf("board")?.shape, ref);
  return /^A?\d+$/.test(name) ? checkStrings(language)("pin", { name }) : name;
}

function endName(roles: Roles, ref: PinRef, language: Language): string {
  const { uid: role, pin } = splitPinRef(ref);
  if (role === BOARD_UID) return boardPinName(ref, language);
  const { defId } = roles[role];
  const part = roleName(roles, role, language);
  if (!turnsRound(defId)) return `${part}\u00a0${printedName(definitionOf(defId)?.shape, ref)}`;
  const which = pin.startsWith("1") ? "one" : "other";
  return checkStrings(language)(`${defId === "button" ? "side" : "leg"}.${which}`, { part });
}

export const describeWire = (roles: Roles, { from, to }: WiringRule, language: Language): string =>
  capitalised(`${endName(roles, from, language)} → ${endName(roles, to, language)}`);

export function describeStray(roles: Roles, { from, to }: WiringRule, language: Language): string {
  const ends = { from: endName(roles, from, language), to: endName(roles, to, language) };
  return capitalised(checkStrings(language)("stray", ends));
}

function placedName(circuit: Circuit, ref: PinRef, language: Language): string {
  const defId = circuit.components.find(({ uid }) => uid === uidOf(ref))?.defId ?? "";
  if (defId === "board") return boardPinName(ref, language);
  const part = partName(defId, language);
  return turnsRound(defId) ? part : `${part}\u00a0${printedName(definitionOf(defId)?.shape, ref)}`;
}

/** Tells where the part's end of a missing connection goes instead. */
export function whyWireFails(
  roles: Roles,
  circuit: Circuit,
  { rule, from, to }: RuleMatch,
  language: Language,
): string {
  const t = checkStrings(language);
  if (from === null || to === null) return t("wire.partMissing");
  const nets = netsOf(circuit);
  const isOnBoard = (ref: PinRef) => uidOf(ref) === BOARD_UID;
  const ends = [
    [to, rule.to],
    [from, rule.from],
  ]
    .filter(([placed]) => !isOnBoard(placed))
    .map(([placed, named]) => {
      const { uid } = splitPinRef(placed);
      const others = nets.legsOf(nets.netOf(placed)).filter((leg) => uidOf(leg) !== uid);
      return {
        end: capitalised(endName(roles, named, language)),
        other: others.find(isOnBoard) ?? others[0],
      };
    });
  const astray = ends.find(({ other }) => other !== undefined);
  if (!astray) return t("wire.loose", { end: ends[0].end });
  return t("wire.elsewhere", {
    end: astray.end,
    other: placedName(circuit, astray.other, language),
  });
}
