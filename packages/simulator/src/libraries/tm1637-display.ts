import { IO_REFS } from "@uno/circuit/uno";
import { type Library, raiseHint, spend, wiredParts } from "@uno/simulator/libraries/library";
import { tm1637 } from "@uno/simulator/parts/displays/tm1637";

const DELAYS_PER_BYTE = 29;
const ON = 0x08;
/** Not a setting of the chip: setBrightness was never called, and so the display stays off. */
const NEVER_SET = 0x10;

export const tm1637Display: Library = {
  headers: {
    "TM1637Display.h": `
${["A", "B", "C", "D", "E", "F", "G", "DP"].map((name, bit) => `#define SEG_${name} ${1 << bit}`).join("\n")}
#define DEFAULT_BIT_DELAY 100

void __tm1637Show(uint8_t clock, uint8_t data, unsigned int bitDelay, uint8_t brightness,
  const uint8_t *segments, uint8_t length, uint8_t position);

const uint8_t __hexSegments[] = {
  0x3F, 0x06, 0x5B, 0x4F, 0x66, 0x6D, 0x7D, 0x07, 0x7F, 0x6F, 0x77, 0x7C, 0x39, 0x5E, 0x79, 0x71
};

class TM1637Display {
  uint8_t _clock, _data, _brightness;
  unsigned int _bitDelay;

  void show(uint16_t rest, uint8_t base, bool minus, uint8_t dots, bool zeros, uint8_t length, uint8_t pos) {
    uint8_t segments[4];
    length = min(length, 4);
    for (int i = length - 1; i >= 0; i--) {
      if (rest > 0 || i == length - 1 || (zeros && !minus)) {
        segments[i] = encodeDigit(rest % base);
      } else {
        segments[i] = minus ? SEG_G : 0;
        minus = false;
      }
      if (dots & 0x80 >> i) segments[i] |= SEG_DP;
      rest /= base;
    }
    setSegments(segments, length, pos);
  }

public:
  TM1637Display(uint8_t pinClk, uint8_t pinDIO, unsigned int bitDelay = DEFAULT_BIT_DELAY) {
    _clock = pinClk;
    _data = pinDIO;
    _bitDelay = bitDelay;
    _brightness = ${NEVER_SET};
    pinMode(_clock, INPUT);
    pinMode(_data, INPUT);
  }
  void setBrightness(uint8_t brightness, bool on = true) { _brightness = (brightness & 7) | (on ? ${ON} : 0); }
  void setSegments(const uint8_t segments[], uint8_t length = 4, uint8_t pos = 0) {
    __tm1637Show(_clock, _data, _bitDelay, _brightness, segments, length, pos);
  }
  void clear() {
    uint8_t blank[4] = {0};
    setSegments(blank);
  }
  void showNumberDec(int number, bool leadingZeros = false, uint8_t length = 4, uint8_t pos = 0) {
    showNumberDecEx(number, 0, leadingZeros, length, pos);
  }
  void showNumberDecEx(int number, uint8_t dots = 0, bool leadingZeros = false, uint8_t length = 4, uint8_t pos = 0) {
    show(abs(number), 10, number < 0, dots, leadingZeros, length, pos);
  }
  void showNumberHexEx(uint16_t number, uint8_t dots = 0, bool leadingZeros = false, uint8_t length = 4, uint8_t pos = 0) {
    show(number, 16, false, dots, leadingZeros, length, pos);
  }
  static uint8_t encodeDigit(uint8_t digit) { return __hexSegments[digit & 15]; }
};
`,
  },
  natives: {
    __tm1637Show(call, clock, data, bitDelay, brightness, segments, length, position) {
      for (const { state } of wiredParts(call, tm1637, { CLK: clock, DIO: data })) {
        const first = position & 3;
        for (let digit = first; digit < Math.min(4, first + length); digit++) {
          state.segments[digit] = call.memory.readByte(segments + digit - first);
        }
        state.on = (brightness & ON) !== 0;
        state.level = brightness & 7;
        if (brightness === NEVER_SET && state.segments.some((lit) => lit !== 0)) {
          raiseHint(call, { code: "tm1637Dark", pins: [IO_REFS[data]] });
        }
      }
      spend(call, (3 + length) * DELAYS_PER_BYTE * (bitDelay + 4));
    },
  },
};
