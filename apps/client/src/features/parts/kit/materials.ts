/** Real parts keep their colours in both themes, so these are not theme colours. */
export const MATERIAL = {
  metal: "#b4bac1",
  metalLight: "#e1e5e9",
  metalDark: "#7b838c",
  gold: "#d8b45a",
  copper: "#c07f4a",
  plastic: "#2b2d31",
  plasticLight: "#474a51",
  /** Outlines black plastic, which would vanish on a dark canvas. */
  plasticEdge: "#6c7078",
  hole: "#141517",
  white: "#f4f2ec",
  whiteEdge: "#b3afa4",
  silk: "#f7f9fa",
  ink: "#33363b",
} as const;

/** Circuit board colours, muted so that the pin markers stand out. */
export const BOARD_COLOUR = {
  teal: "#0f6f7c",
  blue: "#27548a",
  green: "#2c6e49",
  red: "#933a36",
  purple: "#5b3f86",
  black: "#26282c",
} as const;

export const LIGHT_COLOUR = {
  red: "#ff4632",
  orange: "#ff9324",
  yellow: "#ffd426",
  green: "#35dc5c",
  blue: "#3f8cff",
  white: "#fffbe8",
} as const;
