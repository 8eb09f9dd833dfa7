import type { PinRef } from "@uno/circuit/model";
import type { Place } from "@uno/content/circuit-plan";
import type { Localised } from "@uno/content/language";
import type { StepDraft } from "@uno/content/tutorial/exercise";

/** Above the board, which keeps the circuit narrow enough for a phone. */
export const PLACES: Record<string, Place> = {
  led: { x: 30, y: -120 },
  resistor: { x: 100, y: -60, rotation: 180 },
  led2: { x: 190, y: -150 },
  resistor2: { x: 230, y: -60, rotation: 180 },
};

export const DRAW_WIRE: Localised = {
  en: "Make a wire: tap {{from}}, then {{to}}.",
  de: "Leg ein Kabel: Tippe auf {{from}}, dann auf {{to}}.",
};

export const TAP_RUN: Localised = { en: "Tap Run.", de: "Tippe auf Start." };

export const wire = (from: PinRef, to: PinRef, reason: Localised): StepDraft => ({
  text: DRAW_WIRE,
  nextWire: { from, to },
  panel: "circuit",
  reason,
});

export const prepared = (...steps: StepDraft[]): StepDraft[] =>
  steps.map((step) => ({ ...step, prepared: true }));

export const add = (
  role: string,
  defId: string,
  text: Localised,
  reason: Localised,
): StepDraft => ({
  text,
  reason,
  panel: "circuit",
  place: PLACES[role],
  part: { role, defId, ohms: defId === "resistor" ? [100, 2200] : undefined },
});

/** An LED and its resistor. A suffix gives a second pair roles of its own. */
export const ledParts = (suffix = ""): StepDraft[] => [
  add(
    `led${suffix}`,
    "led",
    { en: "You need an LED. Tap Add.", de: "Du brauchst eine LED. Tippe auf Holen." },
    {
      en: "An LED is a tiny lamp. Current goes in at + and out at −.",
      de: "Eine LED ist ein Lämpchen. Strom geht bei + hinein, bei − hinaus.",
    },
  ),
  add(
    `resistor${suffix}`,
    "resistor",
    { en: "You need a resistor. Tap Add.", de: "Du brauchst einen Widerstand. Tippe auf Holen." },
    {
      en: "Every LED needs one. Without it, the LED would burn out.",
      de: "Jede LED braucht einen. Ohne ihn würde sie durchbrennen.",
    },
  ),
];

/** The reasons stay true if the learner puts the resistor behind the LED. */
export const ledWires = (pin: number, suffix = ""): StepDraft[] => [
  wire(`board.D${pin}`, `resistor${suffix}.1`, {
    en: `The current starts at pin ${pin}. The code can switch this pin on and off.`,
    de: `Der Strom startet an Pin ${pin}. Diesen Pin kann der Code an- und ausschalten.`,
  }),
  wire(`resistor${suffix}.2`, `led${suffix}.A`, {
    en: "The current must pass through both. The resistor slows it down for the LED.",
    de: "Der Strom muss durch beide hindurch. Der Widerstand bremst ihn für die LED.",
  }),
  wire(`led${suffix}.K`, "board.GND1", {
    en: "Current only flows in a circle, so it needs a way back to GND.",
    de: "Strom fließt nur im Kreis. Er braucht also einen Weg zurück zu GND.",
  }),
];

export const readyLed = (pin: number): StepDraft[] => prepared(...ledParts(), ...ledWires(pin));
