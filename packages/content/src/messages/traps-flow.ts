import { defineStrings } from "@uno/content/language";

export const flowTrapMessages = defineStrings("flowTraps", {
  en: {
    loopNeverEnds: {
      message:
        "This loop never ends: {{name}} only holds {{lowest}} to {{highest}}, then it starts again.",
      hint: "Give {{name}} a type that can go further, such as long.",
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
    stepsOverEnd: {
      message: "With this step, {{name}} jumps over the end of the loop, which then runs on.",
      hint: "Make {{name}} an int or a long, and test it with < or >",
    },
    loopRunsOnce: {
      message: "This leaves the loop in its very first round.",
      hint: "Move the return or break below the loop, or put it into an if.",
    },
    counterShared: {
      message: "This loop counts with {{name}}, and so does the loop around it.",
      hint: "Give the inner loop a counter of its own, such as int j.",
    },
    neverCalled: {
      message:
        "Nothing ever runs {{name}}. The board only knows the exact names setup, loop and serialEvent.",
      hint: "Check the capitals, or call it from loop(): {{name}}();",
    },
    toneCutShort: {
      message: "tone does not wait, so the next line ends this note before you hear it.",
      hint: "Add a pause below this line, such as delay(500);",
    },
    oneRoundTooMany: {
      message: "Counting starts at 0, so with <= this loop goes one place too far.",
      hint: "Write < instead of <=",
    },
    macroLacksBraces: {
      message:
        "{{name}} pastes several instructions, and only the first belongs to the {{keyword}}.",
      hint: "Put { and } around {{name}};",
    },
    sameLevelTwice: {
      message: "The pin already has this level, so nothing blinks.",
      hint: "Write HIGH in one of the two lines and LOW in the other.",
    },
  },
  de: {
    loopNeverEnds: {
      message:
        "Diese Schleife endet nie: In {{name}} passt nur {{lowest}} bis {{highest}}, dann geht es von vorn los.",
      hint: "Gib {{name}} einen Typ, der weiter zählen kann, etwa long.",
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
    stepsOverEnd: {
      message:
        "Mit diesem Schritt springt {{name}} über das Ende der Schleife, und sie läuft weiter.",
      hint: "Mache {{name}} zu int oder long und vergleiche mit < oder >",
    },
    loopRunsOnce: {
      message: "Hier wird die Schleife schon in ihrer ersten Runde verlassen.",
      hint: "Verschiebe das return oder break unter die Schleife oder setze es in ein if.",
    },
    counterShared: {
      message: "Diese Schleife zählt mit {{name}}, und die Schleife um sie herum auch.",
      hint: "Gib der inneren Schleife einen eigenen Zähler, etwa int j.",
    },
    neverCalled: {
      message:
        "{{name}} wird nie ausgeführt. Das Board kennt nur genau die Namen setup, loop und serialEvent.",
      hint: "Prüfe die Großbuchstaben oder rufe es in loop() auf: {{name}}();",
    },
    toneCutShort: {
      message: "tone wartet nicht. Die nächste Zeile beendet diesen Ton, bevor du ihn hörst.",
      hint: "Ergänze unter dieser Zeile eine Pause, etwa delay(500);",
    },
    oneRoundTooMany: {
      message: "Gezählt wird ab 0. Mit <= geht diese Schleife darum einen Platz zu weit.",
      hint: "Schreibe < statt <=",
    },
    macroLacksBraces: {
      message: "{{name}} setzt mehrere Anweisungen ein, und nur die erste gehört zum {{keyword}}.",
      hint: "Setze { und } um {{name}};",
    },
    sameLevelTwice: {
      message: "Der Pin hat diesen Zustand schon, darum blinkt nichts.",
      hint: "Schreibe in eine der beiden Zeilen HIGH und in die andere LOW.",
    },
  },
});
