import type { Assembler, Label } from "@uno/sketch/codegen/assembler";
import type { InMemory, LinkedFunction, Linker, Location } from "@uno/sketch/codegen/linker";
import type { Variable } from "@uno/sketch/semantics/symbols";
import type { JumpTarget } from "@uno/sketch/semantics/typed-tree";
import { isWide, type Type } from "@uno/sketch/semantics/types";

/** Where `break` or `continue` goes, and how many clean-ups are still due there. */
export interface Exit {
  label: Label;
  cleanups: number;
}

/** One function while its code is written. Registers and stack bytes are handed out like a stack. */
export class Frame {
  readonly asm: Assembler;
  /** Holds the address of the function's stack bytes. Its other registers follow. */
  readonly first: number;
  next: number;
  end: number;
  usedBytes = 0;
  mostBytes = 0;
  /** Bytes of the variables in registers, which the board saves on its stack across calls. */
  registerBytes = 0;
  calls = 0;
  readonly locals = new Map<Variable, Location>();
  /** Each writes the code that ends the life of a variable or temporary. */
  readonly cleanups: (() => void)[] = [];
  readonly labels = new Map<JumpTarget, Exit>();
  /** Of the loops around the code that is being written, those that count upwards. */
  readonly counters: Variable[] = [];
  breakTo: Exit | null = null;
  continueTo: Exit | null = null;
  /** Where `return` goes while a function is written into this one. */
  inlined: { result: number; exit: Exit } | null = null;
  /** Within a `switch`, a jump may pass over a declaration. */
  switches = 0;
  /** What "previous" stands for in the assignment being written. */
  previous = 0;
  /** Holds the address at which the caller wants the object that is returned. */
  resultAddress = 0;
  /** A local object that is made at that address to begin with. */
  result: Variable | undefined;

  constructor(
    readonly linker: Linker,
    readonly linked: LinkedFunction,
  ) {
    this.asm = linker.asm;
    this.first = linker.nextRegister;
    this.next = this.first + 1;
    this.end = this.next;
  }

  register(type?: Type): number {
    const register = this.next;
    this.next += type && isWide(type) ? 2 : 1;
    this.end = Math.max(this.end, this.next);
    return register;
  }

  memory(size: number): InMemory {
    const offset = this.usedBytes;
    this.usedBytes += size;
    this.mostBytes = Math.max(this.mostBytes, this.usedBytes);
    return { kind: "memory", base: this.first, offset };
  }

  /** Writes the clean-ups above that count, for a jump that leaves their scope. */
  unwind(count: number): void {
    const { next } = this;
    for (let i = this.cleanups.length - 1; i >= count; i--) {
      this.cleanups[i]();
      this.next = next;
    }
  }

  /** Whatever `write` makes lives only until it is done. */
  scoped(write: () => void): void {
    const { next, usedBytes } = this;
    const count = this.cleanups.length;
    write();
    this.unwind(count);
    this.cleanups.length = count;
    this.next = next;
    this.usedBytes = usedBytes;
  }
}
