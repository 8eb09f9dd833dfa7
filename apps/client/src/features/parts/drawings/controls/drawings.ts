import type { Drawings } from "@/features/parts/drawing";

export const CONTROLS_DRAWINGS: Drawings = {};
