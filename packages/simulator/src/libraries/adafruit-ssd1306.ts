import { canvasOf, eachByte } from "@uno/simulator/libraries/gfx/canvas";
import { type Library, raiseHint, spend } from "@uno/simulator/libraries/library";
import { transmitTo } from "@uno/simulator/libraries/wire";
import { OLED_CONTROLLER, PIXEL_DATA } from "@uno/simulator/parts/displays/oled";

/** At 400 kHz, with the pauses between packets. */
const BYTE_MICROS = 26;

const COMMANDS = {
  SETCONTRAST: 0x81,
  NORMALDISPLAY: 0xa6,
  INVERTDISPLAY: 0xa7,
  DISPLAYOFF: 0xae,
  DISPLAYON: 0xaf,
  DEACTIVATE_SCROLL: 0x2e,
  ACTIVATE_SCROLL: 0x2f,
};

export const adafruitSsd1306: Library = {
  headers: {
    "Adafruit_SSD1306.h": `
#include <Adafruit_GFX.h>
#include <SPI.h>
#include <Wire.h>

#define SSD1306_BLACK 0
#define SSD1306_WHITE 1
#define SSD1306_INVERSE 2
#define BLACK SSD1306_BLACK
#define WHITE SSD1306_WHITE
#define INVERSE SSD1306_INVERSE
#define SSD1306_EXTERNALVCC 0x01
#define SSD1306_SWITCHCAPVCC 0x02
#define SSD1306_LCDWIDTH 128
#define SSD1306_LCDHEIGHT 32
${Object.entries(COMMANDS)
  .map(([name, code]) => `#define SSD1306_${name} ${code}`)
  .join("\n")}

void __oledCanvas(uint8_t *buffer, uint8_t width, uint8_t height);
void __oledCommand(uint8_t address, uint8_t value);
void __oledShow(uint8_t address);

class Adafruit_SSD1306 : public Adafruit_GFX {
  uint8_t _address, _columns, _rows;
  uint8_t *_buffer;

  void size(uint8_t w, uint8_t h) {
    _buffer = NULL;
    __oledCanvas(_buffer, _columns = w, _rows = h);
  }
  void command(uint8_t first, uint8_t second) { ssd1306_command(first); ssd1306_command(second); }
  void scroll(uint8_t way, uint8_t firstPage, uint8_t lastPage) {
    command(way, 0);
    command(firstPage, 0);
    command(lastPage, way >= 0x29);
    if (way < 0x29) ssd1306_command(0xFF);
    ssd1306_command(SSD1306_ACTIVATE_SCROLL);
  }

public:
  Adafruit_SSD1306(uint8_t w, uint8_t h, TwoWire *bus = &Wire, int8_t reset = -1,
    uint32_t clockDuring = 400000UL, uint32_t clockAfter = 100000UL) { size(w, h); }
  Adafruit_SSD1306(int8_t reset = -1) { size(SSD1306_LCDWIDTH, SSD1306_LCDHEIGHT); }

  bool begin(uint8_t supply = SSD1306_SWITCHCAPVCC, uint8_t address = 0, bool reset = true, bool startBus = true) {
    if (!_buffer) _buffer = (uint8_t *)malloc(_columns * ((_rows + 7) / 8));
    if (!_buffer) return false;
    __oledCanvas(_buffer, _columns, _rows);
    clearDisplay();
    // Stands for the maker's logo, which shows until the sketch clears the picture.
    for (uint8_t i = 0; i < 8; i++) drawChar(17 + 12 * i, _rows / 2 - 7, "Adafruit"[i], WHITE, WHITE, 2);
    _address = address ? address : _rows == 32 ? 0x3C : 0x3D;
    Wire.begin();
    command(0xA8, _rows - 1);
    command(0x20, 0);
    dim(false);
    invertDisplay(false);
    stopscroll();
    ssd1306_command(SSD1306_DISPLAYON);
    return true;
  }
  void display() {
    command(0x22, 0);
    command(0xFF, 0x21);
    command(0, _columns - 1);
    __oledShow(_address);
  }
  void clearDisplay() { fillScreen(BLACK); }
  void ssd1306_command(uint8_t value) { __oledCommand(_address, value); }
  void invertDisplay(bool inverted) { ssd1306_command(SSD1306_NORMALDISPLAY + inverted); }
  void dim(bool dimmed) { command(SSD1306_SETCONTRAST, dimmed ? 0 : 0xCF); }
  void startscrollright(uint8_t start, uint8_t stop) { scroll(0x26, start, stop); }
  void startscrollleft(uint8_t start, uint8_t stop) { scroll(0x27, start, stop); }
  void startscrolldiagright(uint8_t start, uint8_t stop) { scroll(0x29, start, stop); }
  void startscrolldiagleft(uint8_t start, uint8_t stop) { scroll(0x2A, start, stop); }
  void stopscroll() { ssd1306_command(SSD1306_DEACTIVATE_SCROLL); }
  bool getPixel(int16_t x, int16_t y);
  uint8_t *getBuffer() { return _buffer; }
};
`,
  },
  natives: {
    __oledCanvas(call, buffer, width, height) {
      Object.assign(canvasOf(call), { buffer, width, height });
    },
    __oledCommand(call, address, value) {
      transmitTo(call, OLED_CONTROLLER, address, String.fromCharCode(0, value));
      spend(call, 3 * BYTE_MICROS);
    },
    __oledShow(call, address) {
      const { buffer, width, height, text } = canvasOf(call);
      if (!buffer) {
        const values = { call: "begin(SSD1306_SWITCHCAPVCC, 0x3C)" };
        raiseHint(call, { code: "displayNotStarted", values, pins: [] });
      }
      const pixels = call.memory.readBytes(buffer, buffer ? width * Math.ceil(height / 8) : 0);
      const bytes = String.fromCharCode(PIXEL_DATA) + pixels;
      for (const { state } of transmitTo(call, OLED_CONTROLLER, address, bytes))
        state.text = text.trim();
      spend(call, bytes.length * BYTE_MICROS);
    },
    "Adafruit_SSD1306::getPixel"(call, _self, x, y) {
      let lit = false;
      eachByte(canvasOf(call), [x, y, 1, 1], (address, mask) => {
        lit = (call.memory.readByte(address) & mask) !== 0;
      });
      return lit;
    },
  },
};
