import type { Circuit } from "@uno/circuit/model";
import { type CheckedSketch, checkSketch } from "@uno/simulator/running/check-sketch";
import type { Executor, SavedBoard } from "@uno/simulator/running/executor";
import { History } from "@uno/simulator/running/history";
import { Observer } from "@uno/simulator/running/observer";
import { Pacer } from "@uno/simulator/running/pacer";
import { bytesUnderWay } from "@uno/simulator/serial/uart";
import type { Check, Clock, Input, Simulation } from "@uno/simulator/simulation";
import type { Snapshot } from "@uno/simulator/snapshot";
import { CYCLES_PER_MILLISECOND } from "@uno/sketch/machine/native";

/** The clock is read again after this much work. */
const CHUNK_CYCLES = 2 * CYCLES_PER_MILLISECOND;
/** A step gives up after so many chunks, in case a part never stops needing attention. */
const STEP_CHUNKS = 2000;
export const SLOW_MOTION_MS = 500;

/** What the learner has done to the board from outside. It is never changed in place. */
interface Surroundings {
  circuit: Circuit;
  /** The latest input for each control and each held pin. */
  held: Record<string, Input>;
}

/** An input as it was given to the board, and the surroundings that it left. */
interface Given {
  input: Input;
  atOnce: boolean;
  surroundings: Surroundings;
}

export class LiveSimulation implements Simulation {
  private isRunning = false;
  private isSlow = false;
  /** The last move was a single statement, or ended at a breakpoint. */
  private isStepping = false;
  /** A script drives the board through `advanceTo`. */
  private isScripted = false;
  private present: Surroundings;
  /** Lags behind the present after Step back. */
  private applied: Surroundings;
  /** In slow motion: the statement to reach next, and when to set out, on both clocks. */
  private slow = { statements: 0, setOutAt: 0, restsUntil: 0 };
  private restarts: number;
  /** Something came from outside since the last slice, so the machine's forecast is void. */
  private isStirred = true;
  private readonly history: History<[SavedBoard, Surroundings], Given>;
  private readonly pacer: Pacer;
  private readonly observer: Observer;

  constructor(
    private sketch: CheckedSketch,
    private readonly executor: Executor,
    circuit: Circuit,
    private readonly clock: Clock,
  ) {
    this.present = { circuit, held: {} };
    this.applied = this.present;
    this.restarts = executor.restarts;
    this.history = new History(() => [executor.save(), this.applied]);
    this.pacer = new Pacer(clock);
    this.observer = new Observer(executor);
  }

  get errors() {
    return this.sketch.errors;
  }

  get warnings() {
    return this.sketch.warnings;
  }

  get linePins() {
    return this.sketch.linePins;
  }

  get halted() {
    return this.executor.machine.halt;
  }

  resume(): void {
    if (this.isRunning || !this.prepareMove()) return;
    this.isRunning = true;
    this.startPacing();
  }

  pause(): void {
    this.tick();
    this.isRunning = false;
    this.isScripted = false;
  }

  tick(): void {
    if (!this.isRunning) return;
    const { executor, pacer, slow } = this;
    const { machine } = executor;
    if (this.isSlow && this.clock.now() < slow.restsUntil) return;
    if (this.isSlow && !machine.isWaiting) this.observer.markVariables();
    const target = pacer.beginSlice(this.quietUntil());
    const statements = this.isSlow ? slow.statements : undefined;
    let reason: ReturnType<Executor["run"]>;
    do {
      reason = this.proceed(Math.min(target, this.quietUntil() + CHUNK_CYCLES), statements);
    } while (reason === "time" && machine.cycles < target && pacer.hasTimeLeft());
    pacer.endSlice(machine.cycles >= target);
    if (reason !== "statement") return;
    if (machine.isAtBreakpoint && machine.cycles > slow.setOutAt) this.isRunning = false;
    else this.restInSlowMotion();
  }

  idleFor(): number {
    if (!this.isRunning) return Number.POSITIVE_INFINITY;
    const resting = this.isSlow ? this.slow.restsUntil - this.clock.now() : 0;
    if (resting > 0) return resting;
    const { machine, board } = this.executor;
    const isSending = bytesUnderWay(board.chip.serial, machine.cycles) > 0;
    return isSending ? 0 : this.pacer.millisUntil(this.quietUntil());
  }

  advanceTo(millis: number): void {
    const { machine, board } = this.executor;
    this.returnToPresent();
    this.isScripted = true;
    this.isStepping = false;
    this.observer.forgetVariables();
    const until = board.chip.resetAt + Math.ceil(millis * CYCLES_PER_MILLISECOND);
    if (!machine.halt && until > machine.cycles) this.proceed(until);
    const isHalted = machine.halt !== null || board.electronics.fault !== null;
    board.monitor.deliver(isHalted ? 0 : bytesUnderWay(board.chip.serial, machine.cycles));
    this.pacer.start(machine.cycles);
  }

  step(): void {
    this.isRunning = false;
    if (!this.prepareMove() || this.executor.isHeld) return;
    const { machine } = this.executor;
    const { statements, cycles } = machine;
    // In the middle of a statement, such as a delay, the step only finishes it.
    this.passTo(statements);
    if (machine.cycles === cycles) this.passTo(statements + 1);
    this.isStepping = true;
  }

