import type { ComponentEntry } from "@uno/content/components/entry";

export const DATA_ENTRIES: ComponentEntry[] = [];
