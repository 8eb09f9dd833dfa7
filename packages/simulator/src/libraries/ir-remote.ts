import { IO_REFS } from "@uno/circuit/uno";
import { type Call, cyclesAt, microsOf } from "@uno/simulator/board/board";
import { NEVER, NO_PIN } from "@uno/simulator/board/chip-state";
import { Wave } from "@uno/simulator/board/signals";
import {
  type Library,
  libraryState,
  raiseHint,
  wiredParts,
} from "@uno/simulator/libraries/library";
import { irReceiver } from "@uno/simulator/parts/data/ir-receiver";
import { necBits, necTimings, REMOTE_KEYS, REPEAT_MICROS } from "@uno/simulator/parts/data/remote";

const NOTHING = -1;
const REPEAT = 0x100;
/** The pins whose PWM runs on the timer that the library takes. */
const TIMER_PINS = [3, 11];

/** In the library's order, since a sketch may print their numbers. */
const PROTOCOLS = `
  UNKNOWN, PULSE_WIDTH, PULSE_DISTANCE, APPLE, DENON, JVC, LG, NEC, NEC2, ONKYO, PANASONIC, KASEIKYO,
  RC5 = 16, RC6, SAMSUNG = 19, SHARP = 22, SONY, WHYNTER = 28`;

const HEADER = `
#define VERSION_IRREMOTE "4.7.1"
#define REPEAT 0xFFFFFFFF
#define ENABLE_LED_FEEDBACK true
#define DISABLE_LED_FEEDBACK false
#define USE_DEFAULT_FEEDBACK_LED_PIN 0xFF
#define IRDATA_FLAGS_EMPTY 0x00
#define IRDATA_FLAGS_IS_REPEAT 0x01
#define IRDATA_FLAGS_IS_AUTO_REPEAT 0x02
#define IRDATA_FLAGS_PARITY_FAILED 0x04
#define IRDATA_FLAGS_WAS_OVERFLOW 0x40

enum decode_type_t { ${PROTOCOLS} };
typedef uint32_t IRRawDataType;

struct IRData {
  decode_type_t protocol;
  uint16_t address, command, extra;
  IRRawDataType decodedRawData;
  uint16_t numberOfBits;
  uint8_t flags;
};

struct decode_results {
  decode_type_t decode_type;
  uint16_t address;
  uint32_t value;
  uint8_t bits;
  bool isRepeat, overflow;
};

void __irListen(bool on);
int __irFrame(uint8_t input);
uint32_t __necBits(uint8_t command);
uint16_t __necTiming(uint8_t command, bool repeat, uint8_t index);

const __FlashStringHelper *getProtocolString(decode_type_t protocol) {
  return protocol == NEC ? F("NEC") : F("UNKNOWN");
}
void printActiveIRProtocols(Print *out) { out->print(F("NEC/NEC2/Onkyo/Apple, ")); }

class IRrecv {
  uint8_t _input;

  bool isRepeat() { return decodedIRData.flags & IRDATA_FLAGS_IS_REPEAT; }
  void printHex(Print *out, const __FlashStringHelper *name, uint32_t value) {
    out->print(name);
    out->print(value, HEX);
  }

public:
  IRData decodedIRData;

  IRrecv() {}
  IRrecv(uint8_t pin, uint8_t feedbackPin = 0) { _input = pin; }
  void begin(uint8_t pin, bool feedback = false, uint8_t feedbackPin = USE_DEFAULT_FEEDBACK_LED_PIN) {
    _input = pin;
    start();
  }
  void setReceivePin(uint8_t pin) { _input = pin; }
  void start() { pinMode(_input, INPUT); resume(); }
  void enableIRIn() { start(); }
  void restartTimer() { resume(); }
  void resume() { __irListen(true); }
  void stop() { __irListen(false); }
  void stopTimer() { stop(); }
  void disableIRIn() { stop(); }
  void end() { stop(); }
  void blink13(bool feedback) {}
  bool isIdle() { return digitalRead(_input) == HIGH; }
  bool available() { return __irFrame(_input) != ${NOTHING}; }
  IRData *read() { return decode() ? &decodedIRData : NULL; }

  bool decode() {
    int frame = __irFrame(_input);
    if (frame == ${NOTHING}) return false;
    bool repeat = frame & ${REPEAT};
    decodedIRData.protocol = NEC;
    decodedIRData.address = 0;
    decodedIRData.command = lowByte(frame);
    decodedIRData.decodedRawData = repeat ? 0 : __necBits(frame);
    decodedIRData.numberOfBits = repeat ? 0 : 32;
    decodedIRData.flags = repeat ? IRDATA_FLAGS_IS_REPEAT : IRDATA_FLAGS_EMPTY;
    return true;
  }
  // The way of version 2, which counts the first bit as the highest.
  bool decode(decode_results *results) {
    if (!decode()) return false;
    results->decode_type = NEC;
    results->bits = decodedIRData.numberOfBits;
    results->isRepeat = isRepeat();
    results->value = 0xFFFFFFFF;
    for (uint8_t i = 0; i < results->bits; i++) {
      results->value = results->value << 1 | (decodedIRData.decodedRawData >> i & 1);
    }
    return true;
  }

  const __FlashStringHelper *getProtocolString() { return ::getProtocolString(decodedIRData.protocol); }
  bool printIRResultShort(Print *out, bool checkGaps = true) {
    printHex(out, F("Protocol=NEC Address=0x0, Command=0x"), decodedIRData.command);
    if (!isRepeat()) printHex(out, F(", Raw-Data=0x"), decodedIRData.decodedRawData);
    out->println(isRepeat() ? F(", Repeat") : F(", 32 bits, LSB first"));
    return false;
  }
  void printIRResultMinimal(Print *out) {
    printHex(out, F("P=7 A=0x0 C=0x"), decodedIRData.command);
    printHex(out, F(" Raw=0x"), decodedIRData.decodedRawData);
    if (isRepeat()) out->print(F(" R"));
  }
  void printIRSendUsage(Print *out) {
    if (isRepeat()) return;
    printHex(out, F("Send with: IrSender.sendNEC(0x0, 0x"), decodedIRData.command);
    out->println(F(", <numberOfRepeats>);"));
  }
  void printIRResultRawFormatted(Print *out, bool inMicros = true) {
    uint16_t micros;
    for (uint8_t i = 0; (micros = __necTiming(decodedIRData.command, isRepeat(), i)) > 0; i++) {
      out->print(i % 2 ? F(",-") : F(" +"));
      out->print(inMicros ? micros : micros / 50);
    }
    out->println();
  }
};

IRrecv IrReceiver;
`;

