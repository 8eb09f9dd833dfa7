// A browser makes room for its keyboard itself.
import type { ReactNode } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";
import type { AboveKeyboardProps } from "@/lib/keyboardViews";

export function KeyboardScroll(props: ScrollViewProps): ReactNode {
  return <ScrollView {...props} />;
}

export const AboveKeyboard = ({ children }: AboveKeyboardProps): ReactNode => children;
