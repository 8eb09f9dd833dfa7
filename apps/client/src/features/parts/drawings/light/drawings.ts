import type { Drawings } from "@/features/parts/drawing";

export const LIGHT_DRAWINGS: Drawings = {};
