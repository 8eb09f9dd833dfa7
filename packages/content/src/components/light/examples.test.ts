import { LIGHT_ENTRIES } from "@uno/content/components/light/entries";
import { type ExampleCheck, testExamples } from "@uno/content/components/testing/examples";
import type { RingView } from "@uno/simulator/parts/light/neopixel-ring";

const shows = (uid: string, forMs: number, expected: string, pin: string): ExampleCheck => ({
  forMs,
  result: ({ says }) => says(uid),
  expected,
  needs: `${uid}.${pin}`,
});

testExamples(LIGHT_ENTRIES, {
  led: shows("led", 1200, "LED: on", "K"),
  "rgb-led": shows("rgb-led", 1500, "RGB LED: red + green", "G"),
  "traffic-light": shows("traffic-light", 2500, "Traffic light: red + yellow", "GND"),
  "led-bar": shows("led-bar", 1300, "LED bar: 7 of 10 on", "A3"),
  "seven-segment": shows("seven-segment", 1800, "7-segment digit: 2", "G"),
  "four-digit": shows("four-digit", 1280, "4-digit display: 0012", "D3"),
  "neopixel-ring": {
    forMs: 1100,
    result: ({ snapshot }) => (snapshot.parts["neopixel-ring"] as RingView).pixels.slice(0, 4),
    expected: [0x005000, 0x005000, 0x500000, 0x500000],
    needs: "neopixel-ring.DI",
  },
});
