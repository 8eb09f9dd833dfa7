import { updatePin } from "@uno/simulator/board/signals";
import type { Library } from "@uno/simulator/libraries/library";

const [MOSI, MISO, SCK] = [11, 12, 13];
const DIVIDERS = [4, 16, 64, 128, 2, 8, 32];

/** Bytes go out bit by bit on pins 11 and 13, so that a shift register follows them. */
export const spi: Library = {
  headers: {
    "SPI.h": `
#define SPI_HAS_TRANSACTION 1
${DIVIDERS.map((divider, code) => `#define SPI_CLOCK_DIV${divider} ${code}`).join("\n")}
${[0, 1, 2, 3].map((mode) => `#define SPI_MODE${mode} ${mode * 4}`).join("\n")}

class SPISettings {
  uint8_t order;
  friend class SPIClass;

public:
  SPISettings() { order = MSBFIRST; }
  SPISettings(uint32_t clock, uint8_t bitOrder, uint8_t dataMode) { order = bitOrder; }
};

uint8_t __spiTransfer(uint8_t value, bool lowBitFirst);

class SPIClass {
  bool lowBitFirst;

public:
  void begin() {
    digitalWrite(SS, HIGH);
    pinMode(SS, OUTPUT);
    pinMode(SCK, OUTPUT);
    pinMode(MOSI, OUTPUT);
  }
  void end() {}
  void beginTransaction(SPISettings settings) { setBitOrder(settings.order); }
  void endTransaction() {}
  void setBitOrder(uint8_t bitOrder) { lowBitFirst = bitOrder == LSBFIRST; }
  void setDataMode(uint8_t dataMode) {}
  void setClockDivider(uint8_t divider) {}
  void usingInterrupt(uint8_t interrupt) {}
  void notUsingInterrupt(uint8_t interrupt) {}
  uint8_t transfer(uint8_t value) { return __spiTransfer(value, lowBitFirst); }
  uint16_t transfer16(uint16_t value) {
    uint8_t first = lowBitFirst ? 0 : 8;
    uint16_t answer = (uint16_t)transfer(value >> first) << first;
    return answer | (uint16_t)transfer(value >> (8 - first)) << (8 - first);
  }
  void transfer(void *buffer, size_t count) {
    uint8_t *bytes = (uint8_t *)buffer;
    for (size_t i = 0; i < count; i++) bytes[i] = transfer(bytes[i]);
  }
};

SPIClass SPI;
`,
  },
  natives: {
    __spiTransfer(call, value, lowBitFirst) {
      const { chip, electronics } = call.host;
      const put = (pin: number, level: number) => {
        chip.port = (chip.port & ~(1 << pin)) | (level << pin);
        call.cycles += 2;
        updatePin(call, pin, call.line);
      };
      let answer = 0;
      for (let index = 0; index < 8; index++) {
        const bit = lowBitFirst ? index : 7 - index;
        put(MOSI, (value >> bit) & 1);
        put(SCK, 1);
        answer |= (((electronics.levels & ~electronics.floating) >> MISO) & 1) << bit;
        put(SCK, 0);
      }
      call.resetGuard();
      return answer;
    },
  },
};
