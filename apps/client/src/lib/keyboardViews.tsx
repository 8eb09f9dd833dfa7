import type { ReactNode } from "react";
import type { ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";

export interface AboveKeyboardProps {
  /** What lies between the view and the window's bottom. Null until that is measured. */
  gapBelow: number | null;
  children: ReactNode;
}

/** Scrolls the focused field clear of the keyboard. */
export function KeyboardScroll(props: ScrollViewProps): ReactNode {
  return <KeyboardAwareScrollView bottomOffset={48} {...props} />;
}

/** Rides on top of the keyboard. */
export function AboveKeyboard({ gapBelow, children }: AboveKeyboardProps): ReactNode {
  return (
    <KeyboardStickyView enabled={gapBelow !== null} offset={{ opened: gapBelow ?? 0 }}>
      {children}
    </KeyboardStickyView>
  );
}
