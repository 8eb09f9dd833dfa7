import { button } from "@uno/simulator/parts/controls/button";
import { encoder } from "@uno/simulator/parts/controls/encoder";
import { joystick } from "@uno/simulator/parts/controls/joystick";
import { keypad } from "@uno/simulator/parts/controls/keypad";
import { knob } from "@uno/simulator/parts/controls/knob";
import { slidePot } from "@uno/simulator/parts/controls/slide-pot";
import {
  dipSwitch,
  reedSwitch,
  slideSwitch,
  tiltSwitch,
  touch,
} from "@uno/simulator/parts/controls/switches";
import type { PartDefinition } from "@uno/simulator/parts/definition";

export const CONTROLS: PartDefinition[] = [
  button,
  slideSwitch,
  dipSwitch,
  knob,
  slidePot,
  encoder,
  joystick,
  keypad,
  tiltSwitch,
  reedSwitch,
  touch,
];
