import { type Call, EEPROM_BYTES } from "@uno/simulator/board/board";
import { type Library, libraryState } from "@uno/simulator/libraries/library";

const ACCESS_CYCLES = 30;
const WRITE_CYCLES = 57_600;

/** A write goes on by itself, and the next access waits for it. Returns when that access is done. */
function access(call: Call, from: number, isWrite: boolean): number {
  const cells = libraryState(call, "EEPROM", () => ({ readyAt: 0 }));
  const doneAt = Math.max(from, cells.readyAt) + ACCESS_CYCLES;
  if (isWrite) cells.readyAt = doneAt + WRITE_CYCLES;
  return doneAt;
}

function finishAt(call: Call, doneAt: number): void {
  if (doneAt - call.cycles > WRITE_CYCLES / 8) call.sleepUntil(doneAt);
  else call.cycles = doneAt;
}

const cellAt = (address: number): number => address & (EEPROM_BYTES - 1);

function get(call: Call, address: number, object: number): void {
  let doneAt = call.cycles;
  for (let i = 0; i < object >>> 16; i++) {
    doneAt = access(call, doneAt, false);
    call.memory.writeByte((object & 0xffff) + i, call.host.eeprom[cellAt(address + i)]);
  }
  finishAt(call, doneAt);
}

const operators = ["+", "-", "*", "/", "%", "^", "&", "|", "<<", ">>"].map(
  (sign) =>
    `EERef &operator${sign}=(uint8_t by) { return *this = __eepromRead(index) ${sign} by; }`,
);

/** For a number, `get` also gives it back. */
const numberGetters = ["uint8_t", "int", "unsigned int", "long", "unsigned long", "float"].map(
  (type) =>
    `${type} &get(int address, ${type} &value) { __eepromGet(address, value); return value; }`,
);

export const eeprom: Library = {
  headers: {
    "EEPROM.h": `
uint8_t __eepromRead(int address);
void __eepromGet(int address, __object value);
void __eepromWrite(int address, uint8_t value);

struct EERef {
  int index;
  EERef(int address) { index = address; }
  operator uint8_t() const { return __eepromRead(index); }
  uint8_t operator*() const { return __eepromRead(index); }
  EERef &operator=(uint8_t value) { __eepromWrite(index, value); return *this; }
  EERef &operator=(const EERef &other) { return *this = __eepromRead(other.index); }
  ${operators.join("\n  ")}
  EERef &operator++() { return *this += 1; }
  EERef &operator--() { return *this -= 1; }
  uint8_t operator++(int) { *this += 1; return __eepromRead(index) - 1; }
  uint8_t operator--(int) { *this -= 1; return __eepromRead(index) + 1; }
  EERef &update(uint8_t value) {
    if (value != __eepromRead(index)) __eepromWrite(index, value);
    return *this;
  }
};

struct EEPtr {
  int index;
  EEPtr(int address) { index = address; }
  operator int() const { return index; }
  EERef operator*() { return EERef(index); }
  bool operator!=(const EEPtr &other) { return index != other.index; }
  EEPtr &operator=(int address) { index = address; return *this; }
  EEPtr &operator++() { return *this = index + 1; }
  EEPtr &operator--() { return *this = index - 1; }
  EEPtr operator++(int) { return EEPtr(index++); }
  EEPtr operator--(int) { return EEPtr(index--); }
};

struct EEPROMClass {
  EERef operator[](int address) { return EERef(address); }
  uint8_t read(int address) { return __eepromRead(address); }
  void write(int address, uint8_t value) { __eepromWrite(address, value); }
  void update(int address, uint8_t value) { EERef(address).update(value); }
  EEPtr begin() { return EEPtr(0); }
  EEPtr end() { return EEPtr(length()); }
  uint16_t length() { return ${EEPROM_BYTES}; }
  ${numberGetters.join("\n  ")}
  void get(int address, __object value);
  void put(int address, __object value);
};

EEPROMClass EEPROM;
`,
  },
  natives: {
    __eepromRead(call, address) {
      finishAt(call, access(call, call.cycles, false));
      return call.host.eeprom[cellAt(address)];
    },
    __eepromWrite(call, address, value) {
      finishAt(call, access(call, call.cycles, true));
      call.host.eeprom[cellAt(address)] = value;
    },
    __eepromGet: get,
    "EEPROMClass::get": (call, _self, address, object) => get(call, address, object),
    "EEPROMClass::put"(call, _self, address, object) {
      const { eeprom: cells } = call.host;
      let doneAt = call.cycles;
      for (let i = 0; i < object >>> 16; i++) {
        const value = call.memory.readByte((object & 0xffff) + i);
        doneAt = access(call, doneAt, cells[cellAt(address + i)] !== value);
        cells[cellAt(address + i)] = value;
      }
      finishAt(call, doneAt);
    },
  },
};
