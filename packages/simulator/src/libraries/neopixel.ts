import { type Library, spend, wiredParts } from "@uno/simulator/libraries/library";
import { colourOfHsv, gamma8, gamma32, sine8 } from "@uno/simulator/libraries/neopixel-colours";
import type { Part } from "@uno/simulator/parts/definition";
import { neopixelRing, RING_PIXELS, type RingView } from "@uno/simulator/parts/light/neopixel-ring";

const BYTE_MICROS = 10;
const LATCH_MICROS = 300;
const HSV_CYCLES = 150;

const orders = (letters: string): string[] =>
  letters.length === 1
    ? [letters]
    : [...letters].flatMap((first) =>
        orders(letters.replace(first, "")).map((rest) => first + rest),
      );

/** Two bits each for the place of W, R, G and B in a pixel. Without white, W repeats R. */
function defineOrder(order: string): string {
  const places = [order.includes("W") ? "W" : "R", "R", "G", "B"].map((letter) =>
    order.indexOf(letter),
  );
  return `#define NEO_${order} ${places.reduce((code, place) => code * 4 + place)}`;
}

/** Each LED keeps the first three bytes that reach it, as green, red and blue, and passes on the rest. */
function receive(rings: Part<RingView>[], bytes: string): void {
  const count = Math.min(RING_PIXELS, Math.floor(bytes.length / 3));
  if (count === 0 || rings.length === 0) return;
  for (let pixel = 0; pixel < count; pixel++) {
    const at = pixel * 3;
    const colour =
      (bytes.charCodeAt(at + 1) << 16) | (bytes.charCodeAt(at) << 8) | bytes.charCodeAt(at + 2);
    for (const ring of rings) ring.state.pixels[pixel] = colour;
  }
  const rest = bytes.slice(RING_PIXELS * 3);
  if (rest) receive([...new Set(rings.flatMap((ring) => ring.chained("DO", "DI")))], rest);
}

