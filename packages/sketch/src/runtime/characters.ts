import { type RuntimeModule, timed } from "@uno/sketch/runtime/module";

/** C's name, Arduino's name, and the characters that belong. */
const CLASSES: [string, string, RegExp][] = [
  ["isalnum", "isAlphaNumeric", /[A-Za-z0-9]/],
  ["isalpha", "isAlpha", /[A-Za-z]/],
  ["isascii", "isAscii", /[^\x80-\xff]/],
  ["isblank", "isWhitespace", /[ \t]/],
  ["iscntrl", "isControl", /[^ -~\x80-\xff]/],
  ["isdigit", "isDigit", /[0-9]/],
  ["isgraph", "isGraph", /[!-~]/],
  ["islower", "isLowerCase", /[a-z]/],
  ["isprint", "isPrintable", /[ -~]/],
  ["ispunct", "isPunct", /[!-/:-@[-`{-~]/],
  ["isspace", "isSpace", /[ \t-\r]/],
  ["isupper", "isUpperCase", /[A-Z]/],
  ["isxdigit", "isHexadecimalDigit", /[0-9A-Fa-f]/],
];

const CYCLES = 10;

/** The low byte of a number, as a text. */
export const character = (code: number): string => String.fromCharCode(code & 0xff);

export const upperCase = (text: string): string => text.replace(/[a-z]+/g, (s) => s.toUpperCase());
export const lowerCase = (text: string): string => text.replace(/[A-Z]+/g, (s) => s.toLowerCase());

const toUpper = timed(CYCLES, (c) => (c >= 97 && c <= 122 ? c - 32 : c));
const toLower = timed(CYCLES, (c) => (c >= 65 && c <= 90 ? c + 32 : c));

export const characters: RuntimeModule = {
  header: `
${CLASSES.map(([c, arduino]) => `int ${c}(int character); bool ${arduino}(int character);`).join("\n")}
int toupper(int character);
int tolower(int character);
int toUpperCase(int character);
int toLowerCase(int character);
int toascii(int character) { return character & 0x7f; }
int toAscii(int character) { return character & 0x7f; }
`,
  natives: {
    ...Object.fromEntries(
      CLASSES.flatMap(([c, arduino, members]) => {
        const test = timed(
          CYCLES,
          (code) => code >> 8 === 0 && members.test(String.fromCharCode(code)),
        );
        return [c, arduino].map((name) => [name, test]);
      }),
    ),
    toupper: toUpper,
    tolower: toLower,
    toUpperCase: toUpper,
    toLowerCase: toLower,
  },
};
