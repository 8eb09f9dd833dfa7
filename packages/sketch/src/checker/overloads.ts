import { type Context, fail, inScope, noteUse, warn } from "@uno/sketch/checker/context";
import {
  asOperand,
  describeType,
  passArgument,
  promote,
  requireValue,
} from "@uno/sketch/checker/conversions";
import { checkArgument } from "@uno/sketch/checker/expressions";
import { find, findIn, requireAccess } from "@uno/sketch/checker/names";
import {
  addressOf,
  callNode,
  decay,
  dereference,
  follow,
  isReadonly,
  isVolatile,
  materialise,
  readOut,
  temporary,
} from "@uno/sketch/checker/nodes";
import {
  type Argument,
  isNull,
  Rank,
  rankArgument,
  requiredCount,
  SLIGHTLY,
} from "@uno/sketch/checker/ranking";
import { requireConstantsSet } from "@uno/sketch/checker/unset-constants";
import { foldCall } from "@uno/sketch/semantics/evaluation";
import type { FunctionSymbol } from "@uno/sketch/semantics/symbols";
import type { Part, TypedExpression } from "@uno/sketch/semantics/typed-tree";
import {
  BYTE,
  type FunctionType,
  isScalar,
  isWide,
  plain,
  pointerTo,
  sameType,
  sizeOf,
  VOID,
} from "@uno/sketch/semantics/types";
import { HEADER_LINE } from "@uno/sketch/syntax/tree";

const WORST_WEIGHT = 1000;

export interface Candidate {
  symbol: FunctionSymbol;
  /** The object whose method it is. */
  object: TypedExpression | null;
  args: Argument[];
}

const takesCount = (symbol: FunctionSymbol, count: number): boolean =>
  count >= requiredCount(symbol) && (count <= symbol.defaults.length || symbol.type.variadic);

function rankAt({ type }: FunctionSymbol, args: Argument[], index: number): number {
  const parameter = type.parameters[index];
  return parameter ? rankArgument(args[index], parameter) : Rank.ellipsis;
}

/** gcc takes a call that needs -fpermissive only where it fits some argument better, and none worse. */
function beats(one: Candidate, other: Candidate): boolean {
  if (one.args.length !== other.args.length) return false;
  const leads = one.args.map(
    (_, i) =>
      Math.floor(rankAt(other.symbol, other.args, i)) - Math.floor(rankAt(one.symbol, one.args, i)),
  );
  return Math.min(...leads) >= 0 && Math.max(...leads) > 0;
}

/** A candidate counts by its worst conversion, and then by all of them. */
function scoreOf({ symbol, object, args }: Candidate): number {
  if (!takesCount(symbol, args.length)) return Rank.none;
  let worst = 0;
  let total = 0;
  if (object && symbol.hasThis && symbol.isConst !== isReadonly(object)) total = SLIGHTLY / 4;
  for (let i = 0; i < args.length && worst < Rank.none; i++) {
    const rank = rankAt(symbol, args, i);
    worst = Math.max(worst, Math.floor(rank));
    total += rank;
  }
  return worst * WORST_WEIGHT + total;
}

const worstRankOf = (score: number): number => Math.floor(score / WORST_WEIGHT);

/** Whether an argument only fits through a constructor, a conversion method or -fpermissive. */
export const needsCall = (candidate: Candidate): boolean =>
  worstRankOf(scoreOf(candidate)) >= Rank.userDefined;

/** A 0 is also the null pointer, so it fits an overload for texts as well as one for bytes. */
function failIfZeroIsUnclear(c: Context, tied: Candidate[]): void {
  const takesItForPointer = ({ symbol, args }: Candidate) =>
    args.some(
      (arg, i) =>
        arg.kind !== "list" &&
        isNull(arg) &&
        symbol.type.parameters[i]?.type.kind === "pointer" &&
        tied.some(
          (other) =>
            !sameType(
              other.symbol.type.parameters[i]?.type ?? VOID,
              symbol.type.parameters[i].type,
            ),
        ),
    );
  if (tied.some(takesItForPointer)) fail(c, "unclearZero");
}

