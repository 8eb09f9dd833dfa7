import { BOARD_UID, pinRef } from "@uno/circuit/model";
import { isLit } from "@uno/content/components/states";
import type { Condition } from "@uno/content/tutorial/exercise";
import type { LedView } from "@uno/simulator/parts/light/led";
import type { PinView } from "@uno/simulator/snapshot";

const COMMENTS = /\/\/.*|\/\*[\s\S]*?\*\//g;

export const all =
  (...conditions: Condition[]): Condition =>
  (scene, uidOf) =>
    conditions.every((holds) => holds(scene, uidOf));

export const not =
  (condition: Condition): Condition =>
  (scene, uidOf) =>
    !condition(scene, uidOf);

export const running: Condition = ({ snapshot }) => snapshot.status === "running";

export const paused: Condition = ({ snapshot }) => snapshot.status === "paused";

export const checked: Condition = ({ mistakes }) => mistakes !== null;

export const flawless: Condition = ({ mistakes }) => mistakes === 0;

export const pinShows =
  (pin: string, test: (view: PinView) => boolean): Condition =>
  ({ snapshot }) => {
    const view: PinView | undefined = snapshot.pins[pinRef(BOARD_UID, pin)];
    return view !== undefined && test(view);
  };

export const pinIs = (pin: string, level: PinView["level"]): Condition =>
  pinShows(pin, (view) => view.level === level);

export const lit =
  (role = "led"): Condition =>
  ({ snapshot }, uidOf) =>
    isLit((snapshot.parts[uidOf(role)] as LedView | undefined)?.brightness ?? 0);

export const dark = not(lit());

/** The running sketch switches the LED on and off so many times. */
export const blinks = (times: number): Condition[] =>
  Array.from({ length: times }, () => [all(running, lit()), all(running, dark)]).flat();

/** Comments and spaces do not count, so write the text without spaces. */
export const codeHas =
  (text: string, times = 1): Condition =>
  ({ code }) =>
    code.replace(COMMENTS, "").replace(/\s/g, "").split(text).length > times;

/** Tests the last whole line in the serial monitor. */
export const prints =
  (test: (line: string) => boolean): Condition =>
  ({ snapshot: { status, serialLog, serialOpen } }) => {
    const line: string | undefined = serialLog[serialLog.length - (serialOpen ? 2 : 1)];
    return status !== "stopped" && line !== undefined && test(line);
  };

export const ranFor =
  (ms: number): Condition =>
  ({ snapshot }) =>
    snapshot.millis >= ms;

export const variableReaches =
  (name: string, least: number): Condition =>
  ({ snapshot }) =>
    snapshot.variables.some((it) => it.name === name && Number(it.value) >= least);
