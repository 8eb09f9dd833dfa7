import { colourLines, type Span } from "@uno/sketch/syntax/colouring";
import { Lexer } from "@uno/sketch/syntax/lexer";

/** A start of the text that ends with a line end outside any comment or string. */
interface Head {
  text: string;
  lines: number;
}

/** The longest head that ends before this line. */
function headBefore(text: string, line: number): Head {
  const lexer = new Lexer(text);
  let [end, lines, passed] = [0, 0, 0];
  let nextBreak = text.indexOf("\n");
  for (let lexeme = lexer.next(); lexeme !== "end"; lexeme = lexer.next()) {
    for (; nextBreak >= 0 && nextBreak < lexer.end; passed++)
      nextBreak = text.indexOf("\n", nextBreak + 1);
    if (passed >= line) break;
    if (lexeme === "newline" && text[lexer.end - 1] === "\n") [end, lines] = [lexer.end, passed];
  }
  return { text: text.slice(0, end), lines };
}

/** Gives `colourLines` a memory: while typing leaves the lines above the view alone, it skips them. */
export function createColourer(): (text: string, first: number, last: number) => Span[][] {
  let head: Head = { text: "", lines: 0 };
  let headFor = 1;
  return (text, first, last) => {
    if (first !== headFor || text.slice(0, head.text.length) !== head.text) {
      head = headBefore(text, first);
      headFor = first;
    }
    return colourLines(text.slice(head.text.length), first - head.lines, last - head.lines);
  };
}