export function bestCandidate(c: Context, candidates: Candidate[]): Candidate | null {
  const scores = candidates.map(scoreOf);
  const bestScore = Math.min(...scores);
  if (bestScore === Rank.none) return null;
  const best = candidates[scores.indexOf(bestScore)];
  const isTied = scores.indexOf(bestScore) !== scores.lastIndexOf(bestScore);
  const isRival = (other: Candidate, i: number) =>
    other !== best && scores[i] < Rank.none && !beats(best, other);
  if (worstRankOf(bestScore) >= Rank.permissive && candidates.some(isRival)) return null;
  if (isTied)
    failIfZeroIsUnclear(
      c,
      candidates.filter((_, i) => scores[i] === bestScore),
    );
  // Headers here have fewer overloads than the real ones, so a tie among them means little.
  const isDoubtful = (arg: Argument) =>
    arg.kind !== "list" &&
    (isWide(arg.type) || (arg.type.kind === "float" && best.symbol.name === "write"));
  if (isTied && (best.symbol.line !== HEADER_LINE || best.args.some(isDoubtful))) {
    fail(c, "ambiguousCall", { name: best.symbol.name });
  }
  return best;
}

export function resolveOverload(
  c: Context,
  overloads: FunctionSymbol[],
  object: TypedExpression | null,
  args: Argument[],
): FunctionSymbol {
  for (const arg of args) if (arg.kind !== "list") requireValue(c, arg);
  const fitting = overloads.filter((symbol) => takesCount(symbol, args.length));
  if (fitting.length === 0) failCount(c, overloads, args.length);
  // With one choice, converting the arguments names the one that is wrong.
  if (fitting.length === 1) return fitting[0];
  // Most calls fit one overload exactly, and then the costly ways to fit the others do not matter.
  const exact = fitting.filter(({ type }) =>
    args.every(
      (arg, i) =>
        arg.kind !== "list" &&
        rankArgument(arg, type.parameters[i] ?? plain(VOID), false) < Rank.promotion,
    ),
  );
  if (exact.length === 1) return exact[0];
  const best = bestCandidate(
    c,
    fitting.map((symbol) => ({ symbol, object, args })),
  );
  if (best) return best.symbol;
  for (const arg of args) {
    if (arg.kind === "function") fail(c, "functionNotCalled", { name: arg.target.name });
  }
  const writable = args.map(withoutQualifiers);
  if (
    bestCandidate(
      c,
      fitting.map((symbol) => ({ symbol, object, args: writable })),
    )
  )
    fail(c, args.some(holdsVolatile) ? "volatileNotTaken" : "constNotTaken", {
      name: overloads[0].name,
    });
  const types = args.map((arg) => (arg.kind === "list" ? "{…}" : describeType(arg.type)));
  return fail(c, "noMatchingCall", { name: overloads[0].name, types: types.join(", ") });
}

function holdsVolatile(arg: Argument): boolean {
  if (arg.kind === "list") return false;
  const { type } = decay(arg);
  return type.kind === "pointer" ? type.toVolatile : type.kind === "record" && isVolatile(arg);
}

function withoutQualifiers(arg: Argument): Argument {
  if (arg.kind === "list") return arg;
  const { type } = decay(arg);
  if (type.kind === "record")
    return dereference({ kind: "previous", type: pointerTo(type, isReadonly(arg)) });
  return type.kind === "pointer" ? { kind: "previous", type: pointerTo(type.to) } : arg;
}

/** Explains a call that a base class would take, were its method not hidden. */
function failIfHidden(c: Context, { name, owner }: FunctionSymbol, given: number): void {
  const hidden = owner?.base && findIn(owner.base.members, name);
  if (!owner || hidden?.kind !== "functions") return;
  const base = hidden.overloads.find((symbol) => takesCount(symbol, given))?.owner;
  if (base && !owner.fromHeader)
    fail(c, "hiddenMethod", { name, owner: owner.name, base: base.name });
  if (base && name === "write") fail(c, "writesOneCharacter");
}

function failCount(c: Context, overloads: FunctionSymbol[], given: number): never {
  failIfHidden(c, overloads[0], given);
  const distance = (symbol: FunctionSymbol) =>
    Math.max(requiredCount(symbol) - given, given - symbol.defaults.length);
  const nearest = overloads.reduce((a, b) => (distance(b) < distance(a) ? b : a));
  const isShort = given < requiredCount(nearest);
  const names = nearest.source?.type.parameters.map(({ name }) => name ?? "…") ?? [];
  return fail(c, isShort ? "tooFewArguments" : "tooManyArguments", {
    name: nearest.name,
    given,
    wanted: isShort ? requiredCount(nearest) : nearest.defaults.length,
    example: `${nearest.name}(${names.join(", ")})`,
  });
}

