import { defineStrings } from "@uno/content/language";

export const legendStrings = defineStrings("legend", {
  en: {
    search: "Search: AREF, PWM, 13 …",
    nothing: {
      title: "Nothing found",
      text: "Try a name that is printed on the board, such as GND.",
      action: "Show everything",
    },
    example: "Example",
    picture: { photo: "Photo of the Uno", drawing: "Drawing of the Uno" },
    show: { photo: "Photo", drawing: "Drawing" },
    drawingNote: "A drawing, seen from above",
    wholeBoard: "Whole",
  },
  de: {
    search: "Suche: AREF, PWM, 13 …",
    nothing: {
      title: "Nichts gefunden",
      text: "Versuch einen Namen, der auf dem Board steht, etwa GND.",
      action: "Alles zeigen",
    },
    example: "Beispiel",
    picture: { photo: "Foto des Uno", drawing: "Zeichnung des Uno" },
    show: { photo: "Foto", drawing: "Zeichnung" },
    drawingNote: "Eine Zeichnung, von oben gesehen",
    wholeBoard: "Ganz",
  },
});
