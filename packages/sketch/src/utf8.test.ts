import { decodeUtf8, encodeUtf8 } from "@uno/sketch/utf8";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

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
