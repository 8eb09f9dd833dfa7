import { useColorScheme } from "react-native";
import { type Palette, palettes } from "@/lib/theme/palettes";

export const useScheme = (): "light" | "dark" => (useColorScheme() === "dark" ? "dark" : "light");

/** Raw colours, for SVG, icons and animated views. Everything else uses class names. */
export const useTheme = (): Palette => palettes[useScheme()];
