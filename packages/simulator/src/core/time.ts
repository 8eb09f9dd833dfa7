import type { Call } from "@uno/simulator/board/board";
import { NEVER } from "@uno/simulator/board/chip-state";
import type { CoreSection } from "@uno/simulator/core/section";
import { CYCLES_PER_MILLISECOND } from "@uno/sketch/machine/native";

/** The timer behind millis() counts in steps of 4 microseconds, and ticks every 256 steps. */
const STEP_CYCLES = 64;
const TICK_CYCLES = STEP_CYCLES * 256;

/** Whatever counts cycles takes this much longer, because each tick interrupts it. */
export const TICK_OVERHEAD = 1.006;

const enum Cost {
  Millis = 8,
  Micros = 46,
  Delay = 58,
  DelayPass = 100,
}

const timerAt = (call: Call, cycles: number): number =>
  Math.max(0, cycles - call.host.chip.timerStart);

const ticksAt = (call: Call, cycles: number): number =>
  Math.floor(timerAt(call, cycles) / TICK_CYCLES);

/** With interrupts off, one tick is remembered and the rest are lost. */
export function releaseTimer(call: Call): void {
  const { chip } = call.host;
  if (chip.timerHeldAt === NEVER) return;
  const missed = ticksAt(call, call.cycles) - ticksAt(call, chip.timerHeldAt);
  if (missed > 1) chip.timerStart += (missed - 1) * TICK_CYCLES;
  chip.timerHeldAt = NEVER;
}

export const TIME: CoreSection = {
  header: `
#define F_CPU 16000000L
#define clockCyclesPerMicrosecond() (F_CPU / 1000000L)
#define clockCyclesToMicroseconds(a) ((a) / clockCyclesPerMicrosecond())
#define microsecondsToClockCycles(a) ((a) * clockCyclesPerMicrosecond())

unsigned long millis();
unsigned long micros();
void delay(unsigned long ms);
void delayMicroseconds(unsigned int us);
void exit(int code) {
  for (int source = 0; source < 2; source++) detachInterrupt(source);
  while (true) yield();
}
`,
  natives: {
    millis(call) {
      call.cycles += Cost.Millis;
      const { timerStart, timerHeldAt } = call.host.chip;
      const isHeld = timerHeldAt !== NEVER;
      const ticks = ticksAt(call, isHeld ? timerHeldAt : call.cycles);
      call.observed(isHeld ? NEVER : timerStart + (ticks + 1) * TICK_CYCLES);
      // A tick is 1.024 ms, so now and then a number is left out.
      return Math.floor((ticks * TICK_CYCLES) / CYCLES_PER_MILLISECOND);
    },
    micros(call) {
      call.cycles += Cost.Micros;
      call.resetGuard();
      return Math.floor(timerAt(call, call.cycles) / STEP_CYCLES) * 4;
    },
    delay(call, millis) {
      let cycles = millis * CYCLES_PER_MILLISECOND;
      // With interrupts off, time seems to jump back at the second tick, and the delay rushes through.
      if (!call.interruptsEnabled) cycles = Math.min(cycles, TICK_CYCLES + millis * Cost.DelayPass);
      call.sleepUntil(call.cycles + Cost.Delay + cycles);
    },
    delayMicroseconds(call, micros) {
      // The core counts loops of four cycles in 16 bits, so more than 16383 wraps around.
      const cycles = micros < 2 ? 0 : ((micros * 4 - 5) & 0xffff) * 4;
      const stretch = call.interruptsEnabled ? TICK_OVERHEAD : 1;
      call.sleepUntil(call.cycles + Math.round(cycles * stretch));
    },
  },
};
