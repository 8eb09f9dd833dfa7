import { createStore } from "zustand/vanilla";
import { createArchive, type Trouble } from "@/lib/storage/archive";
import { deviceStore } from "@/lib/storage/deviceStore";

/** Troubles wait here until the screen that tells of them is up. */
export const troubles = createStore<Trouble[]>(() => []);

export const archive = createArchive(deviceStore, (trouble) =>
  troubles.setState((waiting) => [...waiting, trouble], true),
);
