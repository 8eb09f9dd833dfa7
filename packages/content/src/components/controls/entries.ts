import { buttonEntry } from "@uno/content/components/controls/button";
import { dipSwitchEntry } from "@uno/content/components/controls/dip-switch";
import { encoderEntry } from "@uno/content/components/controls/encoder";
import { joystickEntry } from "@uno/content/components/controls/joystick";
import { keypadEntry } from "@uno/content/components/controls/keypad";
import { knobEntry } from "@uno/content/components/controls/knob";
import { reedSwitchEntry } from "@uno/content/components/controls/reed-switch";
import { slidePotEntry } from "@uno/content/components/controls/slide-pot";
import { slideSwitchEntry } from "@uno/content/components/controls/slide-switch";
import { tiltSwitchEntry } from "@uno/content/components/controls/tilt-switch";
import { touchEntry } from "@uno/content/components/controls/touch";
import type { ComponentEntry } from "@uno/content/components/entry";

export const CONTROLS_ENTRIES: ComponentEntry[] = [
  buttonEntry,
  slideSwitchEntry,
  dipSwitchEntry,
  knobEntry,
  slidePotEntry,
  encoderEntry,
  joystickEntry,
  keypadEntry,
  tiltSwitchEntry,
  reedSwitchEntry,
  touchEntry,
];
