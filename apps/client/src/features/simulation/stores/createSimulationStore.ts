import { blankEeprom } from "@uno/simulator/board/board";
import { checkSketch } from "@uno/simulator/running/check-sketch";
import { run } from "@uno/simulator/running/run";
import type { Clock, Input, Simulation } from "@uno/simulator/simulation";
import { type Snapshot, STOPPED } from "@uno/simulator/snapshot";
import type { Diagnostic } from "@uno/sketch/diagnostic";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { ProjectState } from "@/features/projects/stores/createProjectStore";
import { frameLoop } from "@/features/simulation/frameLoop";
import { frameShare } from "@/features/simulation/frameShare";
import { shiftLines } from "@/features/simulation/shiftLines";

/** How long typing must rest before the sketch is compiled again. */
export const TYPING_PAUSE_MS = 700;

export interface Diagnostics {
  /** The text that was checked. The project's may have moved on since. */
  code: string;
  errors: Diagnostic[];
  warnings: Diagnostic[];
}

export interface SimulationState {
  /** A stopped board's is all grey, but has the sketch's `linePins` and the last serial text. */
  snapshot: Snapshot;
  /** From the last Check, Run or Step. Errors that are listed go away as they are fixed. */
  diagnostics: Diagnostics | null;
  /** Counts the times that the learner asked for diagnostics, so that a view can turn to them. */
  checks: number;
  /** An edit did not compile, so the board still runs the sketch from before it. */
  outdated: boolean;
  /** They move with their lines when the sketch is edited. */
  breakpoints: number[];
  slowMotion: boolean;
}

export interface SimulationActions {
  check(): void;
  /** Starts the sketch, or goes on after a pause. */
  run(): void;
  /** On a stopped board, it stops before the first statement. */
  step(): void;
  stepBack(): void;
  pause(): void;
  stop(): void;
  /** A stopped board ignores it. A slow one may skip a value of a gliding control, but never the last. */
  input(input: Input, glidingControl?: string): void;
  toggleBreakpoint(line: number): void;
  setSlowMotion(isOn: boolean): void;
  clearSerial(): void;
  /** While the workbench is out of view, time stands still and nothing is computed. */
  setVisible(isVisible: boolean): void;
  /** The listener may still edit the project that is about to start. Returns how to stop. */
  beforeStart(listener: () => void): () => void;
}

interface Options {
  projects: StoreApi<ProjectState>;
  clock: Clock;
  /** Run or Step was refused, because the sketch has an error. */
  onRefused(): void;
}

const serialOf = ({ serialLog, serialStart, serialOpen }: Snapshot) => ({
  serialLog,
  serialStart,
  serialOpen,
});

const looksAlike = (a: Snapshot, b: Snapshot): boolean => a.pins === b.pins && a.parts === b.parts;

