import type { Token } from "@uno/sketch/syntax/token";

const endsValue = ({ kind, text }: Token): boolean =>
  kind !== "symbol" || text === ")" || text === "]";

/** A macro pastes text, so `1 + 2` falls apart when it lands beside a `*`. */
export function fallsApart(
  before: Token | undefined,
  pasted: Token[],
  after: Token | undefined,
): boolean {
  if (!/^[-*/%]$/.test(before?.text ?? "") && !/^[*/%]$/.test(after?.text ?? "")) return false;
  // After a division, a product comes apart as well.
  const loose = /^[/%]$/.test(before?.text ?? "") ? /^[-+*/]$/ : /^[-+]$/;
  let depth = 0;
  return pasted.some(({ text }, index) => {
    if (text === "(" || text === "[") depth++;
    if (text === ")" || text === "]") depth--;
    return depth === 0 && index > 0 && loose.test(text) && endsValue(pasted[index - 1]);
  });
}
