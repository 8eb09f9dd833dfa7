import type { ReactNode } from "react";
import { Platform, View, type ViewProps } from "react-native";

const WEB_ONLY =
  Platform.OS === "web" ? { onMouseDown: (event: Event) => event.preventDefault() } : {};

/** Buttons in here leave the caret in the code, and so the keyboard open. */
export function KeepsFocus(props: ViewProps): ReactNode {
  return <View {...WEB_ONLY} {...props} />;
}
