import type { Message } from "@uno/sketch/diagnostic";
import type { Core } from "@uno/sketch/machine/core";
import { FLASH_START, RAM_END, RAM_START } from "@uno/sketch/machine/layout";
import { Op } from "@uno/sketch/machine/opcodes";

/** Thrown out of a native function to halt the sketch. */
export class Fault {
  constructor(readonly message: Message) {}
}

export const OUT_OF_MEMORY: Message = { code: "outOfMemory" };
const NULL_POINTER: Message = { code: "nullPointer" };

export function addressFault(address: number): Message {
  if (address < RAM_START) return NULL_POINTER;
  return { code: address >= FLASH_START ? "flashAsRam" : "strayPointer" };
}

/** Why the instruction at the machine's `pc` failed. */
export function explainFailure<Host>(core: Core<Host>): Message {
  const { pc, registers, program } = core;
  const [op, a, b, c, d, bias] = program.code.subarray(pc, pc + 6);
  const outside = (index: number, length: number): Message => ({
    code: "indexOutside",
    values: { name: program.arrayNames.get(pc) ?? "", index, last: length - 1 },
  });
  if (op >= Op.LoadChar && op <= Op.Store32) return addressFault(registers[b] + c);
  if (op >= Op.LoadCharAt && op <= Op.Element) return outside(registers[c] + bias, d);
  switch (op) {
    case Op.JumpByByteAt:
    case Op.JumpByIntAt: {
      const [index, length, added] = program.code.subarray(pc + 6, pc + 9);
      return outside(registers[index] + added, length);
    }
    case Op.PointerElement:
      return outside(registers[c], Math.ceil((core.arrayEnds[registers[b]] - registers[b]) / d));
    case Op.Copy:
      return addressFault(
        registers[a] < RAM_START || registers[a] + c > RAM_END ? registers[a] : registers[b],
      );
    case Op.CallPointer:
      return program.entries[registers[b]] ? OUT_OF_MEMORY : NULL_POINTER;
    case Op.Call:
    case Op.Reserve:
      return OUT_OF_MEMORY;
    default:
      return { code: "divisionByZero" };
  }
}
