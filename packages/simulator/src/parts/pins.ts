import { PITCH, type Point } from "@uno/circuit/model";
import type { PinDef, Side } from "@uno/circuit/shape";

/** A pin's id, its type and, where the print on the part differs from the id, its label. */
export type PinSpec = [id: string, type: PinDef["type"], label?: string];

/** Pins side by side, from `start` to the right, or downwards if they leave to the side. */
export function pinRow(start: Point, exit: Side, pins: PinSpec[], gap: number = PITCH): PinDef[] {
  const across = exit === "up" || exit === "down";
  return pins.map(([id, type, label = id], index) => ({
    id,
    label,
    type,
    exit,
    x: start.x + (across ? index * gap : 0),
    y: start.y + (across ? 0 : index * gap),
  }));
}
