import { expect, test, vi } from "vitest";
import { layoutOf } from "@/features/panels/layout";

vi.mock("react-native", () => ({}));

test.each([
  ["a phone", 390, 844, "stacked"],
  ["a phone under its keyboard", 412, 380, "stacked"],
  ["a small phone on its side", 568, 320, "sideways"],
  ["a large phone on its side", 932, 430, "sideways"],
  ["an upright tablet", 768, 1024, "stacked"],
  ["a small tablet on its side", 960, 600, "beside"],
  ["a tablet under its keyboard", 1024, 380, "beside"],
  ["a large upright tablet", 1024, 1366, "beside"],
])("%s", (_, width, height, layout) => {
  expect(layoutOf({ width, height })).toBe(layout);
});
