const REPLACEMENT = 0xfffd;
const LEAD_MARKS = [0, 0xc0, 0xe0, 0xf0];
const SMALLEST = [0, 0x80, 0x800, 0x10000];

/** Adds the bytes of one code point. */
export function addUtf8(point: number, bytes: number[]): void {
  const following = point < 0x80 ? 0 : point < 0x800 ? 1 : point < 0x10000 ? 2 : 3;
  bytes.push((LEAD_MARKS[following] | (point >> (6 * following))) & 0xff);
  for (let rest = following - 1; rest >= 0; rest--) bytes.push(0x80 | ((point >> (6 * rest)) & 63));
}

export function encodeUtf8(text: string): number[] {
  const bytes: number[] = [];
  for (const character of text) addUtf8(character.codePointAt(0) ?? REPLACEMENT, bytes);
  return bytes;
}

/** Whether this byte can stand at `position` of a character that has `code` so far. */
function continues(byte: number, code: number, position: number, following: number): boolean {
  if ((byte & 0xc0) !== 0x80) return false;
  if (position > 1) return true;
  const start = ((code << 6) | (byte & 63)) << (6 * (following - 1));
  return start >= SMALLEST[following] && start <= 0x10ffff && (start & ~0x7ff) !== 0xd800;
}

/**
 * Reads bytes, one in each character, as a browser would, with a replacement mark for what is no
 * text. `used` leaves out a character whose last bytes are still to come.
 */
export function decodeUtf8(bytes: string): { text: string; used: number } {
  const { length } = bytes;
  if (!/[\x80-\xff]/.test(bytes)) return { text: bytes, used: length };
  let text = "";
  let used = 0;
  while (used < length) {
    const lead = bytes.charCodeAt(used);
    if (lead < 0xc2 || lead > 0xf4) {
      text += String.fromCharCode(lead < 0x80 ? lead : REPLACEMENT);
      used++;
      continue;
    }
    const following = lead < 0xe0 ? 1 : lead < 0xf0 ? 2 : 3;
    let code = lead & (63 >> following);
    let position = 1;
    while (position <= following && used + position < length) {
      if (!continues(bytes.charCodeAt(used + position), code, position, following)) break;
      code = (code << 6) | (bytes.charCodeAt(used + position++) & 63);
    }
    if (position <= following && used + position === length) break;
    text += String.fromCodePoint(position > following ? code : REPLACEMENT);
    used += position;
  }
  return { text, used };
}
