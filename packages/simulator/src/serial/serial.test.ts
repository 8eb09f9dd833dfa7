import { MAX_LINE_LENGTH, MAX_LINES, Monitor } from "@uno/simulator/serial/monitor";
import { decodeUtf8, encodeUtf8 } from "@uno/simulator/serial/utf8";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

function monitorWith(text: string): Monitor {
  const monitor = new Monitor();
  for (const byte of encodeUtf8(text)) monitor.receive(String.fromCharCode(byte));
  return monitor;
}

describe("UTF-8", () => {
  it("encodes as the platform does", () => {
    const agrees = (text: string) => {
      expect(encodeUtf8(text)).toEqual([...new TextEncoder().encode(text)]);
    };
    fc.assert(fc.property(fc.string({ unit: "binary" }), agrees), { seed: 1 });
  });

  it("decodes any bytes as the platform does", () => {
    const byte = fc.oneof(fc.nat(255), fc.constantFrom(0x80, 0x9f, 0xa0, 0xe0, 0xed, 0xf0, 0xf4));
    const agrees = (list: number[]) => {
      const expected = new TextDecoder().decode(Uint8Array.from(list), { stream: true });
      expect(decodeUtf8(String.fromCharCode(...list)).text).toBe(expected);
    };
    fc.assert(fc.property(fc.array(byte), agrees), { seed: 1, numRuns: 3000 });
  });
});

describe("the monitor", () => {
  it("keeps empty lines and shows a line that has not ended", () => {
    expect(monitorWith("a\r\n\r\nb").read(0).lines).toEqual(["a", "", "b"]);
  });

  it("holds back bytes that are under way, and half a character", () => {
    const monitor = monitorWith("21°C");
    expect(monitor.read(2).lines).toEqual(["21"]);
    expect(monitor.read(0).lines).toEqual(["21°C"]);
  });

  it("keeps the last 500 lines", () => {
    const log = monitorWith(Array.from({ length: 2000 }, (_, n) => `${n}\r\n`).join("")).read(0);
    expect(log.lines).toHaveLength(MAX_LINES);
    expect([log.dropped, log.lines[0]]).toEqual([1500, "1500"]);
  });

  it("wraps a line that never ends", () => {
    const { lines } = monitorWith("x".repeat(MAX_LINE_LENGTH * 2 + 1)).read(0);
    expect(lines.map((line) => line.length)).toEqual([MAX_LINE_LENGTH, MAX_LINE_LENGTH, 1]);
  });
});
