import { create } from "zustand";

export const BAUD_RATES = [
  300, 1200, 2400, 4800, 9600, 19_200, 38_400, 57_600, 74_880, 115_200, 230_400, 250_000,
];

export const LINE_ENDINGS = { newline: "\n", none: "", return: "\r", both: "\r\n" };
export type LineEnding = keyof typeof LINE_ENDINGS;

interface SerialSettings {
  baud: number;
  lineEnding: LineEnding;
  plotting: boolean;
}

/** How the monitor is set. It stays so while its panel is closed. */
export const useSerialSettings = create<SerialSettings>(() => ({
  baud: 9600,
  lineEnding: "newline",
  plotting: false,
}));
