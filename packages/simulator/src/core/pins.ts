import { BOARD_UID, pinRef } from "@uno/circuit/model";
import { ANALOG_MAX, analogValue, IO_REFS, SUPPLY_VOLTS } from "@uno/circuit/uno";
import { analogPin, type Call, cyclesAt, microsOf } from "@uno/simulator/board/board";
import { PIN_COUNT } from "@uno/simulator/board/chip-state";
import { notePinUse, updatePin, Wave } from "@uno/simulator/board/signals";
import type { CoreSection } from "@uno/simulator/core/section";
import { raiseHint } from "@uno/simulator/libraries/library";

const enum Mode {
  Input,
  Output,
  InputPullup,
}

const enum Reference {
  External = 0,
  Internal = 3,
}

const INTERNAL_VOLTS = 1.1;
const AREF = pinRef(BOARD_UID, "AREF");
const PWM_PINS = (1 << 3) | (1 << 5) | (1 << 6) | (1 << 9) | (1 << 10) | (1 << 11);
const SERVO_TIMER_PINS = [9, 10];

const enum Cost {
  PinMode = 62,
  Write = 68,
  Read = 58,
  /** What reading or writing costs more on a pin with a timer. */
  EndPwm = 14,
  StartPwm = 36,
  AnalogRead = 1682,
  /** The converter sets itself up in its first reading. */
  FirstAnalogRead = 1536,
}

const withBit = (bits: number, pin: number, isSet: boolean): number =>
  isSet ? bits | (1 << pin) : bits & ~(1 << pin);

/** Reading or writing a pin ends its PWM, but not a tone or a servo's pulses. */
function endPwm(call: Call, pin: number): boolean {
  if (!((PWM_PINS >> pin) & 1)) return false;
  call.cycles += Cost.EndPwm;
  const { waves } = call.host.chip;
  if (!(waves[pin] & Wave.Pwm)) return false;
  waves[pin] = 0;
  return true;
}

function commit(call: Call, pin: number): boolean {
  const { line } = call;
  notePinUse(call, pin, line);
  return updatePin(call, pin, line);
}

/** Each of these three is true if the pin changed. A pin that the Uno lacks is ignored. */
function pinMode(call: Call, pin: number, mode: Mode): boolean {
  call.cycles += Cost.PinMode;
  if (pin >= PIN_COUNT) return false;
  const { chip } = call.host;
  const isInput = mode === Mode.Input || mode === Mode.InputPullup;
  chip.outputs = withBit(chip.outputs, pin, !isInput);
  if (isInput) chip.port = withBit(chip.port, pin, mode === Mode.InputPullup);
  return commit(call, pin);
}

export function digitalWrite(call: Call, pin: number, level: number): boolean {
  call.cycles += Cost.Write;
  if (pin >= PIN_COUNT) return false;
  endPwm(call, pin);
  const { chip } = call.host;
  chip.port = withBit(chip.port, pin, level !== 0);
  return commit(call, pin);
}

/** Makes the pin an output that carries this wave. A wave of 0 ends the one that is there. */
export function setWave(call: Call, pin: number, wave: number): boolean {
  if (pin >= PIN_COUNT) return false;
  const { chip } = call.host;
  chip.outputs |= 1 << pin;
  chip.waves[pin] = wave;
  return commit(call, pin);
}

export function digitalRead(call: Call, pin: number): 0 | 1 {
  call.cycles += Cost.Read;
  if (pin >= PIN_COUNT) return 0;
  const { line } = call;
  notePinUse(call, pin, line);
  if (endPwm(call, pin)) updatePin(call, pin, line);
  return call.host.electronics.read(pin, microsOf(call));
}

/** Ends the PWM of pins whose timer is wanted for something else. */
export function stopPwm(call: Call, pins: number[]): void {
  for (const pin of pins) if (endPwm(call, pin)) updatePin(call, pin, call.line);
}

