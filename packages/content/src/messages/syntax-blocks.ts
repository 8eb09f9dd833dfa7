import { defineStrings } from "@uno/content/language";

export const blockMessages = defineStrings("blocks", {
  en: {
    missingClosingBrace: {
      message: "A closing } is missing. The { on line {{opened}} is never closed.",
      hint: "Type } where that block should end, most likely after this line.",
    },
    missingOpeningBrace: {
      message: "An opening { is missing.",
      hint: "Type { at the end of this line. The lines that belong to it go between { and }",
    },
    extraClosingBrace: {
      message: "This } is one too many.",
      hint: "Take it away, or add the { that it should close.",
    },
    closesTooEarly: {
      message: "This } is one too many, and ends its block too early.",
      hint: "Take it away, so that the lines below are inside the block again.",
    },
    missingBraceBeforeElse: {
      message: "A closing } is missing before this else.",
      hint: "Close the block of the if first: } else {",
    },
    elseWithoutIf: {
      message: "This else has no if.",
      hint: "An else must come straight after the } of an if: if (…) { … } else { … }",
    },
    secondElse: {
      message: "This if already has an else.",
      hint: "Only the last part is a plain else. Give the ones before it a test: else if (…)",
    },
    elseWithCondition: {
      message: "A plain else has no test in brackets.",
      hint: "To test something else, write else if (…)",
    },
    semicolonCutsOffElse: {
      message: "The ; after if (…) ends the if, so the else below has no if.",
      hint: "Take away the ; after the round bracket.",
    },
    semicolonBeforeElse: {
      message: "A ; stands between the if and its else.",
      hint: "Take away the ; after the }",
    },
    codeBeforeElse: {
      message: "This line stands between an if and its else.",
      hint: "Move it inside the { } of the if, or below the whole else.",
    },
    ifNeedsBraces: {
      message: "This if has more than one instruction before its else.",
      hint: "Put { and } around all of them.",
    },
    conditionWithoutBrackets: {
      message: "{{keyword}} needs round brackets.",
      hint: "Put the whole test in brackets: {{keyword}} (…)",
    },
    conditionWithoutIf: {
      message: "A word is missing before this test.",
      hint: "Write if or while before the round bracket.",
    },
    conditionEndsEarly: {
      message: "The brackets of the test close before the {{symbol}}",
      hint: "Put one pair of brackets around everything: if (a > 1 {{symbol}} b > 1)",
    },
    emptyCondition: {
      message: "The brackets after {{keyword}} are empty.",
      hint: "Write what to test between them, such as count < 10",
    },
    halfComparison: {
      message: "After {{symbol}} the board needs a whole comparison.",
      hint: "Name the variable again: x > 1 {{symbol}} x < 9",
    },
    forWithCommas: {
      message: "The three parts of a for are separated by ; and not by commas.",
      hint: "Write it like this: for (int i = 0; i < 10; i++)",
    },
    forNeedsThreeParts: {
      message: "A for needs three parts, with two ; between them.",
      hint: "Write start, test and step: for (int i = 0; i < 10; i++)",
    },
    doWithoutWhile: {
      message: "This do has no while at its end.",
      hint: "Write it like this: do { … } while (…);",
    },
    caseWithCommas: {
      message: "A case takes only one value.",
      hint: "Give each value its own case: case 1: case 2:",
    },
    outsideFunction: {
      message: "This instruction stands outside every function.",
      hint: "Move it between the { } of setup() to run it once, or of loop() to repeat it.",
    },
    blockWithoutFunction: {
      message: "This { belongs to no function.",
      hint: "Write the function's first line before it, such as void loop()",
    },
    functionInFunction: {
      message: "The function {{name}} stands inside another function.",
      hint: "Move all of it below the last } of the other one. Then call it with {{name}}();",
    },
    functionWithoutBrackets: {
      message: "The function {{name}} needs round brackets after its name.",
      hint: "Write void {{name}}() {",
    },
    symbolBeforeBody: {
      message: "A {{symbol}} cuts the function {{name}} off from its { }.",
      hint: "Take away the {{symbol}} after the round brackets.",
    },
    wrongClosingBrace: {
      message: "A block ends with a curly bracket, not with {{found}}",
      hint: "Write } instead.",
    },
  },
  de: {
    missingClosingBrace: {
      message: "Eine schließende } fehlt. Die { in Zeile {{opened}} wird nie geschlossen.",
      hint: "Tippe } dorthin, wo der Block enden soll, wahrscheinlich nach dieser Zeile.",
    },
    missingOpeningBrace: {
      message: "Eine öffnende { fehlt.",
      hint: "Tippe { ans Ende dieser Zeile. Was dazugehört, steht zwischen { und }",
    },
    extraClosingBrace: {
      message: "Diese } ist eine zu viel.",
      hint: "Lösche sie oder ergänze die {, die sie schließen soll.",
    },
    closesTooEarly: {
      message: "Diese } ist eine zu viel und beendet ihren Block zu früh.",
      hint: "Lösche sie, damit die Zeilen darunter wieder im Block stehen.",
    },
    missingBraceBeforeElse: {
      message: "Vor diesem else fehlt eine schließende }",
      hint: "Schließe zuerst den Block vom if: } else {",
    },
    elseWithoutIf: {
      message: "Zu diesem else gibt es kein if.",
      hint: "Ein else steht direkt hinter der } von einem if: if (…) { … } else { … }",
    },
    secondElse: {
      message: "Dieses if hat schon ein else.",
      hint: "Nur der letzte Teil ist ein einfaches else. Gib den Teilen davor eine Bedingung: else if (…)",
    },
    elseWithCondition: {
      message: "Ein einfaches else hat keine Bedingung in Klammern.",
      hint: "Willst du etwas anderes prüfen, schreibe else if (…)",
    },
    semicolonCutsOffElse: {
      message: "Das ; hinter if (…) beendet das if. So hat das else darunter kein if mehr.",
      hint: "Lösche das ; hinter der runden Klammer.",
    },
    semicolonBeforeElse: {
      message: "Zwischen dem if und seinem else steht ein ;",
      hint: "Lösche das ; hinter der }",
    },
    codeBeforeElse: {
      message: "Diese Zeile steht zwischen einem if und seinem else.",
      hint: "Verschiebe sie in die { } vom if oder unter das ganze else.",
    },
    ifNeedsBraces: {
      message: "Dieses if hat vor seinem else mehr als einen Befehl.",
      hint: "Setze { und } um alle diese Befehle.",
    },
    conditionWithoutBrackets: {
      message: "{{keyword}} braucht runde Klammern.",
      hint: "Setze die ganze Bedingung in Klammern: {{keyword}} (…)",
    },
    conditionWithoutIf: {
      message: "Vor dieser Bedingung fehlt ein Wort.",
      hint: "Schreibe if oder while vor die runde Klammer.",
    },
    conditionEndsEarly: {
      message: "Die Klammer der Bedingung schließt schon vor dem {{symbol}}",
      hint: "Setze ein Klammerpaar um alles: if (a > 1 {{symbol}} b > 1)",
    },
    emptyCondition: {
      message: "Die Klammern hinter {{keyword}} sind leer.",
      hint: "Schreibe hinein, was geprüft wird, etwa count < 10",
    },
    halfComparison: {
      message: "Nach {{symbol}} braucht das Board einen ganzen Vergleich.",
      hint: "Nenne die Variable noch einmal: x > 1 {{symbol}} x < 9",
    },
    forWithCommas: {
      message: "Die drei Teile von for trennst du mit ; und nicht mit Kommas.",
      hint: "Schreibe es so: for (int i = 0; i < 10; i++)",
    },
    forNeedsThreeParts: {
      message: "Ein for braucht drei Teile mit zwei ; dazwischen.",
      hint: "Schreibe Start, Bedingung und Schritt: for (int i = 0; i < 10; i++)",
    },
    doWithoutWhile: {
      message: "Diesem do fehlt am Ende das while.",
      hint: "Schreibe es so: do { … } while (…);",
    },
    caseWithCommas: {
      message: "Ein case nimmt nur einen Wert.",
      hint: "Gib jedem Wert ein eigenes case: case 1: case 2:",
    },
    outsideFunction: {
      message: "Dieser Befehl steht außerhalb aller Funktionen.",
      hint: "Verschiebe ihn in die { } von setup(), dann läuft er einmal, oder von loop(), dann wiederholt er sich.",
    },
    blockWithoutFunction: {
      message: "Diese { gehört zu keiner Funktion.",
      hint: "Schreibe die erste Zeile der Funktion davor, etwa void loop()",
    },
    functionInFunction: {
      message: "Die Funktion {{name}} steht in einer anderen Funktion.",
      hint: "Verschiebe sie ganz unter die letzte } der anderen. Dann rufst du sie mit {{name}}(); auf.",
    },
    functionWithoutBrackets: {
      message: "Die Funktion {{name}} braucht runde Klammern hinter ihrem Namen.",
      hint: "Schreibe void {{name}}() {",
    },
    symbolBeforeBody: {
      message: "Ein {{symbol}} trennt die Funktion {{name}} von ihren { }.",
      hint: "Lösche das {{symbol}} hinter den runden Klammern.",
    },
    wrongClosingBrace: {
      message: "Ein Block endet mit einer geschweiften Klammer, nicht mit {{found}}",
      hint: "Schreibe stattdessen }",
    },
  },
});