  stepBack(): void {
    const { executor } = this;
    const { statements, cycles } = executor.machine;
    this.isRunning = false;
    if (!this.history.reaches(statements - 1)) return;
    this.observer.markVariables();
    const { state, events } = this.history.rewindTo(statements - 1);
    const [board, surroundings] = state;
    executor.restore(board);
    this.applied = surroundings;
    for (const { cycles: givenAt, event } of events) {
      if (executor.machine.cycles < givenAt) executor.replayTo(givenAt);
      executor.input(event.input, event.atOnce);
      this.applied = event.surroundings;
    }
    executor.replayTo(cycles + 1, statements - 1);
    this.isStepping = true;
    this.isScripted = false;
    // The wiring on the screen does not go back, so neither does the wiring here.
    this.applyCircuit();
  }

  input(input: Input, hasWaited = false): void {
    if (!hasWaited) this.tick();
    this.returnToPresent();
    if (!("serial" in input)) {
      const key = "uid" in input ? `${input.uid}.${input.control}` : input.pin;
      this.present = { ...this.present, held: { ...this.present.held, [key]: input } };
      this.applied = this.present;
    }
    const { executor } = this;
    const atOnce = this.isRunning ? this.isSlow : !this.isScripted;
    executor.input(input, atOnce);
    // A stop at a statement or a fault is more than a time, so a replay might not find it again.
    if (this.isRunning && executor.lastStop === "time")
      this.history.note(executor.machine, { input, atOnce, surroundings: this.applied });
    else this.history.disturb();
    this.stir();
  }

  setCircuit(circuit: Circuit): void {
    if (circuit === this.present.circuit) return;
    this.tick();
    this.present = { ...this.present, circuit };
    this.returnToPresent();
  }

  upload(code: string): Check {
    const sketch = checkSketch(code);
    if (!sketch.program) return sketch;
    this.returnToPresent();
    this.sketch = sketch;
    this.executor.load(sketch.program, sketch.pinCalls);
    this.stir();
    return sketch;
  }

  setBreakpoints(lines: readonly number[]): void {
    this.tick();
    this.executor.setBreakpoints(lines);
    this.isStirred = true;
  }

  setSlowMotion(isOn: boolean): void {
    this.tick();
    this.isSlow = isOn;
    if (this.isRunning) this.startPacing();
  }

  clearSerial(): void {
    this.executor.board.monitor.clear();
    this.history.disturb();
  }

  partViews(): Snapshot["parts"] {
    return this.observer.views(this.isStepping).parts;
  }

  snapshot(): Snapshot {
    if (!this.isRunning) this.reachFirstStatement();
    const { statements } = this.executor.machine;
    return this.observer.snapshot({
      status: this.isRunning ? "running" : "paused",
      canStepBack: this.history.reaches(statements - 1),
      lagging: this.isRunning && this.pacer.lagging,
      isStepping: this.isStepping,
    });
  }

  private quietUntil(): number {
    return this.isStirred ? this.executor.machine.cycles : this.executor.quietUntil;
  }

  /** All running forward goes through here, so that it can be undone and can pause the board. */
  private proceed(until: number, statements?: number): ReturnType<Executor["run"]> {
    const { executor } = this;
    const { machine, board } = executor;
    if (!board.log) this.history.record(machine);
    const reason = executor.run(until, statements);
    this.isStirred = false;
    if (reason !== "time" && reason !== "statement") this.isRunning = false;
    if (reason === "breakpoint") this.isStepping = true;
    return reason;
  }

  /** Runs to a statement with every wait passing at once. */
  private passTo(statements: number): void {
    const { machine } = this.executor;
    for (let chunk = 0; chunk < STEP_CHUNKS; chunk++) {
      const from = machine.isWaiting ? this.quietUntil() : machine.cycles;
      if (this.proceed(from + CHUNK_CYCLES, statements) !== "time") return;
      // After exit(), there is no statement to reach.
      if (machine.quietUntil === Number.POSITIVE_INFINITY) return;
    }
  }

  /** Global objects are made before any statement, and only once somebody looks or steps. */
  private reachFirstStatement(): void {
    if (this.executor.isAtStart) this.passTo(0);
  }

  /** False where a fault keeps the sketch from going on. */
  private prepareMove(): boolean {
    this.returnToPresent();
    this.reachFirstStatement();
    const { machine, board } = this.executor;
    if (machine.halt) {
      machine.resetGuard();
      this.history.disturb();
    }
    this.isScripted = false;
    this.observer.markVariables();
    return !machine.halt && !board.electronics.fault;
  }

  private startPacing(): void {
    const { cycles, statements } = this.executor.machine;
    this.isStepping = this.isSlow;
    this.isStirred = true;
    this.slow = { statements, setOutAt: cycles, restsUntil: 0 };
    this.pacer.start(cycles);
  }

  private restInSlowMotion(): void {
    const { cycles, statements } = this.executor.machine;
    const restsUntil = this.clock.now() + SLOW_MOTION_MS;
    this.slow = { statements: statements + 1, setOutAt: cycles, restsUntil };
    this.pacer.start(cycles, SLOW_MOTION_MS);
  }

  private stir(): void {
    this.isStirred = true;
    if (this.executor.board.electronics.fault) this.isRunning = false;
    if (this.restarts === this.executor.restarts) return;
    this.restarts = this.executor.restarts;
    this.history.clear();
    this.observer.forgetVariables();
    if (this.isRunning) this.startPacing();
  }

  private applyCircuit(): void {
    const { circuit } = this.present;
    if (this.applied.circuit === circuit) return;
    this.applied = { ...this.applied, circuit };
    this.executor.setCircuit(circuit);
    this.history.disturb();
    this.stir();
  }

  private returnToPresent(): void {
    if (this.applied === this.present) return;
    this.applyCircuit();
    for (const [key, input] of Object.entries(this.present.held)) {
      if (input === this.applied.held[key]) continue;
      this.executor.input(input, true);
      this.history.disturb();
      this.stir();
    }
    this.applied = this.present;
  }
}
