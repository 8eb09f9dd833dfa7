import { defineStrings } from "@uno/content/language";

export const catalogueStrings = defineStrings("catalogue", {
  en: {
    title: "Catalogue",
    subtitle: "{{count}} parts to try out",
    slide: { photo: "A real one", part: "Drawing", pins: "Its pins", example: "Example wiring" },
    pictureOf: "{{caption}}: {{name}}",
    slideCount: "{{number}} of {{total}}",
    previous: "Previous picture",
    next: "Next picture",
    whatItDoes: "What it does",
    wiring: "How to wire it",
    holes: {
      title: "Which holes are joined",
      text: "Holes on the same coloured strip are joined inside.",
    },
    tryIt: "Try it on the workbench:",
    starterCode: "Starter code",
    restoreCode: "Undo my changes",
  },
  de: {
    title: "Katalog",
    subtitle: "{{count}} Bauteile zum Ausprobieren",
    slide: {
      photo: "In echt",
      part: "Zeichnung",
      pins: "Die Anschlüsse",
      example: "Beispielschaltung",
    },
    pictureOf: "{{caption}}: {{name}}",
    slideCount: "{{number}} von {{total}}",
    previous: "Voriges Bild",
    next: "Nächstes Bild",
    whatItDoes: "Was es macht",
    wiring: "So schließt du es an",
    holes: {
      title: "Welche Löcher verbunden sind",
      text: "Löcher auf demselben farbigen Streifen sind innen verbunden.",
    },
    tryIt: "Probiere es auf der Werkbank:",
    starterCode: "Startcode",
    restoreCode: "Änderungen verwerfen",
  },
});
