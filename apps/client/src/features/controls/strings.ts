import { defineStrings } from "@uno/content/language";

export const controlStrings = defineStrings("controls", {
  en: {
    runFirst: "Press Run first. Then it works.",
  },
  de: {
    runFirst: "Starte zuerst den Sketch. Dann geht es.",
  },
});
