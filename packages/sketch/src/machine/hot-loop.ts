import { HEAP_END, STACK_POINTER } from "@uno/sketch/machine/layout";
import type { Op } from "@uno/sketch/machine/opcodes";
import { workspace } from "@uno/sketch/machine/workspace";

export enum Exit {
  /** At a stop that the mask lets through, or because a limit may be reached before the next jump. */
  Paused,
  /** The instruction at `pc` needs a call, which the hot loop leaves to its caller. */
  Handover,
  /** The instruction at `pc` cannot be carried out. */
  Failed,
  HandlerEnded,
}

/** What the hot loop takes up, and leaves behind when it returns. */
export const cursor = {
  pc: 0,
  /** The height of the stack of calls. */
  top: 0,
  /** Cycles and statements that are left once the straight run from `pc` is paid for. */
  fuel: 0,
  allowance: 0,
  /** Passes of `loop()` that may end without a look at whether the sketch is idle. */
  unwatchedPasses: 0,
  /** Polls to ignore likewise, so that a busy sketch does not pay for looks that lead nowhere. */
  unwatchedPolls: 0,
};

/**
 * Carries out instructions until one of them needs more than typed arrays. The first is not
 * masked, so that a run can start on a stop. It is one function with literal opcodes and RAM
 * bounds, because only then do engines without a JIT use a jump table and look nothing up.
 * It calls nothing, so that a JIT keeps its variables in registers. Each new `pc` is cut with `| 0`,
 * or every instruction would check it for overflow.
 */
export const runHotLoop = createHotLoop(workspace, cursor);

