import type { PartDefinition } from "@uno/simulator/parts/definition";
import { activeBuzzer, passiveBuzzer } from "@uno/simulator/parts/motion/buzzers";
import { dcMotor } from "@uno/simulator/parts/motion/dc-motor";
import { l293d } from "@uno/simulator/parts/motion/l293d";
import { continuousServo, servo } from "@uno/simulator/parts/motion/servos";
import { stepper } from "@uno/simulator/parts/motion/stepper";

export const MOTION: PartDefinition[] = [
  activeBuzzer,
  passiveBuzzer,
  servo,
  continuousServo,
  dcMotor,
  l293d,
  stepper,
];
