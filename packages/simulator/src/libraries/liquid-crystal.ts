import { type Library, raiseHint, spend, wiredParts } from "@uno/simulator/libraries/library";
import { transmitTo } from "@uno/simulator/libraries/wire";
import { runInstruction, writeData } from "@uno/simulator/parts/displays/hd44780";
import { lcd } from "@uno/simulator/parts/displays/lcd";
import { LCD_BACKPACK, PORT } from "@uno/simulator/parts/displays/lcd-i2c";

/** In the order in which a LiquidCrystal keeps them. */
const LCD_PINS = ["RS", "RW", "E", "D0", "D1", "D2", "D3", "D4", "D5", "D6", "D7"];
const UNUSED = 255;
const PARALLEL_BYTE_MICROS = 280;
const I2C_HALF_BYTE_MICROS = 650;

const SWITCHES = [
  ["display", "noDisplay", "control", 4],
  ["cursor", "noCursor", "control", 2],
  ["blink", "noBlink", "control", 1],
  ["leftToRight", "rightToLeft", "entry", 2],
  ["autoscroll", "noAutoscroll", "entry", 1],
].map(
  ([on, off, setting, bit]) => `
  void ${on}() { command(_${setting} |= ${bit}); }
  void ${off}() { command(_${setting} &= ~${bit}); }`,
);

/** What both libraries share: they send the same commands over different wires. */
const CHARACTER_LCD = `
#define LCD_5x8DOTS 0x00
#define LCD_5x10DOTS 0x04

class __CharacterLcd : public Print {
protected:
  uint8_t _control, _entry, _lines, _rowStart[4];

  virtual void send(uint8_t value, bool isData) = 0;
  void placeRows(int row0, int row1, int row2, int row3) {
    _rowStart[0] = row0; _rowStart[1] = row1; _rowStart[2] = row2; _rowStart[3] = row3;
  }
  void start(uint8_t columns, uint8_t lines) {
    _lines = lines;
    placeRows(0, 0x40, columns, 0x40 + columns);
    command(lines > 1 ? 0x28 : 0x20);
    command(_control = 0x0C);
    clear();
    command(_entry = 0x06);
  }

public:
  void command(uint8_t value) { send(value, false); }
  size_t write(uint8_t value) { send(value, true); return 1; }
  void clear() { command(0x01); delayMicroseconds(2000); }
  void home() { command(0x02); delayMicroseconds(2000); }
  void setCursor(uint8_t column, uint8_t row) {
    if (row >= _lines) row = _lines - 1;
    command(0x80 | (column + _rowStart[row & 3]));
  }
  void scrollDisplayLeft() { command(0x18); }
  void scrollDisplayRight() { command(0x1C); }
  void createChar(uint8_t number, uint8_t rows[]) {
    command(0x40 | (number & 7) << 3);
    for (uint8_t i = 0; i < 8; i++) send(rows[i], true);
  }
  ${SWITCHES.join("")}
};
`;

const PARALLEL = `
#include <utility/CharacterLcd.h>

void __lcdSend(const uint8_t *outputs, uint8_t value, bool isData);

class LiquidCrystal : public __CharacterLcd {
  uint8_t _outputs[${LCD_PINS.length}];

  void connect(${LCD_PINS.map((pin) => `uint8_t to${pin}`).join(", ")}) {
    ${LCD_PINS.map((pin, index) => `_outputs[${index}] = to${pin};`).join(" ")}
    begin(16, 1);
  }

protected:
  void send(uint8_t value, bool isData) { __lcdSend(_outputs, value, isData); }

public:
  ${[
    LCD_PINS,
    LCD_PINS.filter((pin) => pin !== "RW"),
    LCD_PINS.filter((pin) => !/D[0-3]/.test(pin)),
    LCD_PINS.filter((pin) => !/RW|D[0-3]/.test(pin)),
  ]
    .map(
      (given) => `LiquidCrystal(${given.map((pin) => `uint8_t to${pin}`).join(", ")}) {
    connect(${LCD_PINS.map((pin) => (given.includes(pin) ? `to${pin}` : UNUSED)).join(", ")});
  }`,
    )
    .join("\n  ")}
  void begin(uint8_t columns, uint8_t lines, uint8_t charsize = LCD_5x8DOTS) {
    for (uint8_t i = 0; i < sizeof(_outputs); i++) {
      if (_outputs[i] == ${UNUSED}) continue;
      pinMode(_outputs[i], OUTPUT);
      digitalWrite(_outputs[i], LOW);
    }
    delayMicroseconds(10000);
    start(columns, lines);
  }
  using Print::write;
  void setRowOffsets(int row0, int row1, int row2, int row3) { placeRows(row0, row1, row2, row3); }
};
`;