/** The receiver holds the first frame that starts after this time, until it is resumed. */
const listening = (call: Call): { since: number } =>
  libraryState(call, "IRremote", () => ({ since: NEVER }));

function warnOfSharedTimer(call: Call): void {
  const { tonePin, waves } = call.host.chip;
  const pin = tonePin === NO_PIN ? TIMER_PINS.find((each) => waves[each] & Wave.Pwm) : tonePin;
  if (pin !== undefined)
    raiseHint(call, { code: "irSharesTimer", values: { pin }, pins: [IO_REFS[pin]] });
}

export const irRemote: Library = {
  headers: { "IRremote.hpp": HEADER, "IRremote.h": "#include <IRremote.hpp>" },
  natives: {
    __irListen(call, on) {
      listening(call).since = on ? microsOf(call) : NEVER;
    },
    /** The frame's command, plus REPEAT if the key is only being held. */
    __irFrame(call, pin) {
      const [receiver] = wiredParts(call, irReceiver, { OUT: pin });
      const { since } = listening(call);
      call.observed(cyclesAt(call.host.electronics.nextEventAt));
      if (since !== NEVER) warnOfSharedTimer(call);
      for (const { key, startedAt, frames } of receiver?.state.presses ?? []) {
        const first = Math.max(0, Math.ceil((since - startedAt) / REPEAT_MICROS));
        if (first < frames) return REMOTE_KEYS[key].command + (first > 0 ? REPEAT : 0);
      }
      return NOTHING;
    },
    __necBits: (_call, command) => necBits(command),
    __necTiming: (_call, command, repeat, index) =>
      Math.round(necTimings(command, repeat !== 0)[index] ?? 0),
  },
};
