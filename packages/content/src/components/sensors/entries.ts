import type { ComponentEntry } from "@uno/content/components/entry";

export const SENSORS_ENTRIES: ComponentEntry[] = [];
