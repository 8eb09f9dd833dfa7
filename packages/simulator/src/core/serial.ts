import type { Call } from "@uno/simulator/board/board";
import type { CoreSection } from "@uno/simulator/core/section";
import {
  bytesUnderWay,
  dropIncoming,
  frameCycles,
  receiveUntil,
  SEND_CAPACITY,
} from "@uno/simulator/serial/uart";
import { CYCLES_PER_MILLISECOND } from "@uno/sketch/machine/native";
import { directPrinting } from "@uno/sketch/runtime/direct-printing";

const enum Cost {
  Begin = 20,
  Look = 30,
  /** With its share of the interrupt that sends it. */
  Byte = 105,
  /** Until that interrupt has put the next byte on the wire. */
  Reload = 67,
}

/** The bytes that the sketch can read now. */
function received(call: Call): number[] {
  const { serial } = call.host.chip;
  if (serial.arrivesAt <= call.cycles) receiveUntil(serial, call.cycles);
  return serial.received;
}

function look(call: Call): number[] {
  call.cycles += Cost.Look;
  const bytes = received(call);
  call.observed(call.host.chip.serial.arrivesAt);
  return bytes;
}

/** Hands bytes to the monitor, and waits until they all fit the buffer. */
function transmit(call: Call, bytes: string): number {
  const { serial } = call.host.chip;
  const count = bytes.length;
  if (serial.baud === null) return count;
  call.host.monitor.receive(bytes);
  serial.sentAt = Math.max(serial.sentAt, call.cycles) + count * serial.sendFrame;
  call.cycles += count * Cost.Byte;
  const fitsAt = serial.sentAt - SEND_CAPACITY * serial.sendFrame;
  if (fitsAt > call.cycles) call.sleepUntil(fitsAt);
  return count;
}

function flush(call: Call): void {
  const { sentAt } = call.host.chip.serial;
  if (sentAt > call.cycles) call.sleepUntil(sentAt);
}

const printing = directPrinting("HardwareSerial", transmit);

const FORMATS = ["N", "", "E", "O"].flatMap((parity, mode) =>
  (parity ? [0, 1, 2, 3, 4, 5, 6, 7] : []).map(
    (n) => `#define SERIAL_${5 + (n & 3)}${parity}${1 + (n >> 2)} ${mode * 16 + n * 2}`,
  ),
);

export const SERIAL: CoreSection = {
  header: `
${FORMATS.join("\n")}
#define SERIAL_TX_BUFFER_SIZE 64
#define SERIAL_RX_BUFFER_SIZE 64
#define SERIAL_PORT_MONITOR Serial
#define SERIAL_PORT_HARDWARE Serial

class HardwareSerial : public Stream {
public:
  void begin(unsigned long baud, uint8_t format = SERIAL_8N1);
  void end();
  int available();
  int peek();
  int read();
  int availableForWrite();
  void flush();
  using Print::write;
  using Print::print;
  using Print::println;
  size_t write(uint8_t value);
  size_t write(const uint8_t *bytes, size_t count);
  size_t write(int value) { return write((uint8_t)value); }
  size_t write(unsigned int value) { return write((uint8_t)value); }
  size_t write(long value) { return write((uint8_t)value); }
  size_t write(unsigned long value) { return write((uint8_t)value); }
${printing.declarations}
  operator bool() { return true; }

protected:
  void awaitByte(unsigned long timeout);
  // The real buffers take this much of the sketch's RAM.
  uint8_t _buffers[145];
};

HardwareSerial Serial;
bool __serialWaiting();
`,
  natives: {
    ...printing.natives,
    "HardwareSerial::begin"(call, _self, baud) {
      const { serial } = call.host.chip;
      call.cycles += Cost.Begin;
      if (serial.baud === baud) return;
      serial.baud = baud;
      serial.frame = frameCycles(Math.max(1, baud));
      serial.sendFrame = serial.frame + Cost.Reload;
    },
    "HardwareSerial::end"(call) {
      const { serial } = call.host.chip;
      flush(call);
      dropIncoming(serial);
      serial.received = [];
      serial.baud = null;
    },
    "HardwareSerial::available": (call) => look(call).length,
    "HardwareSerial::peek": (call) => look(call)[0] ?? -1,
    "HardwareSerial::read"(call) {
      if (received(call).length === 0) {
        call.observed(call.host.chip.serial.arrivesAt);
        call.cycles += Cost.Look;
        return -1;
      }
      call.cycles += Cost.Look * 2;
      call.resetGuard();
      return received(call).shift() ?? -1;
    },
    "HardwareSerial::awaitByte"(call, _self, timeout) {
      const endsAt = call.startedAt + timeout * CYCLES_PER_MILLISECOND;
      if (received(call).length > 0 || call.cycles >= endsAt) return;
      call.retryAt(Math.min(endsAt, call.host.chip.serial.arrivesAt));
    },
    "HardwareSerial::availableForWrite"(call) {
      call.cycles += Cost.Look;
      call.resetGuard();
      return SEND_CAPACITY - Math.max(1, bytesUnderWay(call.host.chip.serial, call.cycles));
    },
    "HardwareSerial::flush": flush,
    "HardwareSerial::write/1": (call, _self, byte) => transmit(call, String.fromCharCode(byte)),
    "HardwareSerial::write/2": (call, _self, address, count) =>
      transmit(call, call.memory.readBytes(address, count)),
    __serialWaiting: (call) => look(call).length > 0,
  },
};
