import { IO_REFS } from "@uno/circuit/uno";
import type { Call } from "@uno/simulator/board/board";
import { type Library, raiseHint, spend, wiredParts } from "@uno/simulator/libraries/library";
import { MFRC522_HEADER, type STATUS, statusCode } from "@uno/simulator/libraries/mfrc522/header";
import {
  BLOCK_BYTES,
  CLASSIC_1K_SAK,
  KEY_BYTES,
  keyFits,
  type MifareCard,
  readBlock,
  sectorOf,
  writeBlock,
} from "@uno/simulator/parts/data/mifare-card";
import { cardInField, keepCard, type RfidState, rfid } from "@uno/simulator/parts/data/rfid";
import type { Part } from "@uno/simulator/parts/definition";

const SPI_PINS = { MOSI: 11, MISO: 12, SCK: 13 };
const ANSWER_MICROS = 2500;
/** The reader waits this long for a card that does not answer. */
const TIMEOUT_MICROS = 25_000;
const SAK_OFFSET = 11;

type Status = keyof typeof STATUS;

function readerOn(call: Call, select: number): Part<RfidState> | undefined {
  const [reader] = wiredParts(call, rfid, { SDA: select, ...SPI_PINS });
  if (!reader || reader.level("RST") === 0) return undefined;
  if ((call.host.chip.outputs >> SPI_PINS.SCK) & 1) return reader;
  raiseHint(call, { code: "rfidNoSpi", pins: [IO_REFS[SPI_PINS.SCK]] });
  return undefined;
}

/** One exchange with the card on the reader. A card that is asked out of turn starts afresh. */
function talk(
  call: Call,
  select: number,
  answer: (state: RfidState, card: MifareCard) => Status,
): number {
  const reader = readerOn(call, select);
  const card = reader && cardInField(reader);
  let status: Status = "TIMEOUT";
  if (card && reader.state.antennaOn) {
    const { state } = reader;
    status = answer(state, card);
    if (status !== "OK" && state.phase !== "halted") state.phase = "idle";
    if (status === "OK" && state.encrypted) keepCard(reader);
  } else if (card) {
    raiseHint(call, { code: "rfidNotStarted", pins: [IO_REFS[select]] });
  }
  spend(call, status === "TIMEOUT" ? TIMEOUT_MICROS : ANSWER_MICROS);
  return statusCode(status);
}

const isOpen = (state: RfidState, block: number): boolean =>
  state.phase === "selected" && state.openSector === sectorOf(block);

const bytesAt = (call: Call, address: number, length: number): number[] =>
  Array.from({ length }, (_, index) => call.memory.readByte(address + index));

function putBytes(call: Call, address: number, bytes: number[]): void {
  for (const [index, byte] of bytes.entries()) call.memory.writeByte(address + index, byte);
}

export const mfrc522: Library = {
  headers: { "MFRC522.h": MFRC522_HEADER },
  natives: {
    __rfidAnswers: (call, select) => readerOn(call, select) !== undefined,
    __rfidAntenna(call, select, on) {
      const reader = readerOn(call, select);
      if (reader) Object.assign(reader.state, { antennaOn: on !== 0, phase: "idle" });
    },
    __rfidRequest: (call, select, wake) =>
      talk(call, select, (state) => {
        if (state.encrypted && state.phase === "idle") {
          raiseHint(call, { code: "rfidStillEncrypted", pins: [IO_REFS[select]] });
        }
        const listens = state.phase === "idle" || (state.phase === "halted" && wake !== 0);
        if (state.encrypted || !listens) return "TIMEOUT";
        state.phase = "ready";
        return "OK";
      }),
    __rfidSelect: (call, select, uid) =>
      talk(call, select, (state, card) => {
        if (state.phase !== "ready") return "TIMEOUT";
        state.phase = "selected";
        state.openSector = null;
        putBytes(call, uid, [card.uid.length, ...card.uid]);
        call.memory.writeByte(uid + SAK_OFFSET, CLASSIC_1K_SAK);
        return "OK";
      }),
    __rfidHalt(call, select) {
      talk(call, select, (state) => {
        if (state.phase === "selected") state.phase = "halted";
        return "TIMEOUT";
      });
    },
    __rfidOpen: (call, select, block, keyB, key) =>
      talk(call, select, (state, card) => {
        const fits = keyFits(card, block, keyB !== 0, bytesAt(call, key, KEY_BYTES));
        state.encrypted = state.phase === "selected" && fits;
        state.openSector = state.encrypted ? sectorOf(block) : null;
        return state.encrypted ? "OK" : "TIMEOUT";
      }),
    __rfidStopCrypto(call, select) {
      const reader = readerOn(call, select);
      if (reader) Object.assign(reader.state, { encrypted: false, openSector: null });
    },
    __rfidRead: (call, select, block, buffer) =>
      talk(call, select, (state, card) => {
        if (!isOpen(state, block)) return "MIFARE_NACK";
        putBytes(call, buffer, readBlock(card, block));
        return "OK";
      }),
    __rfidWrite: (call, select, block, buffer) =>
      talk(call, select, (state, card) =>
        isOpen(state, block) && writeBlock(card, block, bytesAt(call, buffer, BLOCK_BYTES))
          ? "OK"
          : "MIFARE_NACK",
      ),
  },
};
