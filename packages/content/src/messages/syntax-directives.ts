import { defineStrings } from "@uno/content/language";

export const directiveMessages = defineStrings("directives", {
  en: {
    defineWithEquals: {
      message: "A #define has no = sign.",
      hint: "Take the = away: #define {{name}} 5",
    },
    defineWithComma: {
      message: "A #define has no comma after its name.",
      hint: "Take the comma away: #define {{name}} 5",
    },
    defineWithSemicolon: {
      message: "A #define has no ; at its end.",
      hint: "Take the ; away. Otherwise it is copied to every place that uses {{name}}.",
    },
    defineWithoutName: {
      message: "This #define needs a name that starts with a letter.",
      hint: "Write the name first, then the value: #define LED 13",
    },
    macroArgumentCount: {
      message: "{{name}} has the wrong number of values in its brackets.",
      hint: "It needs {{count}} and has {{given}}. Separate values with commas.",
    },
    badDirective: {
      message: "The board cannot read this {{directive}}",
      hint: "Check its names and brackets. Only whole numbers and names from #define work here.",
    },
    directiveInLine: {
      message: "#define and #include each need a line of their own.",
      hint: "Start a new line before the #",
    },
    directiveWithoutIf: {
      message: "This {{directive}} has no #if before it.",
      hint: "Add the #if or #ifdef, or take this line away.",
    },
    missingEndif: {
      message: "This #if is never closed.",
      hint: "Add a line with #endif where it should end.",
    },
    errorDirective: {
      message: "The sketch stops itself here: {{text}}",
      hint: "Do what this #error asks for, or take the line away.",
    },
    badInclude: {
      message: "The library's name must stand between < and >",
      hint: "Write it like this: #include <{{name}}>",
    },
    misspeltLibrary: {
      message: "The library {{name}} is not supported in the simulator. Did you mean {{instead}}?",
      hint: "Write #include <{{instead}}>",
    },
    unsupportedLibrary: {
      message: "The library {{name}} is not supported in the simulator.",
      hint: "Look your part up in the Catalogue. Its starter code uses a library that works here.",
    },
    unsupportedFeature: {
      message: "{{what}} is not supported in the simulator.",
      hint: "It may work on a real board. Here, write it with plain functions and variables.",
    },
    sketchTooLong: {
      message: "This sketch is too long.",
      hint: "The simulator takes up to {{limit}} KB. Take away what you do not need.",
    },
    nestedTooDeep: {
      message: "Too many brackets or blocks are inside each other here.",
      hint: "The simulator takes up to {{limit}} levels. Split this into smaller steps.",
    },
    chainTooLong: {
      message: "This instruction has too many parts.",
      hint: "The simulator takes up to {{limit}} in a row. Split it into several instructions.",
    },
    macrosTooBig: {
      message: "The #define lines grow into too much code here.",
      hint: "The simulator takes up to {{limit}} pieces. Use a loop or a function instead.",
    },
    defineWithType: {
      message: "A #define has no type such as {{type}}.",
      hint: "Write only the name and the value: #define LED 13",
    },
    defineWithSpace: {
      message: "A space cuts {{name}} off from its round brackets.",
      hint: "Write the bracket straight after the name: #define {{name}}(…)",
    },
  },
  de: {
    defineWithEquals: {
      message: "In ein #define gehört kein =",
      hint: "Lösche das =, so: #define {{name}} 5",
    },
    defineWithComma: {
      message: "In ein #define gehört hinter den Namen kein Komma.",
      hint: "Lösche das Komma, so: #define {{name}} 5",
    },
    defineWithSemicolon: {
      message: "Ans Ende von #define gehört kein ;",
      hint: "Lösche das ;. Sonst wird es an jede Stelle kopiert, an der {{name}} steht.",
    },
    defineWithoutName: {
      message: "Dieses #define braucht einen Namen, der mit einem Buchstaben beginnt.",
      hint: "Schreibe erst den Namen, dann den Wert: #define LED 13",
    },
    macroArgumentCount: {
      message: "{{name}} hat die falsche Anzahl von Werten in den Klammern.",
      hint: "Nötig: {{count}}, vorhanden: {{given}}. Trenne Werte mit Kommas.",
    },
    badDirective: {
      message: "Das Board kann dieses {{directive}} nicht lesen.",
      hint: "Prüfe Namen und Klammern. Hier gehen nur ganze Zahlen und Namen aus #define.",
    },
    directiveInLine: {
      message: "#define und #include brauchen jeweils eine eigene Zeile.",
      hint: "Beginne vor dem # eine neue Zeile.",
    },
    directiveWithoutIf: {
      message: "Vor diesem {{directive}} steht kein #if.",
      hint: "Ergänze das #if oder #ifdef, oder lösche diese Zeile.",
    },
    missingEndif: {
      message: "Dieses #if wird nie geschlossen.",
      hint: "Ergänze eine Zeile mit #endif, wo es enden soll.",
    },
    errorDirective: {
      message: "Der Sketch hält sich hier selbst an: {{text}}",
      hint: "Tu, was dieses #error verlangt, oder lösche die Zeile.",
    },
    badInclude: {
      message: "Der Name der Bibliothek muss zwischen < und > stehen.",
      hint: "Schreibe es so: #include <{{name}}>",
    },
    misspeltLibrary: {
      message:
        "Die Bibliothek {{name}} wird im Simulator nicht unterstützt. Meinst du {{instead}}?",
      hint: "Schreibe #include <{{instead}}>",
    },
    unsupportedLibrary: {
      message: "Die Bibliothek {{name}} wird im Simulator nicht unterstützt.",
      hint: "Suche dein Bauteil im Katalog. Sein Startcode nutzt eine Bibliothek, die hier funktioniert.",
    },
    unsupportedFeature: {
      message: "{{what}} wird im Simulator nicht unterstützt.",
      hint: "Auf einem echten Board geht es vielleicht. Schreibe es hier mit einfachen Funktionen und Variablen.",
    },
    sketchTooLong: {
      message: "Dieser Sketch ist zu lang.",
      hint: "Der Simulator nimmt bis zu {{limit}} KB. Lösche, was du nicht brauchst.",
    },
    nestedTooDeep: {
      message: "Hier stecken zu viele Klammern oder Blöcke ineinander.",
      hint: "Der Simulator schafft bis zu {{limit}} Ebenen. Teile das in kleinere Schritte auf.",
    },
    chainTooLong: {
      message: "Dieser Befehl hat zu viele Teile.",
      hint: "Der Simulator schafft bis zu {{limit}} hintereinander. Teile ihn in mehrere Befehle auf.",
    },
    macrosTooBig: {
      message: "Aus den #define-Zeilen wird hier zu viel Code.",
      hint: "Der Simulator schafft bis zu {{limit}} Teile. Nimm lieber eine Schleife oder eine Funktion.",
    },
    defineWithType: {
      message: "Ein #define hat keinen Typ wie {{type}}.",
      hint: "Schreibe nur den Namen und den Wert: #define LED 13",
    },
    defineWithSpace: {
      message: "Ein Leerzeichen trennt {{name}} von seinen runden Klammern.",
      hint: "Schreibe die Klammer direkt hinter den Namen: #define {{name}}(…)",
    },
  },
});
