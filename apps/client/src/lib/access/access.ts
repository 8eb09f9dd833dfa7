import type { ViewProps } from "react-native";
import type { Access } from "@/lib/access/accessOptions";

/** Props that let a screen reader work a spot of the canvas. Fingers go through the gesture. */
export function accessProps({ activate, adjust }: Access): ViewProps {
  const actions: Record<string, (() => void) | undefined> = adjust
    ? { increment: () => adjust(1), decrement: () => adjust(-1) }
    : { activate };
  return {
    accessible: true,
    // VoiceOver adjusts only this role, and `role="slider"` would overrule it.
    ...(adjust && { accessibilityRole: "adjustable", role: undefined }),
    accessibilityActions: Object.keys(actions).map((name) => ({ name })),
    onAccessibilityAction: ({ nativeEvent }) => actions[nativeEvent.actionName]?.(),
  };
}

export function focusOn(_testID: string): void {}
