import { Platform, type TextStyle } from "react-native";

export const FONT_NAMES = { regular: "JetBrainsMono", bold: "JetBrainsMonoBold" };

// A browser draws the first screen in its own monospace font while ours loads.
const family = (name: string): string => (Platform.OS === "web" ? `${name}, monospace` : name);

/** For `fontFamily`, in text and in SVG. */
export const FONT = { regular: family(FONT_NAMES.regular), bold: family(FONT_NAMES.bold) };

/** A learner must see != and <= as they are typed. Phones get the font from `phone-fonts.js` instead. */
const fontVariant: TextStyle["fontVariant"] =
  Platform.OS === "web" ? ["no-contextual", "no-common-ligatures"] : undefined;

export const TYPEFACE = {
  regular: { fontFamily: FONT.regular, fontVariant },
  bold: { fontFamily: FONT.bold, fontVariant },
} satisfies Record<string, TextStyle>;
