import { defineStrings } from "@uno/content/language";

export const logicTrapMessages = defineStrings("logicTraps", {
  en: {
    assignmentInCondition: {
      message: "One = stores a value. It does not compare.",
      hint: "To ask whether two things are equal, write ==",
    },
    comparisonAsStatement: {
      message: "== only compares, so this line changes nothing.",
      hint: "To store a value, write one =",
    },
    commaInCondition: {
      message: "Only the test after the comma counts.",
      hint: "Join two tests with && (and) or with || (or).",
    },
    chainedComparison: {
      message: "Comparisons cannot be chained as they are in maths.",
      hint: "Write two and join them with &&, like this: 1 < x && x < 9",
    },
    orWithoutComparison: {
      message: "A value on its own after || always counts as true.",
      hint: "Compare again on each side: x == 1 || x == 2",
    },
    comparisonBindsFirst: {
      message: "The board works out the comparison before the {{operator}}",
      hint: "Add brackets: (x {{operator}} 1) == 0",
    },
    textsComparedByPlace: {
      message: "This compares where two texts are stored, not their letters.",
      hint: "Keep the text in a String, or write strcmp(a, b) == 0",
    },
    neverTrue: {
      message: "This test is never true: {{name}} only holds {{lowest}} to {{highest}}.",
      hint: "Give {{name}} a bigger type, such as long, or change the test.",
    },
    loopNeverEnds: {
      message:
        "This loop never ends: {{name}} only holds {{lowest}} to {{highest}}, then it starts again.",
      hint: "Give {{name}} a type that can go further, such as long.",
    },
    readingNeverThere: {
      message:
        "This test always gives the same answer: {{name}} only gives {{lowest}} to {{highest}}.",
      hint: "digitalRead gives LOW or HIGH. analogRead gives a number from 0 to 1023.",
    },
    countsAwayFromEnd: {
      message: "{{name}} counts away from the end of this loop.",
      hint: "Use ++ with <, and -- with >",
    },
    loopNeverRuns: {
      message: "This loop never runs: its test is false for the first {{name}}.",
      hint: "The test says how long to go on. Use < when counting up and > when counting down.",
    },
    semicolonEndsBlock: {
      message: "This ; ends the {{keyword}}, so the lines below do not belong to it.",
      hint: "Take the ; away.",
    },
    looksInsideBlock: {
      message: "This line looks as if it belongs to the {{keyword}} above, but it does not.",
      hint: "Put { and } around all the lines that belong to it.",
    },
    missingBreak: {
      message: "After this line the sketch runs on into the next case.",
      hint: "Add break; at the end of this case.",
    },
    functionNotCalled: {
      message: "Without brackets, the function {{name}} does not run.",
      hint: "Write {{name}}()",
    },
    declaredNotCalled: {
      message: "With a type in front, this line does not run {{name}}.",
      hint: "To run it, write just {{name}}();",
    },
    missingReturn: {
      message: "{{name}} promises a result, but can end without giving one.",
      hint: "End it with return and the result, or make it a void function.",
    },
    resultUnused: {
      message: "This is worked out, but the result is thrown away.",
      hint: "Store it with =, like this: x = x + 1;",
    },
    updateUndone: {
      message: "This line leaves {{name}} as it was.",
      hint: "Write just {{name}}{{operator}};",
    },
    signAfterEquals: {
      message: "={{sign}} replaces the old value.",
      hint: "To change the old value, turn it round: {{sign}}=",
    },
    neverBoth: {
      message: "No value passes both of these tests, so this is never true.",
      hint: "Check each < and >. If one of the two is enough, join them with || (or).",
    },
    alwaysEither: {
      message: "Every value passes one of these tests, so this is always true.",
      hint: "If both must be true, join them with && (and).",
    },
    branchNeverReached: {
      message: "This part never runs: the tests above already catch all its values.",
      hint: "Put the strictest test first, such as x > 500 before x > 100.",
    },
    neverReached: {
      message: "This line never runs, because {{keyword}} comes first.",
      hint: "Move it above the {{keyword}}.",
    },
    testNeverChanges: {
      message: "Nothing in this loop changes {{name}}, so once it starts it never ends.",
      hint: "Count {{name}} on, or read it again, inside the loop.",
    },
    loopCallsItself: {
      message: "loop() calls itself here, which fills up the memory.",
      hint: "loop() starts again by itself. To start again early, write return;",
    },
    undoneAtOnce: {
      message: "loop() starts again at once and switches this pin back, too fast to see.",
      hint: "Add a pause below this line, such as delay(1000);",
    },
    assignedToItself: {
      message: "This gives {{name}} the value that it already has.",
      hint: "If two variables are called {{name}}, rename one of them.",
    },
    workedOutTwice: {
      message: "{{name}} may work out what is in its brackets more than once.",
      hint: "Store that in a variable first, and give {{name}} the variable.",
    },
    macroLacksBrackets: {
      message:
        "#define only pastes the text of {{name}} here, so the sum is worked out in another order.",
      hint: "Put brackets in the #define, like this: (2 + 3) or ((x) * (x))",
    },
    momentMayBeMissed: {
      message: "The sketch may miss the one moment when millis() is exactly this.",
      hint: "Ask whether the time has passed, with >=",
    },
    floatsRarelyEqual: {
      message:
        "Decimal numbers are slightly rounded, so adding them up rarely hits a number exactly.",
      hint: "Compare with < or > instead.",
    },
    negativeBesideUnsigned: {
      message:
        "Unsigned numbers are never below 0, so a negative number counts as a huge one here.",
      hint: "Use int or long on both sides, without unsigned.",
    },
    commaInIndex: {
      message: "Only the number after the comma counts in these [ ].",
      hint: "Give row and column their own brackets: table[1][2]",
    },
    notBindsFirst: {
      message: "The ! turns only the first value round, not the whole comparison.",
      hint: 'For "is not", write !=',
    },
    tildeForNot: {
      message: "~ does not turn true into false.",
      hint: "Write ! instead.",
    },
    labelIsNoCase: {
      message: "{{name}}: is not a case, so the switch never jumps here.",
      hint: "Write case, a space and the value, like case 1: or write default:",
    },
    elseOfInnerIf: {
      message: "This else belongs to the nearest if, the one on line {{line}}.",
      hint: "Put { and } around the inner if.",
    },
    endlessRecursion: {
      message: "{{name}} calls itself for ever, which fills up the memory.",
      hint: "To repeat it, call {{name}} from loop().",
    },
    voidGivesNothing: {
      message: "{{name}} is a void function, so this result is thrown away.",
      hint: "Write a type such as int instead of void, or just return;",
    },
  },
  de: {
    assignmentInCondition: {
      message: "Ein einzelnes = speichert einen Wert. Es vergleicht nicht.",
      hint: "Um zu fragen, ob zwei Dinge gleich sind, schreibe ==",
    },
    comparisonAsStatement: {
      message: "== vergleicht nur, darum ändert diese Zeile nichts.",
      hint: "Um einen Wert zu speichern, schreibe ein einzelnes =",
    },
    commaInCondition: {
      message: "Nur die Bedingung hinter dem Komma zählt.",
      hint: "Verbinde zwei Bedingungen mit && (und) oder mit || (oder).",
    },
    chainedComparison: {
      message: "Vergleiche lassen sich nicht verketten wie in Mathe.",
      hint: "Schreibe zwei und verbinde sie mit &&, so: 1 < x && x < 9",
    },
    orWithoutComparison: {
      message: "Ein einzelner Wert hinter || zählt immer als wahr.",
      hint: "Vergleiche auf beiden Seiten: x == 1 || x == 2",
    },
    comparisonBindsFirst: {
      message: "Das Board rechnet den Vergleich vor dem {{operator}} aus.",
      hint: "Setze Klammern: (x {{operator}} 1) == 0",
    },
    textsComparedByPlace: {
      message: "Das vergleicht, wo zwei Texte gespeichert sind, nicht ihre Buchstaben.",
      hint: "Speichere den Text in einem String oder schreibe strcmp(a, b) == 0",
    },
    neverTrue: {
      message: "Diese Bedingung ist nie wahr: In {{name}} passt nur {{lowest}} bis {{highest}}.",
      hint: "Gib {{name}} einen größeren Typ, etwa long, oder ändere die Bedingung.",
    },
    loopNeverEnds: {
      message:
        "Diese Schleife endet nie: In {{name}} passt nur {{lowest}} bis {{highest}}, dann geht es von vorn los.",
      hint: "Gib {{name}} einen Typ, der weiter zählen kann, etwa long.",
    },
    readingNeverThere: {
      message:
        "Diese Bedingung ergibt immer dasselbe: {{name}} liefert nur {{lowest}} bis {{highest}}.",
      hint: "digitalRead liefert LOW oder HIGH. analogRead liefert eine Zahl von 0 bis 1023.",
    },
    countsAwayFromEnd: {
      message: "{{name}} zählt vom Ende dieser Schleife weg.",
      hint: "Nimm ++ zusammen mit < und -- zusammen mit >",
    },
    loopNeverRuns: {
      message: "Diese Schleife läuft nie: Ihre Bedingung ist schon beim ersten {{name}} falsch.",
      hint: "Die Bedingung sagt, wie lange es weitergeht. Nimm < beim Hochzählen und > beim Herunterzählen.",
    },
    semicolonEndsBlock: {
      message: "Dieses ; beendet das {{keyword}}. Die Zeilen darunter gehören nicht mehr dazu.",
      hint: "Lösche das ;",
    },
    looksInsideBlock: {
      message:
        "Diese Zeile sieht aus, als gehöre sie zum {{keyword}} darüber. Das tut sie aber nicht.",
      hint: "Setze { und } um alle Zeilen, die dazugehören.",
    },
    missingBreak: {
      message: "Nach dieser Zeile läuft der Sketch in das nächste case weiter.",
      hint: "Ergänze break; am Ende von diesem case.",
    },
    functionNotCalled: {
      message: "Ohne Klammern wird die Funktion {{name}} nicht ausgeführt.",
      hint: "Schreibe {{name}}()",
    },
    declaredNotCalled: {
      message: "Mit einem Typ davor führt diese Zeile {{name}} nicht aus.",
      hint: "Zum Ausführen schreibe nur {{name}}();",
    },
    missingReturn: {
      message: "{{name}} verspricht ein Ergebnis, kann aber ohne eines enden.",
      hint: "Beende die Funktion mit return und dem Ergebnis, oder mache sie zu void.",
    },
    resultUnused: {
      message: "Das wird ausgerechnet, aber das Ergebnis geht verloren.",
      hint: "Speichere es mit =, so: x = x + 1;",
    },
    updateUndone: {
      message: "Diese Zeile lässt {{name}} so, wie es war.",
      hint: "Schreibe nur {{name}}{{operator}};",
    },
    signAfterEquals: {
      message: "={{sign}} ersetzt den alten Wert.",
      hint: "Um den alten Wert zu verändern, drehe es um: {{sign}}=",
    },
    neverBoth: {
      message: "Kein Wert besteht beide Vergleiche, darum ist das nie wahr.",
      hint: "Prüfe jedes < und >. Wenn einer von beiden reicht, verbinde sie mit || (oder).",
    },
    alwaysEither: {
      message: "Jeder Wert besteht einen der beiden Vergleiche, darum ist das immer wahr.",
      hint: "Wenn beide stimmen sollen, verbinde sie mit && (und).",
    },
    branchNeverReached: {
      message: "Dieser Teil läuft nie: Die Bedingungen darüber fangen schon alle seine Werte ab.",
      hint: "Setze die strengste Bedingung nach oben, etwa x > 500 vor x > 100.",
    },
    neverReached: {
      message: "Diese Zeile läuft nie, weil vorher {{keyword}} kommt.",
      hint: "Verschiebe sie über das {{keyword}}.",
    },
    testNeverChanges: {
      message:
        "In dieser Schleife ändert sich {{name}} nie. Einmal gestartet, hört sie nicht mehr auf.",
      hint: "Zähle {{name}} in der Schleife weiter oder lies es dort neu ein.",
    },
    loopCallsItself: {
      message: "loop() ruft sich hier selbst auf. Davon läuft der Speicher voll.",
      hint: "loop() beginnt von allein wieder. Soll es früher neu beginnen, schreibe return;",
    },
    undoneAtOnce: {
      message:
        "loop() beginnt sofort wieder und schaltet diesen Pin zurück, bevor du etwas siehst.",
      hint: "Ergänze unter dieser Zeile eine Pause, etwa delay(1000);",
    },
    assignedToItself: {
      message: "Das gibt {{name}} den Wert, den es schon hat.",
      hint: "Wenn zwei Variablen {{name}} heißen, benenne eine davon um.",
    },
    workedOutTwice: {
      message: "{{name}} führt das in seinen Klammern manchmal mehrmals aus.",
      hint: "Speichere es zuerst in einer Variable und gib {{name}} die Variable.",
    },
    macroLacksBrackets: {
      message:
        "#define setzt hier nur den Text von {{name}} ein. So wird in einer anderen Reihenfolge gerechnet.",
      hint: "Setze im #define Klammern, so: (2 + 3) oder ((x) * (x))",
    },
    momentMayBeMissed: {
      message:
        "Den einen Moment, in dem millis() genau diesen Wert hat, kann der Sketch verpassen.",
      hint: "Frage mit >=, ob die Zeit schon um ist.",
    },
    floatsRarelyEqual: {
      message:
        "Kommazahlen sind leicht gerundet. Beim Zusammenzählen treffen sie eine Zahl selten genau.",
      hint: "Vergleiche lieber mit < oder >.",
    },
    negativeBesideUnsigned: {
      message:
        "Zahlen mit unsigned sind nie kleiner als 0. Eine negative Zahl zählt hier darum als riesig.",
      hint: "Nimm auf beiden Seiten int oder long, ohne unsigned.",
    },
    commaInIndex: {
      message: "In diesen [ ] zählt nur die Zahl hinter dem Komma.",
      hint: "Gib Zeile und Spalte eigene Klammern: tabelle[1][2]",
    },
    notBindsFirst: {
      message: "Das ! dreht nur den ersten Wert um, nicht den ganzen Vergleich.",
      hint: "Für „ist nicht“ schreibst du !=",
    },
    tildeForNot: {
      message: "~ macht aus true kein false.",
      hint: "Schreibe stattdessen !",
    },
    labelIsNoCase: {
      message: "{{name}}: ist kein case, darum springt das switch nie hierher.",
      hint: "Schreibe case, ein Leerzeichen und den Wert, etwa case 1: oder schreibe default:",
    },
    elseOfInnerIf: {
      message: "Dieses else gehört zum nächsten if darüber, dem in Zeile {{line}}.",
      hint: "Setze { und } um das innere if.",
    },
    endlessRecursion: {
      message: "{{name}} ruft sich endlos selbst auf. Davon läuft der Speicher voll.",
      hint: "Zum Wiederholen rufst du {{name}} in loop() auf.",
    },
    voidGivesNothing: {
      message: "{{name}} ist eine void-Funktion, darum geht dieses Ergebnis verloren.",
      hint: "Schreibe statt void einen Typ wie int, oder nur return;",
    },
  },
});
