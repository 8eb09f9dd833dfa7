import { type Circuit, type PinRef, type PlacedComponent, splitPinRef } from "@uno/circuit/model";
import { controlLabel, partName } from "@uno/content/components/catalogue";
import type { Language } from "@uno/content/language";
import { realBuildStrings } from "@uno/content/real-build/strings";
import { describeBands, formatOhms } from "@uno/content/resistance";
import { netsOf } from "@uno/simulator/electronics/nets";
import { definitionOf, propsOf } from "@uno/simulator/parts/registry";

export interface BuildList {
  parts: { count: number; name: string }[];
  /** Legs to plug in first, then the wires. */
  connections: { from: string; to: string }[];
}

/** "LED (green)": a part with whatever sets it apart in a shop. */
function nameOf({ defId, props }: PlacedComponent, language: Language, withBands = false): string {
  const definition = definitionOf(defId);
  const details = (definition?.settings ?? []).map(({ id, kind }) => {
    const value = propsOf({ defId, props })[id];
    if (kind !== "resistance") return controlLabel(defId, `${id}.${value}`, language);
    const ohms = formatOhms(Number(value), language);
    return withBands ? `${ohms}: ${describeBands(Number(value), language)}` : ohms;
  });
  return partName(defId, language) + (details.length > 0 ? ` (${details.join(", ")})` : "");
}

function groupByName(
  parts: PlacedComponent[],
  name: (part: PlacedComponent) => string,
): [string, PlacedComponent[]][] {
  const groups = new Map<string, PlacedComponent[]>();
  for (const part of parts) groups.set(name(part), [...(groups.get(name(part)) ?? []), part]);
  return [...groups];
}

function placeOf(part: string, defId: string, pinId: string, language: Language): string {
  const t = realBuildStrings(language);
  const shape = definitionOf(defId)?.shape;
  const pin = shape?.pins.find(({ id }) => id === pinId);
  const values = { part, pin: pin?.label || pinId };
  if (defId === "led") return t(pinId === "A" ? "longLeg" : "shortLeg", values);
  if (!shape?.sockets) return t(pin?.type === "passive" ? "leg" : "pin", values);
  if (values.pin === pinId) return t("hole", values);
  return t(pinId.startsWith("t") ? "topRail" : "bottomRail", values);
}

/** What to collect and what to connect, in words. */
export function buildList(circuit: Circuit, language: Language): BuildList {
  const t = realBuildStrings(language);
  const named = new Map(
    groupByName(circuit.components, (part) => nameOf(part, language)).flatMap(([name, alike]) =>
      alike.map(({ uid, defId }, index) => [
        uid,
        { defId, name: alike.length > 1 ? `${name} ${index + 1}` : name },
      ]),
    ),
  );
  const place = (ref: PinRef): string => {
    const { uid, pin } = splitPinRef(ref);
    const { name = uid, defId = "" } = named.get(uid) ?? {};
    return placeOf(name, defId, pin, language);
  };
  return {
    parts: [
      ...groupByName(circuit.components, (part) => nameOf(part, language, true)).map(
        ([name, alike]) => ({ count: alike.length, name }),
      ),
      { count: circuit.wires.length, name: t("wire") },
      { count: 1, name: t("usb") },
    ].filter(({ count }) => count > 0),
    connections: [
      ...netsOf(circuit).plugs.map(({ leg, hole }) => ({
        from: place(leg),
        to: t("plugged", { place: place(hole) }),
      })),
      ...circuit.wires.map(({ fromPin, toPin }) => ({ from: place(fromPin), to: place(toPin) })),
    ],
  };
}
