import { useWindowDimensions } from "react-native";

export type FormFactor = "phone" | "tablet" | "desktop";

export function formFactorOf(width: number): FormFactor {
  if (width < 700) return "phone";
  return width < 1000 ? "tablet" : "desktop";
}

export const useFormFactor = (): FormFactor => formFactorOf(useWindowDimensions().width);
