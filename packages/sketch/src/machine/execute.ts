import type { Core } from "@uno/sketch/machine/core";
import { Cursor, Exit, runHotLoop } from "@uno/sketch/machine/hot-loop";
import { Op } from "@uno/sketch/machine/opcodes";
import { isInRam } from "@uno/sketch/machine/sketch-memory";
import { executeWide } from "@uno/sketch/machine/wide";

const cursor = new Cursor();

/**
 * Runs until a trap in `code`, a limit or a failure. The first instruction is taken from the
 * program's own code, so that a run can start on a trap.
 */
export function execute<Host>(core: Core<Host>, code: Int32Array): Exit {
  const { registers, floats, ram, arrayEnds, stack, loopStarts } = core;
  const { code: plainCode, cyclesAhead, statementsAhead, entries, methods, natives } = core.program;
  let { pc } = core;
  let op = plainCode[pc];
  let fuel = (core.lastCycle - core.cycles - cyclesAhead[pc]) | 0;
  let allowance = (core.lastStatement - core.statements - statementsAhead[pc]) | 0;
  for (;;) {
    let exit = Exit.Handover;
    if (op !== Op.CallNative) {
      cursor.pc = pc;
      cursor.top = core.top;
      cursor.fuel = fuel;
      cursor.allowance = allowance;
      // biome-ignore format: one line for the arrays
      exit = runHotLoop(
        cursor, op, code, registers, floats, ram, arrayEnds, stack,
        cyclesAhead, statementsAhead, entries, methods, loopStarts, core.lastStatement,
      );
      ({ pc, fuel, allowance } = cursor);
      core.top = cursor.top;
      op = plainCode[pc];
    }
    const at = pc;
    if (exit === Exit.Handover) {
      if (op === Op.CallNative) pc += 4 + code[pc + 3];
      else if (op === Op.EndHandler) exit = Exit.HandlerEnded;
      else pc += executeBulky(core, pc);
      if (pc === at && exit === Exit.Handover) exit = Exit.Failed;
    }
    core.pc = pc;
    core.cycles = core.lastCycle - fuel - cyclesAhead[pc];
    core.statements = core.lastStatement - allowance - statementsAhead[pc];
    if (exit !== Exit.Handover) return exit;
    if (op === Op.CallNative) {
      if (!natives[code[at + 2]](core, at)) return Exit.Paused;
      fuel = (core.lastCycle - core.cycles - cyclesAhead[pc]) | 0;
      allowance = (core.lastStatement - core.statements - statementsAhead[pc]) | 0;
      if ((fuel | allowance) < 0) return Exit.Paused;
    }
    op = code[pc];
  }
}

/** The instructions on more than 32 bits. Returns their length, or 0 where one fails. */
function executeBulky<Host>(core: Core<Host>, pc: number): number {
  const { code, registers, floats, ram } = core;
  if (code[pc] === Op.Wide) return executeWide(registers, floats, code, pc) ? 5 : 0;
  const address = registers[code[pc + 1]];
  const other = registers[code[pc + 2]];
  const literal = code[pc + 3];
  if (code[pc] === Op.Clear) {
    ram.fill(0, address, address + other);
    return 3;
  }
  if (code[pc] === Op.MarkArray) {
    core.arrayEnds.fill((address + other) * literal, address, address + other);
    return 4;
  }
  if (!isInRam(address, literal) || !isInRam(other, literal)) return 0;
  ram.copyWithin(address, other, other + literal);
  return 4;
}
