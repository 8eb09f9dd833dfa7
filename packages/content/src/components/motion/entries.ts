import type { ComponentEntry } from "@uno/content/components/entry";
import { activeBuzzer, passiveBuzzer } from "@uno/content/components/motion/buzzers";
import { dcMotor, l293d } from "@uno/content/components/motion/dc-motors";
import { continuousServo, servo } from "@uno/content/components/motion/servos";
import { stepper } from "@uno/content/components/motion/stepper";

export const MOTION_ENTRIES: ComponentEntry[] = [
  activeBuzzer,
  passiveBuzzer,
  servo,
  continuousServo,
  dcMotor,
  l293d,
  stepper,
];
