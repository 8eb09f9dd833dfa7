import { hintsOf, linesOf, moduleBench, sketchOf } from "@uno/simulator/testing/modules";
import { expect, it } from "vitest";

const WIRING = "VCC:3V3 GND:GND1 SDA:D10 SCK:D13 MOSI:D11 MISO:D12 RST:D9";
const LIBRARY =
  "#include <SPI.h>\n#include <MFRC522.h>\nMFRC522 r(10, 9);\nMFRC522::MIFARE_Key key;";
const WAIT = "if (!r.PICC_IsNewCardPresent() || !r.PICC_ReadCardSerial()) return;";
const OPEN = "r.PCD_Authenticate(MFRC522::PICC_CMD_MF_AUTH_KEY_A, 4, &key, &(r.uid))";

const benchFor = (onCard: string, start = "SPI.begin(); r.PCD_Init();") =>
  moduleBench(
    "rfid",
    WIRING,
    sketchOf(
      LIBRARY,
      `Serial.begin(115200); memset(key.keyByte, 255, 6); ${start}`,
      `${WAIT}\n${onCard}`,
    ),
  ).runFor(100);

function present(bench: ReturnType<typeof benchFor>, ...cards: string[]) {
  for (const card of cards) bench.set("m", card, 1).set("m", card, 0).runFor(1500);
  return bench;
}

it("reads a halted card once each time that it is presented", () => {
  const bench = benchFor("Serial.println(r.uid.uidByte[0], HEX); r.PICC_HaltA();");
  expect(linesOf(present(bench, "card", "card", "tag"))).toEqual(["A3", "A3", "4B"]);
});

it("keeps what is written on each card", () => {
  const count = `byte b[18], size = 18; ${OPEN}; r.MIFARE_Read(4, b, &size); Serial.println(++b[0]); r.MIFARE_Write(4, b, 16);`;
  const bench = benchFor(`${count} r.PICC_HaltA(); r.PCD_StopCrypto1();`);
  expect(linesOf(present(bench, "card", "tag", "card"))).toEqual(["1", "1", "2"]);
});

it("refuses a wrong key", () => {
  const bench = benchFor(
    `key.keyByte[0] = 1; Serial.println(r.GetStatusCodeName(${OPEN})); delay(1000);`,
  );
  expect(linesOf(present(bench, "card"))).toEqual(["Timeout in communication."]);
});

it("dumps a whole card", () => {
  const lines = linesOf(present(benchFor("r.PICC_DumpToSerial(&r.uid);"), "card"));
  expect(lines.slice(0, 3)).toEqual([
    "Card UID: A3 5C 19 E7",
    "Card SAK: 08",
    "PICC type: MIFARE 1KB",
  ]);
  expect(lines[4]).toBe(
    "  15     63   00 00 00 00  00 00 FF 07  80 69 FF FF  FF FF FF FF  [ 0 0 1 ] ",
  );
  expect(lines).toHaveLength(4 + 64);
});

it.each([
  ["r.PCD_Init();", "", "rfidNoSpi"],
  ["SPI.begin();", "", "rfidNotStarted"],
  ["SPI.begin(); r.PCD_Init();", `${OPEN}; r.PICC_HaltA();`, "rfidStillEncrypted"],
])("explains a missing call after %s %s", (start, onCard, hint) => {
  expect(hintsOf(present(benchFor(onCard, start), "card", "tag"))).toEqual([hint]);
});
