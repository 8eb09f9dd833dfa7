import type { PartProps, PlacedComponent } from "@uno/circuit/model";
import { BASICS } from "@uno/simulator/parts/basics/family";
import { CONTROLS } from "@uno/simulator/parts/controls/family";
import { DATA } from "@uno/simulator/parts/data/family";
import type { PartDefinition } from "@uno/simulator/parts/definition";
import { DISPLAYS } from "@uno/simulator/parts/displays/family";
import { LIGHT } from "@uno/simulator/parts/light/family";
import { MOTION } from "@uno/simulator/parts/motion/family";
import { SENSORS } from "@uno/simulator/parts/sensors/family";

export const FAMILIES = {
  basics: BASICS,
  light: LIGHT,
  displays: DISPLAYS,
  motion: MOTION,
  controls: CONTROLS,
  sensors: SENSORS,
  data: DATA,
};

export const PARTS: PartDefinition[] = Object.values(FAMILIES).flat();

const partsById = new Map(PARTS.map((definition) => [definition.id, definition]));

/** Undefined for a part that this version does not know. */
export const definitionOf = (defId: string): PartDefinition | undefined => partsById.get(defId);

/** A placed part's saved settings over its defaults. */
export const propsOf = ({ defId, props }: Pick<PlacedComponent, "defId" | "props">): PartProps => ({
  ...definitionOf(defId)?.defaultProps,
  ...props,
});
