import { wrap } from "@uno/simulator/parts/displays/wrap";

export const OLED_WIDTH = 128;
export const OLED_HEIGHT = 64;
const PAGES = OLED_HEIGHT / 8;
const SCROLL_STEP_MICROS = 50_000;

/** How many bytes follow each command that takes any. */
const ARGUMENTS = new Map([
  [0x20, 1],
  [0x21, 2],
  [0x22, 2],
  [0x26, 6],
  [0x27, 6],
  [0x29, 5],
  [0x2a, 5],
  [0x81, 1],
  [0x8d, 1],
  [0xa3, 2],
  [0xa8, 1],
  [0xd3, 1],
  [0xd5, 1],
  [0xd9, 1],
  [0xda, 1],
  [0xdb, 1],
]);

interface Scroll {
  /** Pixels a step. */
  right: number;
  up: number;
  pages: number[];
  /** Null until it is started. */
  since: number | null;
}

/** The OLED's controller chip. A byte of its memory is eight pixels of a column, lowest bit on top. */
export interface Ssd1306 {
  memory: Uint8Array;
  /** A command that is still waiting for its arguments. */
  pending: number[];
  column: number;
  page: number;
  /** The first and last column and page that data goes to. */
  columns: number[];
  pages: number[];
  wrapsToNextPage: boolean;
  rows: number;
  on: boolean;
  inverted: boolean;
  contrast: number;
  scroll: Scroll;
}

export const createSsd1306 = (): Ssd1306 => ({
  memory: new Uint8Array(OLED_WIDTH * PAGES),
  pending: [],
  column: 0,
  page: 0,
  columns: [0, OLED_WIDTH - 1],
  pages: [0, PAGES - 1],
  wrapsToNextPage: false,
  rows: OLED_HEIGHT,
  on: false,
  inverted: false,
  contrast: 0x7f,
  scroll: { right: 0, up: 0, pages: [0, 0], since: null },
});

function runCommand(chip: Ssd1306, [command, ...values]: number[], now: number): void {
  if (command < 0x10) chip.column = (chip.column & 0x70) | command;
  else if (command < 0x18) chip.column = (chip.column & 0x0f) | ((command & 7) << 4);
  else if (command === 0x20) chip.wrapsToNextPage = values[0] === 0;
  else if (command === 0x21) {
    chip.columns = values.map((column) => column % OLED_WIDTH);
    chip.column = chip.columns[0];
  } else if (command === 0x22) {
    chip.pages = values.map((page) => page % PAGES);
    chip.page = chip.pages[0];
  } else if (command >= 0x26 && command <= 0x2a) {
    const right = command === 0x26 || command === 0x29 ? 1 : -1;
    const pages = [values[1] % PAGES, values[3] % PAGES];
    chip.scroll = { right, up: command >= 0x29 ? values[4] : 0, pages, since: null };
  } else if (command === 0x2e) chip.scroll.since = null;
  else if (command === 0x2f) chip.scroll.since = now;
  else if (command === 0x81) chip.contrast = values[0];
  else if (command === 0xa6 || command === 0xa7) chip.inverted = command === 0xa7;
  else if (command === 0xa8) chip.rows = (values[0] % OLED_HEIGHT) + 1;
  else if (command === 0xae || command === 0xaf) chip.on = command === 0xaf;
  else if (command >= 0xb0 && command <= 0xb7) chip.page = command % PAGES;
}

export function takeCommandByte(chip: Ssd1306, byte: number, now: number): void {
  chip.pending.push(byte);
  if (chip.pending.length <= (ARGUMENTS.get(chip.pending[0]) ?? 0)) return;
  runCommand(chip, chip.pending, now);
  chip.pending = [];
}

export function takeDataByte(chip: Ssd1306, byte: number): void {
  chip.memory[chip.page * OLED_WIDTH + chip.column] = byte;
  if (chip.column++ < chip.columns[1]) return;
  chip.column = chip.columns[0];
  if (chip.wrapsToNextPage) chip.page = chip.page < chip.pages[1] ? chip.page + 1 : chip.pages[0];
}

/** The visible rows, each as a string of "0" and "1". */
export function pixelRows(chip: Ssd1306, now: number): string[] {
  const { right, up, pages, since } = chip.scroll;
  const steps = since === null ? 0 : Math.floor((now - since) / SCROLL_STEP_MICROS);
  const [dark, lit] = chip.inverted ? "10" : "01";
  return Array.from({ length: chip.rows }, (_, shownAt) => {
    const y = wrap(shownAt + up * steps, chip.rows);
    const page = y >> 3;
    let row = "";
    for (let at = page * OLED_WIDTH; at < (page + 1) * OLED_WIDTH; at++) {
      row += (chip.memory[at] >> (y & 7)) & 1 ? lit : dark;
    }
    const cut = page >= pages[0] && page <= pages[1] ? wrap(-right * steps, OLED_WIDTH) : 0;
    return row.slice(cut) + row.slice(0, cut);
  });
}
