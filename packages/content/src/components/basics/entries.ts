import type { ComponentEntry } from "@uno/content/components/entry";

export const BASICS_ENTRIES: ComponentEntry[] = [];
