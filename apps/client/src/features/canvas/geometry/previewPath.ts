import type { Circuit, Point } from "@uno/circuit/model";
import type { PendingWire } from "@/features/canvas/stores/canvasStore";
import { layoutOf } from "@/features/wires/layout";
import { routeWires } from "@/features/wires/withRoutes";

/** To a pin, the very path that the wire will take. To the pointer, a quick one. Else a stub. */
export function previewPath(circuit: Circuit, { from, to, toPin }: PendingWire): Point[] {
  const { endOf } = layoutOf(circuit);
  const start = endOf(from);
  if (!start) return [];
  const pin = toPin ? endOf(toPin) : undefined;
  const end = pin ?? (to ? { ...to, box: { ...to, width: 0, height: 0 } } : start);
  return routeWires(circuit, !pin, [{ from: start, to: end, path: [] }]).extraPaths[0];
}
