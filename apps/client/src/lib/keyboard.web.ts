import { useEffect, useState } from "react";
import type { KeyboardCover } from "@/lib/keyboard";

/** More than a browser's own bars take. */
const SMALLEST_KEYBOARD = 140;

export const typesByTouch = (): boolean => window.matchMedia("(pointer: coarse)").matches;

/** A browser tells of its keyboard only by shrinking: Chrome the window, Safari the visible part. */
export function useKeyboardCover(): KeyboardCover {
  const [cover, setCover] = useState<KeyboardCover>({ isOpen: false, height: 0 });

  useEffect(() => {
    const visible = window.visualViewport;
    if (!visible || !typesByTouch()) return;
    let full = { width: window.innerWidth, height: window.innerHeight };
    const measure = () => {
      const { innerWidth: width, innerHeight: height } = window;
      if (width !== full.width || height > full.height) full = { width, height };
      const shown = visible.height * visible.scale;
      const isOpen = full.height - shown > SMALLEST_KEYBOARD;
      // Safari also pushes the page up, which would hide the top of the app.
      if (isOpen && visible.scale === 1) window.scrollTo(0, 0);
      setCover({ isOpen, height: isOpen ? Math.max(0, height - shown) : 0 });
    };
    visible.addEventListener("resize", measure);
    return () => visible.removeEventListener("resize", measure);
  }, []);

  return cover;
}
