import { defineStrings } from "@uno/content/language";

export const symbolMessages = defineStrings("symbols", {
  en: {
    missingSemicolon: {
      message: "A semicolon ; is missing at the end of this instruction.",
      hint: "Type ; after it. Like a full stop, it tells the board that the instruction is finished.",
    },
    missingSymbol: {
      message: "A {{symbol}} is missing here.",
      hint: "Type {{symbol}} after {{after}}",
    },
    missingClosing: {
      message: "A {{opening}} is opened here but never closed.",
      hint: "Add the missing {{symbol}}. Every {{opening}} needs its own {{symbol}}",
    },
    extraClosing: {
      message: "This line has a {{symbol}} with no {{opening}} to match it.",
      hint: "Count the brackets. Take the spare {{symbol}} away, or add the missing {{opening}}",
    },
    missingComma: {
      message: "Something is missing between {{before}} and {{after}}",
      hint: 'Put a comma between two values. To add or join them, put + there. Text needs quotes "…".',
    },
    missingOperator: {
      message: "Something is missing between {{before}} and {{after}}",
      hint: "Put a sign such as =, ==, + or * between them, or ; if a new instruction starts there.",
    },
    missingValue: {
      message: "A value is missing between {{before}} and {{after}}",
      hint: "Put a number or a name there, or take the spare sign away.",
    },
    unfinishedLine: {
      message: "This line is not finished.",
      hint: "Something must follow {{after}}. Finish the instruction and end it with ;",
    },
    unexpectedToken: {
      message: "{{found}} does not belong here.",
      hint: "Take it away, or check whether something is missing just before it.",
    },
    wrongSymbol: {
      message: "The board does not understand {{found}} here.",
      hint: "Write {{instead}} instead.",
    },
    strayCharacter: {
      message: "The sign {{character}} cannot be used in code.",
      hint: 'Take it away. It is only allowed inside quotes "…" or after //',
    },
    semicolonInBrackets: {
      message: "There is a ; inside the brackets {{opening}} {{symbol}}",
      hint: "The ; belongs at the very end of the instruction, after {{symbol}}",
    },
    unclosedQuote: {
      message: "A quote mark {{quote}} on this line has no partner.",
      hint: "Text needs {{quote}} at its start and at its end, both on the same line.",
    },
    emptyCharacter: {
      message: "There is no character between these single quotes.",
      hint: "Write one, like 'A', or ' ' for a space. Empty text is written \"\".",
    },
    unclosedComment: {
      message: "The comment that starts here with /* never ends.",
      hint: "Type */ where the comment ends. Until then it hides your code.",
    },
    strayCommentEnd: {
      message: "This */ ends a comment that never started.",
      hint: "Type /* where the comment starts, or take the */ away.",
    },
    looksLikeNote: {
      message: "This looks like a note for people, not like code.",
      hint: "Start a note with two slashes // and the board will skip it.",
    },
    decimalComma: {
      message: "{{found}} is written with a comma.",
      hint: "In code a decimal number has a point: {{instead}}",
    },
    badNumber: {
      message: "{{text}} is not a number that the board can read.",
      hint: "Write a number like 42 or 1.5. A name must start with a letter, and times is written *",
    },
    numberWithUnit: {
      message: "A number in code has no unit such as {{unit}}.",
      hint: "Write just {{number}}. Times are counted in milliseconds: 1000 is one second.",
    },
    leadingZero: {
      message: "{{text}} must not start with 0.",
      hint: "Write {{instead}}. A 0 in front makes the board count in eights.",
    },
    hugeNumber: {
      message: "This number is far too big for the board.",
      hint: "Use a smaller one. An unsigned long holds up to 4294967295.",
    },
    listWithoutBraces: {
      message: "A list of values needs curly brackets.",
      hint: "Write it like this: int pins[] = {2, 3, 4};",
    },
    callWithoutBrackets: {
      message: "{{name}} needs round brackets.",
      hint: "Put its values in brackets, like this: {{name}}(…);",
    },
    letterForZero: {
      message: "{{name}} has the letter O where the digit 0 belongs.",
      hint: "Write {{instead}} with a zero.",
    },
    quotesInText: {
      message: "A quote mark in the middle ends this text too early.",
      hint: 'Inside a text, write \\" for a quote mark.',
    },
    textWithoutQuotes: {
      message: "This text has no quote marks.",
      hint: 'Put it in double quotes, like this: "Hello world"',
    },
    pastedLineNumbers: {
      message: "The line numbers were copied along with the code.",
      hint: "Take away the number at the start of each line.",
    },
    pastedFence: {
      message: "This line with ``` was copied along with the code.",
      hint: "Delete the whole line.",
    },
  },
  de: {
    missingSemicolon: {
      message: "Am Ende dieses Befehls fehlt ein Semikolon ;",
      hint: "Tippe ; dahinter. Wie ein Punkt sagt es dem Board, dass der Befehl zu Ende ist.",
    },
    missingSymbol: {
      message: "Hier fehlt ein {{symbol}}",
      hint: "Tippe {{symbol}} hinter {{after}}",
    },
    missingClosing: {
      message: "Hier wird eine Klammer {{opening}} geöffnet, aber nicht geschlossen.",
      hint: "Ergänze die fehlende {{symbol}}. Jede {{opening}} braucht ihre eigene {{symbol}}",
    },
    extraClosing: {
      message: "In dieser Zeile steht eine {{symbol}} ohne passende {{opening}}",
      hint: "Zähle die Klammern. Lösche die übrige {{symbol}} oder ergänze die fehlende {{opening}}",
    },
    missingComma: {
      message: "Zwischen {{before}} und {{after}} fehlt etwas.",
      hint: 'Setze ein Komma zwischen zwei Werte. Zum Addieren oder Verbinden nimmst du +. Text braucht Anführungszeichen "…".',
    },
    missingOperator: {
      message: "Zwischen {{before}} und {{after}} fehlt etwas.",
      hint: "Setze ein Zeichen wie =, ==, + oder * dazwischen, oder ; wenn dort ein neuer Befehl beginnt.",
    },
    missingValue: {
      message: "Zwischen {{before}} und {{after}} fehlt ein Wert.",
      hint: "Setze dort eine Zahl oder einen Namen ein, oder lösche das übrige Zeichen.",
    },
    unfinishedLine: {
      message: "Diese Zeile ist noch nicht fertig.",
      hint: "Nach {{after}} muss noch etwas kommen. Schreibe den Befehl zu Ende und schließe ihn mit ; ab.",
    },
    unexpectedToken: {
      message: "{{found}} gehört nicht hierher.",
      hint: "Lösche es oder prüfe, ob kurz davor etwas fehlt.",
    },
    wrongSymbol: {
      message: "Das Board versteht {{found}} hier nicht.",
      hint: "Schreibe stattdessen {{instead}}",
    },
    strayCharacter: {
      message: "Das Zeichen {{character}} ist im Code nicht erlaubt.",
      hint: 'Lösche es. Es darf nur in Anführungszeichen "…" oder hinter // stehen.',
    },
    semicolonInBrackets: {
      message: "In den Klammern {{opening}} {{symbol}} steht ein ;",
      hint: "Das ; gehört ganz ans Ende des Befehls, hinter {{symbol}}",
    },
    unclosedQuote: {
      message: "Ein Anführungszeichen {{quote}} in dieser Zeile hat keinen Partner.",
      hint: "Text braucht {{quote}} am Anfang und am Ende, beide in derselben Zeile.",
    },
    emptyCharacter: {
      message: "Zwischen diesen einfachen Anführungszeichen steht kein Zeichen.",
      hint: "Schreibe eines hinein, etwa 'A' oder ' ' für ein Leerzeichen. Leeren Text schreibst du so: \"\".",
    },
    unclosedComment: {
      message: "Der Kommentar, der hier mit /* beginnt, hört nicht auf.",
      hint: "Tippe */ ans Ende des Kommentars. Bis dahin versteckt er deinen Code.",
    },
    strayCommentEnd: {
      message: "Dieses */ beendet einen Kommentar, der nie angefangen hat.",
      hint: "Tippe /* an den Anfang des Kommentars oder lösche das */.",
    },
    looksLikeNote: {
      message: "Das sieht aus wie eine Notiz für Menschen, nicht wie Code.",
      hint: "Beginne eine Notiz mit zwei Schrägstrichen //, dann überspringt das Board sie.",
    },
    decimalComma: {
      message: "{{found}} ist mit Komma geschrieben.",
      hint: "Im Code hat eine Kommazahl einen Punkt: {{instead}}",
    },
    badNumber: {
      message: "{{text}} ist keine Zahl, die das Board lesen kann.",
      hint: "Schreibe eine Zahl wie 42 oder 1.5. Ein Name beginnt mit einem Buchstaben, und für „mal“ schreibst du *",
    },
    numberWithUnit: {
      message: "Eine Zahl im Code hat keine Einheit wie {{unit}}.",
      hint: "Schreibe nur {{number}}. Zeiten zählen in Millisekunden: 1000 ist eine Sekunde.",
    },
    leadingZero: {
      message: "{{text}} darf nicht mit 0 beginnen.",
      hint: "Schreibe {{instead}}. Mit einer 0 davor zählt das Board in Achtern.",
    },
    hugeNumber: {
      message: "Diese Zahl ist viel zu groß für das Board.",
      hint: "Nimm eine kleinere. In ein unsigned long passt höchstens 4294967295.",
    },
    listWithoutBraces: {
      message: "Eine Liste von Werten braucht geschweifte Klammern.",
      hint: "Schreibe es so: int pins[] = {2, 3, 4};",
    },
    callWithoutBrackets: {
      message: "{{name}} braucht runde Klammern.",
      hint: "Setze die Werte in Klammern, so: {{name}}(…);",
    },
    letterForZero: {
      message: "In {{name}} steht der Buchstabe O statt der Ziffer 0.",
      hint: "Schreibe {{instead}} mit einer Null.",
    },
    quotesInText: {
      message: "Ein Anführungszeichen in der Mitte beendet diesen Text zu früh.",
      hint: 'Schreibe Anführungszeichen im Text so: \\"',
    },
    textWithoutQuotes: {
      message: "Diesem Text fehlen die Anführungszeichen.",
      hint: 'Setze ihn in doppelte Anführungszeichen, so: "Hallo Welt"',
    },
    pastedLineNumbers: {
      message: "Die Zeilennummern wurden mitkopiert.",
      hint: "Lösche die Zahl am Anfang jeder Zeile.",
    },
    pastedFence: {
      message: "Diese Zeile mit ``` wurde mitkopiert.",
      hint: "Lösche die ganze Zeile.",
    },
  },
});
