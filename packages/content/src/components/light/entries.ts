import type { ComponentEntry } from "@uno/content/components/entry";

export const LIGHT_ENTRIES: ComponentEntry[] = [];
