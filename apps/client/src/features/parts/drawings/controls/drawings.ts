import type { Drawings } from "@/features/parts/drawing";
import { Keypad } from "@/features/parts/drawings/controls/Keypad";
import { Knob } from "@/features/parts/drawings/controls/Knob";
import { Encoder, Joystick, SlidePot } from "@/features/parts/drawings/controls/Modules";
import {
  DipSwitch,
  PushButton,
  ReedSwitch,
  SlideSwitch,
  TiltSwitch,
  TouchSensor,
} from "@/features/parts/drawings/controls/Switches";

export const CONTROLS_DRAWINGS: Drawings = {
  button: PushButton,
  "slide-switch": SlideSwitch,
  "dip-switch": DipSwitch,
  knob: Knob,
  "slide-pot": SlidePot,
  encoder: Encoder,
  joystick: Joystick,
  keypad: Keypad,
  "tilt-switch": TiltSwitch,
  "reed-switch": ReedSwitch,
  touch: TouchSensor,
};
