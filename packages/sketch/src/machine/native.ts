import type { Message } from "@uno/sketch/diagnostic";

/** All of the machine's times are in cycles of the Uno's 16 MHz clock. */
export const CYCLES_PER_MICROSECOND = 16;
export const CYCLES_PER_MILLISECOND = 16_000;

/**
 * The body of a function that a header declares without one. It is found by its name, such as
 * "delay", "Servo::attach" or "Servo::Servo"; "Servo::attach/3" picks the overload with three
 * parameters, and "Servo::write(float)" the one with those types.
 *
 * Arguments arrive as their true values. A method gets the object's address first. Pointers,
 * references and objects are addresses. A parameter of type `__object` takes any variable, as
 * its address plus 65536 times its size. The result is wrapped to the declared type.
 */
export type Native<Host> = (
  call: NativeCall<Host>,
  ...args: number[]
  // biome-ignore lint/suspicious/noConfusingVoidType: most natives return nothing
) => number | boolean | void;

export type Natives<Host> = Record<string, Native<Host>>;

/** The sketch's memory. Text is a string with one byte in each character. */
export interface Memory {
  /** Reads from RAM and from flash alike. */
  readByte(address: number): number;
  /** Unsigned and low byte first. */
  readInteger(address: number, size: 1 | 2 | 4): number;
  readBytes(address: number, length: number): string;
  /** Up to the closing zero. */
  readText(address: number): string;
  /** The text of a `String` object. */
  readString(address: number): string;
  writeByte(address: number, value: number): void;
  writeInteger(address: number, size: 1 | 2 | 4, value: number): void;
  /** Adds the closing zero. */
  writeText(address: number, text: string): void;
  /** Replaces the text of a `String` object. False where the heap has no room for it. */
  writeString(address: number, text: string): boolean;
}

/** The machine as a native function sees it. */
export interface NativeCall<Host> {
  readonly host: Host;
  readonly memory: Memory;
  /** Now. Add to it what the call costs on the board. */
  cycles: number;
  /** The line of the sketch that led to this call. */
  readonly line: number;
  /** When this call was first tried: before `cycles` only after `retryAt`. */
  readonly startedAt: number;
  /** Zero on the first try, and kept from one try to the next. */
  progress: number;
  /** While false, handlers wait in the queue. It is false within a handler. */
  interruptsEnabled: boolean;
  /** The call returns at that time. Handlers run meanwhile. Also resets the loop guard. */
  sleepUntil(cycles: number): void;
  /** The same call is made again at that time, or on `wake()`. Also resets the loop guard. */
  retryAt(cycles: number): void;
  /**
   * Says that the call only read the outside world, and would give the same answer before that
   * time. It resets the loop guard. A pass of polling that leaves the sketch's variables as they
   * were, and whose calls all say this or `unchanged()`, is skipped ahead in whole passes, so
   * that time and statement counts stay exact. Each `run` forgets what was said before it.
   */
  observed(validUntil: number): void;
  /** Says that the call changed nothing outside the machine, like writing HIGH to a HIGH pin. */
  unchanged(): void;
  /**
   * A call that says `observed` or `unchanged` may be repeated without being made. Say this on
   * changing something too slight to end a skip, which such a call would change back.
   */
  touched(): void;
  /** Resets the loop guard, and says nothing else. */
  resetGuard(): void;
  /** Brings forward the time at which the current `run` returns. */
  stopAt(cycles: number): void;
  /** Queues a handler (a function pointer), once for each source. The lowest source goes first. */
  interrupt(source: number, handler: number): void;
  /** Takes that source's handler out of the queue. */
  cancelInterrupt(source: number): void;
  /** Halts the sketch on the calling line. */
  fault(message: Message): never;
}
