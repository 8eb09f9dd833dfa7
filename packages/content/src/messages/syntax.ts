import { defineStrings } from "@uno/content/language";

export const syntaxMessages = defineStrings("syntax", {
  en: {
    missingSemicolon: {
      message: "A semicolon ; is missing at the end of this line.",
      hint: "Type ; after {{after}}. It tells the board that the instruction is finished.",
    },
  },
  de: {
    missingSemicolon: {
      message: "Am Ende dieser Zeile fehlt ein Semikolon ;",
      hint: "Tippe ; hinter {{after}}. So weiß das Board, dass der Befehl zu Ende ist.",
    },
  },
});
