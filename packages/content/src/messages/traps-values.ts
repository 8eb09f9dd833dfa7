import { defineStrings } from "@uno/content/language";

export const valueTrapMessages = defineStrings("valueTraps", {
  en: {
    tooBigForType: {
      message:
        "{{value}} does not fit in the type {{type}}, which holds {{lowest}} to {{highest}}.",
      hint: "Use a bigger type, such as long, or a smaller number.",
    },
    overflows: {
      message:
        "This reaches {{value}}, but it is worked out as {{type}}, which ends at {{highest}}.",
      hint: "Put an L after a number to work with long, like this: 60L * 1000",
    },
    shiftTooFar: {
      message: "This number has only {{bits}} bits, so all of them are shifted out.",
      hint: "Make it a long first, like this: 1L << 20",
    },
    timeInSmallType: {
      message: "{{name}}() soon grows too big for the type {{type}}.",
      hint: "Keep times in an unsigned long.",
    },
    readingInSmallType: {
      message: "analogRead gives up to 1023, which does not fit in the type {{type}}.",
      hint: "Keep the reading in an int.",
    },
    fractionLost: {
      message: "The type {{type}} only holds whole numbers, so {{value}} becomes {{kept}}.",
      hint: "Use a whole number, or a float variable for decimals.",
    },
    wholeDivision: {
      message: "Dividing two whole numbers drops the decimals: 5 / 2 gives 2.",
      hint: "Write one of them with a point, like 5.0 / 2, or put (float) before it.",
    },
    dividesByZero: {
      message: "This divides by zero.",
      hint: "Divide by another number.",
    },
    caretIsNotPower: {
      message: '^ does not mean "to the power of".',
      hint: "Multiply instead, or use pow(2, 3).",
    },
    countedInEights: {
      message: "With a 0 in front the board counts in eights, so {{text}} means {{value}}.",
      hint: "Take the 0 in front away.",
    },
    textInSingleQuotes: {
      message: "Single quotes hold only one plain letter, so this turns into a number.",
      hint: 'Put text in double quotes: "Hello"',
    },
    textForCharacter: {
      message: "Double quotes make a text, but a number or a single letter is needed here.",
      hint: "Write one letter in single quotes, like 'a', and a number with no quotes. Keep text in a String.",
    },
    textPlusNumber: {
      message: "+ does not join this text and the value. It skips letters of the text.",
      hint: 'Print them one after the other, or write String("text") + value',
    },
    readBeforeSet: {
      message: "{{name}} is used here before it has a value.",
      hint: "Give it one where it is made: {{name}} = 0",
    },
    hidesGlobal: {
      message: "This makes a second {{name}}. The one at the top does not change.",
      hint: "Take away the type in front of {{name}}.",
    },
    forgottenEachLoop: {
      message: "{{name}} is made anew each time loop() starts, so it forgets its value.",
      hint: "Move this line to the top, above setup().",
    },
    pastArrayEnd: {
      message: "{{name}} has no place {{index}}.",
      hint: "Its {{length}} places are numbered from 0 to {{last}}.",
    },
    loopPastArrayEnd: {
      message: "This loop reaches place {{index}}, which {{name}} does not have.",
      hint: "Its places are numbered from 0 to {{last}}. Count like this: i = 0; i < {{length}}",
    },
    mapIsWhole: {
      message: "map only works with whole numbers, so the decimals are lost.",
      hint: "Work it out yourself, like this: value * 5.0 / 1023",
    },
    formatLacksFloats: {
      message: "On the Uno, sprintf cannot write decimal numbers.",
      hint: "Print the number by itself, or turn it into text with dtostrf.",
    },
    formatOfOtherSize: {
      message: "{{found}} does not fit the size of its number, so the text comes out wrong.",
      hint: "Write {{instead}} instead. The l stands for long.",
    },
    textOverflows: {
      message: "This text needs at least {{needed}} places, but the array has {{length}}.",
      hint: "Make the array longer. A text needs one place more than it has letters.",
    },
    textWithoutEnd: {
      message: "{{name}} has no end mark, so printing runs on past its last letter.",
      hint: 'Write it as a text in double quotes, with empty [ ]: char {{name}}[] = "…";',
    },
    returnsLocal: {
      message: "{{name}} is gone as soon as this function ends.",
      hint: "Write static in front of its type, or make it at the top of the sketch.",
    },
    sizeOfParameter: {
      message: "Inside a function, sizeof cannot tell how long the array {{name}} is.",
      hint: "Pass its length to the function as another value.",
    },
    microsecondsTooMany: {
      message: "delayMicroseconds only works up to {{highest}}.",
      hint: "Use delay for longer pauses: 1000 microseconds are delay(1).",
    },
    limitsSwapped: {
      message: "With the bigger number first, random always gives the same result.",
      hint: "Write the smaller number first: random(1, 7)",
    },
    changesCopy: {
      message: "{{name}} is only a copy, so this change is lost when the function ends.",
      hint: "Give the result back with return, or write &{{name}} in the function's brackets.",
    },
    timesSwapped: {
      message: "This takes the later time from the earlier one, which gives a huge number.",
      hint: "Turn it round: millis() - start",
    },
  },
  de: {
    tooBigForType: {
      message:
        "{{value}} passt nicht in den Typ {{type}}. Der fasst nur {{lowest}} bis {{highest}}.",
      hint: "Nimm einen größeren Typ, etwa long, oder eine kleinere Zahl.",
    },
    overflows: {
      message:
        "Das ergibt bis zu {{value}}, wird aber als {{type}} gerechnet, und das endet bei {{highest}}.",
      hint: "Hänge ein L an eine Zahl, dann wird mit long gerechnet: 60L * 1000",
    },
    shiftTooFar: {
      message: "Diese Zahl hat nur {{bits}} Bits, darum werden alle hinausgeschoben.",
      hint: "Mache sie zuerst zu long, so: 1L << 20",
    },
    timeInSmallType: {
      message: "{{name}}() wird bald zu groß für den Typ {{type}}.",
      hint: "Speichere Zeiten in einem unsigned long.",
    },
    readingInSmallType: {
      message: "analogRead liefert bis zu 1023. Das passt nicht in den Typ {{type}}.",
      hint: "Speichere den Messwert in einem int.",
    },
    fractionLost: {
      message: "Der Typ {{type}} fasst nur ganze Zahlen, darum wird aus {{value}} eine {{kept}}.",
      hint: "Nimm eine ganze Zahl oder für Kommazahlen eine float-Variable.",
    },
    wholeDivision: {
      message: "Teilst du zwei ganze Zahlen, fallen die Kommastellen weg: 5 / 2 ergibt 2.",
      hint: "Schreibe eine davon mit Punkt, etwa 5.0 / 2, oder setze (float) davor.",
    },
    dividesByZero: {
      message: "Hier wird durch null geteilt.",
      hint: "Teile durch eine andere Zahl.",
    },
    caretIsNotPower: {
      message: "^ bedeutet nicht „hoch“.",
      hint: "Multipliziere stattdessen oder nimm pow(2, 3).",
    },
    countedInEights: {
      message:
        "Mit einer 0 davor zählt das Board in Achtern, darum bedeutet {{text}} hier {{value}}.",
      hint: "Lösche die 0 am Anfang.",
    },
    textInSingleQuotes: {
      message:
        "In einfache Anführungszeichen passt nur ein einfacher Buchstabe. So wird daraus eine Zahl.",
      hint: 'Setze Text in doppelte Anführungszeichen: "Hallo"',
    },
    textForCharacter: {
      message:
        "Doppelte Anführungszeichen machen einen Text. Hier wird aber eine Zahl oder ein Buchstabe gebraucht.",
      hint: "Schreibe einen Buchstaben so: 'a', und eine Zahl ohne Anführungszeichen. Text gehört in einen String.",
    },
    textPlusNumber: {
      message: "+ verbindet diesen Text nicht mit dem Wert. Es überspringt Buchstaben im Text.",
      hint: 'Gib beides nacheinander aus oder schreibe String("Text") + wert',
    },
    readBeforeSet: {
      message: "{{name}} wird hier benutzt, bevor es einen Wert hat.",
      hint: "Gib ihm beim Anlegen einen Wert: {{name}} = 0",
    },
    hidesGlobal: {
      message: "Das legt ein zweites {{name}} an. Das von ganz oben ändert sich nicht.",
      hint: "Lösche den Typ vor {{name}}.",
    },
    forgottenEachLoop: {
      message: "{{name}} wird bei jedem Start von loop() neu angelegt und vergisst seinen Wert.",
      hint: "Verschiebe diese Zeile nach oben über setup().",
    },
    pastArrayEnd: {
      message: "{{name}} hat keinen Platz {{index}}.",
      hint: "Seine {{length}} Plätze haben die Nummern 0 bis {{last}}.",
    },
    loopPastArrayEnd: {
      message: "Diese Schleife kommt bis Platz {{index}}, den {{name}} nicht hat.",
      hint: "Die Plätze haben die Nummern 0 bis {{last}}. Zähle so: i = 0; i < {{length}}",
    },
    mapIsWhole: {
      message: "map rechnet nur mit ganzen Zahlen. Die Kommastellen gehen verloren.",
      hint: "Rechne es selbst aus, so: wert * 5.0 / 1023",
    },
    formatLacksFloats: {
      message: "Auf dem Uno kann sprintf keine Kommazahlen schreiben.",
      hint: "Gib die Zahl einzeln aus oder mache mit dtostrf einen Text daraus.",
    },
    formatOfOtherSize: {
      message: "{{found}} passt nicht zur Größe seiner Zahl, darum wird der Text falsch.",
      hint: "Schreibe stattdessen {{instead}}. Das l steht für long.",
    },
    textOverflows: {
      message:
        "Dieser Text braucht mindestens {{needed}} Plätze, das Array hat aber nur {{length}}.",
      hint: "Mache das Array länger. Ein Text braucht einen Platz mehr, als er Buchstaben hat.",
    },
    textWithoutEnd: {
      message:
        "{{name}} hat keine Endmarke, darum läuft die Ausgabe über den letzten Buchstaben hinaus.",
      hint: 'Schreibe es als Text in Anführungszeichen, mit leeren [ ]: char {{name}}[] = "…";',
    },
    returnsLocal: {
      message: "{{name}} ist weg, sobald diese Funktion endet.",
      hint: "Schreibe static vor den Typ oder lege es oben im Sketch an.",
    },
    sizeOfParameter: {
      message: "In einer Funktion weiß sizeof nicht, wie lang das Array {{name}} ist.",
      hint: "Übergib der Funktion die Länge als weiteren Wert.",
    },
    microsecondsTooMany: {
      message: "delayMicroseconds funktioniert nur bis {{highest}}.",
      hint: "Nimm für längere Pausen delay: 1000 Mikrosekunden sind delay(1).",
    },
    limitsSwapped: {
      message: "Steht die größere Zahl vorn, liefert random immer dasselbe.",
      hint: "Schreibe die kleinere Zahl zuerst: random(1, 7)",
    },
    changesCopy: {
      message: "{{name}} ist nur eine Kopie. Am Ende der Funktion geht diese Änderung verloren.",
      hint: "Gib das Ergebnis mit return zurück oder schreibe &{{name}} in die Klammern der Funktion.",
    },
    timesSwapped: {
      message:
        "Hier wird die spätere Zeit von der früheren abgezogen. Das ergibt eine riesige Zahl.",
      hint: "Drehe es um: millis() - start",
    },
  },
});
