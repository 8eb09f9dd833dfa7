import { defineStrings } from "@uno/content/language";

/** Words that several features share. */
export const commonStrings = defineStrings("common", {
  en: {
    back: "Back",
    cancel: "Cancel",
    close: "Close",
    undo: "Undo",
    clearSearch: "Clear search",
    openOnWorkbench: "Open on workbench",
    photoCredit: "Photo: {{credit}}",
    crash: {
      title: "Something went wrong",
      text: "It is not your fault, and your work is still there.",
    },
    missing: { title: "There is nothing here", text: "This page does not exist." },
    retry: "Try again",
    home: "Back to the start",
  },
  de: {
    back: "Zurück",
    cancel: "Abbrechen",
    close: "Schließen",
    undo: "Rückgängig",
    clearSearch: "Suche leeren",
    openOnWorkbench: "Auf der Werkbank öffnen",
    photoCredit: "Foto: {{credit}}",
    crash: {
      title: "Etwas ist schiefgegangen",
      text: "Das liegt nicht an dir, und deine Arbeit ist noch da.",
    },
    missing: { title: "Hier ist nichts", text: "Diese Seite gibt es nicht." },
    retry: "Noch einmal versuchen",
    home: "Zurück zum Start",
  },
});
