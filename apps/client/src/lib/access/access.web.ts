import type { FocusEvent, KeyboardEvent, MouseEvent, SyntheticEvent } from "react";
import type { ViewProps } from "react-native";
import type { Access } from "@/lib/access/accessOptions";

const isOwn = ({ target, currentTarget }: SyntheticEvent): boolean => target === currentTarget;

/** Props that let keys and screen readers work a spot of the canvas. Pointers go through the gesture. */
export function accessProps({ activate, keyDown, keyUp, enter, leave }: Access): ViewProps {
  const handlers: object = {
    onClick(event: MouseEvent) {
      // A click that no pointer made counts no presses.
      if (isOwn(event) && event.detail === 0) activate?.();
    },
    onKeyDown(event: KeyboardEvent) {
      if (keyDown?.(event.key, event.shiftKey)) event.preventDefault();
    },
    onKeyUp: (event: KeyboardEvent) => keyUp?.(event.key),
    onFocus(event: FocusEvent) {
      if (isOwn(event) && event.target.matches(":focus-visible")) enter?.();
    },
    onBlur: leave,
  };
  return handlers;
}

export function focusOn(testID: string): void {
  document
    .querySelector<HTMLElement>(`[data-testid="${CSS.escape(testID)}"]`)
    ?.focus({ preventScroll: true });
}
