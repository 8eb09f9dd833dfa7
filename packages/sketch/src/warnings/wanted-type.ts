import { sizeOf, type Type } from "@uno/sketch/semantics/types";
import type { Expression } from "@uno/sketch/syntax/tree";
import type { Survey } from "@uno/sketch/warnings/survey";

/** The type of the variable, parameter, result or list item that this value goes into. */
export function wantedType(survey: Survey, value: Expression): Type | undefined {
  const { facts } = survey;
  const parent = survey.parentOf(value);
  switch (parent?.kind) {
    case "variable": {
      const type = facts.declaredType(parent);
      if (parent.initialiser?.kind !== "arguments" || type?.kind !== "record") return type;
      const { args } = parent.initialiser;
      const fitting = type.constructors.filter(({ defaults }) => defaults.length === args.length);
      return fitting.length === 1
        ? fitting[0].type.parameters[args.indexOf(value)].type
        : undefined;
    }
    case "assign":
      return parent.value === value ? facts.typeOf(parent.target) : undefined;
    case "return": {
      const owner = survey.functionAround(parent);
      return owner?.kind === "function" ? facts.declaredType(owner) : undefined;
    }
    case "call": {
      const parameter = survey.parameterFor(parent, value);
      return parameter && facts.declaredType(parameter);
    }
    case "list": {
      const whole = wantedType(survey, parent);
      // A text alone in braces fills the whole of a char array.
      if (whole?.kind === "array")
        return value.kind === "string" && parent.items.length === 1 && sizeOf(whole.of) === 1
          ? whole
          : whole.of;
      // Without inner braces, an item need not belong to the field at its place.
      const isPlain =
        whole?.kind === "record" &&
        whole.constructors.length === 0 &&
        !whole.isUnion &&
        whole.fields.length === parent.items.length;
      return isPlain ? whole.fields[parent.items.indexOf(value)].type : undefined;
    }
    default:
      return undefined;
  }
}
