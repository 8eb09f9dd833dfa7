import type { Drawings } from "@/features/parts/drawing";

export const DATA_DRAWINGS: Drawings = {};
