import { BOARD_UID, type Circuit, type PinRef, splitPinRef } from "@uno/circuit/model";
import type { PinDef } from "@uno/circuit/shape";
import { partName } from "@uno/content/components/catalogue";
import type { Language } from "@uno/content/language";
import type { PartDefinition } from "@uno/simulator/parts/definition";
import { findPart } from "@/features/canvas/geometry/scene";
import { canvasStrings } from "@/features/canvas/strings";

/** "Pin 13", "LED +", "Hole a5". */
export function pinName(owner: PartDefinition, { id, label }: PinDef, language: Language): string {
  const t = canvasStrings(language);
  if (owner.id === BOARD_UID) return t("pin", { label: label.replace("~", "") });
  if (owner.shape.sockets) return t(label === id ? "hole" : "rail", { label });
  return `${partName(owner.id, language)} ${label}`;
}

export function pinNameIn(circuit: Circuit, ref: PinRef, language: Language): string {
  const owner = findPart(circuit, splitPinRef(ref).uid);
  const pin = owner?.pins.find((candidate) => candidate.ref === ref);
  return owner && pin ? pinName(owner.definition, pin, language) : ref;
}
