import { LIBRARIES } from "@uno/simulator/libraries/registry";
import { compileSketch } from "@uno/simulator/running/check-sketch";
import { checkSketch } from "@uno/sketch/checker/check-sketch";
import { Environment } from "@uno/sketch/runtime/environment";
import { type FunctionSymbol, qualifiedName, type Scope } from "@uno/sketch/semantics/symbols";
import { parseSketch } from "@uno/sketch/syntax/parse-sketch";
import { expect, test } from "vitest";

const headers = Object.assign({}, ...LIBRARIES.map((library) => library.headers));
const environment = new Environment(
  headers,
  Object.assign({}, ...LIBRARIES.map(({ natives }) => natives)),
);

function functionsIn(scope: Scope): FunctionSymbol[] {
  return [...scope.names].flatMap(([name, entity]) => {
    if (entity.kind === "functions") return entity.overloads;
    const type = entity.kind === "type" ? entity.declared.type : null;
    if (type?.kind !== "record" || type.name !== name) return [];
    return [...type.constructors, ...type.conversions, ...functionsIn(type.members)];
  });
}

// A header's bodies are checked only when a sketch first needs them, so a slip could go unseen.
test.each(Object.keys(headers))("each function of %s compiles or has a native", (name) => {
  const parsed = parseSketch(
    `#include <${name}>\nvoid setup() {}\nvoid loop() {}`,
    environment.headers,
  );
  const { scope, errors } = checkSketch(parsed, environment.headers);
  expect([...parsed.errors, ...errors]).toEqual([]);
  const missing = functionsIn(scope.parent ?? scope).filter(
    (symbol) => !symbol.isPure && !symbol.body?.() && !environment.bind(symbol),
  );
  expect(missing.map(qualifiedName)).toEqual([]);
});

test.each([
  ["Servo.h", "Servo arm; arm.attach(9, 600);"],
  ["SPI.h", "SPISettings().order;"],
  ["LiquidCrystal_I2C.h", "LiquidCrystal_I2C(0x27, 16, 2).setRowOffsets(0, 1, 2, 3);"],
])("what the real %s refuses is refused: %s", (name, code) => {
  const { errors } = compileSketch(`#include <${name}>\nvoid setup() { ${code} } void loop() {}`);
  expect(errors).toMatchObject([{ line: 2 }]);
});
