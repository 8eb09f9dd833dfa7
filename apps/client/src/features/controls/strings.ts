import { defineStrings } from "@uno/content/language";

export const controlStrings = defineStrings("controls", {
  en: {
    runFirst: "Press Run first. Then you can work it.",
    moveByEdge: "To move it, drag it by a corner.",
  },
  de: {
    runFirst: "Starte zuerst den Sketch. Dann kannst du es bedienen.",
    moveByEdge: "Zum Verschieben ziehst du es an einer Ecke.",
  },
});
