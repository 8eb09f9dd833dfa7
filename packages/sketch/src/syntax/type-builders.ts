import type { BuiltinName, Path, TypeNode } from "@uno/sketch/syntax/tree";

// Types as they are before any `const` or `volatile` is read.

export const builtinType = (name: BuiltinName): TypeNode => ({
  kind: "builtin",
  name,
  isConst: false,
  isVolatile: false,
});

export const namedType = (path: Path): TypeNode => ({
  kind: "named",
  path,
  isConst: false,
  isVolatile: false,
});

export const pointerType = (to: TypeNode): TypeNode => ({
  kind: "pointer",
  to,
  isConst: false,
  isVolatile: false,
});
