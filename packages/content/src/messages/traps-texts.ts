import { defineStrings } from "@uno/content/language";

export const textTrapMessages = defineStrings("textTraps", {
  en: {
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
    pastArrayEnd: {
      message: "{{name}} has no place {{index}}.",
      hint: "Its {{length}} places are numbered from 0 to {{last}}.",
    },
    loopPastArrayEnd: {
      message: "This loop reaches place {{index}}, which {{name}} does not have.",
      hint: "Its places are numbered from 0 to {{last}}. Count like this: i = 0; i < {{length}}",
    },
    sizeOfParameter: {
      message: "Inside a function, sizeof cannot tell how long the array {{name}} is.",
      hint: "Pass its length to the function as another value.",
    },
    textsComparedByPlace: {
      message: "This compares where two texts are stored, not their letters.",
      hint: "Keep the text in a String, or write strcmp(a, b) == 0",
    },
    arraysComparedByPlace: {
      message: "This compares where two arrays are stored, not what is in them.",
      hint: "Compare their places one by one in a loop. For texts, write strcmp(a, b) == 0",
    },
    sameTextsGiveZero: {
      message: "strcmp gives 0 for equal texts, so this is true when they are different.",
      hint: "To ask whether they are equal, write strcmp(a, b) == 0",
    },
    placeIsNoAnswer: {
      message: "indexOf gives -1 when it finds nothing, and -1 counts as true.",
      hint: "To ask whether it found something, write indexOf(…) >= 0",
    },
    textsRunTogether: {
      message: "Two texts stand side by side here, so they become one.",
      hint: "Put a comma between them.",
    },
    slashForBackslash: {
      message: "/n is printed just as it is. It does not start a new line.",
      hint: "Turn the slash round: \\n",
    },
    formatLacksValue: {
      message: "There is no value for this {{found}}, so nonsense is written there.",
      hint: "Give one value for each % after the text, with commas between.",
    },
    formatOfOtherKind: {
      message: "{{found}} does not fit its value, so the text comes out wrong.",
      hint: "Write %d for a number and %s for a text.",
    },
    sizeOfString: {
      message: "sizeof does not count the letters of a String.",
      hint: "Write {{name}}.length()",
    },
    onlyFirstFilled: {
      message: "Only the first place gets {{value}}. All the others get 0.",
      hint: "Write a value for each place, or fill the array in a loop.",
    },
    memsetFillsBytes: {
      message: "memset fills single bytes, so these bigger numbers get another value.",
      hint: "Fill the array in a loop.",
    },
    arrayNotFilled: {
      message: "{{name}} is used here before anything is in it.",
      hint: "To start with zeros, write = {0} where it is made.",
    },
    fillsPastArrayEnd: {
      message: "This writes {{bytes}} bytes, but {{name}} only has {{room}}.",
      hint: "Write sizeof({{name}}) as the number of bytes.",
    },
  },
  de: {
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
    pastArrayEnd: {
      message: "{{name}} hat keinen Platz {{index}}.",
      hint: "Seine {{length}} Plätze haben die Nummern 0 bis {{last}}.",
    },
    loopPastArrayEnd: {
      message: "Diese Schleife kommt bis Platz {{index}}, den {{name}} nicht hat.",
      hint: "Die Plätze haben die Nummern 0 bis {{last}}. Zähle so: i = 0; i < {{length}}",
    },
    sizeOfParameter: {
      message: "In einer Funktion weiß sizeof nicht, wie lang das Array {{name}} ist.",
      hint: "Übergib der Funktion die Länge als weiteren Wert.",
    },
    textsComparedByPlace: {
      message: "Das vergleicht, wo zwei Texte gespeichert sind, nicht ihre Buchstaben.",
      hint: "Speichere den Text in einem String oder schreibe strcmp(a, b) == 0",
    },
    arraysComparedByPlace: {
      message: "Das vergleicht, wo zwei Arrays gespeichert sind, nicht ihren Inhalt.",
      hint: "Vergleiche ihre Plätze einzeln in einer Schleife. Für Texte schreibst du strcmp(a, b) == 0",
    },
    sameTextsGiveZero: {
      message:
        "strcmp liefert bei gleichen Texten 0. Das hier ist also wahr, wenn sie verschieden sind.",
      hint: "Um zu fragen, ob sie gleich sind, schreibe strcmp(a, b) == 0",
    },
    placeIsNoAnswer: {
      message: "indexOf liefert -1, wenn es nichts findet, und -1 zählt als wahr.",
      hint: "Um zu fragen, ob es etwas gefunden hat, schreibe indexOf(…) >= 0",
    },
    textsRunTogether: {
      message: "Hier stehen zwei Texte nebeneinander und werden darum zu einem.",
      hint: "Setze ein Komma dazwischen.",
    },
    slashForBackslash: {
      message: "/n wird genau so ausgegeben. Es beginnt keine neue Zeile.",
      hint: "Drehe den Strich um: \\n",
    },
    formatLacksValue: {
      message: "Für dieses {{found}} fehlt der Wert, darum steht dort Unsinn.",
      hint: "Gib hinter dem Text für jedes % einen Wert an, mit Kommas dazwischen.",
    },
    formatOfOtherKind: {
      message: "{{found}} passt nicht zu seinem Wert, darum wird der Text falsch.",
      hint: "Schreibe %d für eine Zahl und %s für einen Text.",
    },
    sizeOfString: {
      message: "sizeof zählt nicht die Buchstaben eines Strings.",
      hint: "Schreibe {{name}}.length()",
    },
    onlyFirstFilled: {
      message: "Nur der erste Platz bekommt {{value}}. Alle anderen bekommen 0.",
      hint: "Schreibe für jeden Platz einen Wert oder fülle das Array in einer Schleife.",
    },
    memsetFillsBytes: {
      message:
        "memset füllt einzelne Bytes. Diese größeren Zahlen bekommen darum einen anderen Wert.",
      hint: "Fülle das Array in einer Schleife.",
    },
    arrayNotFilled: {
      message: "{{name}} wird hier benutzt, bevor etwas darin steht.",
      hint: "Um mit Nullen zu beginnen, schreibe beim Anlegen = {0}",
    },
    fillsPastArrayEnd: {
      message: "Das schreibt {{bytes}} Bytes, aber {{name}} hat nur {{room}}.",
      hint: "Schreibe sizeof({{name}}) als Anzahl der Bytes.",
    },
  },
});
