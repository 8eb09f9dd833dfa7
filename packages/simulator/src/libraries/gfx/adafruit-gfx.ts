import type { Board, Call } from "@uno/simulator/board/board";
import {
  brushOf,
  type Canvas,
  canvasOf,
  visibleHeight,
  visibleWidth,
} from "@uno/simulator/libraries/gfx/canvas";
import {
  type Brush,
  box,
  ellipse,
  fill,
  line,
  outline,
  triangle,
  triangleEdges,
} from "@uno/simulator/libraries/gfx/shapes";
import {
  drawCharacter,
  noteText,
  printCharacter,
  textBounds,
} from "@uno/simulator/libraries/gfx/text";
import type { Library } from "@uno/simulator/libraries/library";
import type { Native, Natives } from "@uno/sketch/machine/native";

/** Each takes these whole numbers and then a colour. */
const SHAPES: Record<
  string,
  [parameters: string, draw: (brush: Brush, ...values: number[]) => void]
> = {
  drawPixel: ["x y", (brush, x, y) => brush(x, y, 1, 1)],
  drawFastHLine: ["x y w", (brush, x, y, w) => brush(x, y, w, 1)],
  drawFastVLine: ["x y h", (brush, x, y, h) => brush(x, y, 1, h)],
  drawLine: ["x0 y0 x1 y1", line],
  drawRect: ["x y w h", (brush, x, y, w, h) => outline(brush, box(x, y, w, h))],
  fillRect: ["x y w h", (brush, x, y, w, h) => brush(x, y, w, h)],
  drawRoundRect: ["x y w h r", (brush, x, y, w, h, r) => outline(brush, box(x, y, w, h, r))],
  fillRoundRect: ["x y w h r", (brush, x, y, w, h, r) => fill(brush, box(x, y, w, h, r))],
  drawCircle: ["x y r", (brush, x, y, r) => outline(brush, ellipse(x, y, r))],
  fillCircle: ["x y r", (brush, x, y, r) => fill(brush, ellipse(x, y, r))],
  drawEllipse: ["x y rw rh", (brush, x, y, rw, rh) => outline(brush, ellipse(x, y, rw, rh))],
  fillEllipse: ["x y rw rh", (brush, x, y, rw, rh) => fill(brush, ellipse(x, y, rw, rh))],
  drawTriangle: [
    "x0 y0 x1 y1 x2 y2",
    (brush, ...corners) => {
      for (const edge of triangleEdges(corners)) line(brush, ...edge);
    },
  ],
  fillTriangle: ["x0 y0 x1 y1 x2 y2", (brush, ...corners) => fill(brush, triangle(corners))],
};

const shapeDeclarations = Object.entries(SHAPES).map(([name, [parameters]]) => {
  const numbers = parameters.split(" ").map((parameter) => `int16_t ${parameter}`);
  return `void ${name}(${numbers.join(", ")}, uint16_t color);`;
});

const HEADER = `
class Adafruit_GFX : public Print {
  void bitmap(int16_t x, int16_t y, const uint8_t *bytes, int16_t w, int16_t h, uint16_t color, uint16_t bg, bool lowBitLeft);

public:
  ${shapeDeclarations.join("\n  ")}
  void writePixel(int16_t x, int16_t y, uint16_t color) { drawPixel(x, y, color); }
  void writeLine(int16_t x0, int16_t y0, int16_t x1, int16_t y1, uint16_t color) { drawLine(x0, y0, x1, y1, color); }
  void writeFillRect(int16_t x, int16_t y, int16_t w, int16_t h, uint16_t color) { fillRect(x, y, w, h, color); }
  void startWrite() {}
  void endWrite() {}
  void fillScreen(uint16_t color);
  void drawBitmap(int16_t x, int16_t y, const uint8_t bytes[], int16_t w, int16_t h, uint16_t color, uint16_t bg = 0xFFFF) {
    bitmap(x, y, bytes, w, h, color, bg, false);
  }
  void drawXBitmap(int16_t x, int16_t y, const uint8_t bytes[], int16_t w, int16_t h, uint16_t color) {
    bitmap(x, y, bytes, w, h, color, 0xFFFF, true);
  }
  void drawChar(int16_t x, int16_t y, unsigned char c, uint16_t color, uint16_t bg, uint8_t sizeX, uint8_t sizeY = 0);
  using Print::write;
  size_t write(uint8_t c);
  void getTextBounds(const char *text, int16_t x, int16_t y, int16_t *x1, int16_t *y1, uint16_t *w, uint16_t *h) {
    bounds(text, x, y, x1, y1, w, h);
  }
  void getTextBounds(const __FlashStringHelper *text, int16_t x, int16_t y, int16_t *x1, int16_t *y1, uint16_t *w, uint16_t *h) {
    bounds((const char *)text, x, y, x1, y1, w, h);
  }
  void getTextBounds(const String &text, int16_t x, int16_t y, int16_t *x1, int16_t *y1, uint16_t *w, uint16_t *h) {
    bounds(text.c_str(), x, y, x1, y1, w, h);
  }
  void setCursor(int16_t x, int16_t y);
  void setTextSize(uint8_t sizeX, uint8_t sizeY = 0);
  void setTextColor(uint16_t color) { setTextColor(color, color); }
  void setTextColor(uint16_t color, uint16_t bg);
  // With no other font to include, this can only choose the built-in one.
  void setFont(const void *font = NULL) {}
  void setTextWrap(bool wraps);
  void cp437(bool correct = true);
  void setRotation(uint8_t quarters);
  uint8_t getRotation() const;
  int16_t width() const;
  int16_t height() const;
  int16_t getCursorX() const;
  int16_t getCursorY() const;

private:
  void bounds(const char *text, int16_t x, int16_t y, int16_t *x1, int16_t *y1, uint16_t *w, uint16_t *h);
};
`;

