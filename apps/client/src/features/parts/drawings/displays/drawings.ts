import type { Drawings } from "@/features/parts/drawing";

export const DISPLAYS_DRAWINGS: Drawings = {};
