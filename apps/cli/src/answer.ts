import { emptyCircuit } from "@uno/circuit/model";
import { explain } from "@uno/content/messages/explain";
import { EventLog, type PinChange } from "@uno/simulator/board/event-log";
import { play, run, STILL_CLOCK } from "@uno/simulator/running/run";
import type { Diagnostic } from "@uno/sketch/diagnostic";
import { z } from "zod";

/** Far enough to see millis() start over. */
const MAX_MS = 1e10;
const EXAMPLE = '{"code":"...","ms":1000,"inputs":[{"atMs":300,"pin":2,"level":0}]}';

const atMs = z.number().min(0).default(0);
const pin = z.int().min(0).max(19);
const requestSchema = z.object({
  code: z.string(),
  ms: z.number().min(0).max(MAX_MS).default(1000),
  inputs: z
    .array(
      z.union(
        [
          z.object({ atMs, pin, level: z.literal([0, 1]) }),
          z.object({ atMs, pin, analog: z.int().min(0).max(1023) }),
          z.object({ atMs, serial: z.string() }),
        ],
        "expected serial text, or a pin from 0 to 19 with a level (0, 1) or analog (0 to 1023)",
      ),
    )
    .default([]),
});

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

function trace({ code, ms, inputs }: z.infer<typeof requestSchema>): Answer {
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
    const request = requestSchema.safeParse(JSON.parse(line.trim()));
    if (request.success) return trace(request.data);
    const [{ path, message }] = request.error.issues;
    return refusal(`Bad request${path.length > 0 ? ` at ${path.join(".")}` : ""}: ${message}`);
  } catch (error) {
    return refusal(`The request failed: ${error instanceof Error ? error.message : error}`);
  }
}
