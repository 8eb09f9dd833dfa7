import type { Control } from "@uno/simulator/parts/definition";

/** A sensor with one slider. */
export interface SensorView {
  /** Where the slider stands. */
  value: number;
}

/** The slider for something that a sensor senses. */
export const sensed = (
  id: string,
  [min, max]: [number, number],
  initial: number,
  unit: string,
  step = 1,
): Control => ({ id, kind: "slider", min, max, step, initial, unit, saved: true });

/** Sliders, with their starting places as default settings so that a drawing always has a value. */
export const sliders = (...controls: Control[]) => ({
  controls,
  defaultProps: Object.fromEntries(controls.map(({ id, initial }) => [id, initial])),
});
