import { type Call, cyclesAt, microsOf } from "@uno/simulator/board/board";
import { NEVER, NO_PIN, PIN_COUNT } from "@uno/simulator/board/chip-state";
import { notePinUse, updatePin, Wave } from "@uno/simulator/board/signals";
import { digitalRead, digitalWrite, setWave, stopPwm } from "@uno/simulator/core/pins";
import type { CoreSection } from "@uno/simulator/core/section";
import { TICK_OVERHEAD } from "@uno/simulator/core/time";
import { CYCLES_PER_MICROSECOND, CYCLES_PER_MILLISECOND } from "@uno/sketch/machine/native";

const LSB_FIRST = 0;
const TONE_TIMER_PINS = [3, 11];

const enum Cost {
  Tone = 900,
  ToneLength = 1300,
  PulseIn = 90,
  ShiftedBit = 21,
}

/** There is one timer for tones: while a pin has it, tones for other pins are ignored. */
function tone(call: Call, pin: number, hertz: number, millis: number): void {
  const { chip } = call.host;
  call.cycles += Cost.Tone + (millis > 0 ? Cost.ToneLength : 0);
  if (pin >= PIN_COUNT || (chip.tonePin !== NO_PIN && chip.tonePin !== pin)) return;
  if (chip.tonePin === NO_PIN) stopPwm(call, TONE_TIMER_PINS);
  const endsAt = millis > 0 ? call.cycles + millis * CYCLES_PER_MILLISECOND : NEVER;
  const changed = setWave(call, pin, hertz > 0 ? Wave.Tone + hertz : 0);
  if (!changed && chip.tonePin === pin && chip.toneEndsAt === endsAt) call.unchanged();
  chip.tonePin = pin;
  chip.toneEndsAt = endsAt;
  call.stopAt(endsAt);
}

/** Leaves the pin LOW. It takes no time, since it may happen in the middle of a delay. */
export function endTone(call: Call, line: number): void {
  const { chip } = call.host;
  const pin = chip.tonePin;
  chip.tonePin = NO_PIN;
  chip.toneEndsAt = NEVER;
  chip.waves[pin] = 0;
  chip.port &= ~(1 << pin);
  updatePin(call, pin, line);
}

const enum Phase {
  Start,
  EarlierPulse,
  Gap,
  Pulse,
}

/**
 * Waits for a whole pulse. The timeout is a number of loops, which take `waitCycles` each before
 * the pulse and `pulseCycles` during it.
 */
const pulseReader =
  (waitCycles: number, pulseCycles: number) =>
  (call: Call, pin: number, level: number, timeout: number): number => {
    const { chip, electronics } = call.host;
    const { pulse } = chip;
    if (call.progress === Phase.Start) {
      call.cycles += Cost.PulseIn;
      call.progress = Phase.EarlierPulse;
      pulse.since = call.cycles;
      pulse.loops = timeout;
      if (pin < PIN_COUNT) notePinUse(call, pin, call.line);
    }
    call.resetGuard();
    const now = microsOf(call);
    const sensed = pin < PIN_COUNT ? electronics.read(pin, now) : 0;
    // A floating pin's noise is no pulse.
    const isDriven = pin < PIN_COUNT && !((electronics.floating >> pin) & 1);
    const isInPulse = isDriven && sensed === (level ? 1 : 0);
    const loopCycles = () => (call.progress === Phase.Pulse ? pulseCycles : waitCycles);
    const loops = (call.cycles - pulse.since) / loopCycles();
    if (loops >= pulse.loops) return 0;
    if (isInPulse === (call.progress === Phase.Gap)) {
      if (call.progress === Phase.Pulse) return Math.max(1, Math.round(loops));
      call.progress++;
      pulse.since = call.cycles;
      pulse.loops -= loops;
    }
    const changesAt = isDriven ? electronics.steadyUntil(pin, now) : electronics.nextEventAt;
    const endsAt = Math.ceil(pulse.since + pulse.loops * loopCycles());
    call.retryAt(Math.max(call.cycles + 1, Math.min(endsAt, cyclesAt(changesAt))));
    return 0;
  };

const bitAt = (order: number, index: number): number => (order === LSB_FIRST ? index : 7 - index);

export const PULSES: CoreSection = {
  header: `
#define LSBFIRST 0
#define MSBFIRST 1

void tone(uint8_t pin, unsigned int frequency, unsigned long duration = 0);
void noTone(uint8_t pin);
unsigned long pulseIn(uint8_t pin, uint8_t level, unsigned long timeout = 1000000L);
unsigned long pulseInLong(uint8_t pin, uint8_t level, unsigned long timeout = 1000000L);
void shiftOut(uint8_t dataPin, uint8_t clockPin, uint8_t bitOrder, uint8_t value);
uint8_t shiftIn(uint8_t dataPin, uint8_t clockPin, uint8_t bitOrder);
`,
  natives: {
    tone,
    noTone(call, pin) {
      const wasPlaying = call.host.chip.tonePin === pin;
      if (wasPlaying) endTone(call, call.line);
      if (!digitalWrite(call, pin, 0) && !wasPlaying) call.unchanged();
    },
    // The core's loops before the pulse are shorter than it reckons, so it gives up early.
    pulseIn: pulseReader(11 * TICK_OVERHEAD, CYCLES_PER_MICROSECOND * TICK_OVERHEAD),
    pulseInLong: pulseReader(CYCLES_PER_MICROSECOND, CYCLES_PER_MICROSECOND),
    shiftOut(call, dataPin, clockPin, order, value) {
      for (let index = 0; index < 8; index++) {
        call.cycles += Cost.ShiftedBit;
        digitalWrite(call, dataPin, (value >> bitAt(order, index)) & 1);
        digitalWrite(call, clockPin, 1);
        digitalWrite(call, clockPin, 0);
      }
    },
    shiftIn(call, dataPin, clockPin, order) {
      let value = 0;
      for (let index = 0; index < 8; index++) {
        call.cycles += Cost.ShiftedBit;
        digitalWrite(call, clockPin, 1);
        value |= digitalRead(call, dataPin) << bitAt(order, index);
        digitalWrite(call, clockPin, 0);
      }
      call.resetGuard();
      return value;
    },
  },
};
