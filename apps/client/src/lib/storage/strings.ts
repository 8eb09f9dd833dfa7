import { defineStrings } from "@uno/content/language";

export const storageStrings = defineStrings("storage", {
  en: {
    dropped: "Some saved data was damaged and has been dropped. Everything else is still here.",
    newer:
      "Some work was saved by a newer version of this app. It is safe: update the app to open it.",
    unreadable: "Some saved work could not be read just now. It has not been changed.",
    saveFailed:
      "Your work could not be saved. Keep the app open: it tries again. If the device is full, delete an old project.",
    copied: "This project was also changed in another window. To keep both, yours is now a copy.",
    unknownParts:
      "This project has parts or wires that this version does not know. They are hidden, and stay saved.",
  },
  de: {
    dropped:
      "Einige gespeicherte Daten waren beschädigt und wurden verworfen. Alles andere ist noch da.",
    newer:
      "Etwas wurde mit einer neueren Version der App gespeichert. Es bleibt erhalten: Aktualisiere die App, um es zu öffnen.",
    unreadable: "Etwas Gespeichertes ließ sich gerade nicht lesen. Es wurde nicht verändert.",
    saveFailed:
      "Deine Arbeit konnte nicht gespeichert werden. Lass die App offen: Sie versucht es wieder. Ist das Gerät voll, lösche ein altes Projekt.",
    copied:
      "Dieses Projekt wurde auch in einem anderen Fenster geändert. Damit beides bleibt, ist deines jetzt eine Kopie.",
    unknownParts:
      "Dieses Projekt hat Bauteile oder Kabel, die diese Version nicht kennt. Sie sind ausgeblendet und bleiben gespeichert.",
  },
});
