import type { Drawings } from "@/features/parts/drawing";
import { ActiveBuzzer, PassiveBuzzer } from "@/features/parts/drawings/motion/Buzzers";
import { DcMotor } from "@/features/parts/drawings/motion/DcMotor";
import { L293d } from "@/features/parts/drawings/motion/L293d";
import { ContinuousServo, Servo } from "@/features/parts/drawings/motion/Servos";
import { Stepper } from "@/features/parts/drawings/motion/Stepper";

export const MOTION_DRAWINGS: Drawings = {
  "active-buzzer": ActiveBuzzer,
  "passive-buzzer": PassiveBuzzer,
  servo: Servo,
  "continuous-servo": ContinuousServo,
  "dc-motor": DcMotor,
  l293d: L293d,
  stepper: Stepper,
};
