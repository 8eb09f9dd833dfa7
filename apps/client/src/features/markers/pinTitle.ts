import { BOARD_UID, type Circuit, type PinRef, splitPinRef } from "@uno/circuit/model";
import { printedName } from "@uno/circuit/pin-name";
import { partName } from "@uno/content/components/catalogue";
import type { Language } from "@uno/content/language";
import { definitionOf } from "@uno/simulator/parts/registry";
import { markerStrings } from "@/features/markers/strings";

/** "Pin 13", "Hole a5", "Plus rail", "LED +" or "Resistor leg 2". */
export function pinTitle(circuit: Circuit, ref: PinRef, language: Language): string {
  const { uid } = splitPinRef(ref);
  const defId = circuit.components.find((part) => part.uid === uid)?.defId ?? "";
  const shape = definitionOf(defId)?.shape;
  const name = printedName(shape, ref);
  const t = markerStrings(language);
  // "Resistor 2" would be read as a second resistor.
  if (uid !== BOARD_UID && !shape?.sockets)
    return `${partName(defId, language)} ${/^\d$/.test(name) ? t("leg", { name }) : name}`;
  if (name === "+") return t("rail.plus");
  if (name === "−") return t("rail.minus");
  return t(shape?.sockets ? "hole" : "pin", { name });
}
