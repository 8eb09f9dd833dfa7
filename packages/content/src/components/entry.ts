import type { CircuitPlan } from "@uno/content/circuit-plan";
import type { Localised } from "@uno/content/language";
import type { PartView } from "@uno/simulator/snapshot";

/**
 * What the catalogue says about one part. Its pins and model are in the simulator's definition of
 * the same id, and its images are drawn from that definition and from the example.
 */
export interface ComponentEntry<View = never, Shown = [View] extends [never] ? PartView : View> {
  id: string;
  name: Localised;
  /** Other words that find it: everyday, German and chip names. */
  keywords: string[];
  /** What it does, in two to four short sentences. */
  info: Localised;
  /** One point each. */
  wiringNotes: Localised<string[]>;
  /** For the picture of its pins, where the printed label says too little. */
  pinNames?: Record<string, Localised>;
  /** Runs on the example as it stands. */
  starterCode: Localised;
  /** What to do and watch for once the example runs. */
  tryIt: Localised;
  example: CircuitPlan;
  /** The label of each control and setting by its id, and of each choice as "id.value". */
  controls?: Record<string, Localised>;
  /** How the catalogue draws a part that looks blank while it is off. */
  atWork?: Shown;
  /** What the running part shows, for the end of its accessible name: "on", "90°". */
  shows?: (view: View) => Localised | string;
}
