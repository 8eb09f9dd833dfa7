import type { Drawings } from "@/features/parts/drawing";
import { IrReceiver } from "@/features/parts/drawings/data/IrReceiver";
import { Rfid } from "@/features/parts/drawings/data/Rfid";
import { ShiftRegister } from "@/features/parts/drawings/data/ShiftRegister";

export const DATA_DRAWINGS: Drawings = {
  rfid: Rfid,
  "ir-receiver": IrReceiver,
  "shift-register": ShiftRegister,
};
