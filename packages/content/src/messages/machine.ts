import { defineStrings } from "@uno/content/language";

/** Why a sketch does not fit on the board, or halts while it runs. */
export const machineMessages = defineStrings("machine", {
  en: {
    arrayTooBig: {
      message: "This needs {{bytes}} bytes, far more than the Uno has.",
      hint: "Make the array smaller. The Uno has 2048 bytes for all variables.",
    },
    ramFull: {
      message: "The variables and texts need {{bytes}} bytes, but the Uno has only {{room}}.",
      hint: 'Make arrays smaller, use byte instead of int, or print texts with F("…").',
    },
    flashFull: {
      message: "The tables and texts in flash need {{bytes}} bytes, but the Uno has only {{room}}.",
      hint: "Make the PROGMEM tables smaller.",
    },
    programTooBig: {
      message: "This sketch is too long for the Uno.",
      hint: "Leave something out, or put repeated lines into a function or a loop.",
    },
    loopGuard: {
      message: "This loop has run 100,000 instructions without a break. It may never end.",
      hint: "Check that its condition can become false, or add a delay(). If you meant it, tap Continue.",
    },
    indexOutside: {
      message: "{{name}} has no place number {{index}}. Its places go from 0 to {{last}}.",
      hint: "Counting starts at 0, so use < instead of <= in loops. A real board would mix up other variables here.",
    },
    divisionByZero: {
      message: "This line divides by zero.",
      hint: "Check with if that the number after / or % is not 0. A real board would go on with a wrong result.",
    },
    nullPointer: {
      message: "This line uses a pointer that points to nothing.",
      hint: "Let it point to a variable first, or check it with if before you use it.",
    },
    strayPointer: {
      message: "This line reaches outside the board's memory.",
      hint: "Check the pointers and array positions here, and that each text ends with a zero.",
    },
    outOfMemory: {
      message: "The board's 2048 bytes of memory are full.",
      hint: "Look for a String that keeps growing, a function that calls itself without end, or big arrays.",
    },
    flashAsRam: {
      message: "This value is in flash (PROGMEM), so it cannot be used directly.",
      hint: "Read it with pgm_read_byte or pgm_read_word, or texts with strcpy_P. A real board would read nonsense here.",
    },
    ramAsFlash: {
      message: "This line reads from flash, but the value is not there.",
      hint: "Add PROGMEM where the table is made. A real board would read nonsense here.",
    },
  },
  de: {
    arrayTooBig: {
      message: "Das braucht {{bytes}} Bytes, viel mehr, als der Uno hat.",
      hint: "Mach das Array kleiner. Der Uno hat 2048 Bytes für alle Variablen.",
    },
    ramFull: {
      message: "Die Variablen und Texte brauchen {{bytes}} Bytes, aber der Uno hat nur {{room}}.",
      hint: 'Mach Arrays kleiner, nimm byte statt int oder gib Texte mit F("…") aus.',
    },
    flashFull: {
      message:
        "Die Tabellen und Texte im Flash brauchen {{bytes}} Bytes, aber der Uno hat nur {{room}}.",
      hint: "Mach die PROGMEM-Tabellen kleiner.",
    },
    programTooBig: {
      message: "Dieser Sketch ist zu lang für den Uno.",
      hint: "Lass etwas weg oder packe wiederholte Zeilen in eine Funktion oder Schleife.",
    },
    loopGuard: {
      message:
        "Diese Schleife hat 100.000 Befehle ohne Pause ausgeführt. Vielleicht endet sie nie.",
      hint: "Prüfe, ob ihre Bedingung falsch werden kann, oder ergänze ein delay(). Wenn es Absicht ist, tippe auf Weiter.",
    },
    indexOutside: {
      message: "{{name}} hat keinen Platz Nummer {{index}}. Die Plätze gehen von 0 bis {{last}}.",
      hint: "Gezählt wird ab 0, nimm in Schleifen also < statt <=. Ein echtes Board würde hier andere Variablen durcheinanderbringen.",
    },
    divisionByZero: {
      message: "Diese Zeile teilt durch null.",
      hint: "Prüfe mit if, dass die Zahl hinter / oder % nicht 0 ist. Ein echtes Board würde mit einem falschen Ergebnis weiterrechnen.",
    },
    nullPointer: {
      message: "Diese Zeile benutzt einen Zeiger, der auf nichts zeigt.",
      hint: "Lass ihn zuerst auf eine Variable zeigen oder prüfe ihn vorher mit if.",
    },
    strayPointer: {
      message: "Diese Zeile greift außerhalb des Speichers zu.",
      hint: "Prüfe hier die Zeiger und Array-Plätze und ob jeder Text mit einer Null endet.",
    },
    outOfMemory: {
      message: "Die 2048 Bytes Speicher des Boards sind voll.",
      hint: "Suche nach einem String, der immer weiter wächst, einer Funktion, die sich endlos selbst aufruft, oder großen Arrays.",
    },
    flashAsRam: {
      message: "Dieser Wert liegt im Flash (PROGMEM) und lässt sich nicht direkt benutzen.",
      hint: "Lies ihn mit pgm_read_byte oder pgm_read_word, Texte mit strcpy_P. Ein echtes Board würde hier Unsinn lesen.",
    },
    ramAsFlash: {
      message: "Diese Zeile liest aus dem Flash, aber der Wert liegt nicht dort.",
      hint: "Ergänze PROGMEM dort, wo die Tabelle angelegt wird. Ein echtes Board würde hier Unsinn lesen.",
    },
  },
});
