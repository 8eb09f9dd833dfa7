import { nextE12 } from "@uno/content/calculator/e12";
import type { calculatorStrings } from "@uno/content/calculator/strings";
import type { Language } from "@uno/content/language";
import { formatOhms } from "@uno/content/resistance";

type Words = typeof calculatorStrings.tables.en;

export interface Answer {
  headline: string;
  detail?: string;
  /** A resistor to look for by its colour bands. */
  ohms?: number;
  steps: { why: keyof Words["steps"]; sum: string }[];
  notes: (keyof Words["notes"])[];
}

const QUARTER_WATT = 0.25;

/** Writes amounts as a learner of this language would, never grouped and never with an exponent. */
function writer(
  language: Language,
): Record<"volts" | "amps" | "milliamps" | "ohms", (value: number) => string> {
  const plain = (value: number, digits = 4): string =>
    value.toLocaleString(language, { maximumSignificantDigits: digits, useGrouping: false });
  return {
    volts: (value) => `${plain(value)} V`,
    amps: (value) => `${plain(value)} A`,
    milliamps: (value) => `${plain(value * 1000, 3)} mA`,
    ohms: (value) => `${plain(value, 6)} Ω`,
  };
}

const notesThatHold = (notes: Partial<Record<keyof Words["notes"], boolean>>): Answer["notes"] =>
  (Object.keys(notes) as Answer["notes"]).filter((note) => notes[note]);

export function ledResistor(
  supply: number,
  forward: number,
  current: number,
  language: Language,
): Answer {
  const { volts, amps, milliamps, ohms } = writer(language);
  const rest = supply - forward;
  const exact = rest / current;
  const standard = nextE12(exact);
  const flows = rest / standard;
  return {
    headline: formatOhms(standard, language),
    detail: `≈ ${milliamps(flows)}`,
    ohms: standard,
    steps: [
      { why: "rest", sum: `Vs − Vf = ${volts(supply)} − ${volts(forward)} = ${volts(rest)}` },
      {
        why: "resistance",
        sum: `R = (Vs − Vf) / I = ${volts(rest)} / ${amps(current)} = ${ohms(exact)}`,
      },
      { why: "roundUp", sum: `${ohms(exact)} → ${ohms(standard)}` },
      {
        why: "ledCurrent",
        sum: `I = (Vs − Vf) / R = ${volts(rest)} / ${ohms(standard)} ≈ ${milliamps(flows)}`,
      },
    ],
    notes: notesThatHold({ ledTooBright: flows > 0.025, hot: rest * flows > QUARTER_WATT }),
  };
}

export function pullUp(supply: number, resistance: number, language: Language): Answer {
  const { volts, milliamps, ohms } = writer(language);
  const flows = milliamps(supply / resistance);
  return {
    headline: formatOhms(resistance, language),
    detail: `≈ ${flows}`,
    ohms: resistance,
    steps: [
      { why: "released", sum: `V ≈ Vs = ${volts(supply)}` },
      { why: "pressed", sum: `I = Vs / R = ${volts(supply)} / ${ohms(resistance)} ≈ ${flows}` },
    ],
    notes: notesThatHold({
      pullUpTooSmall: resistance < 1000,
      pullUpTooLarge: resistance > 100_000,
      overFiveVolts: supply > 5,
    }),
  };
}

export function divider(input: number, r1: number, r2: number, language: Language): Answer {
  const { volts, ohms } = writer(language);
  const output = (input * r2) / (r1 + r2);
  return {
    headline: `Vout = ${volts(output)}`,
    steps: [
      { why: "sum", sum: `R1 + R2 = ${ohms(r1)} + ${ohms(r2)} = ${ohms(r1 + r2)}` },
      {
        why: "share",
        sum: `Vout = Vin · R2 / (R1 + R2) = ${volts(input)} · ${ohms(r2)} / ${ohms(r1 + r2)} = ${volts(output)}`,
      },
    ],
    notes: notesThatHold({
      overFiveVolts: output > 5,
      hot: (input / (r1 + r2)) ** 2 * Math.max(r1, r2) > QUARTER_WATT,
    }),
  };
}

/** Exactly one of the three is undefined. */
export function ohmsLaw(
  known: { voltage?: number; current?: number; resistance?: number },
  language: Language,
): Answer {
  const { volts, amps, milliamps, ohms } = writer(language);
  const { voltage = Number(known.resistance) * Number(known.current) } = known;
  const { current = voltage / Number(known.resistance) } = known;
  const { resistance = voltage / current } = known;
  const [v, i, r] = [volts(voltage), amps(current), ohms(resistance)];
  const notes = notesThatHold({ hot: voltage * current > QUARTER_WATT });
  if (known.voltage === undefined) {
    return {
      headline: `V = ${v}`,
      steps: [{ why: "voltage", sum: `V = R · I = ${r} · ${i} = ${v}` }],
      notes,
    };
  }
  if (known.current === undefined) {
    return {
      headline: `I = ${milliamps(current)}`,
      steps: [{ why: "current", sum: `I = V / R = ${v} / ${r} = ${i}` }],
      notes,
    };
  }
  return {
    headline: `R = ${r}`,
    steps: [{ why: "resistance", sum: `R = V / I = ${v} / ${i} = ${r}` }],
    notes,
  };
}
