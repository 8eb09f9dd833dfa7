/** A fixed value, or one that follows the part's settings, controls and state. */
export type Varying<Part, T = number> = T | ((part: Part) => T);

interface Named {
  /** Needed to ask for its current or brightness. */
  id?: string;
}

/**
 * What a part is made of. Each end names one of its pins; any other name is a point inside the
 * part. The list is fixed and only values vary, so that solved circuits can be reused.
 */
export type Element<Part> = Named &
  (
    | { kind: "resistor"; from: string; to: string; ohm: Varying<Part> }
    /** A motor or coil: a resistance that an I/O pin is too weak to drive. */
    | { kind: "load"; from: string; to: string; ohm: Varying<Part> }
    | { kind: "switch"; from: string; to: string; closed: Varying<Part, boolean> }
    /** From anode to cathode. `volts` is the forward voltage at 20 mA. */
    | { kind: "diode" | "led"; from: string; to: string; volts: Varying<Part> }
    /** A battery, from minus to plus. */
    | { kind: "source"; from: string; to: string; volts: Varying<Part>; ohm: number }
    /**
     * A module's output, off without its supply. `level` is a share of the supply: 0 is LOW, 1 is
     * HIGH, anything between is an analog output, and null lets go of the pin.
     */
    | { kind: "output"; pin: string; level: Varying<Part, number | null>; ohm?: number }
    /** A module's output of so many volts above its ground, whatever the supply. */
    | { kind: "voltage"; pin: string; volts: Varying<Part>; ohm?: number }
    /**
     * A power stage, off without its supply: while `enable` is HIGH it joins `pin` to `high` or to
     * ground as `input` says. PWM on either passes through.
     */
    | { kind: "driver"; pin: string; input: string; enable: string; high: string }
    /** From collector to emitter. */
    | { kind: "npn"; from: string; to: string; base: string; gain: number }
    /** From collector to emitter. It passes `gain` times the current of its LED. */
    | {
        kind: "optocoupler";
        from: string;
        to: string;
        anode: string;
        cathode: string;
        gain: number;
      }
    /** From drain to source. It conducts once the gate is `threshold` volts above the source. */
    | { kind: "mosfet"; from: string; to: string; gate: string; threshold: number }
  );

/** Below `minVolts` the part does nothing. Reversed, or above `maxVolts`, it is a fault. */
export interface Supply {
  plus: string;
  minus: string;
  minVolts: number;
  maxVolts: number;
  /** What it draws at 5 V. */
  milliamps: number;
}
