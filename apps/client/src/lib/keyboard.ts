import { useKeyboardState } from "react-native-keyboard-controller";

export interface KeyboardCover {
  isOpen: boolean;
  /** How much of the window's bottom lies under the on-screen keyboard. */
  height: number;
}

export const typesByTouch = (): boolean => true;

export function useKeyboardCover(): KeyboardCover {
  const height = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return { isOpen: height > 0, height };
}
