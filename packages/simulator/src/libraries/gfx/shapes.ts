/** Paints a block of pixels, clipped to the screen. */
export type Brush = (x: number, y: number, width: number, height: number) => void;

export function line(brush: Brush, x0: number, y0: number, x1: number, y1: number): void {
  const steps = Math.max(Math.abs(x1 - x0), Math.abs(y1 - y0));
  brush(x0, y0, 1, 1);
  for (let step = 1; step <= steps; step++) {
    const share = step / steps;
    brush(Math.round(x0 + (x1 - x0) * share), Math.round(y0 + (y1 - y0) * share), 1, 1);
  }
}

/** A shape without dents: the first and last pixel of each row from `top` to `bottom`. */
export interface Shape {
  top: number;
  bottom: number;
  span(y: number): [left: number, right: number];
}

export function fill(brush: Brush, shape: Shape): void {
  for (let y = shape.top; y <= shape.bottom; y++) {
    const [left, right] = shape.span(y);
    brush(left, y, right - left + 1, 1);
  }
}

/** Paints each edge pixel once, so that INVERSE leaves no gaps. */
export function outline(brush: Brush, shape: Shape): void {
  for (let y = shape.top; y <= shape.bottom; y++) {
    const [left, right] = shape.span(y);
    const [above, below] = [shape.span(y - 1), shape.span(y + 1)];
    const insideFrom = Math.max(left + 1, above[0], below[0]);
    const insideTo = Math.min(right - 1, above[1], below[1]);
    if (y === shape.top || y === shape.bottom || insideFrom > insideTo) {
      brush(left, y, right - left + 1, 1);
    } else {
      brush(left, y, insideFrom - left, 1);
      brush(insideTo + 1, y, right - insideTo, 1);
    }
  }
}

/** How far an ellipse reaches to either side, `rise` rows from its centre. */
function reach(radiusX: number, radiusY: number, rise: number): number {
  const share = rise / (radiusY + 0.4);
  return Math.floor((radiusX + 0.4) * Math.sqrt(Math.max(0, 1 - share * share)));
}

export const ellipse = (x: number, y: number, radiusX: number, radiusY = radiusX): Shape => ({
  top: y - radiusY,
  bottom: y + radiusY,
  span(row) {
    const half = reach(radiusX, radiusY, row - y);
    return [x - half, x + half];
  },
});

export function box(x: number, y: number, width: number, height: number, rounding = 0): Shape {
  const radius = Math.max(0, Math.min(rounding, width >> 1, height >> 1));
  const bottom = y + height - 1;
  return {
    top: y,
    bottom,
    span(row) {
      const rise = Math.max(0, y + radius - row, row - bottom + radius);
      const inset = radius - reach(radius, radius, rise);
      return [x + inset, x + width - 1 - inset];
    },
  };
}

type Edge = [x0: number, y0: number, x1: number, y1: number];

/** Takes x0, y0, x1, y1, x2, y2. */
export const triangleEdges = (corners: number[]): Edge[] =>
  [0, 2, 4].map((at) => [
    corners[at],
    corners[at + 1],
    corners[(at + 2) % 6],
    corners[(at + 3) % 6],
  ]);

export function triangle(corners: number[]): Shape {
  const edges = triangleEdges(corners);
  const rows = edges.map((edge) => edge[1]);
  return {
    top: Math.min(...rows),
    bottom: Math.max(...rows),
    span(y) {
      const crossings = edges
        .filter(([, y0, , y1]) => (y - y0) * (y - y1) <= 0)
        .map(([x0, y0, x1, y1]) => (y0 === y1 ? x0 : x0 + ((x1 - x0) * (y - y0)) / (y1 - y0)));
      return [Math.round(Math.min(...crossings)), Math.round(Math.max(...crossings))];
    },
  };
}
