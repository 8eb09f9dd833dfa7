export type Rgb = [red: number, green: number, blue: number];

/** Splits three brightnesses into the colour that they mix to and how bright that is. */
export function mixLight(channels: Rgb): { colour: string; brightness: number } {
  const brightness = Math.max(...channels);
  const levels = channels.map((channel) => Math.round(255 * (channel / (brightness || 1)) ** 0.7));
  return { colour: `rgb(${levels.join(",")})`, brightness };
}

/** The plastic of an LED that is off. */
export const UNLIT: Record<string, string> = {
  red: "#922f2a",
  yellow: "#a08621",
  green: "#2a6e3b",
  blue: "#2f4f8f",
  white: "#b9bcbd",
};
