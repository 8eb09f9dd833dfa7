import { IO_REFS } from "@uno/circuit/uno";
import type { Call } from "@uno/simulator/board/board";
import { type Library, raiseHint, spend, wiredParts } from "@uno/simulator/libraries/library";
import type { Part } from "@uno/simulator/parts/definition";
import type { I2cDevice } from "@uno/simulator/parts/displays/i2c";
import { LCD_BACKPACK } from "@uno/simulator/parts/displays/lcd-i2c";
import { OLED_CONTROLLER } from "@uno/simulator/parts/displays/oled";

const DEVICES: I2cDevice[] = [LCD_BACKPACK, OLED_CONTROLLER];
const BUS = { SDA: 18, SCL: 19 };

/** Nine clocks at 100 kHz. */
const BYTE_MICROS = 90;

const hex = (address: number): string => `0x${address.toString(16).toUpperCase()}`;

/** Sends bytes that are meant for this kind of part, and returns the parts that took them. */
export function transmitTo<State>(
  call: Call,
  device: I2cDevice<State>,
  address: number,
  bytes: string,
): Part<State>[] {
  const parts = wiredParts(call, device.definition, BUS) as Part<State>[];
  if (address === device.address) {
    for (const part of parts) device.receive(part, bytes);
    return parts;
  }
  if (parts.length > 0 && address !== 0) {
    const values = { address: hex(device.address), asked: hex(address) };
    raiseHint(call, { code: "i2cAddress", values, pins: [IO_REFS[BUS.SDA]] });
  }
  return [];
}

/** The board as the bus's controller. No part here has anything to send back. */
export const wire: Library = {
  headers: {
    "Wire.h": `
#define BUFFER_LENGTH 32

bool __wireCall(uint8_t address, const uint8_t *bytes, uint8_t byteCount);

class TwoWire : public Stream {
  uint8_t target, written, unread;
  uint8_t bytes[BUFFER_LENGTH];

public:
  void begin() {
    pinMode(SDA, INPUT_PULLUP);
    pinMode(SCL, INPUT_PULLUP);
  }
  void begin(int ownAddress) { begin(); }
  void end() {}
  void setClock(uint32_t hertz) {}
  void setWireTimeout(uint32_t timeout = 25000, bool reset = false) {}
  bool getWireTimeoutFlag() { return false; }
  void clearWireTimeoutFlag() {}
  void onReceive(void (*handler)(int)) {}
  void onRequest(void (*handler)()) {}
  void beginTransmission(int address) { target = address; written = 0; }
  uint8_t endTransmission(bool stop = true) { return __wireCall(target, bytes, written) ? 0 : 2; }
  uint8_t requestFrom(int address, int count, int stop = 1) {
    uint8_t wanted = min(count, BUFFER_LENGTH);
    return unread = __wireCall(address, bytes, 0) ? wanted : 0;
  }
  using Print::write;
  size_t write(uint8_t value) {
    if (written == BUFFER_LENGTH) return 0;
    bytes[written++] = value;
    return 1;
  }
  size_t write(int value) { return write((uint8_t)value); }
  size_t write(unsigned int value) { return write((uint8_t)value); }
  size_t write(long value) { return write((uint8_t)value); }
  size_t write(unsigned long value) { return write((uint8_t)value); }
  int available() { return unread; }
  int peek() { return unread ? 255 : -1; }
  int read() {
    int value = peek();
    if (unread) unread--;
    return value;
  }
};

TwoWire Wire;
`,
  },
  natives: {
    __wireCall(call, address, bytes, byteCount) {
      const device = DEVICES.find((each) => each.address === address);
      const sent = call.memory.readBytes(bytes, byteCount);
      const answers = device !== undefined && transmitTo(call, device, address, sent).length > 0;
      spend(call, BYTE_MICROS * (answers ? byteCount + 1 : 1));
      return answers;
    },
  },
};
