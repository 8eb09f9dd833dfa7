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
    readBeforeSet: {
      message: "{{name}} is used here before it has a value.",
      hint: "Give it one where it is made: {{name}} = 0",
    },
    forgottenEachTime: {
      message: "{{name}} is made anew each time {{owner}}() starts, so it forgets its value.",
      hint: "Move this line to the top, above setup().",
    },
    mapIsWhole: {
      message: "map only works with whole numbers, so the decimals are lost.",
      hint: "Work it out yourself, like this: value * 5.0 / 1023",
    },
    returnsLocal: {
      message: "{{name}} is gone as soon as this function ends.",
      hint: "Write static in front of its type, or make it at the top of the sketch.",
    },
    microsecondsTooMany: {
      message: "delayMicroseconds only works up to {{highest}}.",
      hint: "Use delay for longer pauses: 1000 microseconds are delay(1).",
    },
    timesSwapped: {
      message: "This takes the later time from the earlier one, which gives a huge number.",
      hint: "Turn it round: millis() - start",
    },
    readingInSmallType: {
      message: "{{name}} gives numbers that are too big for the type {{type}}.",
      hint: "Keep the reading in an int or a long.",
    },
    hidesOuter: {
      message: "This makes a second {{name}}. The one on line {{line}} does not change.",
      hint: "Take away the type in front of {{name}}.",
    },
    limitsSwapped: {
      message: "{{name}} needs the smaller limit first.",
      hint: "Swap the two numbers.",
    },
    randomStopsShort: {
      message: "random stops one short of its last number, so it never gives {{limit}}.",
      hint: "Write {{instead}} instead of {{limit}}.",
    },
    changesCopy: {
      message: "{{name}} is only a copy, so this change is lost.",
      hint: "To change the real one, write &{{name}} where it is made. A function can also give the result back with return.",
    },
    powIsInexact: {
      message:
        "pow can give a tiny bit too little, such as 7.9999, and a whole number then keeps only the 7.",
      hint: "Round it: round(pow(2, n))",
    },
    angleInDegrees: {
      message: "sin, cos and tan do not count angles in degrees.",
      hint: "Turn the degrees into radians first: sin(radians(90))",
    },
    remainderBelowZero: {
      message: "Below 0, % gives a negative number. It does not start again at the top.",
      hint: "Add the length first, like this: (n + 4 - 1) % 4",
    },
    sameSeedEachPass: {
      message: "With the same seed each time loop() starts, random always gives the same numbers.",
      hint: "Move randomSeed into setup().",
    },
    workedOutOnce: {
      message: "Up here, {{name}} is worked out only once, before setup() runs.",
      hint: "Work it out inside setup() or loop(), at the moment when you need it.",
    },
    stateNeverStored: {
      message: "Nothing ever stores a new value in {{name}}.",
      hint: "Store the pin's level in it, like this: {{name}} = digitalRead(2);",
    },
    numberAsAddress: {
      message:
        "A pointer is needed here, so the board takes this number for a place in its memory.",
      hint: "Write & before a variable to pass its place, or * before a pointer to change its value.",
    },
    addressAsNumber: {
      message: "This gives the place where the array or value is stored, not the value itself.",
      hint: "Choose a place of an array with [ ], or write * before a pointer.",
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
    readBeforeSet: {
      message: "{{name}} wird hier benutzt, bevor es einen Wert hat.",
      hint: "Gib ihm beim Anlegen einen Wert: {{name}} = 0",
    },
    forgottenEachTime: {
      message:
        "{{name}} wird bei jedem Start von {{owner}}() neu angelegt und vergisst seinen Wert.",
      hint: "Verschiebe diese Zeile nach oben über setup().",
    },
    mapIsWhole: {
      message: "map rechnet nur mit ganzen Zahlen. Die Kommastellen gehen verloren.",
      hint: "Rechne es selbst aus, so: wert * 5.0 / 1023",
    },
    returnsLocal: {
      message: "{{name}} ist weg, sobald diese Funktion endet.",
      hint: "Schreibe static vor den Typ oder lege es oben im Sketch an.",
    },
    microsecondsTooMany: {
      message: "delayMicroseconds funktioniert nur bis {{highest}}.",
      hint: "Nimm für längere Pausen delay: 1000 Mikrosekunden sind delay(1).",
    },
    timesSwapped: {
      message:
        "Hier wird die spätere Zeit von der früheren abgezogen. Das ergibt eine riesige Zahl.",
      hint: "Drehe es um: millis() - start",
    },
    readingInSmallType: {
      message: "{{name}} liefert Zahlen, die für den Typ {{type}} zu groß sind.",
      hint: "Speichere den Messwert in einem int oder long.",
    },
    hidesOuter: {
      message: "Das legt ein zweites {{name}} an. Das aus Zeile {{line}} ändert sich nicht.",
      hint: "Lösche den Typ vor {{name}}.",
    },
    limitsSwapped: {
      message: "{{name}} braucht zuerst die kleinere Grenze.",
      hint: "Vertausche die beiden Zahlen.",
    },
    randomStopsShort: {
      message: "random hört eins vor seiner letzten Zahl auf und liefert darum nie {{limit}}.",
      hint: "Schreibe {{instead}} statt {{limit}}.",
    },
    changesCopy: {
      message: "{{name}} ist nur eine Kopie, darum geht diese Änderung verloren.",
      hint: "Um das Original zu ändern, schreibe beim Anlegen &{{name}}. Eine Funktion kann das Ergebnis auch mit return zurückgeben.",
    },
    powIsInexact: {
      message:
        "pow liefert manchmal ein winziges bisschen zu wenig, etwa 7.9999. Als ganze Zahl bleibt davon nur die 7.",
      hint: "Runde das Ergebnis: round(pow(2, n))",
    },
    angleInDegrees: {
      message: "sin, cos und tan rechnen Winkel nicht in Grad.",
      hint: "Rechne die Gradzahl zuerst ins Bogenmaß um: sin(radians(90))",
    },
    remainderBelowZero: {
      message: "Unter 0 liefert % eine negative Zahl. Es fängt nicht wieder oben an.",
      hint: "Zähle zuerst die Länge dazu, so: (n + 4 - 1) % 4",
    },
    sameSeedEachPass: {
      message: "Mit demselben Startwert bei jedem loop() liefert random immer dieselben Zahlen.",
      hint: "Verschiebe randomSeed in setup().",
    },
    workedOutOnce: {
      message: "Hier oben wird {{name}} nur einmal ausgerechnet, noch bevor setup() läuft.",
      hint: "Rechne es in setup() oder loop() aus, genau dann, wenn du es brauchst.",
    },
    stateNeverStored: {
      message: "In {{name}} wird nie ein neuer Wert gespeichert.",
      hint: "Speichere den Zustand des Pins darin, so: {{name}} = digitalRead(2);",
    },
    numberAsAddress: {
      message:
        "Hier wird ein Zeiger gebraucht. Das Board hält diese Zahl darum für eine Stelle in seinem Speicher.",
      hint: "Schreibe & vor eine Variable, um ihre Stelle zu übergeben, oder * vor einen Zeiger, um seinen Wert zu ändern.",
    },
    addressAsNumber: {
      message:
        "Das liefert die Stelle, an der das Array oder der Wert gespeichert ist, nicht den Wert selbst.",
      hint: "Wähle mit [ ] einen Platz im Array oder schreibe * vor einen Zeiger.",
    },
  },
});
