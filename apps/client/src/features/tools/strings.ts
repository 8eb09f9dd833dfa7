import { defineStrings } from "@uno/content/language";

export const toolsStrings = defineStrings("tools", {
  en: {
    title: "Tools",
    subtitle: "Look things up and work things out",
    legend: { title: "Board legend", detail: "Find any pin or part on the Uno" },
    calculator: { title: "Resistor calculator", detail: "Work out which resistor you need" },
    settings: { title: "Settings", detail: "Language, tutorial and progress" },
  },
  de: {
    title: "Werkzeuge",
    subtitle: "Nachschlagen und ausrechnen",
    legend: { title: "Board-Legende", detail: "Finde jeden Pin und jedes Teil auf dem Uno" },
    calculator: {
      title: "Widerstandsrechner",
      detail: "Rechne aus, welchen Widerstand du brauchst",
    },
    settings: { title: "Einstellungen", detail: "Sprache, Tutorial und Fortschritt" },
  },
});