export function passArguments(c: Context, type: FunctionType, args: Argument[]): TypedExpression[] {
  const passed = type.parameters.map((parameter, i) => passArgument(c, args[i], parameter));
  return type.variadic ? [...passed, packArguments(c, args.slice(passed.length))] : passed;
}

/** What `...` stands for lies in memory one after the other, as on the board's stack. */
function packArguments(c: Context, args: Argument[]): TypedExpression {
  let length = 0;
  const parts = args.map((arg): Part => {
    if (arg.kind === "list") fail(c, "misplacedList");
    const isString = describeType(arg.type) === "String";
    if (isString) warn(c, "stringAsChars");
    const value = isString ? addressOf(materialise(arg)) : promote(asOperand(c, arg));
    if (!isScalar(value.type)) fail(c, "wrongType", { from: describeType(arg.type), to: "..." });
    length += sizeOf(value.type);
    return { offset: length - sizeOf(value.type), value };
  });
  const type = { kind: "array", of: BYTE, length } as const;
  return addressOf(temporary({ kind: "aggregate", type, parts, clear: false }), BYTE);
}

function argumentsFor(c: Context, symbol: FunctionSymbol, args: Argument[]): TypedExpression[] {
  requireAccess(c, symbol);
  noteUse(c, symbol);
  if (args.length >= symbol.defaults.length) return passArguments(c, symbol.type, args);
  const defaults = symbol.defaults
    .slice(args.length)
    .flatMap((node) => (node ? [inScope(c, symbol.scope, () => checkArgument(c, node))] : []));
  return passArguments(c, symbol.type, [...args, ...defaults]);
}

/** gcc turns `pow(x, 2)` into a multiplication, which is quicker and more exact. */
function simplifiedCall(symbol: FunctionSymbol, args: TypedExpression[]): TypedExpression {
  const power = symbol.line === HEADER_LINE && symbol.name === "pow" ? args[1].constant : undefined;
  if (power === 1) return readOut(args[0]);
  const square = power === 2 ? find(symbol.scope, "square") : undefined;
  return square?.kind === "functions"
    ? callNode(square.overloads[0], [args[0]])
    : callNode(symbol, args);
}

/** With `isQualified`, as in `Base::show()`, a virtual method is called as named. */
export function callFunction(
  c: Context,
  symbol: FunctionSymbol,
  object: TypedExpression | null,
  args: Argument[],
  isQualified = false,
): TypedExpression {
  const passed = argumentsFor(c, symbol, args);
  if (!symbol.hasThis) {
    c.unit.onlyCalls.set(symbol, c.unit.onlyCalls.has(symbol) ? null : passed);
    const call = simplifiedCall(symbol, passed);
    call.constant ??= foldCall(symbol, passed);
    return follow(call, symbol.type.returns);
  }
  if (!object) fail(c, "objectNeeded", { name: symbol.name, owner: symbol.owner?.name ?? "" });
  const self = addressOf(materialise(object));
  const { type } = object;
  const isVirtual = symbol.slot >= 0 && !isQualified && type.kind === "record";
  const isKnown = isVirtual && object.kind === "variable";
  const target = isKnown ? type.virtuals[symbol.slot] : symbol;
  return follow(callNode(target, [self, ...passed], isVirtual && !isKnown), symbol.type.returns);
}

/** Within a class, whose later members are not known yet, the check waits for its end. */
function checkOnUse(c: Context, target: FunctionSymbol): void {
  const { owner } = target;
  if (owner && target.generated === "implicit") requireConstantsSet(c, owner);
  if (owner?.isComplete) target.body?.();
  else c.unit.waitingBodies.push(target);
}

export function constructWith(
  c: Context,
  target: FunctionSymbol,
  args: Argument[],
): TypedExpression {
  const passed = argumentsFor(c, target, args);
  if (target.generated) checkOnUse(c, target);
  return { kind: "construct", type: target.owner ?? VOID, target, args: passed, clear: false };
}
