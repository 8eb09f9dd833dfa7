import { defineStrings } from "@uno/content/language";

export const navigationStrings = defineStrings("navigation", {
  en: {
    tabs: {
      learn: "Learn",
      workbench: "Workbench",
      tasks: "Tasks",
      catalogue: "Catalogue",
      tools: "Tools",
    },
    crash: {
      title: "Something went wrong",
      text: "It is not your fault, and your work is still there.",
    },
    missing: { title: "There is nothing here", text: "This page does not exist." },
    update: { text: "A new version of the app is ready. Your work is kept.", action: "Update" },
    retry: "Try again",
    home: "Back to the start",
  },
  de: {
    tabs: {
      learn: "Lernen",
      workbench: "Werkbank",
      tasks: "Aufgaben",
      catalogue: "Katalog",
      tools: "Werkzeuge",
    },
    crash: {
      title: "Etwas ist schiefgegangen",
      text: "Das liegt nicht an dir, und deine Arbeit ist noch da.",
    },
    missing: { title: "Hier ist nichts", text: "Diese Seite gibt es nicht." },
    update: {
      text: "Eine neue Version der App ist bereit. Deine Arbeit bleibt erhalten.",
      action: "Aktualisieren",
    },
    retry: "Noch einmal versuchen",
    home: "Zurück zum Start",
  },
});
