// Reads one JSON request a line and answers each with one line: what the sketch does on a bare board.
import { createInterface } from "node:readline";
import { answerLine } from "./answer";
import { warmUp } from "./warm-up";

warmUp();

createInterface({ input: process.stdin, crlfDelay: Number.POSITIVE_INFINITY }).on(
  "line",
  (line) => {
    if (line.trim() !== "") process.stdout.write(`${JSON.stringify(answerLine(line))}\n`);
  },
);

// A reader that has had enough, such as `head`, is no reason for a stack trace.
process.stdout.on("error", () => process.exit());
