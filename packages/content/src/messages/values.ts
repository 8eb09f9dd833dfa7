import { defineStrings } from "@uno/content/language";

/** Mistakes with types, operators and arrays. */
export const valueMessages = defineStrings("values", {
  en: {
    wrongType: {
      message: "A value of type {{from}} does not fit here. It must be {{to}}.",
      hint: "Use a value of the right type, or change the variable's type.",
    },
    textAsNumber: {
      message: "Here a text stands where a number is needed.",
      hint: "Write numbers without quotes. A String turns into a number with .toInt() or .toFloat().",
    },
    numberAsText: {
      message: "Here a number or a single character stands where a text is needed.",
      hint: "Put a text in double quotes, or turn a number into one with String(number).",
    },
    stringAsChars: {
      message: "A String does not fit here. This needs plain characters.",
      hint: "Write .c_str() after the String, or copy it with .toCharArray().",
    },
    addingTexts: {
      message: "Texts in quotes cannot be joined with + like this.",
      hint: 'Make the first one a String: String("one") + "two". Or print them one after the other.',
    },
    wrongOperands: {
      message: "{{operator}} does not work with these kinds of values: {{types}}.",
      hint: "Check what stands on each side. When you compare texts, put the String on the left.",
    },
    floatRemainder: {
      message: "% only works with whole numbers.",
      hint: "For decimal numbers use fmod(a, b), or make the variable an int.",
    },
    floatBits: {
      message: "{{operator}} works on bits, so only with whole numbers.",
      hint: 'Use whole numbers here. For "to the power of", write pow(a, b).',
    },
    assigningConstant: {
      message: "{{name}} is const, so it cannot be changed.",
      hint: "If it should change, remove const where {{name}} is made.",
    },
    notAssignable: {
      message: "Only a variable can be given a new value.",
      hint: "Put the variable on the left of =. To compare, write ==. A name from #define cannot change.",
    },
    assigningArray: {
      message: "A whole array cannot be given a new value with =.",
      hint: "Change its places one by one, like list[0] = 5; For text, use strcpy or a String.",
    },
    assigningFunction: {
      message: "{{name}} is a function, so it cannot be given a value.",
      hint: "Put the values in round brackets instead: {{name}}(…);",
    },
    countingEnum: {
      message: "You cannot count directly with the enum {{type}}.",
      hint: "Write it out: x = ({{type}})(x + 1);",
    },
    pointerWithEnum: {
      message: "A pointer, an array or a text cannot be compared with a value of {{type}}.",
      hint: "Compare what is in it: write * in front of a pointer, or a place like [0] after an array.",
    },
    typeAsValue: {
      message: "{{name}} is a type, not a variable.",
      hint: "Make a variable of this type first, and use its name here.",
    },
    voidVariable: {
      message: "A variable cannot have the type void.",
      hint: "Use a type such as int. If this should be a function, it needs ( ) and { }.",
    },
    autoNeedsValue: {
      message: "auto needs a value to find out the type.",
      hint: "Add = and a value, or write the type.",
    },
    autoTypesDiffer: {
      message:
        "One auto stands for one type. But for {{first}} it is {{firstType}}, and for {{name}} it is {{type}}.",
      hint: "Make {{name}} on a line of its own, or write the type you want instead of auto.",
    },
    autoNeedsPointer: {
      message: "auto with a * needs a pointer, but this is {{type}}.",
      hint: "Remove the *, or write & in front of the variable it should point to.",
    },
    notConstant: {
      message: "This value must be fixed before the sketch runs.",
      hint: "Use only numbers and const values here.",
    },
    lengthNotConstant: {
      message: "The length of this array must be a fixed whole number.",
      hint: "Write a number, or put const in front of the variable that holds the length.",
    },
    lengthMissing: {
      message: "This array has no length.",
      hint: "Write its length in the [ ], or give it values: = {1, 2, 3}. A second [ ] always needs its length.",
    },
    negativeLength: {
      message: "An array cannot have a negative length.",
      hint: "Check the number in the [ ]. An int only goes up to 32767.",
    },
    tooManyValues: {
      message: "There are too many values here. There is room for {{room}}.",
      hint: "Remove some, or make it an array that is long enough. With empty [ ] the board counts for you.",
    },
    arrayNeedsList: {
      message: "An array gets its values in curly brackets.",
      hint: "Write = {1, 2, 3}. Only a char array can take a text in quotes.",
    },
    textsInCharArray: {
      message: "A char array holds one text, not several.",
      hint: "For single letters, use single quotes: {'a', 'b'}. For several texts, write String instead of char.",
    },
    textInList: {
      message: "A text in { } only fills a char array where the variable is made.",
      hint: "Make a new variable with these values first, and use that here. Or copy the text with strcpy.",
    },
    textAfterFieldName: {
      message: "The char array {{name}} cannot get this text after .{{name}} =.",
      hint: "Leave out the names with their dots, and give only the values, in order.",
    },
    misplacedList: {
      message: "A list in { } cannot stand here.",
      hint: "Put the list into an array first, and use the array's name here.",
    },
    notAnArray: {
      message: "[ ] only works with an array.",
      hint: "Remove the [ ], or make the variable an array. Functions use ( ).",
    },
    indexNotWhole: {
      message: "The number in [ ] must be a whole number, not {{type}}.",
      hint: "Use an int, or write (int) in front of it.",
    },
    notARange: {
      message: "for with : needs an array, but this is {{type}}.",
      hint: "Count instead: for (int i = 0; i < length; i++)",
    },
    notAPointer: {
      message: "A pointer is needed here, but this is {{type}}.",
      hint: "Check the * in front of it. To multiply, * needs a value on each side.",
    },
    noAddress: {
      message: "& only works in front of a variable.",
      hint: 'Put the value into a variable first. For "and", write &&.',
    },
    referenceNeedsVariable: {
      message: "A variable of type {{type}} is needed here, because it may be changed.",
      hint: "Pass a variable of exactly this type.",
    },
    referenceDropsConst: {
      message: "This value is const, but the & would allow changing it.",
      hint: "Write const in front of the type with the &, or leave out the &.",
    },
    referenceDropsVolatile: {
      message: "This value is volatile, but the type with the & is not.",
      hint: "Write volatile in front of the type with the &, or copy the value into a normal variable first.",
    },
    copyingVolatile: {
      message: "This {{type}} is volatile, so it cannot be copied in one piece.",
      hint: "Copy its parts one by one. Or make only the numbers inside it volatile. A String should not be volatile.",
    },
    volatileNotTaken: {
      message: "{{name}} cannot take a text, an array or an object that is volatile.",
      hint: "Copy it piece by piece into one without volatile, and pass that.",
    },
    referenceUnbound: {
      message: "A reference (&) must be tied to a variable at once.",
      hint: "Add = and a variable, or remove the &.",
    },
    flashNeedsText: {
      message: "F() only takes a text in double quotes.",
      hint: "Leave out F( ) around variables.",
    },
    flashNeedsConst: {
      message: "{{name}} is in PROGMEM, so it must be const.",
      hint: "Write const in front of it. A table of texts is const char *const.",
    },
    arrayHasNoLength: {
      message: "An array has no .{{name}} on the Arduino.",
      hint: "Count its places like this: sizeof(list) / sizeof(list[0]). For a text, use strlen(text).",
    },
  },
  de: {
    wrongType: {
      message: "Ein Wert vom Typ {{from}} passt hier nicht. Es muss {{to}} sein.",
      hint: "Nimm einen Wert vom richtigen Typ oder ändere den Typ der Variable.",
    },
    textAsNumber: {
      message: "Hier steht ein Text, wo eine Zahl gebraucht wird.",
      hint: "Schreibe Zahlen ohne Anführungszeichen. Aus einem String wird mit .toInt() oder .toFloat() eine Zahl.",
    },
    numberAsText: {
      message: "Hier steht eine Zahl oder ein einzelnes Zeichen, wo ein Text gebraucht wird.",
      hint: "Setze Text in doppelte Anführungszeichen oder mach mit String(zahl) einen Text daraus.",
    },
    stringAsChars: {
      message: "Ein String passt hier nicht. Hier werden einfache Zeichen gebraucht.",
      hint: "Schreibe .c_str() hinter den String oder kopiere ihn mit .toCharArray().",
    },
    addingTexts: {
      message: "Texte in Anführungszeichen lassen sich so nicht mit + verbinden.",
      hint: 'Mach den ersten zum String: String("eins") + "zwei". Oder gib sie nacheinander aus.',
    },
    wrongOperands: {
      message: "{{operator}} funktioniert nicht mit diesen Arten von Werten: {{types}}.",
      hint: "Prüfe, was auf beiden Seiten steht. Beim Vergleichen von Texten gehört der String nach links.",
    },
    floatRemainder: {
      message: "% geht nur mit ganzen Zahlen.",
      hint: "Nimm für Kommazahlen fmod(a, b) oder mach die Variable zu einem int.",
    },
    floatBits: {
      message: "{{operator}} rechnet mit Bits, also nur mit ganzen Zahlen.",
      hint: "Nimm hier ganze Zahlen. Für „hoch“ schreibst du pow(a, b).",
    },
    assigningConstant: {
      message: "{{name}} ist const und lässt sich nicht ändern.",
      hint: "Wenn sich der Wert ändern soll, entferne const dort, wo {{name}} angelegt wird.",
    },
    notAssignable: {
      message: "Nur eine Variable kann einen neuen Wert bekommen.",
      hint: "Die Variable gehört links vom =. Zum Vergleichen schreibst du ==. Ein Name aus #define lässt sich nicht ändern.",
    },
    assigningArray: {
      message: "Ein ganzes Array kann mit = keinen neuen Wert bekommen.",
      hint: "Ändere die Plätze einzeln, etwa liste[0] = 5; Für Text nimmst du strcpy oder einen String.",
    },
    assigningFunction: {
      message: "{{name}} ist eine Funktion und kann keinen Wert bekommen.",
      hint: "Schreibe die Werte stattdessen in runde Klammern: {{name}}(…);",
    },
    countingEnum: {
      message: "Mit dem enum {{type}} kannst du nicht direkt zählen.",
      hint: "Schreibe es aus: x = ({{type}})(x + 1);",
    },
    pointerWithEnum: {
      message:
        "Ein Zeiger, ein Array oder ein Text lässt sich nicht mit einem Wert von {{type}} vergleichen.",
      hint: "Vergleiche den Inhalt: Schreibe * vor einen Zeiger oder einen Platz wie [0] hinter ein Array.",
    },
    typeAsValue: {
      message: "{{name}} ist ein Typ, keine Variable.",
      hint: "Lege zuerst eine Variable von diesem Typ an und nimm hier ihren Namen.",
    },
    voidVariable: {
      message: "Eine Variable kann nicht den Typ void haben.",
      hint: "Nimm einen Typ wie int. Soll es eine Funktion sein, braucht sie ( ) und { }.",
    },
    autoNeedsValue: {
      message: "auto braucht einen Wert, um den Typ zu erkennen.",
      hint: "Ergänze = und einen Wert oder schreibe den Typ hin.",
    },
    autoTypesDiffer: {
      message:
        "Ein auto steht für einen einzigen Typ. Bei {{first}} ist das aber {{firstType}} und bei {{name}} {{type}}.",
      hint: "Lege {{name}} in einer eigenen Zeile an oder schreibe statt auto den gewünschten Typ hin.",
    },
    autoNeedsPointer: {
      message: "auto mit einem * braucht einen Zeiger, aber das ist {{type}}.",
      hint: "Entferne das * oder schreibe & vor die Variable, auf die es zeigen soll.",
    },
    notConstant: {
      message: "Dieser Wert muss feststehen, bevor der Sketch läuft.",
      hint: "Nimm hier nur Zahlen und const-Werte.",
    },
    lengthNotConstant: {
      message: "Die Länge dieses Arrays muss eine feste ganze Zahl sein.",
      hint: "Schreibe eine Zahl oder setze const vor die Variable mit der Länge.",
    },
    lengthMissing: {
      message: "Dieses Array hat keine Länge.",
      hint: "Schreibe die Länge in die [ ] oder gib ihm Werte: = {1, 2, 3}. Ein zweites [ ] braucht immer seine Länge.",
    },
    negativeLength: {
      message: "Ein Array kann keine negative Länge haben.",
      hint: "Prüfe die Zahl in den [ ]. Ein int reicht nur bis 32767.",
    },
    tooManyValues: {
      message: "Hier stehen zu viele Werte. Es ist Platz für {{room}}.",
      hint: "Entferne welche oder nimm ein Array, das lang genug ist. Bei leeren [ ] zählt das Board für dich.",
    },
    arrayNeedsList: {
      message: "Ein Array bekommt seine Werte in geschweiften Klammern.",
      hint: "Schreibe = {1, 2, 3}. Nur ein char-Array nimmt einen Text in Anführungszeichen.",
    },
    textsInCharArray: {
      message: "In ein char-Array passt nur ein Text, nicht mehrere.",
      hint: "Einzelne Buchstaben stehen in einfachen Anführungszeichen: {'a', 'b'}. Für mehrere Texte schreibe String statt char.",
    },
    textInList: {
      message: "Ein Text in { } füllt ein char-Array nur dort, wo die Variable angelegt wird.",
      hint: "Lege zuerst eine neue Variable mit diesen Werten an und nimm sie hier. Oder kopiere den Text mit strcpy.",
    },
    textAfterFieldName: {
      message: "Das char-Array {{name}} kann diesen Text nicht hinter .{{name}} = bekommen.",
      hint: "Lass die Namen mit den Punkten weg und schreibe nur die Werte der Reihe nach.",
    },
    misplacedList: {
      message: "Eine Liste in { } kann hier nicht stehen.",
      hint: "Lege die Liste zuerst in ein Array und nimm hier dessen Namen.",
    },
    notAnArray: {
      message: "[ ] geht nur bei einem Array.",
      hint: "Entferne die [ ] oder mach die Variable zum Array. Funktionen brauchen ( ).",
    },
    indexNotWhole: {
      message: "Die Zahl in [ ] muss eine ganze Zahl sein, nicht {{type}}.",
      hint: "Nimm ein int oder schreibe (int) davor.",
    },
    notARange: {
      message: "for mit : braucht ein Array, aber das hier ist {{type}}.",
      hint: "Zähle stattdessen: for (int i = 0; i < laenge; i++)",
    },
    notAPointer: {
      message: "Hier wird ein Zeiger gebraucht, aber das ist {{type}}.",
      hint: "Prüfe das * davor. Zum Malnehmen braucht * auf beiden Seiten einen Wert.",
    },
    noAddress: {
      message: "& geht nur vor einer Variable.",
      hint: "Lege den Wert zuerst in eine Variable. Für „und“ schreibst du &&.",
    },
    referenceNeedsVariable: {
      message: "Hier wird eine Variable vom Typ {{type}} gebraucht, weil sie geändert werden kann.",
      hint: "Übergib eine Variable von genau diesem Typ.",
    },
    referenceDropsConst: {
      message: "Dieser Wert ist const, aber mit dem & könnte man ihn ändern.",
      hint: "Schreibe const vor den Typ mit dem & oder lass das & weg.",
    },
    referenceDropsVolatile: {
      message: "Dieser Wert ist volatile, aber der Typ mit dem & ist es nicht.",
      hint: "Schreibe volatile vor den Typ mit dem & oder kopiere den Wert zuerst in eine normale Variable.",
    },
    copyingVolatile: {
      message:
        "Dieses Objekt vom Typ {{type}} ist volatile und lässt sich nicht am Stück kopieren.",
      hint: "Kopiere seine Teile einzeln. Oder mach nur die Zahlen darin volatile. Ein String sollte nicht volatile sein.",
    },
    volatileNotTaken: {
      message: "{{name}} nimmt keinen Text, kein Array und kein Objekt mit volatile.",
      hint: "Kopiere den Inhalt Stück für Stück in eine Variable ohne volatile und übergib diese.",
    },
    referenceUnbound: {
      message: "Eine Referenz (&) muss sofort zu einer Variable gehören.",
      hint: "Ergänze = und eine Variable oder entferne das &.",
    },
    flashNeedsText: {
      message: "F() nimmt nur einen Text in doppelten Anführungszeichen.",
      hint: "Lass F( ) bei Variablen weg.",
    },
    flashNeedsConst: {
      message: "{{name}} liegt in PROGMEM und muss deshalb const sein.",
      hint: "Schreibe const davor. Eine Tabelle mit Texten ist const char *const.",
    },
    arrayHasNoLength: {
      message: "Ein Array hat beim Arduino kein .{{name}}.",
      hint: "Zähle seine Plätze so: sizeof(liste) / sizeof(liste[0]). Bei einem Text nimmst du strlen(text).",
    },
  },
});
