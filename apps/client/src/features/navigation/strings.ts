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
    update: { text: "A new version of the app is ready. Your work is kept.", action: "Update" },
  },
  de: {
    tabs: {
      learn: "Lernen",
      workbench: "Werkbank",
      tasks: "Aufgaben",
      catalogue: "Katalog",
      tools: "Werkzeuge",
    },
    update: {
      text: "Eine neue Version der App ist bereit. Deine Arbeit bleibt erhalten.",
      action: "Aktualisieren",
    },
  },
});
