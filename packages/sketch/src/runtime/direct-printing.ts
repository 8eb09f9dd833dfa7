import type { NativeCall, Natives } from "@uno/sketch/machine/native";
import { textAt } from "@uno/sketch/runtime/c-strings";
import { character } from "@uno/sketch/runtime/characters";
import type { RuntimeCall } from "@uno/sketch/runtime/module";
import { PRINTED_INTEGERS, spellFloat, spellInteger } from "@uno/sketch/runtime/print-class";

/** What Print's own calls take on their way to `write`. */
const PASSING_CYCLES = 36;

interface Printed {
  /** As a header declares the parameters, and as a native's name spells them. */
  declared: string;
  types: string;
  text(call: RuntimeCall, value: number, option: number): string;
}

const printed = (declared: string, types: string, text: Printed["text"]): Printed => ({
  declared,
  types,
  text,
});

/** Text from flash is written byte by byte. */
function flashText(call: RuntimeCall, address: number): string {
  const text = textAt(call, address, true);
  call.cycles += PASSING_CYCLES * text.length;
  return text;
}

const PRINTED = [
  printed("const __FlashStringHelper *text", "const __FlashStringHelper*", flashText),
  printed("const String &text", "String", (call, text) => call.memory.readString(text)),
  printed("const char *text", "const char*", (call, text) => (text ? textAt(call, text) : "")),
  printed("char character", "char", (_, code) => character(code)),
  ...PRINTED_INTEGERS.map((type) =>
    printed(`${type} value, int base = DEC`, `${type},int`, spellInteger),
  ),
  printed("double value, int decimals = 2", "double,int", spellFloat),
];

/**
 * `print` and `println` as single natives, for a kind of Print that takes a text as a whole. They do
 * what Print's do, but need no code, so a sketch compiles and runs sooner. `send` returns a count.
 */
export function directPrinting<Host>(
  owner: string,
  send: (call: NativeCall<Host>, text: string) => number,
): { declarations: string; natives: Natives<Host> } {
  const declarations = ["size_t println();"];
  const natives: Natives<Host> = { [`${owner}::println()`]: (call) => send(call, "\r\n") };
  for (const [name, end, writes] of [
    ["print", "", 1],
    ["println", "\r\n", 2],
  ] as const) {
    for (const { declared, types, text } of PRINTED) {
      declarations.push(`size_t ${name}(${declared});`);
      natives[`${owner}::${name}(${types})`] = (call, _self, value, option) => {
        call.cycles += writes * PASSING_CYCLES;
        // The machine is the only caller of a native.
        return send(call, text(call as RuntimeCall, value, option) + end);
      };
    }
  }
  return { declarations: declarations.join("\n"), natives };
}
