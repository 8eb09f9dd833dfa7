const LONGEST_NAME = 48;

/** The candidate that `name` is most likely a slip for, if any is close enough. */
export function closestName(name: string, candidates: Iterable<string>): string | undefined {
  if (name.length > LONGEST_NAME) return undefined;
  const plain = simplify(name);
  const allowed = plain.length <= 2 ? 0 : plain.length <= 6 ? 1 : 2;
  let best: string | undefined;
  let bestDistance = allowed + 1;

  for (const candidate of candidates) {
    if (candidate === name || candidate[0] === "_") continue;
    const other = simplify(candidate);
    if (Math.abs(other.length - plain.length) >= bestDistance) continue;
    const distance = editDistance(plain, other);
    if (distance < bestDistance) [best, bestDistance] = [candidate, distance];
  }
  return best;
}

/** Letter case and underscores are the commonest slips, so they cost nothing. */
const simplify = (name: string): string => name.toLowerCase().replace(/_/g, "");

/** Letters added, dropped, changed, or swapped with a neighbour. */
function editDistance(from: string, to: string): number {
  let twoBack: number[] = [];
  let previous = Array.from({ length: to.length + 1 }, (_, index) => index);
  for (let row = 1; row <= from.length; row++) {
    const current = [row];
    for (let column = 1; column <= to.length; column++) {
      const change = previous[column - 1] + (from[row - 1] === to[column - 1] ? 0 : 1);
      const swapped =
        row > 1 &&
        column > 1 &&
        from[row - 1] === to[column - 2] &&
        from[row - 2] === to[column - 1];
      const swap = swapped ? twoBack[column - 2] + 1 : change;
      current.push(Math.min(change, swap, previous[column] + 1, current[column - 1] + 1));
    }
    [twoBack, previous] = [previous, current];
  }
  return previous[to.length];
}
