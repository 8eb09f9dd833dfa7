import { type Circuit, emptyCircuit, type Rotation } from "@uno/circuit/model";
import { findPart, findPin, type ScenePart, type ScenePin } from "@/features/geometry/scene";

/** The board and some parts, each with its defId as its uid. */
export const circuitOf = (
  ...parts: [defId: string, x: number, y: number, rotation?: Rotation][]
): Circuit => ({
  components: [
    ...emptyCircuit().components,
    ...parts.map(([defId, x, y, rotation]) => ({ uid: defId, defId, x, y, rotation, props: {} })),
  ],
  wires: [],
});

export function partIn(circuit: Circuit, uid: string): ScenePart {
  const item = findPart(circuit, uid);
  if (!item) throw new Error(`There is no ${uid}`);
  return item;
}

export function pinIn(circuit: Circuit, ref: string): ScenePin {
  const pin = findPin(circuit, ref);
  if (!pin) throw new Error(`There is no ${ref}`);
  return pin;
}
