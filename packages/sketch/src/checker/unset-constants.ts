import { type Context, fail } from "@uno/sketch/checker/context";
import { requiredCount } from "@uno/sketch/checker/ranking";
import { elementOf, type RecordType, type Type, typeName } from "@uno/sketch/semantics/types";

/** Whether a part of it stays without a value when it is made with none. */
function staysUnset(type: Type): boolean {
  const element = elementOf(type);
  if (element.kind !== "record") return true;
  const setsItselfUp = element.constructors.some(
    (made) => !made.generated && requiredCount(made) === 0,
  );
  if (setsItselfUp) return false;
  return (
    element.fields.some((field) => !field.initialiser && staysUnset(field.type)) ||
    (element.base !== null && staysUnset(element.base))
  );
}

/**
 * gcc writes no default constructor that would leave a const field unset. In one that the sketch
 * writes, -fpermissive lets that through.
 */
export function requireConstantsSet(c: Context, record: RecordType): void {
  const unset = record.fields.find(
    ({ isConst, isReference, initialiser, type }) =>
      isConst && !isReference && !initialiser && staysUnset(type),
  );
  if (unset) fail(c, "constantFieldUnset", { name: unset.name, owner: typeName(record) });
}
