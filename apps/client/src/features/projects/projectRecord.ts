import { BOARD_UID, type Circuit, emptyCircuit, type PinRef, pinRef } from "@uno/circuit/model";
import type { PartShape } from "@uno/circuit/shape";
import * as z from "zod/mini";
import type { Project } from "@/features/projects/project";

const point = { x: z.number(), y: z.number() };

const componentSchema = z.looseObject({
  uid: z.string().check(z.regex(/^[^.]+$/)),
  defId: z.string(),
  ...point,
  rotation: z.optional(z.literal([0, 90, 180, 270])),
  props: z.catchall(
    z.object({
      resistanceOhm: z.optional(z.number().check(z.nonnegative())),
      colour: z.optional(z.string()),
      knobValue: z.optional(z.number().check(z.gte(0), z.lte(1023))),
    }),
    z.union([z.number(), z.string(), z.undefined()]),
  ),
});

const wireSchema = z.looseObject({
  id: z.string(),
  fromPin: z.string(),
  toPin: z.string(),
  path: z.array(z.object(point)),
  colour: z.optional(z.string()),
});

export const projectSchema = z.object({
  id: z.string(),
  kind: z.enum(["free", "task", "exercise"]),
  taskId: z.nullable(z.string()),
  name: z._default(z.string(), ""),
  components: z.array(componentSchema),
  wires: z.array(wireSchema),
  code: z.string(),
  updatedAt: z.iso.datetime({ offset: true }),
});

/** Says which project to reopen. */
export const pointerSchema = z.object({ projectId: z.string() });

type ProjectRecord = Omit<Project, "circuit" | "hidden"> & Circuit;

export type ShapeLookup = (defId: string) => PartShape | undefined;

export function toRecord({ circuit, hidden, ...fields }: Project): ProjectRecord {
  return {
    ...fields,
    components: [...circuit.components, ...hidden.components],
    wires: [...circuit.wires, ...hidden.wires],
  };
}

/** Sets aside unknown parts, and wires to pins that do not exist, so that the rest still opens. */
export function fromRecord(
  { components, wires, ...fields }: ProjectRecord,
  shapeOf: ShapeLookup,
): Project {
  const circuit = emptyCircuit();
  const hidden: Circuit = { components: [], wires: [] };
  const uids = new Set([BOARD_UID]);
  for (const part of components) {
    if (part.uid === BOARD_UID && part.defId === "board") continue;
    const usable = part.defId !== "board" && shapeOf(part.defId) && !uids.has(part.uid);
    (usable ? circuit : hidden).components.push(part);
    if (usable) uids.add(part.uid);
  }
  const pins = new Set<PinRef>(
    circuit.components.flatMap(
      ({ uid, defId }) => shapeOf(defId)?.pins.map(({ id }) => pinRef(uid, id)) ?? [],
    ),
  );
  for (const wire of wires) {
    (pins.has(wire.fromPin) && pins.has(wire.toPin) ? circuit : hidden).wires.push(wire);
  }
  return { ...fields, circuit, hidden };
}
