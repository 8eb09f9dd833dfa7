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
  },
  de: {
    back: "Zurück",
    cancel: "Abbrechen",
    close: "Schließen",
    undo: "Rückgängig",
    clearSearch: "Suche leeren",
    openOnWorkbench: "Auf der Werkbank öffnen",
    photoCredit: "Foto: {{credit}}",
  },
});
