import { irReceiver } from "@uno/content/components/data/ir-receiver";
import { rfid } from "@uno/content/components/data/rfid";
import { shiftRegister } from "@uno/content/components/data/shift-register";
import type { ComponentEntry } from "@uno/content/components/entry";

export const DATA_ENTRIES: ComponentEntry[] = [rfid, irReceiver, shiftRegister];
