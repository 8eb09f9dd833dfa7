import type { ComponentEntry } from "@uno/content/components/entry";

export const CONTROLS_ENTRIES: ComponentEntry[] = [];
