import { defineStrings } from "@uno/content/language";

export const partStrings = defineStrings("parts", {
  en: {
    search: "Search parts",
    categories: "Kinds of part",
    all: "All",
    nothing: {
      title: "No part found",
      text: "Try a shorter word, or say what it does, like “light” or “motor”.",
      action: "Show all parts",
    },
  },
  de: {
    search: "Bauteile suchen",
    categories: "Arten von Bauteilen",
    all: "Alle",
    nothing: {
      title: "Kein Bauteil gefunden",
      text: "Versuche ein kürzeres Wort oder sag, was es tut, etwa „Licht“ oder „Motor“.",
      action: "Alle Bauteile zeigen",
    },
  },
});
