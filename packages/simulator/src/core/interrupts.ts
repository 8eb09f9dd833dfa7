import { type Call, cyclesAt, microsOf } from "@uno/simulator/board/board";
import { NEVER } from "@uno/simulator/board/chip-state";
import type { CoreSection } from "@uno/simulator/core/section";
import { releaseTimer } from "@uno/simulator/core/time";

const enum Trigger {
  Low,
  Change,
  Falling,
  Rising,
}

/** Interrupt 0 listens to pin 2, and interrupt 1 to pin 3. */
const FIRST_PIN = 2;
const SOURCES = 2;
/** A LOW level calls its handler again and again, about this often. */
const REPEAT_CYCLES = 160;

/** A loop may be waiting for what a handler does, and then it is not stuck. */
export const awaitsInterrupt = (call: Call): boolean =>
  call.interruptsEnabled && call.host.chip.handlers.some((handler) => handler !== 0);

export function onPinEdge(call: Call, pin: number, level: 0 | 1): void {
  const source = pin - FIRST_PIN;
  if (source < 0 || source >= SOURCES) return;
  const { chip } = call.host;
  const handler = chip.handlers[source];
  if (handler === 0) return;
  const trigger = chip.triggers[source];
  if (trigger === Trigger.Low) watchNow(call);
  else if (trigger === Trigger.Change || level === trigger - Trigger.Falling) {
    call.interrupt(source, handler);
  }
}

function watchNow(call: Call): void {
  call.host.chip.watchAt = call.cycles;
  call.stopAt(call.cycles);
}

/** Covers what reports no edge: a LOW that lasts, and a PWM signal or tone wired to the pin. */
export function watchInterruptPins(call: Call): void {
  const { chip, electronics } = call.host;
  const now = microsOf(call);
  chip.watchAt = NEVER;
  for (let source = 0; source < SOURCES; source++) {
    const pin = FIRST_PIN + source;
    const handler = chip.handlers[source];
    if (handler === 0 || (electronics.floating >> pin) & 1) continue;
    const level = electronics.read(pin, now);
    const changesAt = cyclesAt(electronics.steadyUntil(pin, now));
    const isWaving = changesAt < cyclesAt(electronics.nextEventAt);
    if (chip.triggers[source] === Trigger.Low && level === 0) {
      call.interrupt(source, handler);
      chip.watchAt = call.cycles + REPEAT_CYCLES;
    } else if (isWaving) {
      if (level !== chip.waveLevels[source]) onPinEdge(call, pin, level);
      chip.watchAt = Math.min(chip.watchAt, Math.max(changesAt, call.cycles + 1));
    }
    chip.waveLevels[source] = level;
  }
}

export const INTERRUPTS: CoreSection = {
  header: `
#define CHANGE 1
#define FALLING 2
#define RISING 3
#define NOT_AN_INTERRUPT -1
#define INT0 0
#define INT1 1
#define digitalPinToInterrupt(p) ((p) == 2 ? 0 : (p) == 3 ? 1 : NOT_AN_INTERRUPT)
#define interrupts() sei()
#define noInterrupts() cli()

void sei();
void cli();
void attachInterrupt(uint8_t interrupt, void (*handler)(), int mode);
void detachInterrupt(uint8_t interrupt);
`,
  natives: {
    attachInterrupt(call, source, handler, trigger) {
      call.cycles += 30;
      if (source >= SOURCES) return;
      const { chip, electronics } = call.host;
      chip.handlers[source] = handler;
      chip.triggers[source] = trigger & 3;
      chip.waveLevels[source] = electronics.read(FIRST_PIN + source, microsOf(call));
      watchNow(call);
    },
    detachInterrupt(call, source) {
      call.cycles += 15;
      if (source >= SOURCES) return;
      call.host.chip.handlers[source] = 0;
      call.cancelInterrupt(source);
    },
    cli(call) {
      const { chip } = call.host;
      call.interruptsEnabled = false;
      chip.timerHeldAt = Math.min(chip.timerHeldAt, call.cycles++);
    },
    sei(call) {
      call.interruptsEnabled = true;
      call.cycles++;
      releaseTimer(call);
    },
  },
};
