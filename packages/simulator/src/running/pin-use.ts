import { NO_PIN_USE, type PinUse } from "@uno/circuit/finding";
import { emptyCircuit } from "@uno/circuit/model";
import { Board, blankEeprom, cyclesAt } from "@uno/simulator/board/board";
import { createElectronics } from "@uno/simulator/electronics/create";
import { checkSketch } from "@uno/simulator/running/check-sketch";
import { Executor } from "@uno/simulator/running/executor";

/** Enough for setup() and the first passes of loop(), and quick enough to do while wiring. */
const TRIAL_MICROS = 5e6;
const TRIAL_STATEMENTS = 3000;

let latest = { code: "", use: NO_PIN_USE };

function tryOut(code: string): PinUse {
  const { program } = checkSketch(code);
  if (!program) return NO_PIN_USE;
  const board = new Board(createElectronics(emptyCircuit()), blankEeprom(), null);
  new Executor(program, board).run(cyclesAt(TRIAL_MICROS), TRIAL_STATEMENTS);
  return board.electronics.pinUse;
}

/** What a sketch does with the pins, tried on a bare board so that no fault can cut it short. */
export function pinUseOf(code: string): PinUse {
  if (code !== latest.code) latest = { code, use: tryOut(code) };
  return latest.use;
}
