import type { ComponentEntry } from "@uno/content/components/entry";

export const DISPLAYS_ENTRIES: ComponentEntry[] = [];
