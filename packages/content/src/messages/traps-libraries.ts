import { defineStrings } from "@uno/content/language";

export const libraryTrapMessages = defineStrings("libraryTraps", {
  en: {
    serialPinInUse: {
      message: "Serial already uses pin {{pin}} to talk to the computer.",
      hint: "Use a pin from 2 to 13.",
    },
    serialNotStarted: {
      message: "Serial is used, but it is never started.",
      hint: "Add this to setup(): Serial.begin(9600);",
    },
    serialStartedLate: {
      message: "Serial is used here before it is started.",
      hint: "Move Serial.begin above this line.",
    },
    unusualBaud: {
      message: "The serial monitor has no speed of {{value}} baud.",
      hint: "The usual speed is 9600.",
    },
    digitIsCharacter: {
      message:
        "A typed {{digit}} arrives as the character '{{digit}}', not as the number {{digit}}.",
      hint: "Compare with '{{digit}}' in single quotes.",
    },
    printsOneValue: {
      message: "Serial prints only the first value. The second says how to write it, such as HEX.",
      hint: "Print each value with a Serial.print of its own.",
    },
    readTwice: {
      message: "The first Serial.read() has already taken the character away.",
      hint: "Store it once, like this: char c = Serial.read(); Then compare c.",
    },
    writeSendsByte: {
      message: "Serial.write sends the value as one sign, not as digits.",
      hint: "To see the number, use Serial.println.",
    },
    characterAdded: {
      message: "+ adds the letter as a number, so a number is printed.",
      hint: "Print each of them with a Serial.print of its own. To get one letter, write char(…) around the sum.",
    },
    wholeHasNoDecimals: {
      message: "This is a whole number, so the second value does not give it decimal places.",
      hint: "Work it out as a float, or leave the second value out.",
    },
    objectNotStarted: {
      message: "{{name}} is used, but it is never started.",
      hint: "Add a line like this to setup(): {{name}}.{{example}};",
    },
    angleTooBig: {
      message: "A servo turns from 0 to 180 degrees, but here it gets {{value}}.",
      hint: "Use a number up to 180. For a knob, write map(value, 0, 1023, 0, 180).",
    },
    lcdHasNoNewLine: {
      message: "On an LCD, println shows two strange signs instead of starting a new line.",
      hint: "Use print, and go to the second row with setCursor(0, 1).",
    },
    lcdLacksRow: {
      message: "The LCD has no row {{row}}. Its rows are numbered from 0 to {{last}}.",
      hint: "The column comes first, then the row: setCursor(5, 0)",
    },
    serialStartedEachPass: {
      message: "Serial is started again each time loop() starts, which can spoil the text.",
      hint: "Move this line into setup().",
    },
    readTooSoon: {
      message: "Only one character is sure to be there, so this second read may give -1.",
      hint: "Wait for both: if (Serial.available() >= 2)",
    },
    eepromWearsOut: {
      message:
        "A place in the EEPROM wears out after about 100,000 writes, and loop() writes this one again and again.",
      hint: "Use EEPROM.update, which only writes when the value has changed.",
    },
  },
  de: {
    serialPinInUse: {
      message: "Serial braucht Pin {{pin}} schon, um mit dem Computer zu reden.",
      hint: "Nimm einen Pin von 2 bis 13.",
    },
    serialNotStarted: {
      message: "Serial wird benutzt, aber nie gestartet.",
      hint: "Ergänze in setup(): Serial.begin(9600);",
    },
    serialStartedLate: {
      message: "Serial wird hier benutzt, bevor es gestartet ist.",
      hint: "Verschiebe Serial.begin über diese Zeile.",
    },
    unusualBaud: {
      message: "Der serielle Monitor kennt keine Geschwindigkeit von {{value}} Baud.",
      hint: "Üblich ist 9600.",
    },
    digitIsCharacter: {
      message:
        "Eine getippte {{digit}} kommt als Zeichen '{{digit}}' an, nicht als Zahl {{digit}}.",
      hint: "Vergleiche mit '{{digit}}' in einfachen Anführungszeichen.",
    },
    printsOneValue: {
      message:
        "Serial gibt nur den ersten Wert aus. Der zweite sagt, wie er geschrieben wird, etwa HEX.",
      hint: "Gib jeden Wert mit einem eigenen Serial.print aus.",
    },
    readTwice: {
      message: "Das erste Serial.read() hat das Zeichen schon weggenommen.",
      hint: "Speichere es einmal, so: char c = Serial.read(); Vergleiche dann c.",
    },
    writeSendsByte: {
      message: "Serial.write sendet den Wert als ein einzelnes Zeichen, nicht als Ziffern.",
      hint: "Um die Zahl zu sehen, nimm Serial.println.",
    },
    characterAdded: {
      message: "+ rechnet mit dem Buchstaben wie mit einer Zahl, darum wird eine Zahl ausgegeben.",
      hint: "Gib beides mit einem eigenen Serial.print aus. Für einen Buchstaben schreibst du char(…) um die Summe.",
    },
    wholeHasNoDecimals: {
      message: "Das ist eine ganze Zahl. Der zweite Wert gibt ihr darum keine Kommastellen.",
      hint: "Rechne sie als float aus oder lass den zweiten Wert weg.",
    },
    objectNotStarted: {
      message: "{{name}} wird benutzt, aber nie gestartet.",
      hint: "Ergänze in setup() eine Zeile wie diese: {{name}}.{{example}};",
    },
    angleTooBig: {
      message: "Ein Servo dreht sich von 0 bis 180 Grad, bekommt hier aber {{value}}.",
      hint: "Nimm eine Zahl bis 180. Für einen Drehregler schreibst du map(wert, 0, 1023, 0, 180).",
    },
    lcdHasNoNewLine: {
      message: "Auf einem LCD zeigt println zwei seltsame Zeichen statt einer neuen Zeile.",
      hint: "Nimm print und springe mit setCursor(0, 1) in die zweite Zeile.",
    },
    lcdLacksRow: {
      message: "Das LCD hat keine Zeile {{row}}. Seine Zeilen haben die Nummern 0 bis {{last}}.",
      hint: "Zuerst kommt die Spalte, dann die Zeile: setCursor(5, 0)",
    },
    serialStartedEachPass: {
      message: "Serial wird bei jedem loop() neu gestartet. Das kann den Text verderben.",
      hint: "Verschiebe diese Zeile in setup().",
    },
    readTooSoon: {
      message: "Sicher ist nur ein Zeichen da. Dieses zweite read liefert darum vielleicht -1.",
      hint: "Warte auf beide: if (Serial.available() >= 2)",
    },
    eepromWearsOut: {
      message:
        "Ein Platz im EEPROM ist nach etwa 100.000-mal Schreiben abgenutzt, und loop() beschreibt diesen immer wieder.",
      hint: "Nimm EEPROM.update. Das schreibt nur, wenn sich der Wert geändert hat.",
    },
  },
});
