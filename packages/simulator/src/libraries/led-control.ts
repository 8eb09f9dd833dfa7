import { type Library, spend, wiredParts } from "@uno/simulator/libraries/library";
import { matrix, writeRegister } from "@uno/simulator/parts/displays/matrix";

const WORD_MICROS = 240;

/** One module gets each word whole, which is quick. A chain needs it shifted through bit by bit. */
export const ledControl: Library = {
  headers: {
    "LedControl.h": `
void __matrixSend(uint8_t data, uint8_t clock, uint8_t select, uint16_t word);

class LedControl {
  uint8_t _data, _clock, _select, _count;
  uint8_t _rows[64];

  bool has(int module, int index) { return module >= 0 && module < _count && index >= 0 && index < 8; }
  void send(int module, uint8_t target, uint8_t value) {
    if (!has(module, 0)) return;
    __matrixSend(_data, _clock, _select, _count == 1 ? target << 8 | value : 0);
    if (_count == 1) return;
    digitalWrite(_select, LOW);
    for (int i = _count - 1; i >= 0; i--) {
      shiftOut(_data, _clock, MSBFIRST, i == module ? target : 0);
      shiftOut(_data, _clock, MSBFIRST, i == module ? value : 0);
    }
    digitalWrite(_select, HIGH);
  }

public:
  LedControl(int dataPin, int clkPin, int csPin, int numDevices = 1) {
    _data = dataPin;
    _clock = clkPin;
    _select = csPin;
    _count = numDevices >= 1 && numDevices <= 8 ? numDevices : 8;
    pinMode(_data, OUTPUT);
    pinMode(_clock, OUTPUT);
    pinMode(_select, OUTPUT);
    digitalWrite(_select, HIGH);
    for (int module = 0; module < _count; module++) {
      send(module, 15, 0);
      send(module, 9, 0);
      setScanLimit(module, 7);
      clearDisplay(module);
      shutdown(module, true);
    }
  }
  int getDeviceCount() { return _count; }
  void shutdown(int module, bool asleep) { send(module, 12, !asleep); }
  void setScanLimit(int module, int limit) { if (has(module, limit)) send(module, 11, limit); }
  void setIntensity(int module, int intensity) {
    if (intensity >= 0 && intensity < 16) send(module, 10, intensity);
  }
  void clearDisplay(int module) { for (int row = 0; row < 8; row++) setRow(module, row, 0); }
  void setRow(int module, int row, byte dots) {
    if (has(module, row)) send(module, row + 1, _rows[module * 8 + row] = dots);
  }
  void setLed(int module, int row, int column, boolean lit) {
    if (!has(module, row) || !has(module, column)) return;
    byte others = _rows[module * 8 + row] & ~(0x80 >> column);
    setRow(module, row, lit ? others | 0x80 >> column : others);
  }
  void setColumn(int module, int column, byte dots) {
    for (int row = 0; row < 8; row++) setLed(module, row, column, dots & 0x80 >> row);
  }
};
`,
  },
  natives: {
    /** A word of 0 changes nothing, but still has a wrongly wired module pointed out. */
    __matrixSend(call, data, clock, select, word) {
      const modules = wiredParts(call, matrix, { DIN: data, CLK: clock, CS: select });
      if (word === 0) return;
      for (const module of modules) writeRegister(module.state, word);
      spend(call, WORD_MICROS);
    },
  },
};
