import type { Core } from "@uno/sketch/machine/core";
import { cursor, Exit, runHotLoop } from "@uno/sketch/machine/hot-loop";
import { callNative } from "@uno/sketch/machine/native-entries";
import { Op } from "@uno/sketch/machine/opcodes";
import { isInRam } from "@uno/sketch/machine/sketch-memory";
import { forgetCalls } from "@uno/sketch/machine/steady-calls";
import { executeWide } from "@uno/sketch/machine/wide";
import { OPCODE, workspace } from "@uno/sketch/machine/workspace";

/** Runs until a stop that the mask lets through, a limit or a failure. */
export function execute<Host>(core: Core<Host>, mask: number): Exit {
  const { code, cyclesAhead, statementsAhead, steady } = workspace;
  // Their records count in fuel, which is measured anew for each run.
  forgetCalls();
  // A pass that has begun unwatched may have come to wait in a loop of its own.
  cursor.unwatchedPasses = 0;
  let { pc } = core;
  let op = code[pc] & OPCODE;
  let fuel = (core.lastCycle - core.cycles - cyclesAhead[pc]) | 0;
  let allowance = (core.lastStatement - core.statements - statementsAhead[pc]) | 0;
  while (op <= OPCODE) {
    let exit = Exit.Handover;
    if (op !== Op.CallNative || steady[pc] !== 0) {
      cursor.pc = pc;
      cursor.top = core.top;
      cursor.fuel = fuel;
      cursor.allowance = allowance;
      exit = runHotLoop(mask, core.lastStatement);
      ({ pc, fuel, allowance } = cursor);
      core.top = cursor.top;
      op = code[pc] & OPCODE;
    }
    const at = pc;
    if (exit === Exit.Handover) {
      if (op === Op.CallNative) pc += 4 + code[pc + 3];
      else if (op === Op.EndPass) pc++;
      else if (op === Op.EndHandler) exit = Exit.HandlerEnded;
      else pc += executeBulky(op, pc);
      if (pc === at && exit === Exit.Handover) exit = Exit.Failed;
    }
    core.pc = pc;
    core.cycles = core.lastCycle - fuel - cyclesAhead[pc];
    core.statements = core.lastStatement - allowance - statementsAhead[pc];
    if (exit !== Exit.Handover) return exit;
    if (op === Op.CallNative || op === Op.EndPass) {
      if (!(op === Op.EndPass ? core.endPass() : callNative(core, at))) break;
      fuel = (core.lastCycle - core.cycles - cyclesAhead[pc]) | 0;
      allowance = (core.lastStatement - core.statements - statementsAhead[pc]) | 0;
      if ((fuel | allowance) < 0) break;
    }
    op = code[pc] & mask;
  }
  return Exit.Paused;
}

/** The instructions on more than 32 bits. Returns their length, or 0 where one fails. */
function executeBulky(op: Op, pc: number): number {
  const { code, registers, floats, ram, arrayEnds } = workspace;
  if (op === Op.Wide) return executeWide(registers, floats, code, pc) ? 5 : 0;
  const address = registers[code[pc + 1]];
  const other = registers[code[pc + 2]];
  const literal = code[pc + 3];
  if (op === Op.Clear) {
    ram.fill(0, address, address + other);
    return 3;
  }
  if (op === Op.MarkArray) {
    arrayEnds.fill((address + other) * literal, address, address + other);
    return 4;
  }
  if (!isInRam(address, literal) || !isInRam(other, literal)) return 0;
  ram.copyWithin(address, other, other + literal);
  return 4;
}
