// Feeds both the class names (tailwind.config.ts) and raw values (useTheme). See LOOK.md.
const light = {
  gray: {
    1: "#fbfbf8",
    2: "#f1f1ec",
    3: "#e8e8e2",
    4: "#dfdfd8",
    5: "#d6d6ce",
    6: "#cbcbc3",
    7: "#babab1",
    8: "#9c9c93",
    9: "#7c7c75",
    10: "#66665f",
    11: "#50504b",
    12: "#1e1e1b",
  },
  accent: {
    1: "#fffcf5",
    2: "#fdf5e3",
    3: "#fdebc4",
    4: "#fde0a3",
    5: "#fbd283",
    6: "#f3c270",
    7: "#e2ab4f",
    8: "#c98a12",
    9: "#f5a91f",
    10: "#e69a0e",
    11: "#7d4c00",
    12: "#47310f",
    contrast: "#261a05",
  },
  status: { success: "#14632f", error: "#b01c1c", warning: "#7d4c00", info: "#1b4fb8" },
  level: { high: "#d81f26", low: "#1660e0", floating: "#74746e", contrast: "#ffffff" },
};

export type Palette = typeof light;

const dark: Palette = {
  gray: {
    1: "#1d1d1b",
    2: "#151514",
    3: "#262624",
    4: "#2e2e2b",
    5: "#363633",
    6: "#41413d",
    7: "#50504b",
    8: "#686862",
    9: "#85857e",
    10: "#a0a099",
    11: "#bcbcb5",
    12: "#f0f0eb",
  },
  accent: {
    1: "#191510",
    2: "#221b10",
    3: "#33250d",
    4: "#432d05",
    5: "#523806",
    6: "#634615",
    7: "#7a5922",
    8: "#9a702b",
    9: "#f5a91f",
    10: "#ffb93d",
    11: "#fbc064",
    12: "#fde6c3",
    contrast: "#261a05",
  },
  status: { success: "#5fdc8b", error: "#ff9088", warning: "#fbc064", info: "#85b6ff" },
  level: light.level,
};

export const palettes = { light, dark };