const OVER_I2C = `
#include <utility/CharacterLcd.h>
#include <Wire.h>

void __backpackSend(uint8_t address, uint8_t port, bool clocked);
void __backpackNotStarted();

class LiquidCrystal_I2C : public __CharacterLcd {
  uint8_t _address, _columns, _rows, _light;
  bool _started;

protected:
  void send(uint8_t value, bool isData) {
    if (!_started) return __backpackNotStarted();
    __backpackSend(_address, (value & 0xF0) | _light | isData, true);
    __backpackSend(_address, (value << 4) | _light | isData, true);
  }

public:
  LiquidCrystal_I2C(uint8_t address, uint8_t columns, uint8_t rows) {
    _address = address;
    _columns = columns;
    _lines = _rows = rows;
    _light = 0;
    _started = false;
  }
  void init() { begin(_columns, _rows); }
  void begin() { _light = ${PORT.backlight}; init(); }
  void begin(uint8_t columns, uint8_t lines, uint8_t charsize = LCD_5x8DOTS) {
    Wire.begin();
    setBacklight(_light);
    delay(1060);
    _started = true;
    for (uint8_t i = 0; i < 4; i++) __backpackSend(_address, (i < 3 ? 0x30 : 0x20) | _light, true);
    start(columns, lines);
  }
  void setBacklight(uint8_t on) {
    _light = on ? ${PORT.backlight} : 0;
    __backpackSend(_address, _light, false);
  }
  void createChar(uint8_t number, uint8_t rows[]) { __CharacterLcd::createChar(number, rows); }
  void createChar(uint8_t number, const char *rowsInFlash) {
    uint8_t rows[8];
    memcpy_P(rows, rowsInFlash, sizeof(rows));
    createChar(number, rows);
  }
  void backlight() { setBacklight(1); }
  void noBacklight() { setBacklight(0); }
  void blink_on() { blink(); }
  void blink_off() { noBlink(); }
  void cursor_on() { cursor(); }
  void cursor_off() { noCursor(); }
  void load_custom_character(uint8_t number, uint8_t *rows) { createChar(number, rows); }
  void printstr(const char text[]) { print(text); }
};
`;

export const liquidCrystal: Library = {
  headers: {
    "utility/CharacterLcd.h": CHARACTER_LCD,
    "LiquidCrystal.h": PARALLEL,
    "LiquidCrystal_I2C.h": OVER_I2C,
  },
  natives: {
    __lcdSend(call, outputs, value, isData) {
      const wiring: Record<string, number> = {};
      for (let index = 0; index < LCD_PINS.length; index++) {
        const pin = call.memory.readByte(outputs + index);
        if (pin !== UNUSED) wiring[LCD_PINS[index]] = pin;
      }
      for (const part of wiredParts(call, lcd, wiring)) {
        if (part.level("RW") === 0) (isData ? writeData : runInstruction)(part.state, value);
      }
      spend(call, PARALLEL_BYTE_MICROS);
    },
    __backpackNotStarted(call) {
      raiseHint(call, { code: "displayNotStarted", values: { call: "init()" }, pins: [] });
      spend(call, 2 * I2C_HALF_BYTE_MICROS);
    },
    __backpackSend(call, address, port, clocked) {
      const bytes = String.fromCharCode(clocked ? port | PORT.enable : port, port);
      transmitTo(call, LCD_BACKPACK, address, bytes);
      spend(call, I2C_HALF_BYTE_MICROS);
    },
  },
};
