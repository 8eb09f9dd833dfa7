import type { Call } from "@uno/simulator/board/board";
import { type Library, spend, wiredParts } from "@uno/simulator/libraries/library";
import type { Part, PartDefinition } from "@uno/simulator/parts/definition";

/** The parts that answer on the bus, each at its address. Their pins are named SDA and SCL. */
const I2C_PARTS: { definition: PartDefinition; address: number }[] = [];

/** Nine clocks at 100 kHz. */
const BYTE_MICROS = 90;

/** The powered parts of a kind that are wired to A4 and A5. */
export function partsOnBus<State>(call: Call, definition: PartDefinition<State>): Part<State>[] {
  return wiredParts(call, definition, { SDA: 18, SCL: 19 });
}

/** Enough to scan the bus. Parts acknowledge their address, and take data from their libraries. */
export const wire: Library = {
  headers: {
    "Wire.h": `
#define BUFFER_LENGTH 32

bool __wireCall(uint8_t address, uint8_t byteCount);

class TwoWire : public Stream {
  uint8_t target, written, unread;

public:
  void begin() {
    pinMode(SDA, INPUT_PULLUP);
    pinMode(SCL, INPUT_PULLUP);
  }
  void begin(int ownAddress) { begin(); }
  void end() {}
  void setClock(uint32_t hertz) {}
  void setWireTimeout(uint32_t timeout = 25000, bool reset = false) {}
  void onReceive(void (*handler)(int)) {}
  void onRequest(void (*handler)()) {}
  void beginTransmission(int address) { target = address; written = 0; }
  uint8_t endTransmission(bool stop = true) { return __wireCall(target, written) ? 0 : 2; }
  uint8_t requestFrom(int address, int count, int stop = 1) {
    uint8_t wanted = min(count, BUFFER_LENGTH);
    return unread = __wireCall(address, wanted) ? wanted : 0;
  }
  size_t write(uint8_t value) {
    if (written == BUFFER_LENGTH) return 0;
    written++;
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
    __wireCall(call, address, byteCount) {
      const answers = I2C_PARTS.some(
        (part) => part.address === address && partsOnBus(call, part.definition).length > 0,
      );
      spend(call, BYTE_MICROS * (answers ? byteCount + 1 : 1));
      return answers;
    },
  },
};
