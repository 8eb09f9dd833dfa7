import type { PartDefinition } from "@uno/simulator/parts/definition";
import { led } from "@uno/simulator/parts/light/led";
import {
  fourDigit,
  ledBar,
  rgbLed,
  sevenSegment,
  trafficLight,
} from "@uno/simulator/parts/light/led-groups";
import { neopixelRing } from "@uno/simulator/parts/light/neopixel-ring";

export const LIGHT: PartDefinition[] = [
  led,
  rgbLed,
  trafficLight,
  ledBar,
  sevenSegment,
  fourDigit,
  neopixelRing,
];
