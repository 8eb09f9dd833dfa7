import type { Core } from "@uno/sketch/machine/core";
import type { VariableInfo } from "@uno/sketch/machine/program";
import { Fault } from "@uno/sketch/machine/run-faults";
import type { SketchMemory } from "@uno/sketch/machine/sketch-memory";
import { joinHalves } from "@uno/sketch/machine/wide";
import { bitsToFloat, wrap } from "@uno/sketch/semantics/arithmetic";
import {
  BOOL,
  CHAR,
  type Field,
  type IntegerType,
  type RecordType,
  sizeOf,
  type Type,
  typeName,
} from "@uno/sketch/semantics/types";
import { decodeUtf8 } from "@uno/sketch/utf8";

export interface VariableView {
  name: string;
  type: string;
  value: string;
  isGlobal: boolean;
}

const MOST_ELEMENTS = 32;
const LONGEST_TEXT = 80;
const ESCAPES: Record<string, string> = { "\n": "\\n", "\r": "\\r", "\t": "\\t", "\0": "\\0" };

export function viewVariables<Host>(core: Core<Host>): VariableView[] {
  const pc = core.sketchPc();
  const { variables } = core.program;
  const around = variables.filter(({ scope }) => scope && scope.from <= pc && pc < scope.to);
  const locals = around.slice(around.findIndex(({ name }) => name === "") + 1);
  const globals = variables.filter(({ scope }) => !scope);
  // Of two with one name, the one that is declared last hides the other.
  const visible = new Map([...globals, ...locals].map((variable) => [variable.name, variable]));
  return [...locals, ...globals]
    .filter((variable) => visible.get(variable.name) === variable)
    .map((variable) => ({
      name: variable.name,
      type: typeName(variable.type),
      value: viewValue(core, variable),
      isGlobal: !variable.scope,
    }));
}

function viewValue<Host>(core: Core<Host>, { type, register, offset }: VariableInfo): string {
  const { memory, registers } = core;
  try {
    return offset !== null
      ? showStored(memory, type, registers[register] + offset)
      : showScalar(memory, type, registers[register], registers[register + 1]);
  } catch (error) {
    if (error instanceof Fault) return "?";
    throw error;
  }
}

function showStored(memory: SketchMemory, type: Type, address: number): string {
  if (type.kind === "record") return showRecord(memory, type, address);
  const size = sizeOf(type);
  if (type.kind !== "array") {
    const low = memory.readInteger(address, Math.min(size, 4) as 1 | 2 | 4);
    return showScalar(memory, type, low, size > 4 ? memory.readInteger(address + 4, 4) : 0);
  }
  if (type.length === null) return "{…}";
  if (type.of === CHAR) return quote(memory.readBytes(address, memory.textLength(address, size)));
  const items = Array.from({ length: Math.min(type.length, MOST_ELEMENTS) }, (_, i) =>
    showStored(memory, type.of, address + i * sizeOf(type.of)),
  );
  return `{${items.join(", ")}${type.length > MOST_ELEMENTS ? ", …" : ""}}`;
}

function showRecord(memory: SketchMemory, record: RecordType, address: number): string {
  if (record.fromHeader && record.name === "String") return quote(memory.readString(address));
  const showField = ({ name, type, offset, bits, isReference }: Field): string => {
    const at = address + offset;
    if (bits) {
      return `${name}: ${(memory.readInteger(at, 4) >>> bits.shift) % 2 ** bits.width}`;
    }
    return `${name}: ${isReference ? "…" : showStored(memory, type, at)}`;
  };
  const fields: Field[] = [];
  for (let owner: RecordType | null = record; owner; owner = owner.base) {
    fields.unshift(...owner.fields.filter((f) => !f.owner.fromHeader || f.access === "public"));
  }
  return fields.length > 0 ? `{${fields.map(showField).join(", ")}}` : "{…}";
}

function showScalar(memory: SketchMemory, type: Type, bits: number, high: number): string {
  if (type.kind === "float") return showFloat(bitsToFloat(bits));
  if (type.kind === "integer") {
    return type.size === 8
      ? String(joinHalves(bits, high, type.signed))
      : showInteger(type, wrap(bits, type));
  }
  if (bits === 0) return "NULL";
  return type.kind === "pointer" && type.to === CHAR
    ? quote(memory.readBytes(bits, memory.textLength(bits, LONGEST_TEXT + 1)))
    : `0x${bits.toString(16).toUpperCase()}`;
}

function showInteger(type: IntegerType, value: number): string {
  if (type === BOOL) return String(value !== 0);
  if (type === CHAR && value >= 0) return `'${escapeControls(String.fromCharCode(value))}'`;
  return type.enumeration?.names.get(value) ?? String(value);
}

function showFloat(value: number): string {
  if (Number.isNaN(value)) return "nan";
  if (!Number.isFinite(value)) return value < 0 ? "-inf" : "inf";
  const text = String(Number(value.toPrecision(7)));
  return /[.e]/.test(text) ? text : `${text}.0`;
}

const escapeControls = (text: string): string =>
  Array.from(text, (c) => ESCAPES[c] ?? (c < " " ? `\\x${c.charCodeAt(0).toString(16)}` : c)).join(
    "",
  );

function quote(bytes: string): string {
  const shown = escapeControls(decodeUtf8(bytes.slice(0, LONGEST_TEXT)).text);
  return `"${shown}${bytes.length > LONGEST_TEXT ? "…" : ""}"`;
}
