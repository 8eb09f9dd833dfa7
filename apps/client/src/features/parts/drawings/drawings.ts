import type { Drawings } from "@/features/parts/drawing";
import { BASICS_DRAWINGS } from "@/features/parts/drawings/basics/drawings";
import { CONTROLS_DRAWINGS } from "@/features/parts/drawings/controls/drawings";
import { DATA_DRAWINGS } from "@/features/parts/drawings/data/drawings";
import { DISPLAYS_DRAWINGS } from "@/features/parts/drawings/displays/drawings";
import { LIGHT_DRAWINGS } from "@/features/parts/drawings/light/drawings";
import { MOTION_DRAWINGS } from "@/features/parts/drawings/motion/drawings";
import { SENSORS_DRAWINGS } from "@/features/parts/drawings/sensors/drawings";

export const DRAWINGS: Drawings = {
  ...BASICS_DRAWINGS,
  ...LIGHT_DRAWINGS,
  ...CONTROLS_DRAWINGS,
  ...DISPLAYS_DRAWINGS,
  ...MOTION_DRAWINGS,
  ...SENSORS_DRAWINGS,
  ...DATA_DRAWINGS,
};
