import { defineStrings } from "@uno/content/language";

/** Mistakes with names and with calling functions. */
export const checkingMessages = defineStrings("checking", {
  en: {
    misspeltName: {
      message: "The board does not know the name {{name}}.",
      hint: "Did you mean {{suggestion}}? Every letter counts, and so do capitals.",
    },
    misspeltFunction: {
      message: "{{name}} is misspelt, or not supported in the simulator.",
      hint: "Did you mean {{suggestion}}? Every letter counts, and so do capitals.",
    },
    onlyOneSerial: {
      message: "The Uno has no {{name}}. That belongs to bigger boards.",
      hint: "Write Serial instead.",
    },
    unknownVariable: {
      message: "The board does not know the name {{name}}.",
      hint: "Check the spelling, or make the variable first, like this: int {{name}} = 0; If it is meant as text, put it in quotes.",
    },
    unknownFunction: {
      message: "The function {{name}} is not known, or not supported in the simulator.",
      hint: "Check the spelling. If it is your own function, you still have to write it.",
    },
    unsupportedMember: {
      message: "{{name}} of {{owner}} is not supported in the simulator.",
      hint: "Check the spelling. The catalogue shows what works here.",
    },
    unknownMember: {
      message: "{{owner}} has nothing called {{name}}.",
      hint: "Look at where {{owner}} is written, and use one of the names there.",
    },
    outOfScope: {
      message: "{{name}} is not known here. It only exists inside the { } around line {{line}}.",
      hint: "To use it everywhere, make the variable at the top of the sketch, outside all functions.",
    },
    declaredLater: {
      message: "{{name}} is used here, but only comes on line {{line}}.",
      hint: "The board reads from top to bottom. Move {{name}} up, above this line.",
    },
    typeDeclaredLater: {
      message: "The type {{name}} from line {{line}} comes too late.",
      hint: "Move {{name}} to the top of the sketch, above the first function.",
    },
    declaredTwice: {
      message: "The name {{name}} is already used on line {{line}}.",
      hint: "Choose another name. To only change a variable's value, leave out the type and do it inside a function.",
    },
    nameTaken: {
      message: "The name {{name}} already belongs to Arduino or a library.",
      hint: "Choose another name for yours.",
    },
    functionTwice: {
      message: "There is already a function {{name}} on line {{line}}.",
      hint: "Put all the instructions into one of the two, and delete the other.",
    },
    resultTypeDiffers: {
      message: "{{name}} has another type in front of it on line {{line}}.",
      hint: "Write the same type in both places.",
    },
    neverDefined: {
      message: "{{name}} is announced, but never written.",
      hint: "A function needs its instructions in { }. A static variable of a class needs its own line below the class.",
    },
    missingMain: {
      message: "The function {{name}}() is missing.",
      hint: "Every sketch needs both setup() and loop(). Add void {{name}}() { }, even if it stays empty.",
    },
    misnamedMain: {
      message: "The board cannot find {{name}}().",
      hint: "Write it exactly like this: void {{name}}()",
    },
    tooFewArguments: {
      message: "{{name}} gets too few values: it needs {{wanted}} and has {{given}}.",
      hint: "Put commas between the values: {{example}}",
    },
    tooManyArguments: {
      message: "{{name}} gets too many values: it takes {{wanted}} and has {{given}}.",
      hint: "Write it like this: {{example}}. Decimal numbers have a point, not a comma.",
    },
    defaultNotLast: {
      message: "In {{name}}, a parameter with = comes before one without.",
      hint: "Move the parameters with = to the end of the brackets.",
    },
    noMatchingCall: {
      message: "{{name}} does not work with these kinds of values: {{types}}.",
      hint: "Check the values in the brackets and their order. To print several things, print each one by itself.",
    },
    constNotTaken: {
      message: "{{name}} does not take a const text or array. What c_str() gives is const too.",
      hint: "Remove const where it is made, or write (char *) in front of the text.",
    },
    unclearZero: {
      message: "The board cannot tell what this 0 or NULL stands for.",
      hint: 'For the number, write byte(0). For an empty text, write "".',
    },
    ambiguousCall: {
      message: "More than one {{name}} fits these values.",
      hint: "Say which type you mean, for example with (long) or (float) in front of a value.",
    },
    notAFunction: {
      message: "{{name}} is not a function, so no round brackets can follow it.",
      hint: "Is a * missing, or does a variable have the same name as a function? Arrays use [ ].",
    },
    noResult: {
      message: "{{name}}() does not give back a value.",
      hint: "Call it on a line of its own. A function that gives a value back has a type such as int instead of void.",
    },
    noValue: {
      message: "There is no value here to work with.",
      hint: "Put a number, a variable or a text here.",
    },
    breakOutsideLoop: {
      message: "{{word}} only works inside a loop such as for or while.",
      hint: "loop() is a function. To leave it early, write return;",
    },
    caseOutsideSwitch: {
      message: "case and default only work inside a switch.",
      hint: "Check whether a } closes the switch too early.",
    },
    caseTwice: {
      message: "This switch already has {{label}}.",
      hint: "Give each case its own value.",
    },
    caseNotConstant: {
      message: "After case there must be a fixed whole number or one character.",
      hint: "Write case 3: or case 'a': or use a const. For texts and ranges, use if.",
    },
    caseAfterVariable: {
      message: "Because {{name}} is made here, the board skips all the cases below.",
      hint: "Put { } around the instructions of this case.",
    },
    switchNotWhole: {
      message: "switch only works with whole numbers and characters, not with {{type}}.",
      hint: "Use if and else if instead.",
    },
    unknownLabel: {
      message: "There is no place called {{name}} in this function.",
      hint: "Write {{name}}: in front of the line that goto should jump to.",
    },
    capturedVariable: {
      message: "Using {{name}} from the surrounding function is not supported in the simulator.",
      hint: "Pass it in as a parameter, or make it at the top of the sketch.",
    },
    assertionFailed: {
      message: "This static_assert is not true: {{text}}",
      hint: "Change the values that it checks.",
    },
    tooComplex: {
      message: "This sketch is nested too deeply.",
      hint: "Split long calculations into several lines.",
    },
    mainWithoutInit: {
      message:
        "A main() of your own must start the board with init(). Without that it is not supported in the simulator.",
      hint: "Write init(); as its first line, or use setup() and loop() instead.",
    },
  },
  de: {
    misspeltName: {
      message: "Das Board kennt den Namen {{name}} nicht.",
      hint: "Meinst du {{suggestion}}? Jeder Buchstabe zählt, auch Groß- und Kleinschreibung.",
    },
    misspeltFunction: {
      message: "{{name}} ist falsch geschrieben oder wird im Simulator nicht unterstützt.",
      hint: "Meinst du {{suggestion}}? Jeder Buchstabe zählt, auch Groß- und Kleinschreibung.",
    },
    onlyOneSerial: {
      message: "Der Uno hat kein {{name}}. Das gibt es nur bei größeren Boards.",
      hint: "Schreibe stattdessen Serial.",
    },
    unknownVariable: {
      message: "Das Board kennt den Namen {{name}} nicht.",
      hint: "Prüfe die Schreibweise oder lege die Variable zuerst an, zum Beispiel so: int {{name}} = 0; Soll es Text sein, setze es in Anführungszeichen.",
    },
    unknownFunction: {
      message: "Die Funktion {{name}} ist unbekannt oder wird im Simulator nicht unterstützt.",
      hint: "Prüfe die Schreibweise. Wenn es deine eigene Funktion ist, musst du sie noch schreiben.",
    },
    unsupportedMember: {
      message: "{{name}} von {{owner}} wird im Simulator nicht unterstützt.",
      hint: "Prüfe die Schreibweise. Im Katalog steht, was hier funktioniert.",
    },
    unknownMember: {
      message: "In {{owner}} gibt es kein {{name}}.",
      hint: "Sieh nach, wo {{owner}} steht, und nimm einen der Namen dort.",
    },
    outOfScope: {
      message:
        "{{name}} ist hier nicht bekannt. Es gibt die Variable nur in den { } um Zeile {{line}}.",
      hint: "Lege sie ganz oben im Sketch an, außerhalb aller Funktionen. Dann gilt sie überall.",
    },
    declaredLater: {
      message: "{{name}} wird hier benutzt, kommt aber erst in Zeile {{line}}.",
      hint: "Das Board liest von oben nach unten. Verschiebe {{name}} über diese Zeile.",
    },
    typeDeclaredLater: {
      message: "Der Typ {{name}} aus Zeile {{line}} kommt zu spät.",
      hint: "Verschiebe {{name}} an den Anfang des Sketches, über die erste Funktion.",
    },
    declaredTwice: {
      message: "Der Name {{name}} ist schon in Zeile {{line}} vergeben.",
      hint: "Wähle einen anderen Namen. Willst du nur den Wert ändern, lass den Typ weg und mach es in einer Funktion.",
    },
    nameTaken: {
      message: "Der Name {{name}} gehört schon zu Arduino oder einer Bibliothek.",
      hint: "Wähle einen anderen Namen.",
    },
    functionTwice: {
      message: "Eine Funktion {{name}} gibt es schon in Zeile {{line}}.",
      hint: "Schreibe alle Befehle in eine der beiden und lösche die andere.",
    },
    resultTypeDiffers: {
      message: "Vor {{name}} steht in Zeile {{line}} ein anderer Typ.",
      hint: "Schreibe an beiden Stellen denselben Typ.",
    },
    neverDefined: {
      message: "{{name}} wird angekündigt, aber nie geschrieben.",
      hint: "Eine Funktion braucht ihre Befehle in { }. Eine static-Variable einer Klasse braucht eine eigene Zeile unter der Klasse.",
    },
    missingMain: {
      message: "Die Funktion {{name}}() fehlt.",
      hint: "Jeder Sketch braucht setup() und loop(). Ergänze void {{name}}() { }, auch wenn sie leer bleibt.",
    },
    misnamedMain: {
      message: "Das Board findet {{name}}() nicht.",
      hint: "Schreibe es genau so: void {{name}}()",
    },
    tooFewArguments: {
      message: "{{name}} bekommt zu wenige Werte: {{given}} statt {{wanted}}.",
      hint: "Trenne die Werte mit Kommas: {{example}}",
    },
    tooManyArguments: {
      message: "{{name}} bekommt zu viele Werte: {{given}} statt {{wanted}}.",
      hint: "Schreibe es so: {{example}}. Kommazahlen haben im Code einen Punkt.",
    },
    defaultNotLast: {
      message: "In {{name}} steht ein Parameter mit = vor einem ohne.",
      hint: "Verschiebe die Parameter mit = ans Ende der Klammer.",
    },
    noMatchingCall: {
      message: "{{name}} funktioniert nicht mit diesen Arten von Werten: {{types}}.",
      hint: "Prüfe die Werte in den Klammern und ihre Reihenfolge. Gib mehrere Dinge einzeln nacheinander aus.",
    },
    constNotTaken: {
      message:
        "{{name}} nimmt keinen Text und kein Array mit const. Auch c_str() liefert einen const-Text.",
      hint: "Entferne const dort, wo es angelegt wird, oder schreibe (char *) vor den Text.",
    },
    unclearZero: {
      message: "Das Board weiß nicht, wofür 0 oder NULL hier steht.",
      hint: 'Für die Zahl schreibe byte(0). Für einen leeren Text schreibe "".',
    },
    ambiguousCall: {
      message: "Zu diesen Werten passt mehr als ein {{name}}.",
      hint: "Sag, welchen Typ du meinst, zum Beispiel mit (long) oder (float) vor einem Wert.",
    },
    notAFunction: {
      message: "{{name}} ist keine Funktion, also dürfen keine runden Klammern folgen.",
      hint: "Fehlt ein *, oder heißt eine Variable wie eine Funktion? Bei Arrays nimmst du [ ].",
    },
    noResult: {
      message: "{{name}}() gibt keinen Wert zurück.",
      hint: "Rufe die Funktion in einer eigenen Zeile auf. Soll sie etwas zurückgeben, braucht sie einen Typ wie int statt void.",
    },
    noValue: {
      message: "Hier gibt es keinen Wert zum Rechnen.",
      hint: "Setze hier eine Zahl, eine Variable oder einen Text ein.",
    },
    breakOutsideLoop: {
      message: "{{word}} geht nur in einer Schleife wie for oder while.",
      hint: "loop() ist eine Funktion. Mit return; verlässt du sie früher.",
    },
    caseOutsideSwitch: {
      message: "case und default gehen nur in einem switch.",
      hint: "Prüfe, ob eine } das switch zu früh schließt.",
    },
    caseTwice: {
      message: "In diesem switch gibt es {{label}} schon.",
      hint: "Gib jedem case einen eigenen Wert.",
    },
    caseNotConstant: {
      message: "Nach case muss eine feste ganze Zahl oder ein Zeichen stehen.",
      hint: "Schreibe case 3: oder case 'a': oder nimm eine const. Für Texte und Bereiche nimmst du if.",
    },
    caseAfterVariable: {
      message: "Weil {{name}} hier angelegt wird, überspringt das Board alle folgenden Fälle.",
      hint: "Setze { } um die Befehle dieses case.",
    },
    switchNotWhole: {
      message: "switch geht nur mit ganzen Zahlen und Zeichen, nicht mit {{type}}.",
      hint: "Nimm stattdessen if und else if.",
    },
    unknownLabel: {
      message: "In dieser Funktion gibt es keine Stelle namens {{name}}.",
      hint: "Schreibe {{name}}: vor die Zeile, zu der goto springen soll.",
    },
    capturedVariable: {
      message:
        "{{name}} aus der umgebenden Funktion zu benutzen wird im Simulator nicht unterstützt.",
      hint: "Übergib die Variable als Parameter oder lege sie oben im Sketch an.",
    },
    assertionFailed: {
      message: "Dieses static_assert stimmt nicht: {{text}}",
      hint: "Ändere die Werte, die es prüft.",
    },
    tooComplex: {
      message: "Dieser Sketch ist zu tief verschachtelt.",
      hint: "Teile lange Rechnungen auf mehrere Zeilen auf.",
    },
    mainWithoutInit: {
      message:
        "Ein eigenes main() muss das Board mit init() starten. Ohne das wird es im Simulator nicht unterstützt.",
      hint: "Schreibe init(); in seine erste Zeile oder nimm stattdessen setup() und loop().",
    },
  },
});
