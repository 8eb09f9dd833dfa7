import { defineStrings } from "@uno/content/language";

export const controlStrings = defineStrings("controls", {
  en: {
    runFirst: "Press Run first. Then you can work it.",
    moveByEdge: "To move it, drag it by a corner.",
    knobSupplied:
      "A real knob needs 5V and GND on its outer legs, so the missing wires were added.",
  },
  de: {
    runFirst: "Starte zuerst den Sketch. Dann kannst du es bedienen.",
    moveByEdge: "Zum Verschieben ziehst du es an einer Ecke.",
    knobSupplied:
      "Ein echter Drehregler braucht 5V und GND an den äußeren Beinen. Die fehlenden Kabel wurden ergänzt.",
  },
});
