export const GLYPH_WIDTH = 5;
export const GLYPH_HEIGHT = 8;

// Each word is a character and then its rows from the top, five dots a row as one base-32 digit.
const DRAWINGS = `
  !4444404 "AAA #AAVAVAA $4FKE5U4 %OP248J3 &CIK8LID '448 (2488842 )8422248 *04LEL4 +044V44
  ,0000C48 -000V .00000CC /01248G 0EHJLPHE 14C4444E 2EH1248V 3U11E11U 426AIV22 5VGU11HE
  668GUHHE 7V124888 8EHHEHHE 9EHHF12C :0CC0CC ;0CC0C48 <248G842 =00V0V >8421248 ?EH12404
  @EHNLNGE AEHHVHHH BUHHUHHU CEHGGGHE DUHHHHHU EVGGUGGV FVGGUGGG GEHGNHHF HHHHVHHH IE44444E
  J72222IC KHIKOKIH LGGGGGGV MHRLLHHH NHHPLJHH OEHHHHHE PUHHUGGG QEHHHLID RUHHUKIH SFGGE11U
  TV444444 UHHHHHHE VHHHHHA4 WHHHLLLA XHHA4AHH YHHA4444 ZV1248GV [E88888E \\0G8421 ]E22222E
  ^4AH _000000V \`842 a00E1FHF bGGUHHHU c00EGGHE d11FHHHF e00EHVGE f698S888 g0FHHF1E hGGMPHHH
  i40C444E j20622IC k889ACA9 lC44444E m00QLLLL n00MPHHH o00EHHHE p00UHUGG q00FHF11 r00MPGGG
  s00FGE1U t88S8896 u00HHHJD v00HHHA4 w00HHLLA x00HA4AH y00HHF1E z00V248V {2448442 |4444444
  }8442448 ~008L2 °SKS äA0E1FHF öA0EHHHE üA0HHHJD ÄH4AHVHH ÖHEHHHHE ÜH0HHHHE ßEHHUHHUG µ00HHHJTG
  Ω0EHHHAR π00VAAAJ ÷040V04 ¥HAV4V44 →042V24 ←048V84 ↑4EL4444 ↓4444LE4 ·00CC █VVVVVVVV □0VHHHHV
  ♥0AVVE4 ☺0A0HE ±44V440V ²C248E ツ0LLL124 テE0V4448 ー000V 、0000G84 カ8V9999I シ0O1P12S ▒LALALAL
`;

const GLYPHS = new Map(
  DRAWINGS.trim()
    .split(/\s+/)
    .map((word) => [word[0], rowsOf(word.slice(1))]),
);
GLYPHS.set(" ", rowsOf(""));

function rowsOf(digits: string): number[] {
  return [...digits.padEnd(GLYPH_HEIGHT, "0")].map((digit) => Number.parseInt(digit, 32));
}

/** Stands for a sign of the real display that this font lacks. */
const OTHER_SIGN = "▒";

/** Eight rows of five dots; the highest of the five bits is the left dot. */
export const glyphRows = (character: string): number[] => GLYPHS.get(character) ?? rowsOf("");

/** Turns a display's character codes into text, given where its table departs from ASCII. */
export const characterTable =
  (extras: Record<number, string>) =>
  (code: number): string =>
    extras[code] ?? (code >= 0x20 && code < 0x7f ? String.fromCharCode(code) : OTHER_SIGN);
