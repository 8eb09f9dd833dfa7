import { defineStrings } from "@uno/content/language";

export const settingsStrings = defineStrings("settings", {
  en: {
    title: "Settings",
    language: "Language",
    tutorial: { title: "Tutorial", detail: "Shows the next step and the next wire" },
    progress: {
      title: "Progress",
      reset: "Reset all progress",
      question: "Reset all progress?",
      text: "Every task and exercise counts as not started again. All your projects stay.",
      confirm: "Yes, reset",
      done: "Your progress has been reset.",
    },
    credits: {
      title: "Credits",
      privacy: "This app works offline and collects nothing. Your work stays on this device.",
      board: "Photo of the board: {{credit}}",
      breadboard: "Photo of the breadboard: {{credit}}",
      design: "Typeface: JetBrains Mono (SIL Open Font License). Icons: Phosphor (MIT).",
      trademark:
        "Arduino is a trademark of its owner. This app is not made or endorsed by Arduino.",
    },
  },
  de: {
    title: "Einstellungen",
    language: "Sprache",
    tutorial: { title: "Tutorial", detail: "Zeigt den nächsten Schritt und das nächste Kabel" },
    progress: {
      title: "Fortschritt",
      reset: "Fortschritt zurücksetzen",
      question: "Ganzen Fortschritt zurücksetzen?",
      text: "Alle Aufgaben und Übungen gelten wieder als nicht begonnen. Deine Projekte bleiben.",
      confirm: "Ja, zurücksetzen",
      done: "Dein Fortschritt wurde zurückgesetzt.",
    },
    credits: {
      title: "Quellen",
      privacy: "Diese App läuft offline und sammelt nichts. Deine Arbeit bleibt auf diesem Gerät.",
      board: "Foto des Boards: {{credit}}",
      breadboard: "Foto des Steckbretts: {{credit}}",
      design: "Schrift: JetBrains Mono (SIL Open Font License). Symbole: Phosphor (MIT).",
      trademark:
        "Arduino ist eine Marke ihres Inhabers. Diese App stammt nicht von Arduino und wird nicht von Arduino unterstützt.",
    },
  },
});
