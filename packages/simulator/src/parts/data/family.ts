import { irReceiver } from "@uno/simulator/parts/data/ir-receiver";
import { rfid } from "@uno/simulator/parts/data/rfid";
import { shiftRegister } from "@uno/simulator/parts/data/shift-register";
import type { PartDefinition } from "@uno/simulator/parts/definition";

export const DATA: PartDefinition[] = [rfid, irReceiver, shiftRegister];
