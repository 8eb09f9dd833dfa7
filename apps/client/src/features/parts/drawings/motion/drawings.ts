import type { Drawings } from "@/features/parts/drawing";

export const MOTION_DRAWINGS: Drawings = {};
