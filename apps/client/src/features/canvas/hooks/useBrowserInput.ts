import type { RefObject } from "react";
import type { View } from "react-native";

/** Wheel, hover and keys are a browser's. See the .web twin. */
export function useBrowserInput(_viewport: RefObject<View | null>): void {}