/** Pulses of this width, 50 times a second, or none for 0. Pins 9 and 10 lose their PWM. */
export function servoPulse(call: Call, pin: number, micros: number): boolean {
  const { chip } = call.host;
  if (chip.pwmLost === 0) stopPwm(call, SERVO_TIMER_PINS);
  for (const lost of SERVO_TIMER_PINS) chip.pwmLost |= 1 << lost;
  return setWave(call, pin, micros > 0 ? Wave.Servo + Math.round(micros) : 0);
}

function analogWrite(call: Call, pin: number, value: number): boolean {
  call.cycles += Cost.PinMode + Cost.StartPwm;
  if (pin >= PIN_COUNT) return false;
  const { chip } = call.host;
  chip.outputs |= 1 << pin;
  if (value === 0 || value === 255 || !((PWM_PINS >> pin) & 1)) {
    return digitalWrite(call, pin, value < 128 ? 0 : 1);
  }
  if (!((chip.pwmLost >> pin) & 1)) return setWave(call, pin, Wave.Pwm + (value & 255));
  raiseHint(call, { code: "servoTakesPwm", values: { pin }, pins: [IO_REFS[pin]] });
  return digitalWrite(call, pin, 0);
}

function observePin(call: Call, pin: number): void {
  call.observed(cyclesAt(call.host.electronics.steadyUntil(pin, microsOf(call))));
}

function analogRead(call: Call, channel: number): number {
  const pin = analogPin(channel);
  const { chip, electronics } = call.host;
  call.cycles += Cost.AnalogRead + (chip.hasConverted ? 0 : Cost.FirstAnalogRead);
  chip.hasConverted = true;
  if (pin >= PIN_COUNT) {
    call.resetGuard();
    return 0;
  }
  notePinUse(call, pin, call.line);
  const volts = electronics.readVolts(pin, microsOf(call));
  observePin(call, pin);
  if (chip.analogReference === Reference.Internal) return analogValue(volts, INTERNAL_VOLTS);
  const isExternal = chip.analogReference === Reference.External;
  // With nothing on AREF, its capacitor still holds the supply.
  const reference = (isExternal ? electronics.voltsAt(AREF) : null) ?? SUPPLY_VOLTS;
  return reference > 0 ? analogValue(volts, reference) : ANALOG_MAX;
}

export const PINS: CoreSection = {
  header: `
#define HIGH 0x1
#define LOW 0x0
#define INPUT 0x0
#define OUTPUT 0x1
#define INPUT_PULLUP 0x2
#define EXTERNAL 0
#define DEFAULT 1
#define INTERNAL 3
#define LED_BUILTIN 13
#define NUM_DIGITAL_PINS 20
#define NUM_ANALOG_INPUTS 6
#define NOT_A_PIN 0
#define analogInputToDigitalPin(p) ((p) < 6 ? (p) + 14 : -1)
#define digitalPinHasPWM(p) ((p) == 3 || (p) == 5 || (p) == 6 || ((p) >= 9 && (p) <= 11))
${[0, 1, 2, 3, 4, 5, 6, 7].map((n) => `#define PIN_A${n} (${14 + n})`).join("\n")}
${[0, 1, 2, 3, 4, 5, 6, 7].map((n) => `static const uint8_t A${n} = ${14 + n};`).join("\n")}
static const uint8_t SS = 10, MOSI = 11, MISO = 12, SCK = 13, SDA = 18, SCL = 19;

void pinMode(uint8_t pin, uint8_t mode);
void digitalWrite(uint8_t pin, uint8_t value);
int digitalRead(uint8_t pin);
int analogRead(uint8_t pin);
void analogReference(uint8_t mode);
void analogWrite(uint8_t pin, int value);
`,
  natives: {
    pinMode(call, pin, mode) {
      if (!pinMode(call, pin, mode)) call.unchanged();
    },
    digitalWrite(call, pin, level) {
      if (!digitalWrite(call, pin, level)) call.unchanged();
    },
    analogWrite(call, pin, value) {
      if (!analogWrite(call, pin, value)) call.unchanged();
    },
    digitalRead(call, pin) {
      const level = digitalRead(call, pin);
      if (pin < PIN_COUNT) observePin(call, pin);
      else call.resetGuard();
      return level;
    },
    analogRead,
    analogReference(call, mode) {
      call.host.chip.analogReference = mode & 3;
    },
  },
};
