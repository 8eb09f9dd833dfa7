import type { Drawings } from "@/features/parts/drawing";
import { Led, RgbLed } from "@/features/parts/drawings/light/Leds";
import { LedBar, NeopixelRing, TrafficLight } from "@/features/parts/drawings/light/LightModules";
import { SegmentDisplay } from "@/features/parts/drawings/light/SegmentDisplay";

export const LIGHT_DRAWINGS: Drawings = {
  led: Led,
  "rgb-led": RgbLed,
  "traffic-light": TrafficLight,
  "led-bar": LedBar,
  "seven-segment": SegmentDisplay,
  "four-digit": SegmentDisplay,
  "neopixel-ring": NeopixelRing,
};
