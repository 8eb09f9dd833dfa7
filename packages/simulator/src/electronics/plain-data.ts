/** A deep copy of numbers, strings, arrays, typed arrays and plain objects. */
export function copyData<T>(data: T): T {
  if (typeof data !== "object" || data === null) return data;
  if (Array.isArray(data)) return data.map(copyData) as T;
  if (ArrayBuffer.isView(data)) return (data as unknown as Uint8Array).slice() as T;
  const copy = { ...data };
  for (const key in copy) copy[key] = copyData(copy[key]);
  return copy;
}

export function sameData(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (typeof a !== "object" || typeof b !== "object" || a === null || b === null) {
    return Object.is(a, b);
  }
  if (Array.isArray(a) || ArrayBuffer.isView(a)) {
    const [left, right] = [a as ArrayLike<unknown>, b as ArrayLike<unknown>];
    if (left.length !== right.length) return false;
    for (let index = 0; index < left.length; index++) {
      if (left[index] !== right[index] && !sameData(left[index], right[index])) return false;
    }
    return true;
  }
  const [left, right] = [a as Record<string, unknown>, b as Record<string, unknown>];
  for (const key in left) if (!sameData(left[key], right[key])) return false;
  for (const key in right) if (!(key in left)) return false;
  return true;
}

/** The old object if the new one says the same, so that views can compare by identity. */
export const keepIfSame = <T>(old: T | undefined, next: T): T =>
  old !== undefined && sameData(old, next) ? old : next;
