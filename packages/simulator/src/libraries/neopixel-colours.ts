import { clamp } from "@uno/simulator/clamp";

const HUE_STEPS = 6 * 255;
const GAMMA = 2.6;

export const gamma8 = (level: number): number => Math.round(255 * (level / 255) ** GAMMA);

export const sine8 = (angle: number): number =>
  Math.round(127.5 + 127.5 * Math.sin((angle * Math.PI) / 128));

export function gamma32(colour: number): number {
  let corrected = 0;
  for (let shift = 0; shift < 32; shift += 8)
    corrected |= gamma8((colour >>> shift) & 255) << shift;
  return corrected >>> 0;
}

/** 0xRRGGBB for a hue from 0 to 65535, rounded as the library rounds it. */
export function colourOfHsv(hue: number, saturation: number, value: number): number {
  const place = Math.round((hue * HUE_STEPS) / 65536);
  // Each channel is full around its own place on the wheel, and fades to both sides of that.
  const channel = (centre: number): number => {
    const away = Math.abs(place - centre);
    const pure = clamp(510 - Math.min(away, HUE_STEPS - away), 0, 255);
    const paled = ((pure * (saturation + 1)) >> 8) + 255 - saturation;
    return (paled * (value + 1)) >> 8;
  };
  return (channel(0) << 16) | (channel(510) << 8) | channel(1020);
}
