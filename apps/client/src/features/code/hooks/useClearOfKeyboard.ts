import { type RefObject, useEffect, useRef, useState } from "react";
import { Dimensions, type View } from "react-native";
import { usePanels } from "@/features/panels/stores/panelStore";
import { useKeyboardCover } from "@/lib/keyboard";

interface Clearance {
  ref: RefObject<View | null>;
  onLayout(): void;
  /** How much of the panel's bottom the keyboard covers. */
  covered: number;
}

/** While the on-screen keyboard is up for the code, the workbench gives the code what room is left. */
export function useClearOfKeyboard(isFocused: boolean): Clearance {
  const ref = useRef<View>(null);
  const [roomBelow, setRoomBelow] = useState(0);
  const { isOpen, height } = useKeyboardCover();
  const isTyping = isFocused && isOpen;

  useEffect(() => {
    usePanels.setState({ isTyping });
    return () => usePanels.setState({ isTyping: false });
  }, [isTyping]);

  return {
    ref,
    onLayout: () =>
      ref.current?.measureInWindow((_x, top, _width, own) =>
        setRoomBelow(Dimensions.get("window").height - top - own),
      ),
    covered: isTyping ? Math.max(0, height - roomBelow) : 0,
  };
}
