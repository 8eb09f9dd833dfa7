import { MAX_LINE_LENGTH, MAX_LINES, Monitor } from "@uno/simulator/serial/monitor";
import { encodeUtf8 } from "@uno/sketch/utf8";
import { describe, expect, it } from "vitest";

function monitorWith(text: string): Monitor {
  const monitor = new Monitor();
  for (const byte of encodeUtf8(text)) monitor.receive(String.fromCharCode(byte));
  return monitor;
}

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
