import { type Language, withDecimalMark } from "@uno/content/language";
import type { PinView } from "@uno/simulator/snapshot";
import { markerStrings } from "@/features/markers/strings";

export const describeVolts = (volts: number, language: Language): string =>
  `${withDecimalMark(volts.toFixed(1), language)} V`;

/** Never 0 or 100, which would say that the pin does not switch. */
export const percentOf = ({ share }: PinView): number =>
  Math.max(1, Math.min(99, Math.round(share * 100)));

/** "HIGH", "LOW", "floating", "PWM 50%", or an analog value. A pin without a view floats. */
export function describeLevel(view: PinView | undefined, language: Language): string {
  switch (view?.level) {
    case "high":
      return "HIGH";
    case "low":
      return "LOW";
    case "pwm":
      return `PWM ${percentOf(view)}%`;
    case "analog":
      return view.analog?.toString() ?? describeVolts(view.volts ?? 0, language);
    default:
      return markerStrings(language)("floating");
  }
}
