import type { Call } from "@uno/simulator/board/board";
import { brushOf, type Canvas, canvasOf, visibleWidth } from "@uno/simulator/libraries/gfx/canvas";
import { raiseHint } from "@uno/simulator/libraries/library";
import {
  characterTable,
  GLYPH_HEIGHT,
  GLYPH_WIDTH,
  glyphRows,
} from "@uno/simulator/parts/displays/dot-font";

const CELL_WIDTH = GLYPH_WIDTH + 1;
const [NEWLINE, RETURN] = [10, 13];
/** A full screen of the smallest letters. */
const TEXT_KEPT = 168;

const cp437Character = characterTable({
  0: " ",
  1: "☺",
  3: "♥",
  24: "↑",
  25: "↓",
  26: "→",
  27: "←",
  129: "ü",
  132: "ä",
  142: "Ä",
  148: "ö",
  153: "Ö",
  154: "Ü",
  219: "█",
  225: "ß",
  227: "π",
  230: "µ",
  234: "Ω",
  241: "±",
  246: "÷",
  248: "°",
  250: "·",
  253: "²",
});

/** Without cp437(), the real library's upper characters are off by one. */
const characterOf = (canvas: Canvas, code: number): string =>
  cp437Character(code >= 176 && !canvas.cp437 ? code + 1 : code);

export type Pen = Pick<Canvas, "cursorX" | "cursorY" | "scaleX" | "scaleY" | "ink" | "paper">;

export function drawCharacter(call: Call, pen: Pen, code: number): void {
  const { cursorX, cursorY, scaleX, scaleY } = pen;
  const ink = brushOf(call, pen.ink);
  const paper = pen.paper === pen.ink ? null : brushOf(call, pen.paper);
  const rows = glyphRows(characterOf(canvasOf(call), code));
  for (let row = 0; row < GLYPH_HEIGHT; row++) {
    for (let column = 0; column < CELL_WIDTH; column++) {
      const brush = (rows[row] << 1) & (0x20 >> column) ? ink : paper;
      brush?.(cursorX + column * scaleX, cursorY + row * scaleY, scaleX, scaleY);
    }
  }
}

/** Moves the cursor over one character, and calls `place` where that character goes. */
function advance(canvas: Canvas, code: number, place: () => void): void {
  if (code === RETURN) return;
  const step = CELL_WIDTH * canvas.scaleX;
  if (code === NEWLINE || (canvas.wraps && canvas.cursorX + step > visibleWidth(canvas))) {
    canvas.cursorX = 0;
    canvas.cursorY += GLYPH_HEIGHT * canvas.scaleY;
  }
  if (code === NEWLINE) return;
  place();
  canvas.cursorX += step;
}

export function noteText(canvas: Canvas, text: string): void {
  if (text !== " " || !canvas.text.endsWith(" "))
    canvas.text = (canvas.text + text).slice(-TEXT_KEPT);
}

export function printCharacter(call: Call, code: number): void {
  const canvas = canvasOf(call);
  advance(canvas, code, () => drawCharacter(call, canvas, code));
  if (canvas.ink > 2) raiseHint(call, { code: "oledNoTextColour", pins: [] });
  else noteText(canvas, code === NEWLINE || code === RETURN ? " " : characterOf(canvas, code));
}

/** The left, top, width and height that the text would cover. */
export function textBounds(canvas: Canvas, text: string, x: number, y: number): number[] {
  const trial = { ...canvas, cursorX: x, cursorY: y };
  const [columns, rows]: number[][] = [[], []];
  for (const character of text) {
    advance(trial, character.charCodeAt(0), () => {
      columns.push(trial.cursorX, trial.cursorX + CELL_WIDTH * trial.scaleX);
      rows.push(trial.cursorY, trial.cursorY + GLYPH_HEIGHT * trial.scaleY);
    });
  }
  if (rows.length === 0) return [x, y, 0, 0];
  const [left, top] = [Math.min(...columns), Math.min(...rows)];
  return [left, top, Math.max(...columns) - left, Math.max(...rows) - top];
}
