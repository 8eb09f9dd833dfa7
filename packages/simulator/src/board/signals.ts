import { type Call, cyclesAt, microsOf } from "@uno/simulator/board/board";
import { Drive } from "@uno/simulator/electronics/electronics";

/** A signal is a `Drive`, or one of these plus its duty, pitch or pulse width. */
export const enum Wave {
  Pwm = 0x10000,
  Tone = 0x20000,
  Servo = 0x40000,
}

const AMOUNT = 0xffff;
const SERVO_PERIOD_MICROS = 20_000;

function dutyOf(signal: number): number {
  if (signal < Wave.Pwm) return signal === Drive.High ? 255 : 0;
  if (signal & Wave.Pwm) return signal & AMOUNT;
  return signal & Wave.Tone ? 128 : Math.round(((signal & AMOUNT) * 255) / SERVO_PERIOD_MICROS);
}

/** Brings the electronics level with a pin's registers. True if the pin's signal changed. */
export function updatePin(call: Call, pin: number, line: number): boolean {
  const { chip, electronics, log } = call.host;
  const isOutput = (chip.outputs >> pin) & 1;
  const bit = (chip.port >> pin) & 1;
  const signal = isOutput ? chip.waves[pin] || Drive.Low + bit : Drive.Input + bit;
  const changed = signal !== chip.signals[pin];
  if (!changed && line === chip.lines[pin]) return false;
  chip.signals[pin] = signal;
  chip.lines[pin] = line;
  call.touched();

  const now = microsOf(call);
  if (signal < Wave.Pwm) electronics.drive(pin, signal, now, line);
  else if (signal & Wave.Pwm) electronics.pwm(pin, (signal & AMOUNT) / 255, now, line);
  else if (signal & Wave.Tone) electronics.tone(pin, signal & AMOUNT, now, line);
  else electronics.pulse(pin, signal & AMOUNT, now, line);
  if (!changed) return false;

  if (log && isOutput) log.pinChanged(pin, Math.round(now) / 1000, dutyOf(signal));
  if (signal >= Wave.Pwm && (chip.handlers[0] || chip.handlers[1])) {
    chip.watchAt = call.cycles;
    call.stopAt(call.cycles);
  }
  // The run returns when a part next acts by itself, or at once if one is in danger.
  call.stopAt(electronics.fault ? call.cycles : cyclesAt(electronics.nextEventAt));
  return true;
}

/** Remembers the pin for the chip beside the line, if the line does not name it. */
export function notePinUse(call: Call, pin: number, line: number): void {
  const { host } = call;
  const calls = host.pinCalls[line];
  if (calls === undefined || calls.unknown === 0) return;
  const { usedPins } = host.chip;
  if (usedPins[line] === undefined) usedPins[line] = [];
  const used = usedPins[line];
  if (calls.unknown === 1 && calls.named.length === 0) used[0] = pin;
  else if (!used.includes(pin) && !calls.named.includes(pin)) {
    if (used.length === calls.unknown) used.shift();
    used.push(pin);
    call.touched();
  }
}
