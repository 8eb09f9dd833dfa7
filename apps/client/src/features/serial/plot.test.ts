import { describe, expect, it } from "vitest";
import { MAX_SERIES, plotOf } from "@/features/serial/plot";

const values = (lines: string[]) =>
  plotOf(lines).series.map(({ name, points }) => [name, ...points.map(([, value]) => value)]);

describe("the plotter", () => {
  it("makes one curve of each column, named by the word before it", () => {
    expect(values(["Ready", "A0 = 512\tvolts:2.5", "A0 = 0\tvolts:-0.25"])).toEqual([
      ["A0", 512, 0],
      ["volts", 2.5, -0.25],
    ]);
    expect(values(["1,2,3,4,5,6"])).toHaveLength(MAX_SERIES);
  });

  it.each([
    [["0"], 0, 1],
    [["3", "0.2"], 0, 5],
    [["240"], 0, 255],
    [["600"], 0, 1023],
    [["1023"], 0, 1023],
    [["1024"], 0, 2000],
    [["-12", "-3"], -20, 0],
  ])("scales %j from %d to %d", (lines, min, max) => {
    expect(plotOf(lines)).toMatchObject({ min, max });
  });
});