/** The colours live in the sketch's heap, so a strip too long for 2 KB stays dark, as on the Uno. */
export const neopixel: Library = {
  headers: {
    // Every example of the library includes it, but uses it only on other boards.
    "avr/power.h": "",
    "Adafruit_NeoPixel.h": `
${[...orders("RGB"), ...orders("RGBW")].map(defineOrder).join("\n")}
#define NEO_KHZ800 0x0000
#define NEO_KHZ400 0x0100
typedef uint16_t neoPixelType;

void __pixelsSend(int16_t pin, const uint8_t *bytes, uint16_t count);

class Adafruit_NeoPixel {
  uint8_t *_bytes;
  uint16_t _count, _scale;
  int16_t _pin;
  uint8_t _red, _green, _blue, _white, _size;
  bool _begun;

  void start(uint16_t n, int16_t pin, neoPixelType type) {
    _bytes = NULL;
    _count = _size = 0;
    _scale = 256;
    _pin = pin;
    _begun = false;
    updateType(type);
    updateLength(n);
  }
  uint32_t undimmed(uint8_t level) const { return ((uint32_t)level << 8) / _scale; }

public:
  Adafruit_NeoPixel(uint16_t n, int16_t pin = 6, neoPixelType type = NEO_GRB + NEO_KHZ800) {
    start(n, pin, type);
  }
  Adafruit_NeoPixel() { start(0, -1, NEO_GRB); }
  ~Adafruit_NeoPixel() { free(_bytes); }

  bool begin() {
    _begun = _pin >= 0;
    if (_begun) {
      pinMode(_pin, OUTPUT);
      digitalWrite(_pin, LOW);
    }
    return _begun;
  }
  void show() { __pixelsSend(_pin, _bytes, _begun ? _count * _size : 0); }
  bool canShow() { return true; }
  void setPin(int16_t pin) {
    if (_begun) pinMode(_pin, INPUT);
    _pin = pin;
    if (_begun) begin();
  }
  void updateLength(uint16_t n) {
    free(_bytes);
    _bytes = n > 0 && n < 1024 ? (uint8_t *)malloc(n * _size) : NULL;
    _count = _bytes ? n : 0;
    clear();
  }
  void updateType(neoPixelType type) {
    uint8_t before = _size;
    _white = type >> 6 & 3;
    _red = type >> 4 & 3;
    _green = type >> 2 & 3;
    _blue = type & 3;
    _size = _white == _red ? 3 : 4;
    if (_size != before) updateLength(_count);
  }
  void setPixelColor(uint16_t n, uint8_t r, uint8_t g, uint8_t b, uint8_t w = 0) {
    if (n >= _count) return;
    uint8_t *pixel = _bytes + n * _size;
    pixel[_white] = w * _scale >> 8;
    pixel[_red] = r * _scale >> 8;
    pixel[_green] = g * _scale >> 8;
    pixel[_blue] = b * _scale >> 8;
  }
  void setPixelColor(uint16_t n, uint32_t c) { setPixelColor(n, c >> 16, c >> 8, c, c >> 24); }
  uint32_t getPixelColor(uint16_t n) const {
    if (n >= _count) return 0;
    uint8_t *pixel = _bytes + n * _size;
    uint32_t white = _size == 4 ? undimmed(pixel[_white]) << 24 : 0;
    return white | undimmed(pixel[_red]) << 16 | undimmed(pixel[_green]) << 8 | undimmed(pixel[_blue]);
  }
  void fill(uint32_t c = 0, uint16_t first = 0, uint16_t count = 0) {
    for (uint16_t n = first; n < _count && (count == 0 || n - first < count); n++) setPixelColor(n, c);
  }
  void clear() { if (_bytes) memset(_bytes, 0, _count * _size); }
  void setBrightness(uint8_t level) {
    if (level + 1 == _scale) return;
    for (uint16_t i = 0; i < _count * _size; i++) _bytes[i] = undimmed(_bytes[i]) * (level + 1) >> 8;
    _scale = level + 1;
  }
  void rainbow(uint16_t first_hue = 0, int8_t reps = 1, uint8_t saturation = 255,
               uint8_t brightness = 255, bool gammify = true) {
    for (uint16_t n = 0; n < _count; n++) {
      uint32_t colour = ColorHSV(first_hue + 65536L * reps * n / _count, saturation, brightness);
      setPixelColor(n, gammify ? gamma32(colour) : colour);
    }
  }
  uint8_t getBrightness() const { return _scale - 1; }
  uint8_t *getPixels() const { return _bytes; }
  int16_t getPin() const { return _pin; }
  uint16_t numPixels() const { return _count; }

  static uint32_t Color(uint8_t r, uint8_t g, uint8_t b, uint8_t w = 0) {
    return (uint32_t)(w * 256U + r) << 16 | (g * 256U + b);
  }
  static uint32_t ColorHSV(uint16_t hue, uint8_t sat = 255, uint8_t val = 255);
  static uint32_t gamma32(uint32_t x);
  static uint8_t gamma8(uint8_t x);
  static uint8_t sine8(uint8_t x);
};
`,
  },
  natives: {
    __pixelsSend(call, pin, address, count) {
      const bytes = count > 0 ? call.memory.readBytes(address, count) : "";
      receive(wiredParts(call, neopixelRing, { DI: pin }), bytes);
      spend(call, count * BYTE_MICROS + LATCH_MICROS);
    },
    "Adafruit_NeoPixel::ColorHSV"(call, hue, saturation, value) {
      call.cycles += HSV_CYCLES;
      return colourOfHsv(hue, saturation, value);
    },
    "Adafruit_NeoPixel::gamma32": (_, colour) => gamma32(colour),
    "Adafruit_NeoPixel::gamma8": (_, level) => gamma8(level),
    "Adafruit_NeoPixel::sine8": (_, angle) => sine8(angle),
  },
};
