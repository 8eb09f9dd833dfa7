import { useWindowDimensions } from "react-native";

export type FormFactor = "phone" | "tablet" | "desktop";

export function formFactorOf(width: number): FormFactor {
  if (width < 700) return "phone";
  return width < 1000 ? "tablet" : "desktop";
}

export const useFormFactor = (): FormFactor => formFactorOf(useWindowDimensions().width);

export interface WindowSize {
  width: number;
  height: number;
}

/** A phone on its side, where height is scarce. An upright one under its keyboard is too narrow. */
export const isSideways = ({ width, height }: WindowSize): boolean =>
  height < 500 && width >= 560 && formFactorOf(width) !== "desktop";

/** A phone, whichever way it is held. */
export const isSmall = (size: WindowSize): boolean =>
  formFactorOf(size.width) === "phone" || isSideways(size);

export const useIsSideways = (): boolean => isSideways(useWindowDimensions());

export const useIsSmall = (): boolean => isSmall(useWindowDimensions());
