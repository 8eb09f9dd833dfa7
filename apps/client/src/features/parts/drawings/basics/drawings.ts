import type { Drawings } from "@/features/parts/drawing";

export const BASICS_DRAWINGS: Drawings = {};
