import { characterTable, GLYPH_HEIGHT, glyphRows } from "@uno/simulator/parts/displays/dot-font";
import { wrap } from "@uno/simulator/parts/displays/wrap";

export const LCD_COLUMNS = 16;
const LINE_LENGTH = 40;
const SECOND_LINE = 0x40;
const SPACE = 0x20;
const BLINK_MICROS = 400_000;
/** How a self-made character reads in the LCD's text. */
const CUSTOM_SIGN = "◆";

/** The controller chip inside both LCDs. */
export interface Hd44780 {
  /** False from power-up until it is set up: the top row then shows its well-known blocks. */
  started: boolean;
  /** Two lines of 40 characters, of which a window of 16 is visible. */
  text: number[];
  patterns: number[];
  address: number;
  /** Whether data goes to the custom characters, as it does after createChar. */
  inPatterns: boolean;
  shift: number;
  eightBits: boolean;
  twoLines: boolean;
  on: boolean;
  underline: boolean;
  blink: boolean;
  forwards: boolean;
  autoscroll: boolean;
}

export const createHd44780 = (): Hd44780 => ({
  started: false,
  text: new Array(2 * LINE_LENGTH).fill(SPACE),
  patterns: new Array(8 * GLYPH_HEIGHT).fill(0),
  address: 0,
  inPatterns: false,
  shift: 0,
  eightBits: true,
  twoLines: false,
  on: false,
  underline: false,
  blink: false,
  forwards: true,
  autoscroll: false,
});

function moveCursor(chip: Hd44780, by: number): void {
  const memory = chip.inPatterns ? chip.patterns : chip.text;
  chip.address = wrap(chip.address + by, memory.length);
}

function placeCursor(chip: Hd44780, address: number): void {
  const onSecondLine = chip.twoLines && address >= SECOND_LINE;
  const index = onSecondLine ? address - SECOND_LINE + LINE_LENGTH : address;
  chip.address = index % chip.text.length;
  chip.inPatterns = false;
}

/** The highest set bit names the instruction, and the bits below it are its settings. */
export function runInstruction(chip: Hd44780, byte: number): void {
  const bit = (index: number): boolean => (byte & (1 << index)) !== 0;
  if (bit(7)) {
    placeCursor(chip, byte & 0x7f);
  } else if (bit(6)) {
    chip.inPatterns = true;
    chip.address = byte & 0x3f;
  } else if (bit(5)) {
    chip.started = true;
    chip.eightBits = bit(4);
    chip.twoLines = bit(3);
  } else if (bit(4)) {
    if (bit(3)) chip.shift += bit(2) ? -1 : 1;
    else moveCursor(chip, bit(2) ? 1 : -1);
  } else if (bit(3)) {
    chip.on = bit(2);
    chip.underline = bit(1);
    chip.blink = bit(0);
  } else if (bit(2)) {
    chip.forwards = bit(1);
    chip.autoscroll = bit(0);
  } else if (byte !== 0) {
    placeCursor(chip, 0);
    chip.shift = 0;
    if (byte === 1) {
      chip.text.fill(SPACE);
      chip.forwards = true;
    }
  }
}

export function writeData(chip: Hd44780, byte: number): void {
  const direction = chip.forwards ? 1 : -1;
  if (chip.inPatterns) {
    chip.patterns[chip.address] = byte & 0x1f;
  } else {
    chip.text[chip.address] = byte;
    if (chip.autoscroll) chip.shift += direction;
  }
  moveCursor(chip, direction);
}

// The common Japanese character table (ROM A00).
const romCharacter = characterTable({
  92: "¥",
  126: "→",
  127: "←",
  164: "、",
  165: "·",
  176: "ー",
  182: "カ",
  188: "シ",
  194: "ツ",
  195: "テ",
  219: "□",
  223: "°",
  225: "ä",
  226: "ß",
  228: "µ",
  239: "ö",
  244: "Ω",
  245: "ü",
  247: "π",
  253: "÷",
  255: "█",
});

function characterOf(code: number): string {
  if (code < 0x10) return CUSTOM_SIGN;
  const blank = code < SPACE || (code >= 0x80 && code <= 0xa0);
  return blank ? " " : romCharacter(code);
}

export interface LcdPicture {
  /** The two visible lines, without their trailing spaces. */
  lines: string[];
  /** The 32 cells, line by line. Each is eight rows of five dots, a base-32 digit a row. */
  cells: string[];
}

function cellRows(chip: Hd44780, index: number, micros: number): number[] {
  const code = chip.text[index];
  const start = (code % 8) * GLYPH_HEIGHT;
  const rows =
    code < 0x10 ? chip.patterns.slice(start, start + GLYPH_HEIGHT) : glyphRows(characterOf(code));
  if (chip.inPatterns || index !== chip.address) return rows;
  if (chip.blink && Math.floor(micros / BLINK_MICROS) % 2 === 0) return glyphRows("█");
  return chip.underline ? [...rows.slice(0, -1), 0x1f] : rows;
}

const encode = (rows: number[]): string => rows.map((row) => row.toString(32)).join("");

export const BLANK_PICTURE: LcdPicture = { lines: ["", ""], cells: [] };

/** The picture of some text, without a chip behind it. */
export const pictureOfText = (lines: string[]): LcdPicture => ({
  lines,
  cells: lines.flatMap((line) => [...line.padEnd(LCD_COLUMNS)].map(glyphRows).map(encode)),
});

export function pictureOf(chip: Hd44780, micros: number): LcdPicture {
  if (!chip.started) {
    return { ...BLANK_PICTURE, cells: new Array(LCD_COLUMNS).fill(encode(glyphRows("█"))) };
  }
  if (!chip.on) return BLANK_PICTURE;
  const length = chip.twoLines ? LINE_LENGTH : 2 * LINE_LENGTH;
  const picture: LcdPicture = { lines: ["", ""], cells: [] };
  for (let line = 0; line < (chip.twoLines ? 2 : 1); line++) {
    for (let column = 0; column < LCD_COLUMNS; column++) {
      const index = line * LINE_LENGTH + wrap(column + chip.shift, length);
      picture.lines[line] += characterOf(chip.text[index]);
      picture.cells.push(encode(cellRows(chip, index, micros)));
    }
    picture.lines[line] = picture.lines[line].trimEnd();
  }
  return picture;
}

/** A sketch stores "ä" or "°" as two bytes, which the LCD shows as two strange signs. */
export function lcdHints({ text }: Hd44780) {
  const garbled = text.some(
    (code, at) => (code === 0xc2 || code === 0xc3) && text[at + 1] >> 6 === 2,
  );
  return garbled ? [{ code: "lcdSpecialLetter", pins: [] }] : [];
}
