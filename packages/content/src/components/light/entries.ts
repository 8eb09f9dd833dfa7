import type { ComponentEntry } from "@uno/content/components/entry";
import { fourDigitEntry } from "@uno/content/components/light/four-digit";
import { ledEntry } from "@uno/content/components/light/led";
import { ledBarEntry } from "@uno/content/components/light/led-bar";
import { neopixelRingEntry } from "@uno/content/components/light/neopixel-ring";
import { rgbLedEntry } from "@uno/content/components/light/rgb-led";
import { sevenSegmentEntry } from "@uno/content/components/light/seven-segment";
import { trafficLightEntry } from "@uno/content/components/light/traffic-light";

export const LIGHT_ENTRIES: ComponentEntry[] = [
  ledEntry,
  rgbLedEntry,
  trafficLightEntry,
  ledBarEntry,
  sevenSegmentEntry,
  fourDigitEntry,
  neopixelRingEntry,
];
