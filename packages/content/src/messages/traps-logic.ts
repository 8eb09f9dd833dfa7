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
    comparisonBindsFirst: {
      message: "The board works out the comparison before the {{operator}}",
      hint: "Add brackets: (x {{operator}} 1) == 0",
    },
    neverTrue: {
      message: "This test is never true: {{name}} only holds {{lowest}} to {{highest}}.",
      hint: "Give {{name}} a bigger type, such as long, or change the test.",
    },
    readingNeverThere: {
      message:
        "This test always gives the same answer: {{name}} only gives {{lowest}} to {{highest}}.",
      hint: "digitalRead gives LOW or HIGH. analogRead gives a number from 0 to 1023.",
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
    orWithoutComparison: {
      message: "A value on its own after {{operator}} is not compared with anything.",
      hint: "Write a whole comparison on each side, like this: x == 1 || x == 2",
    },
    onlyOneCompared: {
      message: "This does not compare both values.",
      hint: "Give each its own comparison, like this: a == LOW && b == LOW",
    },
    alwaysTrue: {
      message: "This test is always true: {{name}} only holds {{lowest}} to {{highest}}.",
      hint: "Give {{name}} a bigger type, such as int, or change the test.",
    },
    comparedWithItself: {
      message: "{{name}} is compared with itself, so the answer is always the same.",
      hint: "Put the other variable on one side.",
    },
    sumBindsFirst: {
      message: "The board works out the + before the <<",
      hint: "Add brackets: (high << 8) + low",
    },
    swapLosesValue: {
      message: "The line above has already overwritten this value, so nothing is swapped.",
      hint: "Keep the first value in a third variable: int old = a; a = b; b = old;",
    },
    undoneByNextIf: {
      message: "The if above has just made this test true, so its change is undone at once.",
      hint: "Write else if here.",
    },
    timeNeverNoted: {
      message: "{{name}} stays 0, so after the first wait this test is always true.",
      hint: "Note the time when the wait is over: {{name}} = millis();",
    },
    maskNeedsOneSign: {
      message: "&& only asks whether both sides are not 0. It does not pick out bits.",
      hint: "To pick out bits, write one &",
    },
    floatsRarelyEqual: {
      message: "Decimal numbers are slightly rounded, so they rarely hit a number exactly.",
      hint: "Compare with < or > instead.",
    },
    neverSoHigh: {
      message: "This test is never true: the value only goes up to {{highest}}.",
      hint: "Compare with a smaller number.",
    },
    maskNeverGives: {
      message:
        "This test is never true: & keeps only the chosen bits, and they never make {{limit}}.",
      hint: "To ask whether a bit is set, compare with != 0",
    },
    choiceBindsLast: {
      message:
        "The board works out the + first, and takes the whole sum as the question before the ?",
      hint: "Add brackets: 10 + (bonus ? 5 : 0)",
    },
    pointerCounted: {
      message: "This moves the pointer on. The value that it points to stays as it is.",
      hint: "Add brackets: (*n)++;",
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
    comparisonBindsFirst: {
      message: "Das Board rechnet den Vergleich vor dem {{operator}} aus.",
      hint: "Setze Klammern: (x {{operator}} 1) == 0",
    },
    neverTrue: {
      message: "Diese Bedingung ist nie wahr: In {{name}} passt nur {{lowest}} bis {{highest}}.",
      hint: "Gib {{name}} einen größeren Typ, etwa long, oder ändere die Bedingung.",
    },
    readingNeverThere: {
      message:
        "Diese Bedingung ergibt immer dasselbe: {{name}} liefert nur {{lowest}} bis {{highest}}.",
      hint: "digitalRead liefert LOW oder HIGH. analogRead liefert eine Zahl von 0 bis 1023.",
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
    orWithoutComparison: {
      message: "Ein einzelner Wert hinter {{operator}} wird mit nichts verglichen.",
      hint: "Schreibe auf jede Seite einen ganzen Vergleich, so: x == 1 || x == 2",
    },
    onlyOneCompared: {
      message: "Hier werden nicht beide Werte verglichen.",
      hint: "Gib jedem seinen eigenen Vergleich, so: a == LOW && b == LOW",
    },
    alwaysTrue: {
      message: "Diese Bedingung ist immer wahr: In {{name}} passt nur {{lowest}} bis {{highest}}.",
      hint: "Gib {{name}} einen größeren Typ, etwa int, oder ändere die Bedingung.",
    },
    comparedWithItself: {
      message: "{{name}} wird mit sich selbst verglichen. Das ergibt immer dasselbe.",
      hint: "Setze auf eine Seite die andere Variable.",
    },
    sumBindsFirst: {
      message: "Das Board rechnet das + vor dem << aus.",
      hint: "Setze Klammern: (oben << 8) + unten",
    },
    swapLosesValue: {
      message: "Die Zeile darüber hat diesen Wert schon überschrieben. So wird nichts getauscht.",
      hint: "Merke dir den ersten Wert in einer dritten Variable: int alt = a; a = b; b = alt;",
    },
    undoneByNextIf: {
      message:
        "Das if darüber hat diese Bedingung gerade wahr gemacht. Seine Änderung wird sofort rückgängig gemacht.",
      hint: "Schreibe hier else if.",
    },
    timeNeverNoted: {
      message: "{{name}} bleibt 0. Nach dem ersten Warten ist diese Bedingung darum immer wahr.",
      hint: "Merke dir die Zeit, wenn das Warten vorbei ist: {{name}} = millis();",
    },
    maskNeedsOneSign: {
      message: "&& fragt nur, ob beide Seiten nicht 0 sind. Es wählt keine Bits aus.",
      hint: "Um Bits auszuwählen, schreibe ein einzelnes &",
    },
    floatsRarelyEqual: {
      message: "Kommazahlen sind leicht gerundet. Sie treffen eine Zahl darum selten genau.",
      hint: "Vergleiche lieber mit < oder >.",
    },
    neverSoHigh: {
      message: "Diese Bedingung ist nie wahr: Der Wert geht nur bis {{highest}}.",
      hint: "Vergleiche mit einer kleineren Zahl.",
    },
    maskNeverGives: {
      message:
        "Diese Bedingung ist nie wahr: & behält nur die gewählten Bits, und die ergeben nie {{limit}}.",
      hint: "Um zu fragen, ob ein Bit gesetzt ist, vergleiche mit != 0",
    },
    choiceBindsLast: {
      message: "Das Board rechnet zuerst das + aus und nimmt die ganze Summe als Frage vor dem ?",
      hint: "Setze Klammern: 10 + (bonus ? 5 : 0)",
    },
    pointerCounted: {
      message: "Das schiebt den Zeiger weiter. Der Wert, auf den er zeigt, bleibt gleich.",
      hint: "Setze Klammern: (*n)++;",
    },
  },
});
