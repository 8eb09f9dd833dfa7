import type { Drawings } from "@/features/parts/drawing";

export const SENSORS_DRAWINGS: Drawings = {};