const setting =
  (change: (...values: number[]) => Partial<Canvas>): Native<Board> =>
  (call, _self, ...values) => {
    Object.assign(canvasOf(call), change(...values));
  };

const reading =
  (read: (canvas: Canvas) => number): Native<Board> =>
  (call) =>
    read(canvasOf(call));

function drawBitmap(
  call: Call,
  ...[, x, y, bytes, width, height, ink, paper, lowBitLeft]: number[]
): void {
  const brushes = [paper > 2 ? null : brushOf(call, paper), brushOf(call, ink)];
  const rowBytes = Math.ceil(width / 8);
  const canvas = canvasOf(call);
  for (let row = Math.max(0, -y); row < Math.min(height, visibleHeight(canvas) - y); row++) {
    for (
      let column = Math.max(0, -x);
      column < Math.min(width, visibleWidth(canvas) - x);
      column++
    ) {
      const byte = call.memory.readByte(bytes + row * rowBytes + (column >> 3));
      const bit = lowBitLeft ? column & 7 : 7 - (column & 7);
      call.cycles += 20;
      brushes[(byte >> bit) & 1]?.(x + column, y + row, 1, 1);
    }
  }
}

const METHODS: Natives<Board> = {
  bitmap: drawBitmap,
  fillScreen(call, _self, colour) {
    const canvas = canvasOf(call);
    brushOf(call, colour)(0, 0, visibleWidth(canvas), visibleHeight(canvas));
    canvas.text = "";
  },
  drawChar(call, _self, cursorX, cursorY, code, ink, paper, scaleX, scaleY) {
    drawCharacter(call, { cursorX, cursorY, ink, paper, scaleX, scaleY: scaleY || scaleX }, code);
  },
  "write/1"(call, _self, code) {
    printCharacter(call, code);
    return 1;
  },
  bounds(call, _self, text, x, y, ...results) {
    textBounds(canvasOf(call), call.memory.readText(text), x, y).forEach((value, index) => {
      call.memory.writeInteger(results[index], 2, value);
    });
  },
  setCursor(call, _self, cursorX, cursorY) {
    noteText(Object.assign(canvasOf(call), { cursorX, cursorY }), " ");
  },
  setTextSize: setting((x, y) => ({ scaleX: x || 1, scaleY: y || x || 1 })),
  "setTextColor/2": setting((ink, paper) => ({ ink, paper })),
  setTextWrap: setting((wraps) => ({ wraps: wraps !== 0 })),
  cp437: setting((correct) => ({ cp437: correct !== 0 })),
  setRotation: setting((quarters) => ({ rotation: quarters & 3 })),
  getRotation: reading((canvas) => canvas.rotation),
  width: reading(visibleWidth),
  height: reading(visibleHeight),
  getCursorX: reading((canvas) => canvas.cursorX),
  getCursorY: reading((canvas) => canvas.cursorY),
};

for (const [name, [, draw]] of Object.entries(SHAPES)) {
  METHODS[name] = (call, _self, ...values) =>
    draw(brushOf(call, values[values.length - 1]), ...values.slice(0, -1));
}

export const adafruitGfx: Library = {
  headers: { "Adafruit_GFX.h": HEADER },
  natives: Object.fromEntries(
    Object.entries(METHODS).map(([name, native]) => [`Adafruit_GFX::${name}`, native]),
  ),
};
