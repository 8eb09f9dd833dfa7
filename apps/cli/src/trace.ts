// Reads one JSON request a line and answers each with one line: what the sketch does on a bare board.
import { answerLine } from "./answer";
import { warmUp } from "./warm-up";

warmUp();

let unfinished = "";

function answer(line: string): void {
  if (line.trim() !== "") process.stdout.write(`${JSON.stringify(answerLine(line))}\n`);
}

process.stdin
  .setEncoding("utf8")
  .on("data", (text: string) => {
    const lines = (unfinished + text).split("\n");
    unfinished = lines.pop() ?? "";
    lines.forEach(answer);
  })
  .on("end", () => answer(unfinished));

// A reader that has had enough, such as `head`, is no reason for a stack trace.
process.stdout.on("error", () => process.exit());