export function createSimulationStore({ projects, clock, onRefused }: Options): {
  store: StoreApi<SimulationState>;
  actions: SimulationActions;
} {
  const store = createStore<SimulationState>(() => ({
    snapshot: STOPPED,
    diagnostics: null,
    checks: 0,
    outdated: false,
    breakpoints: [],
    slowMotion: false,
  }));
  const { getState, setState } = store;
  const project = () => projects.getState().project;
  const startListeners = new Set<() => void>();
  let simulation: Simulation | null = null;
  let uploadedCode = "";
  /** As on the real board, it outlasts Stop. Each project has its own. */
  let eeprom = blankEeprom();
  let isVisible = false;
  let changedAt = 0;
  let typingTimer: ReturnType<typeof setTimeout> | undefined;

  const share = frameShare(clock);
  const frames = frameLoop(() => {
    if (share.frame(advance)) frames.request();
  });

  function advance(): void {
    simulation?.tick();
    publish();
  }

  function publish(): void {
    if (!simulation) return;
    const { snapshot: last, outdated } = getState();
    const taken = simulation.snapshot();
    // The lines of an outdated sketch are no longer the editor's.
    const snapshot = outdated ? { ...taken, currentLine: null, linePins: STOPPED.linePins } : taken;
    if (!looksAlike(snapshot, last)) changedAt = clock.now();
    if (snapshot.status === "running" && isVisible) {
      // Parts go on moving and fading while the sketch waits, so frames thin out only gradually.
      const settling = (clock.now() - changedAt) / 2;
      frames.request(Math.min(simulation.idleFor(), settling, 1000 - (snapshot.millis % 1000)));
    }
    if (snapshot !== last) setState({ snapshot });
  }

  function publishSoon(): void {
    changedAt = clock.now();
    if (simulation && isVisible) frames.request();
  }

  function diagnose(): Diagnostics {
    const { code } = project();
    const { errors, warnings } = checkSketch(code);
    return { code, errors, warnings };
  }

  function showStopped(serial = serialOf(getState().snapshot)): void {
    const { linePins } = isVisible ? checkSketch(project().code) : STOPPED;
    setState({ snapshot: { ...STOPPED, ...serial, linePins }, outdated: false });
  }

  /** Brings the board, the chips beside the code and the listed diagnostics level with the text. */
  function followCode(): void {
    clearTimeout(typingTimer);
    const found = diagnose();
    const { diagnostics: shown } = getState();
    if (shown && shown.code !== found.code) {
      // Half-typed code brings up no new list of errors.
      const isNews = found.errors.length > 0 && shown.errors.length === 0;
      const isEmpty = found.errors.length + found.warnings.length === 0;
      setState({ diagnostics: isNews || isEmpty ? null : found });
    }
    if (!simulation) {
      showStopped();
      return;
    }
    const outdated = found.errors.length > 0;
    if (!outdated && found.code !== uploadedCode) {
      uploadedCode = found.code;
      simulation.upload(found.code);
      if (found.warnings.length > 0) setState({ diagnostics: found });
    }
    setState({ outdated });
    publish();
  }

  function check(): void {
    setState(({ checks }) => ({ diagnostics: diagnose(), checks: checks + 1 }));
  }

  function stop(): void {
    frames.cancel();
    simulation?.pause();
    const serial = serialOf(simulation?.snapshot() ?? getState().snapshot);
    simulation = null;
    showStopped(serial);
  }

  /** Powers the board with the sketch as it stands. Null where that has an error. */
  function poweredBoard(): Simulation | null {
    if (diagnose().errors.length > 0) {
      stop();
      check();
      onRefused();
      return null;
    }
    if (simulation) {
      if (project().code !== uploadedCode) followCode();
      return simulation;
    }
    for (const listener of startListeners) listener();
    const { code, circuit } = project();
    const diagnostics = diagnose();
    setState({ diagnostics: diagnostics.warnings.length > 0 ? diagnostics : null });
    uploadedCode = code;
    simulation = run(code, circuit, clock, { eeprom });
    simulation.setBreakpoints(getState().breakpoints);
    simulation.setSlowMotion(getState().slowMotion);
    return simulation;
  }

  function setBreakpoints(breakpoints: number[]): void {
    setState({ breakpoints });
    simulation?.setBreakpoints(breakpoints);
    publishSoon();
  }

  projects.subscribe(({ project: { code, circuit }, opening }, before) => {
    if (opening !== before.opening) {
      clearTimeout(typingTimer);
      simulation = null;
      eeprom = blankEeprom();
      setState({ diagnostics: null, breakpoints: [] });
      showStopped(serialOf(STOPPED));
      return;
    }
    if (circuit !== before.project.circuit) {
      simulation?.setCircuit(circuit);
      publishSoon();
    }
    if (code !== before.project.code) {
      const { breakpoints } = getState();
      const shifted = shiftLines(breakpoints, before.project.code, code);
      if (shifted !== breakpoints) setBreakpoints(shifted);
      clearTimeout(typingTimer);
      typingTimer = setTimeout(followCode, TYPING_PAUSE_MS);
    }
  });

  /** An action that works on the board and shows the result at once. */
  const shown = (work: () => void) => (): void => {
    work();
    changedAt = clock.now();
    publish();
  };

  const actions: SimulationActions = {
    check,
    stop,
    run: shown(() => {
      if (getState().snapshot.crashed) stop();
      poweredBoard()?.resume();
    }),
    step: shown(() => {
      const wasOn = simulation !== null;
      const board = poweredBoard();
      if (wasOn) board?.step();
    }),
    stepBack: shown(() => simulation?.stepBack()),
    pause: shown(() => simulation?.pause()),
    input(input, glidingControl) {
      const board = simulation;
      share.input((hasWaited) => board?.input(input, hasWaited), glidingControl);
      publishSoon();
    },
    toggleBreakpoint(line) {
      const { breakpoints } = getState();
      const others = breakpoints.filter((other) => other !== line);
      setBreakpoints(others.length < breakpoints.length ? others : [...others, line]);
    },
    setSlowMotion(slowMotion) {
      setState({ slowMotion });
      simulation?.setSlowMotion(slowMotion);
      publishSoon();
    },
    clearSerial: shown(() => {
      if (simulation) simulation.clearSerial();
      else showStopped(serialOf(STOPPED));
    }),
    setVisible(visible) {
      isVisible = visible;
      if (!visible) frames.cancel();
      else if (simulation) publishSoon();
      else showStopped();
    },
    beforeStart(listener) {
      startListeners.add(listener);
      return () => startListeners.delete(listener);
    },
  };
  return { store, actions };
}
