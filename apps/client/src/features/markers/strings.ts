import { defineStrings } from "@uno/content/language";

export const markerStrings = defineStrings("markers", {
  en: {
    floating: "floating",
    pin: "Pin {{name}}",
    leg: "leg {{name}}",
    hole: "Hole {{name}}",
    rail: { plus: "Plus rail", minus: "Minus rail" },
    mode: { input: "input", pullup: "input with pull-up", output: "output" },
    pulsed: "A very short pulse has just passed.",
    lines_one: "Used in line {{lines}}",
    lines_other: "Used in lines {{lines}}",
    key: "Red with an H is HIGH, blue with an L is LOW, and a grey ring is floating",
  },
  de: {
    floating: "offen",
    pin: "Pin {{name}}",
    leg: "Bein {{name}}",
    hole: "Loch {{name}}",
    rail: { plus: "Plus-Leiste", minus: "Minus-Leiste" },
    mode: { input: "Eingang", pullup: "Eingang mit Pull-up", output: "Ausgang" },
    pulsed: "Gerade kam ein sehr kurzer Puls vorbei.",
    lines_one: "Kommt in Zeile {{lines}} vor",
    lines_other: "Kommt in den Zeilen {{lines}} vor",
    key: "Rot mit H ist HIGH, Blau mit L ist LOW, und ein grauer Ring ist offen",
  },
});
