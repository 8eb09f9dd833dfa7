import type { ComponentEntry } from "@uno/content/components/entry";

export const MOTION_ENTRIES: ComponentEntry[] = [];
