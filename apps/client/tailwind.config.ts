import nativewind from "nativewind/preset";
import plugin from "tailwindcss/plugin";
import { type Palette, palettes } from "./src/lib/theme/palettes";

const swatches = (palette: Palette): [string, string][] =>
  Object.entries(palette).flatMap(([scale, steps]) =>
    Object.entries(steps).map(([step, hex]): [string, string] => [`${scale}-${step}`, hex]),
  );

const channels = (hex: string): string =>
  [1, 3, 5].map((at) => Number.parseInt(hex.slice(at, at + 2), 16)).join(" ");

const variables = (palette: Palette): Record<string, string> =>
  Object.fromEntries(swatches(palette).map(([name, hex]) => [`--${name}`, channels(hex)]));

/**
 * Even unused, these make every element, each shape of a drawing too, set fifty variables. And
 * preflight has it work out two pseudo-elements; `public/index.html` has the few resets that are needed.
 */
const COSTLY_PLUGINS = [
  "backdropFilter",
  "borderSpacing",
  "boxShadow",
  "contain",
  "filter",
  "fontVariantNumeric",
  "gradientColorStops",
  "preflight",
  "ringWidth",
  "scrollSnapType",
  "touchAction",
  "transform",
];

export default {
  presets: [nativewind],
  content: ["./src/**/*.{ts,tsx}"],
  corePlugins: Object.fromEntries(COSTLY_PLUGINS.map((name) => [name, false])),
  // A touch screen keeps "hovering" over whatever was tapped last.
  future: { hoverOnlyWhenSupported: process.env.NATIVEWIND_OS === "web" },
  theme: {
    colors: {
      transparent: "transparent",
      black: "#000000",
      white: "#ffffff",
      ...Object.fromEntries(
        swatches(palettes.light).map(([name]) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
      ),
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ":root": variables(palettes.light),
        "@media (prefers-color-scheme: dark)": { ":root": variables(palettes.dark) },
      }),
    ),
  ],
};
