import { emptyCircuit } from "@uno/circuit/model";
import { explain } from "@uno/content/messages/explain";
import { EventLog, type PinChange } from "@uno/simulator/board/event-log";
import { play, run, STILL_CLOCK } from "@uno/simulator/running/run";
import type { Diagnostic } from "@uno/sketch/diagnostic";
import { type Request, readRequest } from "./request";

const EXAMPLE = '{"code":"...","ms":1000,"inputs":[{"atMs":300,"pin":2,"level":0}]}';

interface Remark {
  line: number;
  message: string;
  hint: string;
}

export interface Answer {
  errors: Remark[];
  warnings: Remark[];
  serial: string;
  pins: Record<number, PinChange[]>;
  halted?: Remark;
}

function remark(diagnostic: Diagnostic): Remark {
  const { message, hint } = explain(diagnostic, "en");
  return { line: diagnostic.line, message, hint };
}

function trace({ code, ms, inputs }: Request): Answer {
  const log = new EventLog();
  const simulation = run(code, emptyCircuit(), STILL_CLOCK, { log });
  play(simulation, inputs, ms);
  const { errors, warnings, halted } = simulation;
  return {
    errors: errors.map(remark),
    warnings: warnings.map(remark),
    serial: log.serial,
    pins: log.pins,
    halted: halted ? remark(halted) : undefined,
  };
}

const refusal = (message: string): Answer => ({
  errors: [{ line: 0, message, hint: `Send one JSON object a line, such as ${EXAMPLE}` }],
  warnings: [],
  serial: "",
  pins: {},
});

/** Every line gets an answer. One that cannot be read gets an error on line 0. */
export function answerLine(line: string): Answer {
  try {
    return trace(readRequest(line));
  } catch (error) {
    return refusal(error instanceof Error ? error.message : String(error));
  }
}