function createHotLoop(arrays: typeof workspace, at: typeof cursor) {
  // Constants of this closure are built into compiled code, and copies of them are quick without it.
  const { code: CODE, registers: REGISTERS, floats: FLOATS, ram: RAM, stack: STACK } = arrays;
  const { cyclesAhead, statementsAhead, entries, methods, arrayEnds, loopStarts, steady } = arrays;
  const stackPointer = STACK_POINTER;
  const heapEnd = HEAP_END;
  const stackWords = STACK.length;
  const { imul, min } = Math;
  return (opcodeMask: number, lastStatement: number): Exit => {
    const code = CODE;
    const r = REGISTERS;
    const f = FLOATS;
    const ram = RAM;
    const stack = STACK;
    const mask = opcodeMask | 0;
    let pc = at.pc | 0;
    let top = at.top | 0;
    let fuel = at.fuel | 0;
    let allowance = at.allowance | 0;
    let exit = Exit.Paused;
    let x = 0;
    let y = 0;

    // biome-ignore lint/suspicious/noConfusingLabels: two ways out of the loop, with no flag to test in it
    running: {
      failing: for (let op = code[pc] & 0xff; ; op = code[pc] & mask) {
        const a = code[pc + 1];
        const b = code[pc + 2];
        // `continue` goes on to the next instruction, and `break` takes a jump.
        // The commonest cases come first, where an engine's bytecode for them is shortest.
        switch (op) {
          case 75 satisfies Op.StepJumpLess:
            x = ((r[a] + r[code[pc + 6]]) << 16) >> 16;
            r[a] = x;
            if (x < r[b]) break;
            pc = (pc + 7) | 0;
            continue;
          case 77 satisfies Op.MaskedStepJumpLess:
            x = (r[a] + r[code[pc + 6]]) & code[pc + 7];
            r[a] = x;
            if (x < r[b]) break;
            pc = (pc + 8) | 0;
            continue;
          case 78 satisfies Op.LeapToStep:
            x = (r[a] + r[code[pc + 6]]) | 0;
            if (
              x < r[b] &&
              (x & code[pc + 7]) === x &&
              mask === 0xff &&
              fuel > 0 &&
              allowance > 0
            ) {
              r[a] = x;
              break;
            }
            y = code[pc + 8];
            fuel = (fuel - code[pc + 4] + code[y + 4]) | 0;
            allowance = (allowance - code[pc + 5] + code[y + 5]) | 0;
            pc = y;
            if ((fuel | allowance) < 0) break running;
            continue;
          case 60 satisfies Op.Jump:
            break;
          case 61 satisfies Op.JumpEqual:
            if (r[a] === r[b]) break;
            pc = (pc + 6) | 0;
            continue;
          case 62 satisfies Op.JumpNotEqual:
            if (r[a] !== r[b]) break;
            pc = (pc + 6) | 0;
            continue;
          case 63 satisfies Op.JumpLess:
            if (r[a] < r[b]) break;
            pc = (pc + 6) | 0;
            continue;
          case 64 satisfies Op.JumpAtMost:
            if (r[a] <= r[b]) break;
            pc = (pc + 6) | 0;
            continue;
          case 65 satisfies Op.JumpAnyBit:
            if ((r[a] & r[b]) !== 0) break;
            pc = (pc + 6) | 0;
            continue;
          case 66 satisfies Op.JumpNoBit:
            if ((r[a] & r[b]) === 0) break;
            pc = (pc + 6) | 0;
            continue;
          case 20 satisfies Op.TakeBits:
            r[a] = ((r[b] >> code[pc + 3]) & code[pc + 4]) ^ code[pc + 5];
            pc = (pc + 6) | 0;
            continue;
          case 0 satisfies Op.Move:
            r[a] = r[b];
            pc = (pc + 3) | 0;
            continue;
          case 1 satisfies Op.AddInt:
            r[a] = ((r[b] + r[code[pc + 3]]) << 16) >> 16;
            pc = (pc + 4) | 0;
            continue;
          case 2 satisfies Op.AddUnsigned:
            r[a] = (r[b] + r[code[pc + 3]]) & 0xffff;
            pc = (pc + 4) | 0;
            continue;
          case 3 satisfies Op.AddLong:
            r[a] = (r[b] + r[code[pc + 3]]) | 0;
            pc = (pc + 4) | 0;
            continue;
          case 4 satisfies Op.SubtractInt:
            r[a] = ((r[b] - r[code[pc + 3]]) << 16) >> 16;
            pc = (pc + 4) | 0;
            continue;
          case 5 satisfies Op.SubtractUnsigned:
            r[a] = (r[b] - r[code[pc + 3]]) & 0xffff;
            pc = (pc + 4) | 0;
            continue;
          case 6 satisfies Op.SubtractLong:
            r[a] = (r[b] - r[code[pc + 3]]) | 0;
            pc = (pc + 4) | 0;
            continue;
          case 7 satisfies Op.MultiplyInt:
            r[a] = ((r[b] * r[code[pc + 3]]) << 16) >> 16;
            pc = (pc + 4) | 0;
            continue;
          case 8 satisfies Op.MultiplyUnsigned:
            r[a] = imul(r[b], r[code[pc + 3]]) & 0xffff;
            pc = (pc + 4) | 0;
            continue;
          case 9 satisfies Op.MultiplyLong:
            r[a] = imul(r[b], r[code[pc + 3]]);
            pc = (pc + 4) | 0;
            continue;
          case 10 satisfies Op.Divide:
            x = r[code[pc + 3]];
            if (x === 0) break failing;
            r[a] = (r[b] / x) | 0;
            pc = (pc + 4) | 0;
            continue;
          case 11 satisfies Op.DivideUnsigned:
            x = r[code[pc + 3]];
            if (x === 0) break failing;
            r[a] = ((r[b] >>> 0) / (x >>> 0)) | 0;
            pc = (pc + 4) | 0;
            continue;
          case 12 satisfies Op.Remainder:
            x = r[code[pc + 3]];
            if (x === 0) break failing;
            r[a] = (r[b] % x) | 0;
            pc = (pc + 4) | 0;
            continue;
          case 13 satisfies Op.RemainderUnsigned:
            x = r[code[pc + 3]];
            if (x === 0) break failing;
            r[a] = ((r[b] >>> 0) % (x >>> 0)) | 0;
            pc = (pc + 4) | 0;
            continue;
          case 14 satisfies Op.And:
            r[a] = r[b] & r[code[pc + 3]];
            pc = (pc + 4) | 0;
            continue;
          case 15 satisfies Op.Or:
            r[a] = r[b] | r[code[pc + 3]];
            pc = (pc + 4) | 0;
            continue;
          case 16 satisfies Op.Xor:
            r[a] = r[b] ^ r[code[pc + 3]];
            pc = (pc + 4) | 0;
            continue;
          case 17 satisfies Op.ShiftLeft:
            x = r[code[pc + 3]] & 0xff;
            if (x > 128) x = 0;
            r[a] = x > 31 ? 0 : r[b] << x;
            pc = (pc + 4) | 0;
            continue;
          case 18 satisfies Op.ShiftRight:
            x = r[code[pc + 3]] & 0xff;
            if (x > 128) x = 0;
            r[a] = x > 31 ? r[b] >> 31 : r[b] >> x;
            pc = (pc + 4) | 0;
            continue;
          case 19 satisfies Op.ShiftRightUnsigned:
            x = r[code[pc + 3]] & 0xff;
            if (x > 128) x = 0;
            r[a] = x > 31 ? 0 : r[b] >>> x;
            pc = (pc + 4) | 0;
            continue;
          case 21 satisfies Op.ToChar:
            r[a] = (r[b] << 24) >> 24;
            pc = (pc + 3) | 0;
            continue;
          case 22 satisfies Op.ToByte:
            r[a] = r[b] & 0xff;
            pc = (pc + 3) | 0;
            continue;
          case 23 satisfies Op.ToInt:
            r[a] = (r[b] << 16) >> 16;
            pc = (pc + 3) | 0;
            continue;
          case 24 satisfies Op.ToUnsigned:
            r[a] = r[b] & 0xffff;
            pc = (pc + 3) | 0;
            continue;
          case 25 satisfies Op.IsZero:
            r[a] = r[b] === 0 ? 1 : 0;
            pc = (pc + 3) | 0;
            continue;
          case 26 satisfies Op.AddFloat:
            f[a] = f[b] + f[code[pc + 3]];
            pc = (pc + 4) | 0;
            continue;
          case 27 satisfies Op.SubtractFloat:
            f[a] = f[b] - f[code[pc + 3]];
            pc = (pc + 4) | 0;
            continue;
          case 28 satisfies Op.MultiplyFloat:
            f[a] = f[b] * f[code[pc + 3]];
            pc = (pc + 4) | 0;
            continue;
          case 29 satisfies Op.DivideFloat:
            f[a] = f[b] / f[code[pc + 3]];
            pc = (pc + 4) | 0;
            continue;
          case 30 satisfies Op.SignedToFloat:
            f[a] = r[b];
            pc = (pc + 3) | 0;
            continue;
          case 31 satisfies Op.UnsignedToFloat:
            f[a] = r[b] >>> 0;
            pc = (pc + 3) | 0;
            continue;
          case 32 satisfies Op.FloatToSigned:
            r[a] = f[b] > -2147483648 && f[b] < 2147483648 ? f[b] : -2147483648;
            pc = (pc + 3) | 0;
            continue;
          case 33 satisfies Op.FloatToUnsigned:
            r[a] = f[b] > -4294967296 && f[b] < 4294967296 ? f[b] : 0;
            pc = (pc + 3) | 0;
            continue;
          case 35 satisfies Op.LoadChar:
            x = r[b] + code[pc + 3];
            if (x < 0x100 || x > 0x8ff) break failing;
            r[a] = (ram[x] << 24) >> 24;
            pc = (pc + 4) | 0;
            continue;
          case 36 satisfies Op.LoadByte:
            x = r[b] + code[pc + 3];
            if (x < 0x100 || x > 0x8ff) break failing;
            r[a] = ram[x];
            pc = (pc + 4) | 0;
            continue;
          case 37 satisfies Op.LoadInt:
            x = r[b] + code[pc + 3];
            if (x < 0x100 || x > 0x8fe) break failing;
            r[a] = ram[x] | ((ram[x + 1] << 24) >> 16);
            pc = (pc + 4) | 0;
            continue;
          case 38 satisfies Op.LoadUnsigned:
            x = r[b] + code[pc + 3];
            if (x < 0x100 || x > 0x8fe) break failing;
            r[a] = ram[x] | (ram[x + 1] << 8);
            pc = (pc + 4) | 0;
            continue;
          case 39 satisfies Op.LoadLong:
            x = r[b] + code[pc + 3];
            if (x < 0x100 || x > 0x8fc) break failing;
            r[a] = ram[x] | (ram[x + 1] << 8) | (ram[x + 2] << 16) | (ram[x + 3] << 24);
            pc = (pc + 4) | 0;
            continue;
          case 40 satisfies Op.Store8:
            x = r[b] + code[pc + 3];
            if (x < 0x100 || x > 0x8ff) break failing;
            ram[x] = r[a];
            pc = (pc + 4) | 0;
            continue;
          case 41 satisfies Op.Store16:
            x = r[b] + code[pc + 3];
            if (x < 0x100 || x > 0x8fe) break failing;
            y = r[a];
            ram[x] = y;
            ram[x + 1] = y >> 8;
            pc = (pc + 4) | 0;
            continue;
          case 42 satisfies Op.Store32:
            x = r[b] + code[pc + 3];
            if (x < 0x100 || x > 0x8fc) break failing;
            y = r[a];
            ram[x] = y;
            ram[x + 1] = y >> 8;
            ram[x + 2] = y >> 16;
            ram[x + 3] = y >> 24;
            pc = (pc + 4) | 0;
            continue;
          case 43 satisfies Op.LoadCharAt:
            x = r[code[pc + 3]] + code[pc + 5];
            if (x < 0 || x >= code[pc + 4]) break failing;
            x += r[b];
            r[a] = (ram[x] << 24) >> 24;
            pc = (pc + 6) | 0;
            continue;
          case 44 satisfies Op.LoadByteAt:
            x = r[code[pc + 3]] + code[pc + 5];
            if (x < 0 || x >= code[pc + 4]) break failing;
            x += r[b];
            r[a] = ram[x];
            pc = (pc + 6) | 0;
            continue;
          case 45 satisfies Op.LoadIntAt:
            x = r[code[pc + 3]] + code[pc + 5];
            if (x < 0 || x >= code[pc + 4]) break failing;
            x = r[b] + (x << 1);
            r[a] = ram[x] | ((ram[x + 1] << 24) >> 16);
            pc = (pc + 6) | 0;
            continue;
          case 46 satisfies Op.LoadUnsignedAt:
            x = r[code[pc + 3]] + code[pc + 5];
            if (x < 0 || x >= code[pc + 4]) break failing;
            x = r[b] + (x << 1);
            r[a] = ram[x] | (ram[x + 1] << 8);
            pc = (pc + 6) | 0;
            continue;
          case 47 satisfies Op.LoadLongAt:
            x = r[code[pc + 3]] + code[pc + 5];
            if (x < 0 || x >= code[pc + 4]) break failing;
            x = r[b] + (x << 2);
            r[a] = ram[x] | (ram[x + 1] << 8) | (ram[x + 2] << 16) | (ram[x + 3] << 24);
            pc = (pc + 6) | 0;
            continue;
          case 48 satisfies Op.Store8At:
            x = r[code[pc + 3]] + code[pc + 5];
            if (x < 0 || x >= code[pc + 4]) break failing;
            x += r[b];
            ram[x] = r[a];
            pc = (pc + 6) | 0;
            continue;
          case 49 satisfies Op.Store16At:
            x = r[code[pc + 3]] + code[pc + 5];
            if (x < 0 || x >= code[pc + 4]) break failing;
            x = r[b] + (x << 1);
            y = r[a];
            ram[x] = y;
            ram[x + 1] = y >> 8;
            pc = (pc + 6) | 0;
            continue;
          case 50 satisfies Op.Store32At:
            x = r[code[pc + 3]] + code[pc + 5];
            if (x < 0 || x >= code[pc + 4]) break failing;
            x = r[b] + (x << 2);
            y = r[a];
            ram[x] = y;
            ram[x + 1] = y >> 8;
            ram[x + 2] = y >> 16;
            ram[x + 3] = y >> 24;
            pc = (pc + 6) | 0;
            continue;
          case 51 satisfies Op.Fill8At:
          case 52 satisfies Op.Fill16At:
          case 53 satisfies Op.Fill32At: {
            const size = 1 << (op - (51 satisfies Op.Fill8At));
            const index = code[pc + 3];
            const first = r[index] + code[pc + 5];
            if (first < 0 || first >= code[pc + 4]) break failing;
            const step = r[code[pc + 12]];
            const cycles = code[pc + 10];
            const statements = code[pc + 11];
            const mayStop = ((code[pc] | code[pc + 6]) & mask) > 0xff;
            // How far the index may go. Each pass but the last also does the work of the jump.
            y = min(code[pc + 4] - first, min(r[code[pc + 8]], 0x8000) - r[index]) - 1;
            let passes = mayStop || step <= 0 || y < 0 ? 0 : (y / step) | 0;
            if (passes * cycles > fuel || passes * statements > allowance) passes = 0;
            r[index] += passes * step;
            fuel = (fuel - passes * cycles) | 0;
            allowance = (allowance - passes * statements) | 0;
            y = r[a];
            const start = r[b] + first * size;
            const stride = (step * size) | 0;
            for (let byte = 0; byte < size; byte++, y >>= 8) {
              x = start + byte;
              for (let left = passes; left >= 0; left--, x = (x + stride) | 0) ram[x] = y;
            }
            pc = (pc + 6) | 0;
            continue;
          }
          case 54 satisfies Op.Element:
            x = r[code[pc + 3]] + code[pc + 5];
            if (x < 0 || x >= code[pc + 4]) break failing;
            r[a] = r[b] + x * code[pc + 6];
            pc = (pc + 7) | 0;
            continue;
          case 55 satisfies Op.PointerElement:
            y = r[b];
            x = (y + imul(r[code[pc + 3]], code[pc + 4])) & 0xffff;
            if (x > y && y < 0x900 && arrayEnds[y] !== 0 && x >= arrayEnds[y]) break failing;
            r[a] = x;
            pc = (pc + 5) | 0;
            continue;
          case 59 satisfies Op.Reserve:
            x = r[stackPointer] - r[b];
            if (x < r[heapEnd]) break failing;
            r[stackPointer] = x;
            r[a] = x;
            pc = (pc + 3) | 0;
            continue;
          case 67 satisfies Op.JumpLessUnsigned:
            if (r[a] >>> 0 < r[b] >>> 0) break;
            pc = (pc + 6) | 0;
            continue;
          case 68 satisfies Op.JumpAtMostUnsigned:
            if (r[a] >>> 0 <= r[b] >>> 0) break;
            pc = (pc + 6) | 0;
            continue;
          case 69 satisfies Op.JumpEqualFloat:
            if (f[a] === f[b]) break;
            pc = (pc + 6) | 0;
            continue;
          case 70 satisfies Op.JumpNotEqualFloat:
            if (f[a] !== f[b]) break;
            pc = (pc + 6) | 0;
            continue;
          case 71 satisfies Op.JumpLessFloat:
            if (f[a] < f[b]) break;
            pc = (pc + 6) | 0;
            continue;
          case 72 satisfies Op.JumpAtMostFloat:
            if (f[a] <= f[b]) break;
            pc = (pc + 6) | 0;
            continue;
          case 73 satisfies Op.JumpNotLessFloat:
            if (!(f[a] < f[b])) break;
            pc = (pc + 6) | 0;
            continue;
          case 74 satisfies Op.JumpNotAtMostFloat:
            if (!(f[a] <= f[b])) break;
            pc = (pc + 6) | 0;
            continue;
          case 76 satisfies Op.StepJumpAtMost:
            x = ((r[a] + r[code[pc + 6]]) << 16) >> 16;
            r[a] = x;
            if (x <= r[b]) break;
            pc = (pc + 7) | 0;
            continue;
          case 79 satisfies Op.JumpByByteAt:
            x = r[code[pc + 6]] + code[pc + 8];
            if (x < 0 || x >= code[pc + 7]) break failing;
            if (((ram[r[b] + x] - r[a] - code[pc + 9]) & 0xfffff) < code[pc + 10]) break;
            pc = (pc + 11) | 0;
            continue;
          case 80 satisfies Op.JumpByIntAt:
            x = r[code[pc + 6]] + code[pc + 8];
            if (x < 0 || x >= code[pc + 7]) break failing;
            x = r[b] + (x << 1);
            y = ram[x] | ((ram[x + 1] << 24) >> 16);
            if (((y - r[a] - code[pc + 9]) & 0xfffff) < code[pc + 10]) break;
            pc = (pc + 11) | 0;
            continue;
          case 81 satisfies Op.Call:
          case 82 satisfies Op.CallPointer: {
            const entry =
              op === (81 satisfies Op.Call) ? b : r[b] < entries.length ? entries[r[b]] : 0;
            if (entry === 0) break failing;
            const first = code[entry - 3];
            const count = code[pc + 3];
            const next = pc + 5 + count;
            // A function's first register holds its frame's address while it runs, and else zero.
            const kept = r[first] === 0 ? 0 : code[next - 1] || code[entry - 2];
            x = r[stackPointer] - code[entry - 1];
            if (x < r[heapEnd] || top + kept + 3 > stackWords) break failing;
            if (kept === 0) {
              for (let i = 0; i < count; i++) r[first + 1 + i] = r[code[pc + 4 + i]];
            } else {
              for (let i = 0; i < kept; i++) stack[top + i] = r[first + i];
              for (let i = 0; i < count; i++) {
                y = code[pc + 4 + i];
                r[first + 1 + i] = y > first && y <= first + i ? stack[top + y - first] : r[y];
              }
              top += kept;
            }
            stack[top] = kept;
            stack[top + 1] = next;
            stack[top + 2] = a;
            top += 3;
            r[stackPointer] = x;
            r[first] = x;
            pc = entry;
            fuel = (fuel - cyclesAhead[pc]) | 0;
            allowance = (allowance - statementsAhead[pc]) | 0;
            if ((fuel | allowance) < 0) break running;
            continue;
          }
          case 83 satisfies Op.CallNative: {
            const next = (pc + 4 + code[pc + 3]) | 0;
            const leastFuel = steady[pc];
            x = pc + 4;
            while (x < next && steady[x] === r[code[x]]) x++;
            y = (fuel - steady[pc + 2]) | 0;
            if (x < next || leastFuel === 0 || y < leastFuel || at.unwatchedPolls <= 1) {
              exit = Exit.Handover;
              break running;
            }
            fuel = y;
            r[a] = steady[pc + 1];
            y = steady[pc + 3];
            if (y !== 0) loopStarts[0] = lastStatement - allowance - statementsAhead[next];
            at.unwatchedPolls -= at.unwatchedPasses > 0 ? 0 : y;
            pc = next;
            continue;
          }
          case 84 satisfies Op.FindMethod:
            x = r[b] + code[pc + 3];
            r[a] = x < methods.length ? methods[x] : 0;
            pc = (pc + 4) | 0;
            continue;
          case 85 satisfies Op.Return: {
            const first = code[b - 3];
            x = r[a];
            r[stackPointer] = r[first] + code[b - 1];
            top -= 3;
            const kept = stack[top];
            pc = stack[top + 1];
            y = stack[top + 2];
            top -= kept;
            r[first] = 0;
            for (let i = 0; i < kept; i++) r[first + i] = stack[top + i];
            r[y] = x;
            fuel = (fuel - cyclesAhead[pc]) | 0;
            allowance = (allowance - statementsAhead[pc]) | 0;
            if ((fuel | allowance) < 0) break running;
            continue;
          }
          case 86 satisfies Op.EnterLoop:
            loopStarts[a] = lastStatement - allowance;
            pc = (pc + 2) | 0;
            continue;
          case 87 satisfies Op.EndPass:
            loopStarts[0] = lastStatement - allowance;
            if (at.unwatchedPasses === 0) {
              exit = Exit.Handover;
              break running;
            }
            at.unwatchedPasses--;
            pc = (pc + 1) | 0;
            continue;
          default:
            exit = op > 0xff ? Exit.Paused : Exit.Handover;
            break running;
        }
        fuel = (fuel - code[pc + 4]) | 0;
        allowance = (allowance - code[pc + 5]) | 0;
        pc = code[pc + 3];
        if ((fuel | allowance) < 0) break running;
      }
      exit = Exit.Failed;
    }

    at.pc = pc;
    at.top = top;
    at.fuel = fuel;
    at.allowance = allowance;
    return exit;
  };
}
