import { defineStrings } from "@uno/content/language";

export const faultStrings = defineStrings("faults", {
  en: {
    consequence: "On a real board",
    instead: "Try this",
    removesWire: "The red wire from {{from}} to {{to}} will be removed.",
    unplugsPart: "The part “{{part}}” will be unplugged.",
    understood: "Understood",
    takeBack: "Take back my change",
    showPins: "Show me",
    more: "Help",
    nextHint: "Next hint ({{number}} of {{total}})",
    hideHint: "Hide this hint",
  },
  de: {
    consequence: "Auf einem echten Board",
    instead: "Versuch es so",
    removesWire: "Das rote Kabel von {{from}} zu {{to}} wird entfernt.",
    unplugsPart: "Das Bauteil „{{part}}“ wird herausgezogen.",
    understood: "Verstanden",
    takeBack: "Meine Änderung zurücknehmen",
    showPins: "Zeig es mir",
    more: "Hilfe",
    nextHint: "Nächster Tipp ({{number}} von {{total}})",
    hideHint: "Diesen Tipp ausblenden",
  },
});
