/** Where these lines, counted from 1, are after an edit. Lines that it removed are left out. */
export function shiftLines(lines: number[], before: string, after: string): number[] {
  if (lines.length === 0) return lines;
  const [old, next] = [before.split("\n"), after.split("\n")];
  const added = next.length - old.length;
  if (added === 0) return lines;
  const shared = Math.min(old.length, next.length);
  let head = 0;
  while (head < shared && old[head] === next[head]) head++;
  let tail = 0;
  while (tail < shared - head && old[old.length - 1 - tail] === next[next.length - 1 - tail])
    tail++;
  return lines.flatMap((line) => {
    if (line > old.length - tail) return line + added;
    return line <= next.length - tail ? line : [];
  });
}
