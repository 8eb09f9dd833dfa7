import { defineStrings } from "@uno/content/language";

export const workbenchStrings = defineStrings("workbench", {
  en: {
    undo: { label: "Undo", caption: "Undo" },
    redo: { label: "Redo", caption: "Redo" },
    reset: {
      label: "Reset circuit",
      caption: "Reset",
      question: "Reset the circuit?",
      text: "All parts and wires are removed. The board and your code stay.",
      confirm: "Yes, reset",
    },
    code: "Code",
    serial: "Serial",
  },
  de: {
    undo: { label: "Rückgängig", caption: "Rückgängig" },
    redo: { label: "Vor (wiederherstellen)", caption: "Vor" },
    reset: {
      label: "Schaltung leeren",
      caption: "Leeren",
      question: "Schaltung leeren?",
      text: "Alle Bauteile und Kabel werden entfernt. Das Board und dein Code bleiben.",
      confirm: "Ja, leeren",
    },
    code: "Code",
    serial: "Seriell",
  },
});
