import { defineStrings } from "@uno/content/language";

export const wireStrings = defineStrings("wires", {
  en: {
    colour: "Wire colour",
    automatic: "Automatic",
    tidy: { label: "Tidy all wires", caption: "Tidy all" },
    colours: {
      black: "Black",
      orange: "Orange",
      green: "Green",
      yellow: "Yellow",
      purple: "Purple",
      turquoise: "Turquoise",
      pink: "Pink",
      brown: "Brown",
    },
  },
  de: {
    colour: "Kabelfarbe",
    automatic: "Automatisch",
    tidy: { label: "Alle Kabel ordnen", caption: "Ordnen" },
    colours: {
      black: "Schwarz",
      orange: "Orange",
      green: "Grün",
      yellow: "Gelb",
      purple: "Lila",
      turquoise: "Türkis",
      pink: "Rosa",
      brown: "Braun",
    },
  },
});
