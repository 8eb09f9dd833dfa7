import { ANALOG_MAX, IO_PINS } from "@uno/circuit/uno";
import type { TimedInput } from "@uno/simulator/simulation";

/** Far enough to see millis() start over. */
const MAX_MS = 1e10;
const DEFAULT_MS = 1000;

export interface Request {
  code: string;
  ms: number;
  inputs: TimedInput[];
}

type Fields = Record<string, unknown>;

function refuse(path: string, expected: string): never {
  throw new Error(`Bad request${path && ` at ${path}`}: expected ${expected}`);
}

function readFields(value: unknown, path: string): Fields {
  const isObject = typeof value === "object" && value !== null && !Array.isArray(value);
  return isObject ? (value as Fields) : refuse(path, "an object");
}

const readText = (value: unknown, path: string): string =>
  typeof value === "string" ? value : refuse(path, "a text");

const readNumber = (value: unknown, path: string, most: number): number =>
  typeof value === "number" && value >= 0 && value <= most
    ? value
    : refuse(path, `a number from 0 to ${most}`);

const readWhole = (value: unknown, path: string, most: number): number =>
  Number.isInteger(value) ? readNumber(value, path, most) : refuse(path, "a whole number");

function readInput(value: unknown, index: number): TimedInput {
  const path = `inputs.${index}`;
  const fields = readFields(value, path);
  const atMs = readNumber(fields.atMs ?? 0, `${path}.atMs`, MAX_MS);
  if ("serial" in fields) return { atMs, serial: readText(fields.serial, `${path}.serial`) };
  const pin = readWhole(fields.pin, `${path}.pin`, IO_PINS.length - 1);
  if ("analog" in fields)
    return { atMs, pin, analog: readWhole(fields.analog, `${path}.analog`, ANALOG_MAX) };
  return { atMs, pin, level: readWhole(fields.level, `${path}.level`, 1) ? 1 : 0 };
}

/** Throws what is wrong with it. A schema library would take a tenth of a short sketch's time. */
export function readRequest(line: string): Request {
  const { code, ms = DEFAULT_MS, inputs = [] } = readFields(JSON.parse(line.trim()), "");
  return {
    code: readText(code, "code"),
    ms: readNumber(ms, "ms", MAX_MS),
    inputs: Array.isArray(inputs) ? inputs.map(readInput) : refuse("inputs", "a list"),
  };
}
