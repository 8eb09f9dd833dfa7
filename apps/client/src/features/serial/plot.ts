export const MAX_SERIES = 4;
/** A few values are spread over this many steps, so that they do not fill the whole width. */
const MIN_STEPS = 40;
const WORD_OR_NUMBER = /[A-Za-zÀ-ÿ_][\wÀ-ÿ]*|-?\d+(?:\.\d+)?/g;

export interface Series {
  /** The word before the number, or "". */
  name: string;
  /** Each value with the number of its row. */
  points: [row: number, value: number][];
}

export interface Plot {
  series: Series[];
  /** The number of the row at the right edge. */
  steps: number;
  min: number;
  max: number;
}

/** Rounds away from zero to a number that is easy to read. The knob's and PWM's ends are such. */
function roundOut(value: number): number {
  if (value <= 0) return 0;
  const power = 10 ** Math.floor(Math.log10(value));
  const stops = [...[1, 2, 5, 10].map((step) => step * power), 255, 1023];
  const fitting = stops.filter((stop) => stop >= value && stop !== 1000);
  return fitting.length > 0 ? Number(Math.min(...fitting).toPrecision(4)) : 1023;
}

/** Finds the numbers in each line. The first of each line makes one curve, the second another. */
export function plotOf(lines: string[]): Plot {
  const series: Series[] = [];
  let [rows, min, max] = [0, 0, 0];
  for (const line of lines) {
    let column = 0;
    let name = "";
    for (const text of line.match(WORD_OR_NUMBER) ?? []) {
      const value = Number(text);
      const isWord = !Number.isFinite(value);
      if (isWord) name = text;
      if (isWord || column === MAX_SERIES) continue;
      series[column] ??= { name, points: [] };
      series[column].name = name;
      series[column++].points.push([rows, value]);
      min = Math.min(min, value);
      max = Math.max(max, value);
      name = "";
    }
    if (column > 0) rows++;
  }
  const steps = Math.max(MIN_STEPS, rows - 1);
  return { series, steps, min: 0 - roundOut(-min), max: roundOut(max) || (min < 0 ? 0 : 1) };
}
