import { defineStrings } from "@uno/content/language";

export const nameMessages = defineStrings("names", {
  en: {
    misspeltKeyword: {
      message: "The board does not know {{name}}. Did you mean {{instead}}?",
      hint: "Write {{instead}}. Every letter counts, and so do capitals.",
    },
    unknownType: {
      message: "The type {{name}} is not known, or not supported in the simulator.",
      hint: "Check its spelling. Common types are int, long, float, bool, char and String.",
    },
    missingInclude: {
      message: "{{name}} comes from a library that this sketch does not include.",
      hint: "Add this line at the very top: #include <{{library}}>",
    },
    variableWithoutType: {
      message: "The new variable {{name}} needs a type.",
      hint: "Write the type before its name, such as int {{name}}",
    },
    parameterWithoutType: {
      message: "{{name}} in the brackets needs a type.",
      hint: "Give each name in the brackets its own type, such as int {{name}}",
    },
    valueAsParameter: {
      message:
        "With a type in front, this line makes a new function. Its brackets take names, not values.",
      hint: "To run a function, leave out the type in front. To make one, write names with types: (int pin)",
    },
    functionWithoutType: {
      message: "The function {{name}} needs a type before its name.",
      hint: "If it gives nothing back, write void {{name}}(…)",
    },
    typeInsteadOfValue: {
      message: "{{name}} is a type, but a value is needed here.",
      hint: "Take {{name}} away. A type is only written where a variable is made.",
    },
    typeUsedAsObject: {
      message: "{{name}} is a kind of thing, not the name of your own one.",
      hint: "Make one at the top, such as {{name}} my{{name}}; and write that name before the dot.",
    },
    missingName: {
      message: "A name is missing after {{after}}",
      hint: "Type the name there. It starts with a letter.",
    },
    keywordAsName: {
      message: "{{name}} is a word of the language, so it cannot be a name.",
      hint: "Choose another name, such as {{name}}1, and change it everywhere.",
    },
    nameIsMacro: {
      message: "The name {{name}} is already taken by a #define, yours or the board's.",
      hint: "Choose another name, or take one of the two away.",
    },
    nameStartsWithDigit: {
      message: "A name cannot start with a digit, as {{name}} does.",
      hint: "Start it with a letter, such as led2, and change it everywhere.",
    },
    spaceInName: {
      message: 'The name "{{name}}" has a space in it.',
      hint: "Write it as one word everywhere: {{instead}}",
    },
    dashInName: {
      message: "The name {{name}} has a dash in it, which the board reads as minus.",
      hint: "Write it like this everywhere: {{instead}}",
    },
    foreignLetter: {
      message: "The name {{name}} has the letter {{letter}}, which the board does not know.",
      hint: "Use only a to z, digits and _ in names, and change it everywhere.",
    },
    bracketsBeforeName: {
      message: "The square brackets belong after the name.",
      hint: "Write it like this: int pins[] = {2, 3, 4};",
    },
  },
  de: {
    misspeltKeyword: {
      message: "Das Board kennt {{name}} nicht. Meinst du {{instead}}?",
      hint: "Schreibe {{instead}}. Jeder Buchstabe zählt, auch Groß und Klein.",
    },
    unknownType: {
      message: "Der Typ {{name}} ist unbekannt oder wird im Simulator nicht unterstützt.",
      hint: "Prüfe die Schreibweise. Häufige Typen sind int, long, float, bool, char und String.",
    },
    missingInclude: {
      message: "{{name}} gehört zu einer Bibliothek, die dieser Sketch nicht einbindet.",
      hint: "Ergänze ganz oben diese Zeile: #include <{{library}}>",
    },
    variableWithoutType: {
      message: "Die neue Variable {{name}} braucht einen Typ.",
      hint: "Schreibe den Typ vor den Namen, etwa int {{name}}",
    },
    parameterWithoutType: {
      message: "{{name}} in den Klammern braucht einen Typ.",
      hint: "Gib jedem Namen in den Klammern einen eigenen Typ, etwa int {{name}}",
    },
    valueAsParameter: {
      message:
        "Mit einem Typ davor legt diese Zeile eine neue Funktion an. In ihre Klammern gehören Namen, keine Werte.",
      hint: "Zum Ausführen lässt du den Typ davor weg. Zum Anlegen schreibst du Namen mit Typ: (int pin)",
    },
    functionWithoutType: {
      message: "Die Funktion {{name}} braucht einen Typ vor ihrem Namen.",
      hint: "Wenn sie nichts zurückgibt, schreibe void {{name}}(…)",
    },
    typeInsteadOfValue: {
      message: "{{name}} ist ein Typ, aber hier wird ein Wert gebraucht.",
      hint: "Lösche {{name}}. Den Typ schreibst du nur dort, wo eine Variable angelegt wird.",
    },
    typeUsedAsObject: {
      message: "{{name}} ist eine Sorte von Dingen, nicht der Name von deinem eigenen.",
      hint: "Lege oben eines an, etwa {{name}} mein{{name}}; und schreibe diesen Namen vor den Punkt.",
    },
    missingName: {
      message: "Hinter {{after}} fehlt ein Name.",
      hint: "Tippe dort den Namen. Er beginnt mit einem Buchstaben.",
    },
    keywordAsName: {
      message: "{{name}} ist ein Wort der Programmiersprache und kann kein Name sein.",
      hint: "Wähle einen anderen Namen, etwa {{name}}1, und ändere ihn überall.",
    },
    nameIsMacro: {
      message: "Der Name {{name}} ist schon durch ein #define belegt, von dir oder vom Board.",
      hint: "Wähle einen anderen Namen oder lösche eines von beiden.",
    },
    nameStartsWithDigit: {
      message: "Ein Name darf nicht wie {{name}} mit einer Ziffer beginnen.",
      hint: "Beginne ihn mit einem Buchstaben, etwa led2, und ändere ihn überall.",
    },
    spaceInName: {
      message: "Im Namen „{{name}}“ steht ein Leerzeichen.",
      hint: "Schreibe ihn überall als ein Wort: {{instead}}",
    },
    dashInName: {
      message: "Im Namen {{name}} steht ein Strich, den das Board als Minus liest.",
      hint: "Schreibe ihn überall so: {{instead}}",
    },
    foreignLetter: {
      message: "Im Namen {{name}} steht der Buchstabe {{letter}}, den das Board nicht kennt.",
      hint: "Nimm in Namen nur a bis z, Ziffern und _, also etwa ue statt ü. Ändere den Namen überall.",
    },
    bracketsBeforeName: {
      message: "Die eckigen Klammern gehören hinter den Namen.",
      hint: "Schreibe es so: int pins[] = {2, 3, 4};",
    },
  },
});
